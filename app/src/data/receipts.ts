// Takes the store's purchases to our server, which alone decides who has premium.
import type { Api } from '@storytelling/api';
import type { Purchase, Store } from '../platform/store-types';

/** Finishes the purchase only once the server has it, so that any failure leaves it to try again. */
export async function deliver(api: Api, { store, receipt, finish }: Purchase): Promise<void> {
  await api.POST('/subscription/receipts', { body: { store, receipt } });
  await finish();
}

/** Delivers what an earlier run left unfinished, and each purchase from now until it is stopped. */
export function keepDelivering(
  api: Api,
  store: Store,
  onFailure: (error: unknown) => void,
): () => void {
  const send = (purchase: Purchase): void => void deliver(api, purchase).catch(onFailure);
  store.unfinished().then((purchases) => purchases.forEach(send), onFailure);
  return store.watch(send);
}
