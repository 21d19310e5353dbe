// Prices, Buy and Restore, for the parent's Subscription tab.
import type { Schemas } from '@storytelling/api';
import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { openStore } from '../platform/store';
import type { Plan } from '../platform/store-types';
import { t } from '../text/t';
import { deliver } from './receipts';
import { useServerAction } from './server-hooks';
import { useSession } from './session-hooks';
import { useData } from './tablet-context';

export function usePlans(productIds: string[]): UseQueryResult<Plan[]> {
  return useQuery(
    {
      queryKey: ['store plans', productIds],
      queryFn: async () => (await openStore?.())?.plans(productIds) ?? [],
      // Whether a trial is still on offer changes with every purchase.
      gcTime: 0,
    },
    useData().tablet.nobody.queries,
  );
}

/** Only opens the store's sheet: `useReceiptDelivery` takes what is bought to the server. */
export function useBuy(): UseMutationResult<void, Error, Plan> {
  const { tablet, toast } = useData();
  const { account } = useSession();
  return useMutation(
    {
      async mutationFn(plan) {
        const outcome = account && (await (await openStore?.())?.buy(plan, account.id));
        if (outcome === 'bought' || outcome === 'pending') toast(t.subscription[outcome], 'info');
      },
      onError: () => toast(t.subscription.storeFailed, 'error'),
    },
    tablet.nobody.queries,
  );
}

/** Delivers all that this device's store account owns, and has the server ask the stores again. */
export function useRestore(
  onSuccess: (subscription: Schemas['Subscription']) => void,
): UseMutationResult<Schemas['Subscription'], Error, void> {
  return useServerAction(
    'parent',
    async (api) => {
      const owned = (await (await openStore?.())?.restore()) ?? [];
      await Promise.all(owned.map((purchase) => deliver(api, purchase)));
      return api.POST('/subscription/restore');
    },
    { onSuccess },
  );
}
