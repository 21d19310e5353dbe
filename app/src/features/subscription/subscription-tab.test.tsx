import { Caller, ok } from '@storytelling/dev/families/caller';
import { newFamily } from '@storytelling/dev/families/family';
import { screen, waitFor } from '@testing-library/react-native';
import * as iap from 'expo-iap';
import { EventEmitter } from 'node:events';
import { Platform } from 'react-native';
import { openApp, openAsParent, press, stack } from '../../../jest/open-app';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));
jest.mock('expo-iap', () => ({
  ...Object.fromEntries(
    [
      'initConnection',
      'fetchProducts',
      'isEligibleForIntroOfferIOS',
      'requestPurchase',
      'purchaseUpdatedListener',
      'purchaseErrorListener',
      'finishTransaction',
      'getPendingTransactionsIOS',
      'getAvailablePurchases',
      'restorePurchases',
    ].map((name) => [name, jest.fn()]),
  ),
  isUserCancelledError: jest.requireActual('expo-iap').isUserCancelledError,
}));

const store = jest.mocked(iap);
const events = new EventEmitter();
const standIns = new Caller(stack.standInsUrl);

const monthly = { formattedPrice: '4,99 €', priceAmountMicros: '4990000', billingPeriod: 'P1M' };
const freeWeek = {
  formattedPrice: 'Free',
  priceAmountMicros: '0',
  billingPeriod: 'P1W',
  billingCycleCount: 1,
};
const { name, product } = Platform.select({
  ios: {
    name: 'apple',
    product: {
      displayPrice: '4,99 €',
      subscriptionGroupIdIOS: '1',
      subscriptionPeriodNumberIOS: '1',
      subscriptionPeriodUnitIOS: 'month',
      subscriptionOffers: [
        { type: 'introductory', paymentMode: 'free-trial', period: { value: 1, unit: 'week' } },
      ],
    },
  },
  default: {
    name: 'google',
    product: {
      displayPrice: 'Free',
      subscriptionOffers: [
        { offerTokenAndroid: 'base', pricingPhasesAndroid: { pricingPhaseList: [monthly] } },
        {
          offerTokenAndroid: 'trial',
          pricingPhasesAndroid: { pricingPhaseList: [freeWeek, monthly] },
        },
      ],
    },
  },
});

const listenTo = (event) => (listener) => {
  events.on(event, listener);
  return { remove: () => events.off(event, listener) };
};

/** From now on the device's store account owns this, unfinished. */
async function own(accountId, state) {
  const { receipt } = await ok(
    standIns.post('/control/purchase', { store: name, accountId, state }),
  );
  const purchase = { purchaseState: 'purchased', purchaseToken: receipt };
  store.getPendingTransactionsIOS.mockResolvedValue([purchase]);
  store.getAvailablePurchases.mockResolvedValue([purchase]);
  return purchase;
}

beforeEach(() => {
  store.finishTransaction.mockClear();
  store.fetchProducts.mockResolvedValue([
    { id: 'premium_monthly', type: 'subs', platform: Platform.OS, ...product },
  ]);
  store.isEligibleForIntroOfferIOS.mockResolvedValue(true);
  store.getPendingTransactionsIOS.mockResolvedValue([]);
  store.getAvailablePurchases.mockResolvedValue([]);
  store.purchaseUpdatedListener.mockImplementation(listenTo('purchase'));
  store.purchaseErrorListener.mockImplementation(listenTo('failure'));
  store.requestPurchase.mockImplementation(async ({ request: { apple, google } }) => {
    const accountId = name === 'apple' ? apple.appAccountToken : google.obfuscatedAccountId;
    events.emit(
      'purchase',
      await own(accountId, google.subscriptionOffers[0]?.offerToken ?? 'trial'),
    );
  });
});

async function openSubscription() {
  const family = await newFamily(stack, { subscription: null });
  await openAsParent(family);
  await press(/^Subscription/, 'tab');
  await screen.findByText('after 1 week free');
  return family;
}

test("Buy shows the store's own price, can be cancelled, and starts the trial", async () => {
  await openSubscription();
  store.requestPurchase.mockImplementationOnce(async () =>
    events.emit('failure', { code: 'user-cancelled' }),
  );
  await press('Buy for 4,99 € a month');
  await waitFor(() => expect(store.requestPurchase).toHaveBeenCalled());
  await press('Buy for 4,99 € a month');
  expect(screen.queryByText(/The store didn’t answer/)).toBeNull();
  expect(await screen.findByText('Trial ends')).toBeVisible();
  await waitFor(() => expect(store.finishTransaction).toHaveBeenCalled());
});

test('a purchase that could not be verified stays unfinished, and arrives after a relaunch', async () => {
  const family = await openSubscription();
  // Other test files share the server, so the failure is staged on this side of the wire.
  const realFetch = fetch;
  const failing = jest
    .spyOn(globalThis, 'fetch')
    .mockImplementation(async (request, init) =>
      request.url?.endsWith('/receipts')
        ? new Response(null, { status: 503 })
        : realFetch(request, init),
    );
  await press(/^Buy/);
  await screen.findByText(/We couldn’t confirm your purchase yet/);
  expect(store.finishTransaction).not.toHaveBeenCalled();

  screen.unmount();
  failing.mockRestore();
  await openApp(family);
  await waitFor(() => expect(store.finishTransaction).toHaveBeenCalled());
  expect(await ok(family.parent.get('/subscription'))).toMatchObject({ status: 'trial' });
});

test('Restore brings what was bought on another device', async () => {
  const { accountId } = await openSubscription();
  store.restorePurchases.mockImplementationOnce(() => own(accountId, 'active'));
  await press('Restore');
  expect(await screen.findByText('Active')).toBeVisible();
});
