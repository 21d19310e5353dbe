// Which of the three layouts the window calls for.
import { useSyncExternalStore } from 'react';
import { Dimensions, useWindowDimensions } from 'react-native';

export type LayoutSize = 'phone' | 'portrait' | 'landscape';

export interface Layout {
  size: LayoutSize;
  isPhone: boolean;
  /** There is room for two columns side by side. */
  isWide: boolean;
  /** A phone on its side, which has width to spare and hardly any height. */
  isSideways: boolean;
  width: number;
  height: number;
  /** The gap between a screen's edge and its content. */
  margin: number;
}

const NARROWEST_TABLET = 600;

function sizeOf({ width, height }: { width: number; height: number }): LayoutSize {
  // A keyboard makes a tablet's window short too, so height counts only below a tablet's width.
  if (width >= 960) return 'landscape';
  return width < NARROWEST_TABLET || height < 450 ? 'phone' : 'portrait';
}

function onResize(listener: () => void): () => void {
  const subscription = Dimensions.addEventListener('change', listener);
  return () => subscription.remove();
}

const isPhoneNow = (): boolean => sizeOf(Dimensions.get('window')) === 'phone';

/** Cheaper than `useLayout`: it renders again only when the answer changes. */
export function useIsPhone(): boolean {
  return useSyncExternalStore(onResize, isPhoneNow);
}

export function useLayout(): Layout {
  const { width, height } = useWindowDimensions();
  const size = sizeOf({ width, height });
  const isPhone = size === 'phone';
  return {
    size,
    isPhone,
    isWide: size === 'landscape',
    isSideways: isPhone && width >= NARROWEST_TABLET,
    width,
    height,
    margin: isPhone ? 14 : 28,
  };
}
