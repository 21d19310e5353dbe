import { randomUUID } from 'node:crypto';
import { ok } from '@storytelling/dev/families/caller';
import { addChild, newChild, newFamily, unlock } from '@storytelling/dev/families/family';
import { expect, test } from 'vitest';
import { stackForFile } from '../support/server';

const stack = await stackForFile();
const { parent } = await newFamily(stack);
const profile = { nickname: 'Mia', handle: 'mia_writes', birthYear: 2019, avatarColor: '#FF9DB5' };

const childrenOf = async (caller) => (await ok(caller.get('/children'))).items;

test('nine Add Childs at once make five, and deleting one makes room', async () => {
  const family = await newFamily(stack);
  const add = (letter) =>
    family.parent.post('/children', { ...profile, handle: `otter_${letter}` });
  const replies = await Promise.all([...'abcdefghi'].map(add));
  expect(replies.filter(({ body }) => body.code === 'child_limit')).toHaveLength(4);
  const children = await childrenOf(family.device);
  expect(children).toHaveLength(5);

  await ok(family.parent.delete(`/children/${children[0].id}`));
  await ok(add('j'));
  expect((await ok(family.parent.get('/parent/dashboard'))).badges.children).toBe(5);
});

test.each([
  ['nickname', ' M ', 'invalid_field'],
  ['nickname', '🦊'.repeat(21), 'invalid_field'],
  ['nickname', 'Mia 07700900123', 'nickname_blocked'],
  ['nickname', 'mia@example.com', 'nickname_blocked'],
  ['handle', 'ab', 'invalid_field'],
  ['handle', 'a'.repeat(16), 'invalid_field'],
  ['handle', 'mia-writes', 'invalid_field'],
  ['handle', 'big_shit', 'handle_blocked'],
  ['birthYear', 1900, 'invalid_field'],
  ['birthYear', 2099, 'birth_year_in_future'],
  ['avatarColor', 'pink', 'invalid_field'],
])('a %s of %j is refused beside its field', async (field, value, code) => {
  const { body } = await parent.post('/children', { ...profile, [field]: value });
  expect(body).toMatchObject({ status: 422, field, code });
  expect(await childrenOf(parent)).toEqual([]);
});

test('a handle is unique however it is typed, and free again once its child is deleted', async () => {
  const first = await newChild(stack, { nickname: '🦊'.repeat(20), handle: ' @Sunny_Fox ' });
  const second = await newChild(stack);
  const take = ({ id, family }) =>
    family.parent.patch(`/children/${id}`, { handle: '＠ SUNNY＿FOX\r\n' });
  expect((await take(second)).body).toMatchObject({ code: 'handle_taken', field: 'handle' });
  expect(await ok(take(first))).toMatchObject({ handle: 'sunny_fox', nickname: first.nickname });
  await ok(first.family.parent.delete(`/children/${first.id}`));
  await ok(take(second));
});

test('a change touches only what it names, and only its own family may make it', async () => {
  const { id, family } = await newChild(stack, {
    avatarKind: 'fox',
    switches: { exploreOn: false },
  });
  const [before] = await childrenOf(family.device);
  expect(before).toMatchObject({
    friendRequests: 'open',
    commentsOn: true,
    exploreOn: false,
    picturesOn: true,
  });
  const change = { nickname: 'Mimi', switches: { friendRequests: 'ask_first' } };
  expect((await parent.patch(`/children/${id}`, change)).status).toBe(404);
  expect((await parent.delete(`/children/${id}`)).status).toBe(404);
  expect(await ok(family.parent.patch(`/children/${id}`, change))).toEqual({
    ...before,
    nickname: 'Mimi',
    friendRequests: 'ask_first',
  });
});

test('a suggested handle can be used as it is', async () => {
  const family = await newFamily(stack);
  for (let added = 0; added < 5; added++)
    await addChild(family, await ok(family.parent.get('/handle-suggestion')));
  expect(await childrenOf(family.device)).toHaveLength(5);
});

test('a child who is deleted amid their own requests is refused from the next one on', async () => {
  const family = await newFamily(stack);
  for (let round = 0; round < 10; round++) {
    const child = await addChild(family);
    const busy = Promise.all(Array.from({ length: 20 }, () => child.get('/drafts')));
    await ok(family.parent.delete(`/children/${child.id}`));
    expect((await child.get('/drafts')).body.code).toBe('child_deleted');
    await busy;
    expect((await child.get('/drafts')).body.code).toBe('child_deleted');
  }
});

test("a profile's id can be given only by its own family, and not once it is deleted", async () => {
  const [family, stranger] = [await newFamily(stack), await newFamily(stack)];
  const backup = await stack.server.command('backup');
  const { id } = await addChild(family);
  await stack.server.stop();
  await stack.server.command('restore', backup).finally(() => stack.server.start());
  const [owner, other] = await Promise.all(
    [family, stranger].map(({ device, pin }) => unlock(device, pin)),
  );
  const add = (parent, id, nickname = 'Mia') =>
    parent.post('/children', { ...profile, handle: 'lost_otter', id, nickname });

  expect((await add(other, id)).status).toBe(404);
  expect((await add(owner, randomUUID())).status).toBe(404);
  expect(await ok(add(owner, id))).toMatchObject({ id, nickname: 'Mia' });
  expect(await ok(add(owner, id, 'Theo'))).toMatchObject({ id, nickname: 'Mia' });
  await ok(owner.delete(`/children/${id}`));
  expect((await add(owner, id)).status).toBe(404);
});
