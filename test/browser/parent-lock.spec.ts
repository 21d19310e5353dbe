// The parent area locking while one of its screens is open.
import { expect, type Page } from '@playwright/test';
import { newChild } from '@storytelling/dev/families/family';
import { writeStory } from '@storytelling/dev/families/story';
import { test } from '../support/browser';
import { button, enterPin, openAsParent, openTablet } from '../support/tablet';

const pinPad = (page: Page) => page.getByRole('heading', { name: 'Grown-ups only' });

async function idleUntilLocked(page: Page) {
  await page.clock.fastForward('05:01');
  await expect(pinPad(page)).toBeVisible();
}

test('a review keeps its note through a lock, and stays live after it', async ({ page, stack }) => {
  const child = await newChild(stack);
  await (await writeStory(child)).submit();
  await page.clock.install();
  await openAsParent(page, child.family);
  const note = page.getByRole('textbox', { name: 'A kind note for Mia' });
  await note.fill('Add an ending');

  await idleUntilLocked(page);
  await expect(note).toBeHidden();
  await enterPin(page, child.family);
  await expect(note).toHaveValue('Add an ending');
  await button(page, 'Decline with note').click();
  await expect(page.getByText('No stories are waiting')).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Approvals 0' })).toBeVisible();
});

test('a parent’s open question is not left for a child to answer', async ({ page, stack }) => {
  const { family } = await newChild(stack);
  await page.clock.install();
  await openAsParent(page, family);
  await button(page, 'Settings').click();
  await button(page, 'Sign out this device').click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await idleUntilLocked(page);
  await expect(page.getByRole('dialog')).toBeHidden();

  await enterPin(page, family);
  await button(page, 'Delete account').click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await page.goBack();
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('a PIN that is accepted after the parent has left opens nothing', async ({ page, stack }) => {
  const { family } = await newChild(stack);
  await openTablet(page, family);
  await page.route('**/parent/unlock', async (route) => {
    await button(page, 'Back').click();
    await route.continue();
  });
  await button(page, /^Parent/).click();
  await page.getByRole('textbox', { name: 'PIN' }).fill(family.pin);
  // Any action that succeeds has the profiles fetched again.
  await page.waitForResponse('**/parent/unlock');
  await page.waitForResponse('**/children');

  await button(page, /^Parent/).click();
  await expect(pinPad(page)).toBeVisible();
});

test('a parent who is typing is not idle', async ({ page, stack }) => {
  const child = await newChild(stack);
  await (await writeStory(child)).submit();
  await page.clock.install();
  await openAsParent(page, child.family);
  const note = page.getByRole('textbox', { name: 'A kind note for Mia' });
  await note.focus();
  for (const word of ['Add ', 'an ', 'ending']) {
    await page.clock.fastForward('04:00');
    await page.keyboard.type(word);
  }
  await expect(note).toHaveValue('Add an ending');
  await idleUntilLocked(page);
});
