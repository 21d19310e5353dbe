// The browser's own Back, Forward and reload.
import { expect, type Page } from '@playwright/test';
import { newChild } from '@storytelling/dev/families/family';
import { test } from '../support/browser';
import { button, enterPin, openAsChild, openTablet } from '../support/tablet';

const expectScreen = (page: Page, name: string) =>
  expect(page.getByRole('heading', { name, level: 1 })).toBeVisible();

test('Back, Forward and reload keep a child where they were', async ({ page, stack }) => {
  await openAsChild(page, await newChild(stack));
  await button(page, 'New Story').click();
  await expectScreen(page, 'New Story');
  await page.goBack();
  await expectScreen(page, 'My Stories');
  await page.goForward();
  await page.reload();
  await expectScreen(page, 'New Story');
  await button(page, 'Back').click();
  await expectScreen(page, 'My Stories');
});

test('neither Forward nor reload gets past the PIN', async ({ page, stack }) => {
  const { family } = await newChild(stack);
  await openTablet(page, family);
  await button(page, /^Parent/).click();
  await enterPin(page, family);
  await page.getByRole('tab', { name: 'Children' }).click();
  await page.goBack();
  await expectScreen(page, 'Who’s writing today?');
  await page.goForward();
  await expectScreen(page, 'Grown-ups only');

  await page.reload();
  await expectScreen(page, 'Grown-ups only');
  await page.keyboard.type(family.pin);
  await expect(page.getByRole('tab', { name: 'Children', selected: true })).toBeVisible();
});

test('an address that is unknown, or not allowed, leads to the first screen', async ({
  page,
  stack,
}) => {
  await page.goto('/app/parent/add-child');
  await expectScreen(page, 'Children Storytelling');

  await openTablet(page, (await newChild(stack)).family);
  for (const address of ['/app/stories/new', '/app/welcome', '/app/no/such/place']) {
    await page.goto(address);
    await expectScreen(page, 'Who’s writing today?');
  }
});

test('a server that cannot be reached at Welcome gets a retry', async ({ page }) => {
  await page.route('**/auth/providers', (route) => route.abort());
  await page.goto('/');
  await expect(page.getByRole('alert')).toContainText('can’t reach the server');
  await page.unrouteAll();
  await button(page, 'Try again').click();
  await expect(button(page, 'Sign in with Google')).toBeVisible();
});

test('screens whose script did not arrive can be fetched again', async ({ page, stack }) => {
  await page.route('**/later-screens-*', (route) => route.abort());
  await openAsChild(page, await newChild(stack));
  await expect(button(page, 'Try again')).toBeVisible();
  await page.unrouteAll();
  await button(page, 'Try again').click();
  await expectScreen(page, 'My Stories');
});
