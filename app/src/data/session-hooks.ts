// Who is signed in and who is at the tablet, for screens.
import type { Schemas } from '@storytelling/api';
import { createStore, useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useServerQuery, type ServerQuery } from './server-hooks';
import type { StoredSession } from './storage/stored-session';
import type { Tablet } from './tablet';
import { useData, useTabletState } from './tablet-context';

interface Session {
  account: StoredSession['account'] | null;
  childId: string | null;
  parentUnlocked: boolean;
}

type SessionActions = Pick<
  Tablet,
  | 'signIn'
  | 'signOut'
  | 'unlockParent'
  | 'lockParent'
  | 'noteActivity'
  | 'pickChild'
  | 'forgetChild'
  | 'forgetAccount'
>;

const nothingUnsent = createStore(() => ({ hasUnsentWork: false }));
const nobodyLost = createStore<Record<string, string | undefined>>(() => ({}));

export function useSession(): Session {
  return useTabletState(
    useShallow(({ session, parent }) => ({
      account: session?.account ?? null,
      childId: session?.childId ?? null,
      parentUnlocked: parent !== null,
    })),
  );
}

export function useSessionActions(): SessionActions {
  return useData().tablet;
}

/** Has data offline too, once the list has been fetched on this tablet. */
export function useChildren(): ServerQuery<'/children'> {
  return useServerQuery('device', '/children');
}

export function useCurrentChild(): Schemas['ChildProfile'] | undefined {
  const { childId } = useSession();
  return useChildren().data?.items.find((child) => child.id === childId);
}

/** Children with stories on this tablet, whose profiles a restore took from the server. */
export function useLostChildren(): { id: string; title: string }[] {
  const titles = useStore(useTabletState(({ family }) => family?.lostChildren ?? nobodyLost));
  const known = useChildren().data?.items;
  return Object.entries(titles).flatMap(([id, title]) =>
    title !== undefined && known?.every((child) => child.id !== id) ? { id, title } : [],
  );
}

export function useHasUnsentWork(): boolean {
  const store = useTabletState(({ family }) => family?.state ?? nothingUnsent);
  return useStore(store, (state) => state.hasUnsentWork);
}
