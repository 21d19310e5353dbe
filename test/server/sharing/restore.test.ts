import { readFile } from 'node:fs/promises';
import { ok } from '@storytelling/dev/families/caller';
import { newFamily, unlock } from '@storytelling/dev/families/family';
import { expect, test } from 'vitest';
import { addStaff, newModerator } from '../../support/console';
import { databaseIn } from '../../support/database';
import { stackForFile } from '../../support/server';
import {
  ask,
  canRead,
  decideRequest,
  idsOf,
  outcome,
  report,
  reportedBy,
  sentRequest,
  shared,
  strangers,
  visibleComment,
} from './actions';

const stack = await stackForFile();
const moderator = await newModerator(stack);
const [reader] = await strangers(stack, 1);

const backUp = () => stack.server.command('backup');

async function restore(backup) {
  await stack.server.stop();
  await stack.server.command('restore', backup);
  await stack.server.start();
}

test('a restore from backup undoes no hiding, removal or suspension, and the case still waits', async () => {
  const [author, ...reporters] = await strangers(stack, 4);
  const story = await shared(author);
  const [kept, suspended] = [await shared(author), await shared(reporters[0])];
  const written = await visibleComment(reader, kept);
  const backup = await backUp();
  await reportedBy(reporters, 'story', story);
  await ok(author.delete(`/comments/${written.id}`));
  await ok(report(author, 'story', suspended));
  await moderator.rule('suspend', suspended.title);
  const path = await moderator.find(story.title);

  await restore(backup);
  expect([await canRead(reader, story), await canRead(reader, suspended)]).toEqual([false, false]);
  expect(await idsOf(author, `${kept.path}/comments`)).toEqual([]);
  expect((await moderator.open('/')).html).toContain(path);
});

test("nor a single report, a rejection, Apple's sign-out or a moderator's dismissal", async () => {
  const [ana, ben] = await strangers(stack, 2);
  const [story, dismissed] = [await shared(ana), await addStaff(stack)];
  const { sub, device } = await newFamily(stack, { provider: 'apple' });
  const backup = await backUp();
  await ok(report(ben, 'story', story));
  await ok(decideRequest(ben, await sentRequest(ana, ben), 'decline'));
  await ok(stack.standIns.post('/control/apple-event', { type: 'consent-revoked', sub }));
  await stack.server.command('staff', 'remove', dismissed);

  await restore(backup);
  expect([await canRead(ben, story), await canRead(reader, story)]).toEqual([false, true]);
  expect(await outcome(ask(ana, ben))).toBe('409 already_requested');
  expect(await outcome(device.get('/children'))).toBe('401 unauthorized');
  expect(await stack.server.command('staff', 'list')).toBe(moderator.email);
});

test('a story that was taken from its readers by an edit is not shared again', async () => {
  const story = await shared((await strangers(stack, 1))[0]);
  const backup = await backUp();
  await story.edit({ title: 'Without my surname' });
  await restore(backup);
  expect([await canRead(reader, story), await canRead(story.author, story)]).toEqual([false, true]);
});

test('a hidden story that is newer than the backup is still hidden when its tablet sends it again', async () => {
  const [author, ...reporters] = await strangers(stack, 4);
  const backup = await backUp();
  const story = await shared(author);
  await reportedBy(reporters, 'story', story);

  await restore(backup);
  author.family.parent = await unlock(author.family.device, author.family.pin);
  const again = await shared(author, 'everyone', { id: story.id });
  expect(await canRead(reader, again)).toBe(false);
  await moderator.rule('restore', again.title);
  expect(await canRead(reader, again)).toBe(true);
});

test("a backup does not prolong the moderators' copy of a deleted story", async () => {
  const [author, reporter] = await strangers(stack, 2);
  const story = await shared(author, 'everyone', { title: 'The Marzipan Lighthouse' });
  await ok(report(reporter, 'story', story));
  await ok(author.delete(story.path));

  expect((await readFile(databaseIn(await backUp()))).includes(story.title)).toBe(false);
  expect((await moderator.look(story.title)).html).toContain('golden key');
});
