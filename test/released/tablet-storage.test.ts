import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { newChild } from '@storytelling/dev/families/family';
import { expect, test } from 'vitest';
import { stackForFile } from '../support/server';
import { Disk } from '../tablet/disk';
import { TestTablet } from '../tablet/test-tablet';

const stack = await stackForFile();
const releases = (await readdir(import.meta.dirname)).filter((name) =>
  /^tablet-storage-.+\.json$/.test(name),
);

test.for(releases)('%s opens whole, and its unsent words still reach the server', async (name) => {
  const text = await readFile(join(import.meta.dirname, name), 'utf8');
  const child = await newChild(stack);
  const { accountId, childId } = JSON.parse(text);
  const release = JSON.parse(
    text.replaceAll(accountId, child.family.accountId).replaceAll(childId, child.id),
  );

  const storiesOn = async (tablet: TestTablet) => {
    await tablet.launch();
    await tablet.signIn();
    await tablet.family.catchUp();
    return release.stories.map(({ id }: { id: string }) => tablet.drafts.draft(id));
  };
  const old = new TestTablet(child, { disk: new Disk(release) });
  old.connected = false;
  expect(await storiesOn(old)).toMatchObject(release.stories);
  expect(old.outbox.entries).toMatchObject(release.outbox);

  old.connected = true;
  await storiesOn(old);
  expect(await storiesOn(new TestTablet(child))).toMatchObject(release.stories);
});
