// The App Store or Google Play, as the rest of the app sees either.
import type { Schemas } from '@storytelling/api';

export interface Period {
  count: number;
  unit: 'day' | 'week' | 'month' | 'year';
}

export interface Plan {
  productId: string;
  /** In the store's own words and currency. */
  price: string;
  period?: Period;
  /** Only if this buyer can still have it. */
  freeTrial?: Period;
  /** Play's name for these terms. */
  offerToken?: string;
}

export type Purchase = Schemas['ReceiptDelivery'] & {
  /** Until this is called, the store keeps offering the purchase. */
  finish(): Promise<unknown>;
};

export interface Store {
  plans(productIds: string[]): Promise<Plan[]>;
  /** What was bought reaches `watch`. A purchase is pending until someone approves or pays it. */
  buy(plan: Plan, accountId: string): Promise<'bought' | 'pending' | 'cancelled'>;
  watch(onPurchase: (purchase: Purchase) => void): () => void;
  unfinished(): Promise<Purchase[]>;
  restore(): Promise<Purchase[]>;
}
