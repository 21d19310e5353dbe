// The Google Play stand-in: service-account tokens, `subscriptionsv2`, and Pub/Sub pushes.
import { createPublicKey, randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { Hono } from 'hono';
import { bearerAuth } from 'hono/bearer-auth';
import { jwtVerify } from 'jose';
import { z } from 'zod';
import type { Issuer } from '../identity/issuer';
import { BUNDLE_ID, type Surroundings } from '../stand-in';
import { pem, storedKey, type StoredRecords } from '../stored';
import { asOfNow, type Purchase, type PurchaseState, type Store } from './purchase';

const SERVICE_ACCOUNT = 'server@stand-in.iam.gserviceaccount.com';
const PUSH = {
  email: 'pubsub@stand-in.iam.gserviceaccount.com',
  aud: 'play-notifications',
  sub: '1',
};
const PURCHASES = `/play/androidpublisher/v3/applications/${BUNDLE_ID}/purchases`;
const INVALID_TOKEN = {
  error: { code: 400, message: 'Invalid Value', status: 'INVALID_ARGUMENT' },
};

const STATES: Record<PurchaseState, { name: string; notificationType: number }> = {
  trial: { name: 'ACTIVE', notificationType: 4 },
  active: { name: 'ACTIVE', notificationType: 2 },
  cancelled: { name: 'CANCELED', notificationType: 3 },
  grace: { name: 'IN_GRACE_PERIOD', notificationType: 6 },
  hold: { name: 'ON_HOLD', notificationType: 5 },
  paused: { name: 'PAUSED', notificationType: 10 },
  expired: { name: 'EXPIRED', notificationType: 13 },
  refunded: { name: 'EXPIRED', notificationType: 12 },
};

const tokenRequest = z.object({
  grant_type: z.literal('urn:ietf:params:oauth:grant-type:jwt-bearer'),
  assertion: z.string(),
});

function subscriptionOf({
  accountId,
  productId,
  replaces,
  state,
  endsAt,
  acknowledged,
}: Purchase): object {
  return {
    kind: 'androidpublisher#subscriptionPurchaseV2',
    subscriptionState: `SUBSCRIPTION_STATE_${STATES[state].name}`,
    acknowledgementState: `ACKNOWLEDGEMENT_STATE_${acknowledged ? 'ACKNOWLEDGED' : 'PENDING'}`,
    linkedPurchaseToken: replaces,
    externalAccountIdentifiers: { obfuscatedExternalAccountId: accountId },
    lineItems: [
      {
        productId,
        expiryTime: new Date(endsAt).toISOString(),
        autoRenewingPlan: ['cancelled', 'expired', 'refunded'].includes(state)
          ? {}
          : { autoRenewEnabled: true },
        offerPhase: state === 'trial' ? { freeTrial: {} } : { basePrice: {} },
      },
    ],
  };
}

export async function playStandIn(
  { dir, url, outages }: Surroundings,
  purchases: StoredRecords<Purchase>,
  google: Issuer,
): Promise<Store> {
  const key = await storedKey(join(dir, 'play-service-account.pem'), 'RS256');
  const accountFile = join(dir, 'play-service-account.json');
  const account = {
    type: 'service_account',
    client_email: SERVICE_ACCOUNT,
    private_key: pem(key),
    token_uri: `${url}/play/token`,
  };
  await writeFile(accountFile, JSON.stringify(account), { mode: 0o600 });
  const accessToken = randomUUID();

  const routes = new Hono()
    .use('/play/*', outages.gate('play'))
    .post('/play/token', async (c) => {
      const { assertion } = tokenRequest.parse(await c.req.parseBody());
      const expected = { issuer: SERVICE_ACCOUNT, audience: account.token_uri, maxTokenAge: '1h' };
      const grant = await jwtVerify(assertion, createPublicKey(key), expected).catch(() => null);
      return grant?.payload.scope === 'https://www.googleapis.com/auth/androidpublisher'
        ? c.json({ access_token: accessToken, expires_in: 3599, token_type: 'Bearer' })
        : c.json({ error: 'invalid_grant' }, 400);
    })
    .use(`${PURCHASES}/*`, bearerAuth({ token: accessToken }))
    .get(`${PURCHASES}/subscriptionsv2/tokens/:token`, (c) => {
      const purchase = purchases.get(c.req.param('token'));
      return purchase?.store === 'google'
        ? c.json(subscriptionOf(asOfNow(purchase)))
        : c.json(INVALID_TOKEN, 400);
    })
    .post(`${PURCHASES}/subscriptions/:productId/tokens/:call`, (c) => {
      const [token = '', method] = c.req.param('call').split(':');
      const purchase = purchases.get(token);
      if (method !== 'acknowledge' || purchase?.productId !== c.req.param('productId')) {
        return c.json(INVALID_TOKEN, 400);
      }
      purchases.put({ ...purchase, acknowledged: true });
      return c.body(null, 204);
    });

  return {
    routes,
    settings: {
      PLAY_PACKAGE: BUNDLE_ID,
      PLAY_SERVICE_ACCOUNT_FILE: accountFile,
      PLAY_PUSH_EMAIL: PUSH.email,
      PLAY_PUSH_AUDIENCE: PUSH.aud,
      PLAY_API_URL: `${url}/play`,
    },
    receipt: ({ id }) => Promise.resolve(id),
    async notification({ id, state }) {
      const event = {
        version: '1.0',
        packageName: BUNDLE_ID,
        eventTimeMillis: String(Date.now()),
        subscriptionNotification: {
          version: '1.0',
          notificationType: STATES[state].notificationType,
          purchaseToken: id,
        },
      };
      const message = {
        messageId: randomUUID(),
        data: Buffer.from(JSON.stringify(event)).toString('base64'),
      };
      return {
        path: '/subscription/google/notifications',
        body: { message },
        bearer: await google.sign(PUSH),
      };
    },
  };
}
