import { randomUUID } from 'node:crypto';
import { Caller, ok } from '@storytelling/dev/families/caller';
import { newFamily, signIn, unlock } from '@storytelling/dev/families/family';
import { expect, test } from 'vitest';
import { databaseIn, inDatabase } from '../support/database';
import { idTokenFor, mailedCode } from '../support/proofs';
import { stackForFile } from '../support/server';

const stack = await stackForFile();

const tryPin = async (device, pin) =>
  (await device.post('/parent/unlock', { pin })).body.code ?? 'unlocked';
const tryWrong = (device, times) =>
  Promise.all(Array.from({ length: times }, () => tryPin(device, '0000')));

test('Parent Setup needs consent and a four-digit PIN, and happens once', async () => {
  const { device } = await signIn(stack, {
    provider: 'google',
    sub: randomUUID(),
    email: 'a@example.com',
  });
  const setUp = (change) =>
    device.post('/account/setup', { displayName: 'Dad', pin: '0420', consent: true, ...change });
  expect(await tryPin(device, '0420')).toBe('setup_required');
  for (const change of [
    { consent: false },
    { pin: '123' },
    { pin: '12a4' },
    { displayName: '  ' },
  ]) {
    expect((await setUp(change)).body).toMatchObject({
      status: 422,
      field: Object.keys(change)[0],
    });
  }
  const replies = await Promise.all([setUp(), setUp()]);
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 409]);
  expect((await setUp({ pin: '9999' })).body.code).toBe('already_set_up');
  expect(await tryPin(device, '0420')).toBe('unlocked');
});

test('twenty guesses at once get five tries, and the lock holds on every device and past a restart', async () => {
  const family = await newFamily(stack);
  const outcomes = await tryWrong(family.device, 20);
  expect(outcomes.filter((code) => code === 'wrong_pin')).toHaveLength(5);
  await stack.server.stop('SIGKILL');
  await stack.server.start();

  const { device } = await signIn(stack, family);
  const { body } = await device.post('/parent/unlock', { pin: family.pin });
  expect(body).toMatchObject({ status: 429, code: 'pin_locked' });
  expect(body.retryAfterSeconds).toBeLessThanOrEqual(60);
});

test('a lock passes after a minute, and the third in a day mails the parent', async () => {
  const { device, email, pin } = await newFamily(stack);
  for (const lock of [1, 2, 3]) {
    expect(await stack.mailTo(email), `before lock ${lock}`).toEqual([]);
    await tryWrong(device, 5);
    expect(await tryPin(device, pin)).toBe('pin_locked');
    inDatabase(databaseIn(stack.dataDir), (db) =>
      db.exec('UPDATE accounts SET pin_locked_until = pin_locked_until - 60000'),
    );
  }
  expect(await tryPin(device, pin)).toBe('unlocked');
  await expect
    .poll(() => stack.mailTo(email))
    .toMatchObject([{ subject: 'Someone keeps trying your parent PIN' }]);
});

test('the right PIN forgives earlier tries, also as the fifth', async () => {
  const { device, pin } = await newFamily(stack);
  for (let round = 0; round < 2; round++) {
    await tryWrong(device, 4);
    expect(await tryPin(device, pin)).toBe('unlocked');
  }
});

test('Lock and leave ends the parent token, but not the session', async () => {
  const { parent, device } = await newFamily(stack);
  await ok(parent.post('/parent/lock'));
  expect((await parent.get('/parent/dashboard')).status).toBe(401);
  expect((await device.get('/children')).status).toBe(200);
});

test('changing the PIN shuts the parent area on every other device', async () => {
  const family = await newFamily(stack);
  const elsewhere = await unlock((await signIn(stack, family)).device, family.pin);
  await ok(family.parent.put('/parent/pin', { pin: '8642' }));
  expect((await elsewhere.get('/parent/dashboard')).status).toBe(401);
  await ok(family.parent.get('/parent/dashboard'));
});

test('a changed PIN replaces the old one', async () => {
  const { parent, device, pin } = await newFamily(stack);
  await ok(parent.put('/parent/pin', { pin: '8642' }));
  expect([await tryPin(device, pin), await tryPin(device, '8642')]).toEqual([
    'wrong_pin',
    'unlocked',
  ]);
});

test('a reset takes a fresh sign-in by the same parent and their mailed code, and lifts the lock', async () => {
  const family = await newFamily(stack, { email: 'forgetful@example.com' });
  const { device, email } = family;
  const askForCode = () => device.post('/parent/pin-reset/code');
  const reset = (code) => device.post('/parent/pin-reset', { code, pin: '2468' });
  await tryWrong(device, 5);
  expect(await ok(device.get('/parent/pin-reset'))).toEqual({
    provider: 'google',
    needsSignIn: true,
    emailHint: 'f•••@example.com',
  });

  expect((await device.post('/auth/confirm', await idTokenFor(stack, { email }))).body.code).toBe(
    'different_account',
  );
  expect((await device.post('/auth/confirm', { provider: 'google', idToken: 'x' })).status).toBe(
    422,
  );
  expect((await askForCode()).body.code).toBe('fresh_sign_in_required');
  await ok(device.post('/auth/confirm', await idTokenFor(stack, family)));

  const signInCode = await mailedCode(stack, email, () =>
    stack.nobody.post('/auth/email/code', { email }),
  );
  expect((await reset(signInCode)).body.code).toBe('wrong_code');
  const { token } = await ok(reset(await mailedCode(stack, email, () => ok(askForCode()))));
  await ok(new Caller(stack.url, token).get('/parent/dashboard'));
  expect([await tryPin(device, family.pin), await tryPin(device, '2468')]).toEqual([
    'wrong_pin',
    'unlocked',
  ]);
  await expect
    .poll(async () => (await stack.mailTo(email))[0].subject)
    .toBe('Your parent PIN was changed');
});
