// The App Store stand-in: signed transactions, the status API and version 2 notifications.
import { createHash, createPrivateKey, createPublicKey, randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { Hono } from 'hono';
import { bearerAuth } from 'hono/bearer-auth';
import { jwtVerify, SignJWT } from 'jose';
import { BUNDLE_ID, type Surroundings } from '../stand-in';
import { storedKey, storedText, type StoredRecords } from '../stored';
import type { Chain } from './certificate-chain';
import { asOfNow, DAY_MS, type Purchase, type PurchaseState, type Store } from './purchase';

const APP = { bundleId: BUNDLE_ID, appAppleId: 1234567890 };
const ISSUER_ID = '00000000-0000-4000-8000-000000000001';

const STATES: Record<
  PurchaseState,
  { status: number; notificationType: string; subtype?: string }
> = {
  trial: { status: 1, notificationType: 'SUBSCRIBED', subtype: 'INITIAL_BUY' },
  active: { status: 1, notificationType: 'DID_RENEW' },
  cancelled: {
    status: 1,
    notificationType: 'DID_CHANGE_RENEWAL_STATUS',
    subtype: 'AUTO_RENEW_DISABLED',
  },
  grace: { status: 4, notificationType: 'DID_FAIL_TO_RENEW', subtype: 'GRACE_PERIOD' },
  hold: { status: 3, notificationType: 'GRACE_PERIOD_EXPIRED' },
  // The App Store cannot pause a subscription.
  paused: { status: 2, notificationType: 'EXPIRED', subtype: 'VOLUNTARY' },
  expired: { status: 2, notificationType: 'EXPIRED', subtype: 'VOLUNTARY' },
  refunded: { status: 5, notificationType: 'REFUND' },
};

function transactionOf({ id, accountId, productId, environment, state, endsAt }: Purchase): object {
  return {
    transactionId: id,
    originalTransactionId: id,
    bundleId: BUNDLE_ID,
    productId,
    environment,
    type: 'Auto-Renewable Subscription',
    inAppOwnershipType: 'PURCHASED',
    appAccountToken: accountId,
    expiresDate: state === 'grace' ? Date.now() - DAY_MS : endsAt,
    ...(state === 'trial' && { offerType: 1, offerDiscountType: 'FREE_TRIAL' }),
    ...(state === 'refunded' && { revocationDate: Date.now(), revocationReason: 0 }),
  };
}

function renewalOf({ id, productId, environment, state, endsAt }: Purchase): object {
  return {
    originalTransactionId: id,
    productId,
    environment,
    autoRenewStatus: Number(['trial', 'active', 'grace', 'hold'].includes(state)),
    isInBillingRetryPeriod: state === 'grace' || state === 'hold',
    ...(state === 'grace' && { gracePeriodExpiresDate: endsAt }),
  };
}

export async function appStoreStandIn(
  { dir, url, outages }: Surroundings,
  purchases: StoredRecords<Purchase>,
): Promise<Store> {
  const files = { apiKey: join(dir, 'app-store-api.p8'), root: join(dir, 'app-store-root.cer') };
  const apiKey = createPublicKey(await storedKey(files.apiKey, 'ES256'));
  const chain = JSON.parse(
    await storedText(join(dir, 'app-store-chain.json'), async () => {
      const { makeChain } = await import('./certificate-chain');
      return JSON.stringify(await makeChain());
    }),
  ) as Chain;
  await writeFile(files.root, chain.x5c[2], 'base64');
  const leafKey = createPrivateKey(chain.key);

  const sign = (payload: object): Promise<string> =>
    new SignJWT({ ...payload, signedDate: Date.now() })
      .setProtectedHeader({ alg: 'ES256', x5c: chain.x5c })
      .sign(leafKey);

  const statusOf = async (purchase: Purchase): Promise<object> => ({
    status: STATES[purchase.state].status,
    signedTransactionInfo: await sign(transactionOf(purchase)),
    signedRenewalInfo: await sign(renewalOf(purchase)),
  });

  const verifyToken = (token: string): Promise<boolean> =>
    jwtVerify(token, apiKey, {
      issuer: ISSUER_ID,
      audience: 'appstoreconnect-v1',
      maxTokenAge: '1h',
    }).then(
      ({ payload }) => payload.bid === BUNDLE_ID,
      () => false,
    );

  const routes = new Hono()
    .use('/app-store/*', outages.gate('app_store'), bearerAuth({ verifyToken }))
    .get('/app-store/:environment/inApps/v1/subscriptions/:id', async (c) => {
      const { environment, id } = c.req.param();
      const purchase = purchases.get(id);
      if (purchase?.store !== 'apple' || purchase.environment !== environment) {
        return c.json({ errorCode: 4040010, errorMessage: 'Transaction id not found.' }, 404);
      }
      const lastTransactions = [
        { originalTransactionId: id, ...(await statusOf(asOfNow(purchase))) },
      ];
      return c.json({
        ...APP,
        environment,
        data: [{ subscriptionGroupIdentifier: '1', lastTransactions }],
      });
    });

  return {
    routes,
    settings: {
      APP_STORE_APP_ID: String(APP.appAppleId),
      APP_STORE_ISSUER_ID: ISSUER_ID,
      APP_STORE_KEY_ID: 'STANDINAPI',
      APP_STORE_KEY_FILE: files.apiKey,
      APP_STORE_ROOT_FILE: files.root,
      APP_STORE_ROOT_SHA256: createHash('sha256').update(chain.x5c[2], 'base64').digest('hex'),
      APP_STORE_API_URL: `${url}/app-store/Production`,
      APP_STORE_SANDBOX_API_URL: `${url}/app-store/Sandbox`,
    },
    receipt: (purchase) => sign(transactionOf(purchase)),
    async notification(purchase) {
      const { notificationType, subtype } = STATES[purchase.state];
      const data = { ...APP, environment: purchase.environment, ...(await statusOf(purchase)) };
      const signedPayload = await sign({
        notificationType,
        subtype,
        notificationUUID: randomUUID(),
        version: '2.0',
        data,
      });
      return { path: '/subscription/apple/notifications', body: { signedPayload } };
    },
  };
}
