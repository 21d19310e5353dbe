import { randomUUID } from 'node:crypto';
import { Caller, ok } from '@storytelling/dev/families/caller';
import { newFamily } from '@storytelling/dev/families/family';
import { describe, expect, onTestFinished, test } from 'vitest';
import { stackForFile } from '../support/server';

const stack = await stackForFile();
const DAY = 86_400_000;

const send = ({ path, body, bearer }) => new Caller(stack.url, bearer).post(path, body);

async function shopper(store) {
  const family = await newFamily(stack, { subscription: null });
  const control = (details) =>
    ok(
      stack.standIns.post('/control/purchase', { store, accountId: family.accountId, ...details }),
    );
  const deliver = ({ receipt }) => family.device.post('/subscription/receipts', { store, receipt });
  const subscription = () => ok(family.parent.get('/subscription'));
  return {
    ...family,
    control,
    deliver,
    subscription,
    status: async () => (await subscription()).status,
    badge: async () => (await ok(family.parent.get('/parent/dashboard'))).badges.subscription,
    async buy(state, details) {
      const purchase = await control({ state, ...details });
      await ok(deliver(purchase));
      return {
        ...purchase,
        moveTo: (state, details) => control({ purchaseId: purchase.purchaseId, state, ...details }),
      };
    },
  };
}

function tampered(jws, change) {
  const [header, payload, signature] = jws.split('.');
  const claims = { ...JSON.parse(Buffer.from(payload, 'base64url').toString()), ...change };
  return [header, Buffer.from(JSON.stringify(claims)).toString('base64url'), signature].join('.');
}

describe.each([
  ['apple', 'app_store'],
  ['google', 'play'],
])('a subscription from %s', (store, service) => {
  test('follows trial, renewal, cancellation, grace, hold, recovery and expiry', async () => {
    const family = await shopper(store);
    const date = expect.any(String);
    expect(await family.subscription()).toMatchObject({ status: 'none', renewsAt: null });
    const purchase = await family.buy('trial');
    expect(await family.subscription()).toMatchObject({
      status: 'trial',
      trialEndsAt: date,
      store,
    });

    for (const [state, expected] of [
      ['active', { status: 'active', trialEndsAt: null, renewsAt: date }],
      ['cancelled', { status: 'active', renewsAt: null, endsAt: date }],
      ['grace', { status: 'active', paymentProblem: true }],
      ['hold', { status: 'expired' }],
      ['active', { status: 'active', paymentProblem: false }],
      ['paused', { status: 'expired' }],
      ['expired', { status: 'expired', renewsAt: null }],
    ]) {
      await purchase.moveTo(state);
      expect(await family.subscription(), state).toMatchObject(expected);
      expect(await family.badge(), state).toBe(expected.status === 'expired' ? 1 : 0);
    }
  });

  test('ends with a refund, though its expiry lies ahead and old news arrives again', async () => {
    const family = await shopper(store);
    const purchase = await family.buy('active');
    const refund = await purchase.moveTo('refunded');
    for (const { notification } of [refund, purchase, purchase]) await ok(send(notification));
    expect(await ok(family.deliver(purchase))).toMatchObject({ status: 'expired' });
  });

  test('arrives by notification alone, if the app never delivers the receipt', async () => {
    const family = await shopper(store);
    await family.control({ state: 'trial', notify: true });
    expect(await family.status()).toBe('trial');
  });

  test('is asked about at the end of its period, when the notification goes missing', async () => {
    const [renewing, lapsing] = [await shopper(store), await shopper(store)];
    for (const [family, state] of [
      [renewing, 'active'],
      [lapsing, 'expired'],
    ]) {
      await family.buy('trial', { endsInMs: 3000, thenSilently: state });
    }
    await expect.poll(renewing.status).toBe('active');
    await expect.poll(lapsing.status).toBe('expired');
  });

  test('comes back with Restore, when it was taken up again unannounced', async () => {
    const family = await shopper(store);
    await (await family.buy('expired')).moveTo('active', { notify: false });
    expect(await family.status()).toBe('expired');
    expect(await ok(family.parent.post('/subscription/restore'))).toMatchObject({
      status: 'active',
    });
  });

  test('ignores a forged notification', async () => {
    const family = await shopper(store);
    const { path, body, bearer } = (await family.control({ state: 'active' })).notification;
    const forged = bearer
      ? { path, body, bearer: tampered(bearer, { sub: '2' }) }
      : { path, body: { signedPayload: tampered(body.signedPayload, { version: '3' }) } };
    expect((await send(forged)).body).toMatchObject({ status: 401, code: 'forged_notification' });
    expect(await family.status()).toBe('none');
  });

  test('refuses a made-up receipt, and one for another product', async () => {
    const family = await shopper(store);
    const other = await family.control({ state: 'active', productId: 'stickers' });
    for (const receipt of ['nonsense', '../../x?y#z', other.receipt]) {
      expect((await family.deliver({ receipt })).body).toMatchObject({
        status: 422,
        code: 'invalid_receipt',
      });
    }
    expect(await family.status()).toBe('none');
  });

  test('serves one account when two restore it at once', async () => {
    const families = [await shopper(store), await shopper(store)];
    const purchase = await families[0].control({ state: 'active', accountId: randomUUID() });
    const replies = await Promise.all(families.map((family) => family.deliver(purchase)));
    expect(replies.map(({ body }) => body.code ?? body.status).sort()).toEqual([
      'active',
      'purchase_taken',
    ]);
  });

  test("is its buyer's until they delete their account", async () => {
    const [buyer, other] = [await shopper(store), await shopper(store)];
    const purchase = await buyer.control({ state: 'active' });
    expect((await other.deliver(purchase)).body.code).toBe('purchase_taken');
    await ok(buyer.deliver(purchase));
    await ok(buyer.parent.delete('/account'));
    expect(await ok(other.deliver(purchase))).toMatchObject({ status: 'active' });
  });

  test('survives the store being down, and arrives once it is back', async () => {
    const [paying, buying] = [await shopper(store), await shopper(store)];
    const { notification } = await paying.buy('active');
    const purchase = await buying.control({ state: 'trial' });
    const recover = await stack.outage(service, 'fail');
    onTestFinished(recover);
    expect((await buying.deliver(purchase)).body).toMatchObject({
      status: 503,
      code: 'store_unavailable',
    });
    expect((await send(notification)).status).toBe(503);
    expect(await paying.status()).toBe('active');
    await recover();
    expect(await ok(buying.deliver(purchase))).toMatchObject({ status: 'trial' });
  });

  test('brings one reminder and a badge when its trial has three days left', async () => {
    const family = await shopper(store);
    const purchase = await family.buy('trial', { endsInMs: 3 * DAY + 1000 });
    const subjects = async () => (await stack.mailTo(family.email)).map(({ subject }) => subject);
    await expect.poll(subjects).toEqual(['Your free trial ends soon']);
    expect(await family.badge()).toBe(1);

    await ok(family.deliver(purchase));
    await ok(family.parent.put('/parent/pin', { pin: '9876' }));
    await expect
      .poll(subjects)
      .toEqual(['Your parent PIN was changed', 'Your free trial ends soon']);
  });
});

describe('the App Store', () => {
  test('counts Sandbox, where App Review buys, and never an unsigned environment', async () => {
    const family = await shopper('apple');
    for (const environment of ['Xcode', 'LocalTesting']) {
      expect(
        (await family.deliver(await family.control({ state: 'active', environment }))).status,
      ).toBe(422);
    }
    await family.buy('active', { environment: 'Sandbox' });
    expect(await family.status()).toBe('active');
  });

  test('refuses a receipt altered to name another purchase', async () => {
    const family = await shopper('apple');
    const [{ receipt }, { purchaseId }] = [
      await family.control({ state: 'expired' }),
      await family.control({ state: 'active' }),
    ];
    const reply = await family.deliver({
      receipt: tampered(receipt, { originalTransactionId: purchaseId }),
    });
    expect(reply.body.code).toBe('invalid_receipt');
  });

  test('is given up on when it hangs', async () => {
    const family = await shopper('apple');
    onTestFinished(await stack.outage('app_store', 'hang'));
    expect((await family.deliver(await family.control({ state: 'active' }))).body.code).toBe(
      'store_unavailable',
    );
  });
});

describe('Google Play', () => {
  test('has each purchase acknowledged, or it would refund it', async () => {
    const { purchaseId } = await (await shopper('google')).buy('trial');
    await expect
      .poll(() => ok(stack.standIns.get(`/control/purchase/${purchaseId}`)))
      .toMatchObject({ acknowledged: true });
  });

  test('retires the purchase that a new one replaces', async () => {
    const family = await shopper('google');
    const old = await family.buy('active');
    await (await family.buy('active', { replaces: old.purchaseId })).moveTo('refunded');
    expect(await ok(family.deliver(old))).toMatchObject({ status: 'expired' });
  });

  test('is the only sender whose Google-signed push counts', async () => {
    const family = await shopper('google');
    const { notification } = await family.control({ state: 'active' });
    const stranger = {
      provider: 'google',
      sub: '7',
      email: 'someone@example.com',
      claims: { aud: 'play-notifications' },
    };
    const { idToken } = await ok(stack.standIns.post('/control/id-token', stranger));
    for (const bearer of [idToken, undefined]) {
      expect((await send({ ...notification, bearer })).status).toBe(401);
    }
  });
});
