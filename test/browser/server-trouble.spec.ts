// What a family sees when the server has lost something of theirs, or has no room for it.
import { expect } from '@playwright/test';
import { ok } from '@storytelling/dev/families/caller';
import { addChild, newChild, newFamily, subscribe } from '@storytelling/dev/families/family';
import { writeStory } from '@storytelling/dev/families/story';
import { test } from '../support/browser';
import { databaseIn, inDatabase } from '../support/database';
import { openEditor, pageText } from '../support/editor';
import { button, field, openAsChild, openAsParent } from '../support/tablet';

test('a profile that a restore lost comes back with its stories', async ({ page, stack }) => {
  const family = await newFamily(stack);
  const backup = await stack.server.command('backup');
  const story = await writeStory(await addChild(family), { pages: ['Written after the backup.'] });
  await openEditor(page, story);
  await expect(page.getByText('Saved', { exact: true })).toBeVisible();
  await stack.server.stop();
  await stack.server.command('restore', backup).finally(() => stack.server.start());

  await openAsParent(page, family);
  await page.getByRole('tab', { name: 'Children' }).click();
  await expect(page.getByText('such as “Pip and the Golden Key”')).toBeVisible();
  await button(page, 'Bring the profile back').click();
  await expect(field(page, 'Handle')).not.toBeEmpty();
  await field(page, 'Nickname').fill('Mia');
  await field(page, 'Birth year').fill('2019');
  await button(page, 'Save').click();
  await expect(button(page, 'Edit Mia')).toBeVisible();
  await expect(button(page, 'Bring the profile back')).toBeHidden();
  await expect
    .poll(async () => (await story.author.get(story.path)).body.pages)
    .toMatchObject([{ text: 'Written after the backup.' }]);
});

test('a child hears that there is no room, also after other trouble, and can delete the story', async ({
  page,
  stack,
}) => {
  const child = await newChild(stack);
  await subscribe(child.family);
  inDatabase(databaseIn(stack.dataDir), (db) =>
    db.exec(`UPDATE accounts SET story_bytes = 1 << 50
             WHERE id = (SELECT account_id FROM children WHERE id = unhex('${child.id}', '-'))`),
  );
  const json = { status: 500, code: 'internal' };
  await page.route(
    '**/sync',
    (route) => route.fulfill({ status: 500, contentType: 'application/problem+json', json }),
    { times: 1 },
  );
  await openAsChild(page, child, 'stories/new');
  for (const name of ['Space', 'Magic']) await page.getByRole('radio', { name }).click();
  await field(page, 'Title').fill('One too many');
  await button(page, 'Start writing').click();
  await expect(pageText(page)).toBeVisible();
  await expect(page.getByText('Your family’s shelves are full')).toBeVisible();

  await button(page, 'My Stories').click();
  await button(page, 'More about One too many').click();
  await button(page, /^Delete/).click();
  await button(page, 'Yes, delete it').click();
  await expect(page.getByText('Start your first tale!')).toBeVisible();
  expect((await ok(child.get('/drafts'))).items).toEqual([]);
});
