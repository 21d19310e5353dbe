import { expect } from '@playwright/test';
import { ok } from '@storytelling/dev/families/caller';
import { newChild, subscribe } from '@storytelling/dev/families/family';
import { writeStory } from '@storytelling/dev/families/story';
import { test } from '../support/browser';
import { button, enterPin, openAsChild } from '../support/tablet';

const status = (page, text) => page.getByRole('status').getByText(text, { exact: true });

test('check 11: expired premium', async ({ page, stack }) => {
  const child = await newChild(stack, {}, { subscription: null });
  const purchaseId = await subscribe(child.family);
  const story = await writeStory(child);
  const picture = await story.illustrate();
  expect(picture.status).toBe('ready');
  await ok(stack.standIns.post('/control/purchase', { purchaseId, state: 'expired' }));

  await openAsChild(page, child, `write/${story.id}`);
  await button(page, 'Illustrate').click();
  const sheet = page.getByRole('dialog');
  await expect(sheet.getByText('Want more pictures?')).toBeVisible();
  await expect(button(sheet, 'Generate')).toBeHidden();
  await expect(
    sheet.locator(`img[src*="${picture.id}"], img[src^="blob:"]`).first(),
  ).not.toHaveJSProperty('naturalWidth', 0);

  await button(sheet, 'Ask a grown-up').click();
  await enterPin(page, child.family);
  await expect(status(page, 'Expired')).toBeVisible();
});

test('a family goes from free to trial, active and expired, and back with Restore', async ({
  page,
  stack,
}) => {
  const child = await newChild(stack, {}, { subscription: null });
  await writeStory(child);
  await openAsChild(page, child);
  await expect(button(page, /^Pip and the Golden Key/)).toBeVisible();
  await button(page, 'New Story').click();
  await expect(page.getByRole('dialog')).toContainText('Want room for more stories?');
  await expect(page.getByRole('dialog'), 'a child sees no price').not.toContainText(/\d/);
  await button(page, 'Ask a grown-up').click();
  await enterPin(page, child.family);
  await expect(status(page, 'Not subscribed')).toBeVisible();

  const [store] = await Promise.all([page.waitForEvent('popup'), button(page, 'Buy').click()]);
  await Promise.all([
    store.waitForEvent('close'),
    button(store, 'Start free trial').click({ noWaitAfter: true }),
  ]);
  await expect(status(page, 'Free trial')).toBeVisible();
  await expect(page.getByText('Trial ends')).toBeVisible();

  const controls = await page.context().newPage();
  await controls.goto(stack.standInsUrl);
  for (const state of ['Active', 'Expired']) {
    await button(
      controls.getByRole('form', { name: child.family.accountId.slice(-6) }),
      state,
    ).click();
    await expect(status(page, state)).toBeVisible();
  }
  await expect(page.getByRole('tab', { name: 'Subscription 1' })).toBeVisible();
  await button(page, 'Restore').click();
  await expect(page.getByText('No active subscription was found.')).toBeVisible();

  const purchaseId = await subscribe(child.family, 'expired');
  await ok(
    stack.standIns.post('/control/purchase', { purchaseId, state: 'active', notify: false }),
  );
  await button(page, 'Restore').click();
  await expect(status(page, 'Active')).toBeVisible();
});
