// A subscription as both store stand-ins remember it, and what each store makes of one.
import { z } from 'zod';
import type { StandIn } from '../stand-in';

export const PRODUCT_ID = 'premium_monthly';
export const DAY_MS = 86_400_000;

export const storeName = z.enum(['apple', 'google']);
export const purchaseState = z.enum([
  'trial',
  'active',
  'cancelled',
  'grace',
  'hold',
  'paused',
  'expired',
  'refunded',
]);
export type PurchaseState = z.infer<typeof purchaseState>;

export type Purchase = {
  id: string;
  store: z.infer<typeof storeName>;
  accountId?: string;
  productId: string;
  /** The App Store's only. */
  environment: string;
  /** Play's only: the purchase whose place this one takes. */
  replaces?: string;
  state: PurchaseState;
  /** When the trial, the paid period or the grace period ends. */
  endsAt: number;
  /** The state that it takes on at `endsAt`, with no notification. */
  thenSilently?: PurchaseState;
  acknowledged?: boolean;
};

// A refund leaves the expiry date in the future, as it can in the real stores.
const DAYS_LEFT: Record<PurchaseState, number> = {
  trial: 7,
  active: 30,
  cancelled: 20,
  grace: 6,
  hold: -1,
  paused: -1,
  expired: -1,
  refunded: 20,
};

export function usualEnd(state: PurchaseState, from: number): number {
  return from + DAYS_LEFT[state] * DAY_MS;
}

export function asOfNow(purchase: Purchase): Purchase {
  const { thenSilently: state, endsAt } = purchase;
  return state && endsAt <= Date.now()
    ? { ...purchase, state, endsAt: usualEnd(state, endsAt) }
    : purchase;
}

/** A request that the store makes of the server. */
export type Notification = { path: string; body: unknown; bearer?: string };

export type Store = StandIn & {
  receipt: (purchase: Purchase) => Promise<string>;
  notification: (purchase: Purchase) => Promise<Notification>;
};
