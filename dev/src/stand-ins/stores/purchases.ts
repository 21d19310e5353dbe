// Makes purchases and moves them from state to state, telling the server as the stores would.
import { randomInt } from 'node:crypto';
import { HTTPException } from 'hono/http-exception';
import { z } from 'zod';
import { Caller } from '../../families/caller';
import type { StoredRecords } from '../stored';
import {
  PRODUCT_ID,
  purchaseState,
  storeName,
  usualEnd,
  type Notification,
  type Purchase,
  type PurchaseState,
  type Store,
} from './purchase';

export const purchaseChange = z.object({
  store: storeName.default('apple'),
  accountId: z.string().optional(),
  state: purchaseState,
  purchaseId: z.string().nullish(),
  /** Whether the server is told. By default it is told of a change, but not of a new purchase. */
  notify: z.boolean().optional(),
  endsInMs: z.number().optional(),
  thenSilently: purchaseState.optional(),
  productId: z.string().default(PRODUCT_ID),
  environment: z.string().default('Production'),
  replaces: z.string().optional(),
});

export type Changed = { purchaseId: string; receipt: string; notification: Notification };

export class Purchases {
  constructor(
    private readonly records: StoredRecords<Purchase>,
    private readonly stores: Record<Purchase['store'], Store>,
    private readonly serverUrl: string,
  ) {}

  find(id: string): Purchase {
    const purchase = this.records.get(id);
    if (!purchase) throw new HTTPException(404, { message: `There is no purchase ${id}.` });
    return purchase;
  }

  /** Each account's newest purchase. */
  byAccount(): Map<string | undefined, Purchase> {
    return new Map(this.records.all().map((purchase) => [purchase.accountId, purchase]));
  }

  async change({
    purchaseId,
    state,
    notify,
    endsInMs,
    ...details
  }: z.infer<typeof purchaseChange>): Promise<Changed> {
    const before = purchaseId
      ? this.find(purchaseId)
      : { id: String(2e15 + randomInt(1e14)), ...details };
    const endsAt = endsInMs ? Date.now() + endsInMs : usualEnd(state, Date.now());
    const purchase = this.records.put({ ...before, state, endsAt });
    const store = this.stores[purchase.store];
    const notification = await store.notification(purchase);
    if (notify ?? purchaseId) {
      const { path, body, bearer } = notification;
      // A server that is down misses the notification; the purchase has changed all the same.
      await new Caller(this.serverUrl, bearer).post(path, body).catch(() => undefined);
    }
    return { purchaseId: purchase.id, receipt: await store.receipt(purchase), notification };
  }

  /** Puts an account's subscription in a state, buying one first if it has none. */
  async setState(accountId: string, state: PurchaseState): Promise<void> {
    const purchaseId = this.byAccount().get(accountId)?.id;
    await this.change(purchaseChange.parse({ accountId, state, purchaseId, notify: true }));
  }
}
