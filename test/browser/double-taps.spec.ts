// The second half of a double tap, which lands on whatever the first half brought there.
import { expect, type Page } from '@playwright/test';
import { newChild } from '@storytelling/dev/families/family';
import { writeStory } from '@storytelling/dev/families/story';
import { test } from '../support/browser';
import { button, openAsParent, openTablet } from '../support/tablet';

async function tapAgain({ mouse }: Page) {
  await mouse.down({ clickCount: 2 });
  await mouse.up({ clickCount: 2 });
}

test('a double tap on Approve does not approve the next story unread', async ({ page, stack }) => {
  const child = await newChild(stack);
  await (await writeStory(child)).submit();
  const next = await (
    await writeStory(child, { pages: ['Nobody has read this one yet.'] })
  ).submit();
  await openAsParent(page, child.family);
  await button(page, 'Approve').click();
  await expect(page.getByText('Nobody has read this one yet.')).toBeVisible();
  await tapAgain(page);

  await button(page, 'Decline').click();
  await expect(page.getByText('No stories are waiting')).toBeVisible();
  expect((await next.draft()).status).toBe('draft');
});

test('quick taps on one key all count', async ({ page, stack }) => {
  const { family } = await newChild(stack, {}, { pin: '1122' });
  await openTablet(page, family);
  await button(page, /^Parent/).click();
  await button(page, '1').dblclick();
  await button(page, '2').dblclick();
  await expect(page.getByRole('heading', { name: 'Parent Dashboard' })).toBeVisible();
});
