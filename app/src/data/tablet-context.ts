// How hooks reach the data layer.
import { createContext, use } from 'react';
import { useStore } from 'zustand';
import type { ChildSpace } from './child-space';
import type { Tablet, TabletState } from './tablet';

export type Toast = (message: string, tone: 'info' | 'success' | 'error') => void;

export const TabletContext = createContext<{ tablet: Tablet; toast: Toast } | null>(null);

export function useData(): { tablet: Tablet; toast: Toast } {
  const data = use(TabletContext);
  if (!data) throw new Error('This needs a DataProvider above it');
  return data;
}

export function useTabletState<Part>(pick: (state: TabletState) => Part): Part {
  return useStore(useData().tablet.state, pick);
}

export function useChildSpace(): ChildSpace {
  const space = useTabletState((state) => state.child);
  if (!space) throw new Error('This needs a child to have been picked');
  return space;
}
