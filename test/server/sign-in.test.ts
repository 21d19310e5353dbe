import { randomUUID } from 'node:crypto';
import { Caller, ok } from '@storytelling/dev/families/caller';
import { newFamily, signIn } from '@storytelling/dev/families/family';
import { describe, expect, onTestFinished, test } from 'vitest';
import { databaseIn, inDatabase } from '../support/database';
import { answerAtProvider, idTokenFor, mailedCode } from '../support/proofs';
import { stackForFile } from '../support/server';

const stack = await stackForFile();
const { nobody } = stack;

const signInWith = async (person) => nobody.post('/auth/sign-in', await idTokenFor(stack, person));

describe.each(['google', 'apple'])('an ID token from %s', (provider) => {
  test('makes an account that needs setup, and finds it again', async () => {
    const sub = randomUUID();
    const { account } = await ok(signInWith({ provider, sub }));
    expect(account.needsSetup).toBe(true);
    const family = await newFamily(stack, { provider, sub, email: 'Jo@Example.com' });
    const again = await ok(signInWith({ provider, sub, email: null }));
    expect(again.account).toEqual({ id: account.id, needsSetup: false });
    expect(await ok(family.parent.get('/account'))).toMatchObject({
      provider,
      email: 'jo@example.com',
      consentVersion: expect.any(String),
    });
  });

  test.each([
    ['no audience', { aud: null }],
    ["another app's audience", { aud: 'other.app' }],
    ['no issuer', { iss: null }],
    ['another issuer', { iss: 'https://issuer.example' }],
    ['no expiry', { exp: null }],
    ['an expiry in the past', { exp: 1_700_000_000 }],
    ['a start in the future', { nbf: 4_000_000_000 }],
    ['no subject', { sub: null }],
    ['an empty subject', { sub: '' }],
    ['no nonce', { nonce: null }],
    ['a nonce that the server never gave', { nonce: 'made-up' }],
  ])('is refused with %s', async (_, claims) => {
    expect((await signInWith({ provider, claims })).body).toMatchObject({
      status: 401,
      code: 'sign_in_failed',
    });
  });

  test('works once, even when sent five times at once', async () => {
    const proof = await idTokenFor(stack, { provider });
    const replies = await Promise.all(
      [1, 2, 3, 4, 5].map(() => nobody.post('/auth/sign-in', proof)),
    );
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 401, 401, 401, 401]);
  });

  test("is refused unsigned, or with another token's signature", async () => {
    const [header, payload] = (await idTokenFor(stack, { provider })).idToken.split('.');
    const [, , signature] = (await idTokenFor(stack, { provider })).idToken.split('.');
    const none = Buffer.from(Buffer.from(header, 'base64url').toString().replace('RS256', 'none'));
    for (const idToken of [
      `${none.toString('base64url')}.${payload}.`,
      `${header}.${payload}.${signature}`,
    ]) {
      expect((await nobody.post('/auth/sign-in', { provider, idToken })).status).toBe(401);
    }
  });
});

test.each(['https://accounts.google.com', 'accounts.google.com'])(
  'Google may call itself %s',
  async (iss) => {
    expect((await signInWith({ claims: { iss } })).status).toBe(200);
  },
);

test('a new key verifies at once, also as the third one published', async () => {
  for (const key of ['second', 'third']) {
    await ok(stack.standIns.post('/control/rotate-key', { provider: 'google' }));
    expect((await signInWith()).status, key).toBe(200);
  }
});

test('accounts are never merged by e-mail address or across providers', async () => {
  const [sub, email] = [randomUUID(), 'shared@example.com'];
  const people = [{ sub, email }, { email }, { provider: 'apple', sub, email }];
  const replies = await Promise.all(people.map((person) => ok(signInWith(person))));
  expect(new Set(replies.map(({ account }) => account.id)).size).toBe(3);
});

test('an address that the provider has not verified is not kept', async () => {
  const { token } = await ok(signInWith({ claims: { email_verified: false } }));
  const device = new Caller(stack.url, token);
  await ok(device.post('/account/setup', { displayName: 'Jo', pin: '1234', consent: true }));
  expect(await ok(device.get('/parent/pin-reset'))).toMatchObject({ emailHint: null });
});

describe('a sign-in through the browser', () => {
  async function visit(answer) {
    const started = await ok(
      nobody.post('/auth/browser/start', {
        provider: 'apple',
        returnUrl: 'storytelling://sign-in',
      }),
    );
    const callBack = await answerAtProvider(started.url, answer);
    const returned = new URL((await callBack()).headers.get('location'));
    return { ...started, callBack, returned: Object.fromEntries(returned.searchParams) };
  }

  test('hands the app that started it a proof, once', async () => {
    const { state, verifier, returned, callBack } = await visit({});
    expect(returned.state).toBe(state);
    const finish = () => nobody.post('/auth/browser/finish', { code: returned.code, verifier });
    await ok(nobody.post('/auth/sign-in', { provider: 'apple', ...(await ok(finish())) }));
    expect([(await finish()).status, (await callBack()).status]).toEqual([401, 410]);
  });

  test('gives nothing to an app that only saw the return address', async () => {
    const { code, state } = (await visit({})).returned;
    expect((await nobody.post('/auth/browser/finish', { code, verifier: state })).status).toBe(401);
  });

  test('comes back empty-handed when the parent cancels', async () => {
    const { state, returned } = await visit({ cancel: 'yes' });
    expect(returned).toEqual({ error: 'access_denied', state });
  });

  test("never returns to someone else's site", async () => {
    const reply = await nobody.post('/auth/browser/start', {
      provider: 'google',
      returnUrl: 'https://other.example/',
    });
    expect(reply.body.code).toBe('return_url_not_allowed');
  });
});

describe('a mailed code', () => {
  const codeFor = (email, typed = email) =>
    mailedCode(stack, email, () => ok(nobody.post('/auth/email/code', { email: typed })));
  const enter = (email, code) => nobody.post('/auth/email/sign-in', { email, code });

  test('signs in once, however the address and the code are typed', async () => {
    const code = await codeFor('sam@example.com', ' Sam@Example.COM ');
    const first = await ok(enter('SAM@example.com', `${code.slice(0, 3)} ${code.slice(3)}`));
    expect((await enter('sam@example.com', code)).body.code).toBe('wrong_code');
    const second = await ok(enter('sam@example.com', await codeFor('sam@example.com')));
    expect(second.account.id).toBe(first.account.id);
  });

  test.each([
    [4, 200],
    [5, 422],
  ])('after %i wrong tries is answered %i', async (tries, status) => {
    const email = `tries${tries}@example.com`;
    const code = await codeFor(email);
    const wrong = code === '000000' ? '000001' : '000000';
    await Promise.all(Array.from({ length: tries }, () => enter(email, wrong)));
    expect((await enter(email, code)).status).toBe(status);
  });

  test('runs out after ten minutes, as a nonce does', async () => {
    const [code, proof] = [await codeFor('slow@example.com'), await idTokenFor(stack)];
    inDatabase(databaseIn(stack.dataDir), (db) => {
      for (const table of ['mailed_codes', 'tickets'])
        db.exec(`UPDATE ${table} SET expires_at = expires_at - 600000`);
    });
    expect((await enter('slow@example.com', code)).status).toBe(422);
    expect((await nobody.post('/auth/sign-in', proof)).status).toBe(401);
  });

  test('is good for its own address only', async () => {
    expect((await enter('theirs@example.com', await codeFor('mine@example.com'))).status).toBe(422);
  });

  test.each(['nobody', 'a@b', 'a@example.com\r\nBcc: b@example.com', 'a,b@example.com'])(
    'is not sent to %j',
    async (email) => {
      expect((await nobody.post('/auth/email/code', { email })).body).toMatchObject({
        status: 422,
        field: 'email',
      });
    },
  );
});

describe("Apple's account notification", () => {
  const notify = async (event) =>
    (await ok(stack.standIns.post('/control/apple-event', event))).status;

  test.each(['consent-revoked', 'account-deleted', 'account-delete'])(
    '%s signs the family out, and deletes nothing',
    async (type) => {
      const family = await newFamily(stack, { provider: 'apple' });
      expect(await notify({ type, sub: family.sub, claims: { aud: 'other.app' } })).toBe(401);
      await ok(family.device.get('/children'));
      expect(await notify({ type, sub: family.sub })).toBe(204);
      expect((await family.device.get('/children')).status).toBe(401);
      expect((await signIn(stack, family)).account).toEqual({
        id: family.accountId,
        needsSetup: false,
      });
    },
  );
});

test('a parent sees their devices and signs one out', async () => {
  const [family, other] = [await newFamily(stack), await newFamily(stack)];
  const { token } = await ok(
    nobody.post('/auth/sign-in', { ...(await idTokenFor(stack, family)), deviceName: 'iPad' }),
  );
  const renewed = await ok(new Caller(stack.url, token).post('/auth/renew'));
  const { items } = await ok(family.parent.get('/account/devices'));
  expect(items).toMatchObject([
    { name: 'iPad', isThisDevice: false },
    { name: null, isThisDevice: true },
  ]);

  expect((await other.parent.delete(`/account/devices/${items[0].id}`)).status).toBe(404);
  for (const used of [token, renewed.token]) await ok(new Caller(stack.url, used).get('/children'));
  await ok(family.parent.delete(`/account/devices/${items[0].id}`));
  for (const old of [token, renewed.token]) {
    expect((await new Caller(stack.url, old).get('/children')).status).toBe(401);
  }
});

test('a provider that is down signs nobody out, and is asked again once it is back', async () => {
  const family = await newFamily(stack);
  const recover = await stack.outage('google', 'fail');
  onTestFinished(recover);
  expect((await signInWith()).status, 'with cached keys').toBe(200);

  await stack.server.stop();
  await stack.server.start();
  expect((await signInWith()).body).toMatchObject({ status: 503, code: 'provider_unavailable' });
  await ok(family.device.post('/auth/renew'));
  await recover();
  expect((await signInWith()).status).toBe(200);
});

test('each way to sign in can be left unconfigured', async () => {
  await stack.server.stop();
  await stack.server.start({
    GOOGLE_CLIENT_IDS: undefined,
    APPLE_SERVICES_ID: undefined,
    SMTP_URL: undefined,
  });
  expect(await ok(nobody.get('/auth/providers'))).toEqual({
    google: false,
    apple: true,
    appleInBrowser: false,
    email: false,
  });
  expect((await signInWith()).body.code).toBe('provider_not_offered');
  expect((await nobody.post('/auth/email/code', { email: 'a@example.com' })).body.code).toBe(
    'mail_not_configured',
  );
});
