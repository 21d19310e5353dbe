import { readFile } from 'node:fs/promises';
import { expect } from '@playwright/test';
import { ok } from '@storytelling/dev/families/caller';
import { newChild, newFamily } from '@storytelling/dev/families/family';
import { writeStory } from '@storytelling/dev/families/story';
import { unzipSync } from 'fflate';
import { test } from '../support/browser';
import { button, openAsChild, openAsParent } from '../support/tablet';

test('a parent changes their name and notices, and signs devices out', async ({ page, stack }) => {
  const family = await newFamily(stack);
  await openAsParent(page, family, 'parent/settings');
  await page.getByLabel('Your name').fill('Grandpa');
  await button(page, 'Save').click();
  await page.getByRole('switch', { name: 'Send me an e-mail' }).click();
  await expect
    .poll(() => ok(family.parent.get('/account')))
    .toMatchObject({ displayName: 'Grandpa', noticesByMail: false });

  for (const device of ['Device', 'this device']) {
    await button(page, `Sign out ${device}`).click();
    await button(page, 'Sign out').click();
    await expect(button(page, `Sign out ${device}`)).toBeHidden();
  }
  await expect(button(page, 'Sign in with Google')).toBeVisible();
  expect((await family.device.get('/children')).status).toBe(401);
});

test("a parent downloads everything and deletes the account, and the child's tablet erases its copy", async ({
  page,
  browser,
  stack,
}) => {
  const child = await newChild(stack);
  await writeStory(child, { title: 'The Marmalade Moon' });
  const tablet = await browser.newPage();
  const stored = async () =>
    JSON.stringify(await tablet.context().storageState({ indexedDB: true }));
  await openAsChild(tablet, child);
  await expect.poll(stored).toContain('Marmalade');

  await openAsParent(page, child.family, 'parent/settings');
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    button(page, 'Download everything').click(),
  ]);
  expect(Object.keys(unzipSync(await readFile(await download.path())))).toContain(
    `stories by ${child.handle}/01 The Marmalade Moon/story.html`,
  );

  await button(page, 'Delete account').click();
  await expect(page.getByText('This does not cancel a subscription')).toBeVisible();
  await button(page, 'Delete everything').click();
  for (const device of [page, tablet])
    await expect(button(device, 'Sign in with Google')).toBeVisible();
  await expect.poll(stored).not.toContain('Marmalade');
  await tablet.close();
});
