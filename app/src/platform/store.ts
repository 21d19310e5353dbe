// The device's store, through expo-iap.
import { isRunningInExpoGo } from 'expo';
import * as iap from 'expo-iap';
import { Platform } from 'react-native';
import { planOf } from './store-plans';
import type { Purchase, Store } from './store-types';

const isApple = Platform.OS === 'ios';

/** Nothing, for a purchase that has not been paid for yet. */
function paid(purchase: iap.Purchase): Purchase[] {
  const { purchaseState, purchaseToken: receipt } = purchase;
  if (purchaseState !== 'purchased' || !receipt) return [];
  const finish = (): Promise<unknown> => iap.finishTransaction({ purchase, isConsumable: false });
  return [{ store: isApple ? 'apple' : 'google', receipt, finish }];
}

/** Play lists only the offers that the buyer may have. Apple has to be asked. */
async function mayHaveTrial(product: iap.ProductSubscription): Promise<boolean> {
  const group = product.platform === 'ios' && product.subscriptionGroupIdIOS;
  return !group || iap.isEligibleForIntroOfferIOS(group);
}

const store: Store = {
  async plans(skus) {
    const products: iap.ProductOrSubscription[] =
      (await iap.fetchProducts({ skus, type: 'subs' })) ?? [];
    const subscriptions = products.filter((product) => product.type === 'subs');
    return Promise.all(
      subscriptions.map(async (product) => planOf(product, await mayHaveTrial(product))),
    );
  },

  buy({ productId: sku, offerToken }, accountId) {
    const apple = { sku, appAccountToken: accountId };
    const subscriptionOffers = offerToken ? [{ sku, offerToken }] : [];
    const google = { skus: [sku], subscriptionOffers, obfuscatedAccountId: accountId };
    const listeners: { remove(): void }[] = [];
    return new Promise<Awaited<ReturnType<Store['buy']>>>((resolve, reject) => {
      const fail = (error: Error): void =>
        iap.isUserCancelledError(error) ? resolve('cancelled') : reject(error);
      listeners.push(
        iap.purchaseUpdatedListener((purchase) =>
          resolve(paid(purchase).length > 0 ? 'bought' : 'pending'),
        ),
        iap.purchaseErrorListener(fail),
      );
      iap.requestPurchase({ type: 'subs', request: { apple, google } }).catch(fail);
    }).finally(() => listeners.forEach((listener) => listener.remove()));
  },

  watch(onPurchase) {
    const listener = iap.purchaseUpdatedListener((purchase) => paid(purchase).forEach(onPurchase));
    return () => listener.remove();
  },

  async unfinished() {
    if (isApple) return (await iap.getPendingTransactionsIOS()).flatMap(paid);
    const owned = (await iap.getAvailablePurchases()) as iap.PurchaseAndroid[];
    return owned.filter((purchase) => !purchase.isAcknowledgedAndroid).flatMap(paid);
  },

  async restore() {
    await iap.restorePurchases();
    return (await iap.getAvailablePurchases()).flatMap(paid);
  },
};

async function connect(): Promise<Store> {
  await iap.initConnection();
  return store;
}

/** Expo Go lacks the native module, which expo-iap looks for only when it is first called. */
export const openStore: (() => Promise<Store>) | null = isRunningInExpoGo() ? null : connect;
