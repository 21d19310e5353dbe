import { ok } from '@storytelling/dev/families/caller';
import { addChild, befriend } from '@storytelling/dev/families/family';
import { expect, test } from 'vitest';
import { stackForFile } from '../../support/server';
import {
  ask,
  badgesOf,
  block,
  canRead,
  idsOf,
  itemsOf,
  outcome,
  sentRequest,
  shared,
  strangers,
  visibleComment,
} from './actions';

const stack = await stackForFile();

test('a block covers both families, both ways, until it is lifted', async () => {
  const [ana, ben] = await strangers(stack, 2);
  const [anasSister, bensBrother] = [await addChild(ana.family), await addChild(ben.family)];
  await befriend(ana, ben);
  await befriend(anasSister, bensBrother);
  await sentRequest(bensBrother, ana);
  const [ours, theirs] = [await shared(anasSister), await shared(bensBrother)];

  await block(ana, ben);
  await block(ana, ben);
  expect([await canRead(ben, ours), await canRead(ana, theirs)]).toEqual([false, false]);
  expect(await idsOf(anasSister, '/friends')).toEqual([]);
  expect(await idsOf(ana, '/friend-requests')).toEqual([]);
  expect((await badgesOf(ana)).friendRequests).toBe(0);
  expect(await idsOf(ben, '/blocks')).toEqual([]);

  const [id, ...others] = await idsOf(ana, '/blocks');
  expect(others).toEqual([]);
  expect(await outcome(ben.delete(`/blocks/${id}`))).toBe('404 not_found');
  await ok(ana.delete(`/blocks/${id}`));
  expect(await canRead(ben, ours)).toBe(true);
  expect(await idsOf(anasSister, '/friends')).toEqual([bensBrother.id]);
  expect(await idsOf(ana, '/friends')).toEqual([]);
});

test('a block between siblings covers just those two', async () => {
  const [ana] = await strangers(stack, 1);
  const [brother, sister] = [await addChild(ana.family), await addChild(ana.family)];
  const story = await shared(ana);
  await block(brother, ana);
  expect([await canRead(brother, story), await canRead(sister, story)]).toEqual([false, true]);
  expect(await outcome(ana.post('/blocks', { childId: ana.id }))).toBe('422 own_profile');
});

test('a new profile does not get round a block', async () => {
  const [ana, ben] = await strangers(stack, 2);
  await block(ana, ben);
  await ok(ben.family.parent.delete(`/children/${ben.id}`));
  expect(await outcome(ask(await addChild(ben.family), ana))).toBe('404 not_found');
  expect(await itemsOf(ana, '/blocks')).toMatchObject([{ blocked: null }]);
});

test("deleting both children leaves their families' block, for the parent to lift", async () => {
  const [ana, ben] = await strangers(stack, 2);
  const bensBrother = await addChild(ben.family);
  const story = await shared(bensBrother);
  await block(ana, ben);
  for (const child of [ana, ben]) await ok(child.family.parent.delete(`/children/${child.id}`));
  const anasSister = await addChild(ana.family);
  expect(await canRead(anasSister, story)).toBe(false);

  const blocks = `/parent/children/${anasSister.id}/blocks`;
  const [id] = await idsOf(ana.family.parent, blocks);
  expect(await outcome(anasSister.delete(`/blocks/${id}`))).toBe('403 parents_block');
  expect(await outcome(bensBrother.delete(`/blocks/${id}`))).toBe('404 not_found');
  await ok(ana.family.parent.delete(`${blocks}/${id}`));
  expect(await canRead(anasSister, story)).toBe(true);
});

test('a block between siblings goes with either of them', async () => {
  const [ana] = await strangers(stack, 1);
  const brother = await addChild(ana.family);
  await block(brother, ana);
  await block(ana, brother);
  await ok(ana.family.parent.delete(`/children/${brother.id}`));
  expect(await idsOf(ana, '/blocks')).toEqual([]);
});

test('neither side learns a new nickname from its list of blocks', async () => {
  const [ana, ben] = await strangers(stack, 2);
  const rename = (child, nickname) =>
    ok(child.family.parent.patch(`/children/${child.id}`, { nickname }));
  await rename(ben, 'Ben');
  await block(ana, ben);
  await rename(ana, 'Robin');
  await rename(ben, 'Wren');
  await block(ben, ana);
  expect(await itemsOf(ben, '/blocks')).toMatchObject([{ blocked: null }]);
  expect(await itemsOf(ana, '/blocks')).toMatchObject([{ blocked: { nickname: 'Ben' } }]);
});

test('only the parent lifts a block that the parent made', async () => {
  const [ana, ben] = await strangers(stack, 2);
  const blocks = `/parent/children/${ana.id}/blocks`;
  await ok(ana.family.parent.post(blocks, { childId: ben.id }));
  await block(ana, ben);
  const [id] = await idsOf(ana.family.parent, blocks);
  expect(await outcome(ana.delete(`/blocks/${id}`))).toBe('403 parents_block');
  expect(await outcome(ben.family.parent.delete(`${blocks}/${id}`))).toBe('404 not_found');
  expect(await outcome(ask(ben, ana))).toBe('404 not_found');
  await ok(ana.family.parent.delete(`${blocks}/${id}`));
  expect(await outcome(ask(ben, ana))).toBe('ok');
});

test("a block hides the two families' comments from each other on anyone's story", async () => {
  const [author, ana, ben] = await strangers(stack, 3);
  const story = await shared(author);
  const [anas, bens] = [await visibleComment(ana, story), await visibleComment(ben, story)];
  await block(ana, ben);
  const seenBy = (child) => idsOf(child, `${story.path}/comments`);
  expect([await seenBy(ana), await seenBy(ben)]).toEqual([[anas.id], [bens.id]]);
  expect(await seenBy(author)).toHaveLength(2);
});
