import { cp, readdir, readFile, rm, stat, writeFile } from 'node:fs/promises';
import { basename, join } from 'node:path';
import type { Schemas } from '@storytelling/api';
import { ok } from '@storytelling/dev/families/caller';
import { addChild, befriend, newChild, unlock } from '@storytelling/dev/families/family';
import { writeStory, type Story } from '@storytelling/dev/families/story';
import { expect, test } from 'vitest';
import { stackForFile } from '../support/server';
import { filesOfPicture, pictureFiles, underLoad } from './busy-family';
import { filesOf } from './pictures';
import { ask, outcome, reportedBy, strangers } from './sharing/actions';
import { refusal, savedValues, sync } from './story-calls';

const stack = await stackForFile();
const { server, dataDir } = stack;
const shelf = join(dataDir, 'backups');
const backUp = () => server.command('backup');
const fetchDraft = (story: Story) => story.author.get<Schemas['DraftReply']>(`${story.path}/draft`);

async function restore(backup: string, disaster = async () => {}) {
  await server.stop('SIGKILL');
  await disaster();
  await server.command('restore', backup).finally(() => server.start());
}

async function loseDatabaseAndPictures() {
  for (const name of await readdir(dataDir)) {
    if (/^(storytelling\.db|illustrations)/.test(name))
      await rm(join(dataDir, name), { recursive: true });
  }
}

test('the server takes a first backup by itself', async () => {
  await expect.poll(() => readdir(shelf)).toContainEqual(expect.stringMatching(/^\d{8}T/));
});

test('a restore undoes no deletion, block, unfriending or narrowed audience', async () => {
  const [author, exFriend, blocked, leaver] = await Promise.all([
    newChild(stack),
    newChild(stack),
    newChild(stack),
    newChild(stack),
  ]);
  const sibling = await addChild(author.family);
  await befriend(author, exFriend);
  const publish = async (visibility: string) => (await writeStory(author)).publish(visibility);
  const [forFriends, forAll, narrowed] = [
    await publish('friends'),
    await publish('everyone'),
    await publish('everyone'),
  ];
  const deleted = await writeStory(author);
  await deleted.illustrate();
  const backup = await backUp();

  const [shortLived, shortLivedChild] = [await writeStory(author), await addChild(author.family)];
  const { parent } = author.family;
  for (const { path } of [deleted, shortLived]) await ok(author.delete(path));
  for (const { id } of [sibling, shortLivedChild]) await ok(parent.delete(`/children/${id}`));
  await ok(leaver.family.parent.delete('/account'));
  await ok(author.delete(`/friends/${exFriend.id}`));
  await ok(author.post('/blocks', { childId: blocked.id }));
  await restore(backup, loseDatabaseAndPictures);
  await ok(
    (await unlock(author.family.device, author.family.pin)).put(`${narrowed.path}/visibility`, {
      visibility: 'family',
    }),
  );
  await restore(backup, loseDatabaseAndPictures);

  for (const story of [deleted, shortLived])
    expect(await fetchDraft(story)).toMatchObject(refusal(410, 'story_deleted'));
  for (const gone of [sibling, shortLivedChild, leaver])
    expect((await gone.get('/drafts')).status).toBe(410);
  const reads = [
    exFriend.get(forAll.path),
    exFriend.get(forFriends.path),
    exFriend.get(narrowed.path),
    blocked.get(forAll.path),
  ];
  expect((await Promise.all(reads)).map(({ status }) => status)).toEqual([200, 404, 404, 404]);
  expect(await readdir(dataDir)).not.toContain('illustrations');
});

test('after a restore a tablet sees a new epoch and brings back what was written since', async () => {
  const author = await newChild(stack);
  const older = await writeStory(author, { title: 'Before' });
  const kept = await older.illustrate();
  const { epoch } = await ok(fetchDraft(older));
  const backup = await backUp();
  await older.edit({ title: 'After' });
  const newer = await writeStory(author);
  await newer.illustrate();
  await restore(basename(backup));

  const restored = await ok(sync(older, {}, { rescue: { title: 'After' } }));
  expect(restored.epoch).not.toBe(epoch);
  expect([restored.story.cells.title, await savedValues(older)]).toEqual(['Before', ['After']]);
  expect(await fetchDraft(newer)).toMatchObject(refusal(404, 'not_found'));
  await writeStory(author, { id: newer.id });
  await expect.poll(() => pictureFiles(dataDir)).toEqual(filesOfPicture(kept.id));

  const png = (folder: string) => stat(join(folder, 'illustrations', older.id, `${kept.id}.png`));
  expect((await png(await backUp())).ino, 'backups share a picture').toBe((await png(backup)).ino);
});

test('a hidden profile that a restore lost comes back hidden', async () => {
  const [{ family }, ...reporters] = await strangers(stack, 4);
  const reader = await newChild(stack);
  const backup = await backUp();
  const lost = await addChild(family);
  await (await writeStory(lost)).publish('everyone');
  await reportedBy(reporters, 'profile', lost);
  await restore(backup);

  const { id, nickname, handle } = lost;
  const parent = await unlock(family.device, family.pin);
  await ok(
    parent.post('/children', { id, nickname, handle, birthYear: 2019, avatarColor: '#FF9DB5' }),
  );
  expect(await outcome(ask(reader, lost))).toBe('404 not_found');
});

test('a discarded picture stays gone, unless the restored story has it on a page', async () => {
  const story = await writeStory(await newChild(stack));
  const [onPage, unwanted] = [await story.illustrate(), await story.paint()];
  const backup = await backUp();
  await story.edit({ [`image/${story.pageIds[0]}`]: null });
  for (const { id } of [onPage, unwanted]) await ok(story.author.delete(`/illustrations/${id}`));
  await restore(backup);

  expect((await ok(fetchDraft(story))).story.pictures).toMatchObject([{ id: onPage.id }]);
  await expect
    .poll(async () => (await filesOf(stack, story)).sort())
    .toEqual(filesOfPicture(onPage.id));
});

test('a backup taken under load restores whole', async () => {
  let backup = '';
  const families = await underLoad(stack, async (progress) => {
    await progress(60);
    backup = await backUp();
  });
  await restore(backup, loseDatabaseAndPictures);

  for (const { stories, deleted } of families) {
    const [first, { cells, status }] = [...stories][0] ?? expect.unreachable();
    expect(await first.draft()).toMatchObject({ cells, status });
    for (const story of deleted) expect((await fetchDraft(story)).status).toBe(410);
    const drafts = await Promise.all([...stories.keys()].map(fetchDraft));
    for (const { body } of drafts.filter(({ status }) => status !== 404)) {
      expect(body.story.pictures).toHaveLength(body.story.imagesUsed);
      for (const { url } of body.story.pictures) await ok(stack.nobody.get(String(url)));
    }
  }
});

test('a restore refuses a running server, and a damaged, expired or unknown backup', async () => {
  const story = await writeStory(await newChild(stack));
  const backup = await backUp();
  await expect(server.command('restore', backup)).rejects.toThrow('in use by a running server');
  await expect(server.command('restore')).rejects.toThrow(basename(backup));

  const expired = join(shelf, '20200101T000000.000Z');
  await cp(backup, expired, { recursive: true });
  await expect(restore(expired)).rejects.toThrow('older than the journal');
  await backUp();
  expect(await readdir(shelf)).not.toContain(basename(expired));

  const file = join(backup, 'storytelling.db');
  await writeFile(file, (await readFile(file)).fill(7, 8192, 40_000));
  await expect(restore(backup)).rejects.toThrow(/damaged|malformed/);
  await story.draft();
});
