// The state of the connection and of storage, for screens.
import { createStore, useStore } from 'zustand';
import { refusalText } from '../text/refusals';
import type { ConnectionStatus } from './server/connection';
import { useData, useTabletState } from './tablet-context';

const healthyStorage = createStore(() => ({ failing: false }));

export function useConnection(): { status: ConnectionStatus; retry(): Promise<boolean> } {
  const { connection } = useData().tablet;
  return { status: useStore(connection.state, (state) => state.status), retry: connection.check };
}

/** For an action that needs the server: the guard says whether to go on, and toasts if not. */
export function useOnlineGuard(): () => boolean {
  const { tablet, toast } = useData();
  return () => {
    const { status } = tablet.connection.state.getState();
    if (status === 'online') return true;
    toast(refusalText(status), 'error');
    void tablet.connection.check();
    return false;
  };
}

/** True for as long as something that a child made cannot be stored on this device. */
export function useStorageWarning(): boolean {
  const health = useTabletState(({ family }) => family?.storageHealth.state ?? healthyStorage);
  return useStore(health, (state) => state.failing);
}
