// Keeps purchases flowing to the server while someone is signed in. It needs no PIN: a store can
// complete a purchase at any time, such as when a payment clears.
import { useEffect } from 'react';
import { openStore } from '../platform/store';
import { t } from '../text/t';
import { useConnection } from './connection-hooks';
import { keepDelivering } from './receipts';
import { failureText } from './server-hooks';
import { failureOf } from './server/failure';
import { useData, useTabletState } from './tablet-context';

export function useReceiptDelivery(): void {
  const { toast } = useData();
  const api = useTabletState(({ family }) => family?.actor.api);
  const parentIsHere = useTabletState(({ parent }) => parent !== null);
  const isOnline = useConnection().status === 'online';

  // Each reconnection and each visit of the parent also tries the unfinished ones again.
  useEffect(() => {
    if (!api || !isOnline || !openStore) return undefined;
    const tellParent = (error: unknown): void => {
      const failure = failureOf(error);
      if (!parentIsHere || !failure) return;
      toast(
        failure.kind === 'refused' ? failureText(error) : t.subscription.notConfirmedYet,
        'error',
      );
    };
    // A device with no store account has nothing to deliver.
    const started = openStore().then(
      (store) => keepDelivering(api, store, tellParent),
      () => undefined,
    );
    return () => void started.then((stop) => stop?.());
  }, [api, isOnline, parentIsHere, toast]);
}
