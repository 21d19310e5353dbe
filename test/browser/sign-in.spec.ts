import { randomUUID } from 'node:crypto';
import { expect } from '@playwright/test';
import { test } from '../support/browser';
import { mailedCode } from '../support/proofs';
import { button, enterPin } from '../support/tablet';

const heading = (page, name) => page.getByRole('heading', { name, exact: true });

async function typeNewPin(page, pin) {
  await page.getByLabel('Choose a 4-digit PIN').fill(pin);
  await page.getByLabel('Type the PIN again').fill(pin);
}

for (const provider of ['Apple', 'Google']) {
  test(`${provider} sign-in can be cancelled, and then completed, without Web Crypto`, async ({
    page,
  }) => {
    // As on plain HTTP over a home network.
    await page.addInitScript(() =>
      ['subtle', 'randomUUID'].map((name) => Reflect.deleteProperty(Crypto.prototype, name)),
    );
    await page.goto('/');
    await button(page, `Sign in with ${provider}`).click();
    await expect(page.getByText(`This is a stand-in, not ${provider}.`)).toBeVisible();
    await button(page, 'Cancel').click();
    await button(page, `Sign in with ${provider}`).click();
    await button(page, 'Continue as a new parent').click();
    await expect(heading(page, 'Parent Setup')).toBeVisible();
    expect(page.url()).not.toContain('code=');
  });
}

test('a forgotten PIN is reset by signing in again and a mailed code, and can then be changed', async ({
  page,
  stack,
}) => {
  const email = `${randomUUID()}@example.com`;
  await page.goto('/');
  await button(page, 'Sign in with Google').click();
  await page.getByLabel('E-mail address').fill(email);
  await button(page, 'Continue as a new parent').click();
  await page.getByLabel('Your name').fill('Dad');
  await typeNewPin(page, '1111');
  await page.getByRole('checkbox').click();
  await button(page, 'Continue').click();
  await expect(heading(page, 'Add Child')).toBeVisible();

  await page.goto('/app/parent');
  await button(page, 'Forgot PIN?').click();
  await button(page, 'Sign in with Google').click();
  await button(page, 'Continue as a new parent').click();
  await expect(page.getByText('That is a different account.')).toBeVisible();
  await button(page, 'Sign in with Google').click();
  await button(page, new RegExp(email)).click();
  const code = await mailedCode(stack, email, () => button(page, 'Send me a code').click());
  await page.getByRole('textbox', { name: 'Code' }).fill(code);
  await typeNewPin(page, '2222');
  await button(page, 'Save new PIN').click();
  await expect(heading(page, 'Parent Dashboard')).toBeVisible();

  await page.reload();
  await enterPin(page, { pin: '2222' });
  await button(page, 'Settings').click();
  await button(page, 'Change PIN').click();
  await typeNewPin(page, '3333');
  await button(page, 'Save new PIN').click();
  await expect(heading(page, 'Settings')).toBeVisible();
  await page.reload();
  await enterPin(page, { pin: '3333' });
});
