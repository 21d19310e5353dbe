import { ok } from '@storytelling/dev/families/caller';
import { befriend } from '@storytelling/dev/families/family';
import { expect, test } from 'vitest';
import { stackForFile } from '../../support/server';
import {
  canRead,
  comment,
  idsOf,
  itemsOf,
  outcome,
  setSwitches,
  shared,
  strangers,
} from './actions';

const stack = await stackForFile();

const like = (child, story) => child.put(`${story.path}/like`);

test('Explore pages newest first, by genre, and a new story moves no later page', async () => {
  const [author, reader] = await strangers(stack, 2);
  const newestFirst = [];
  for (let index = 0; index < 23; index++) {
    const genre = index < 2 ? 'space' : 'funny';
    newestFirst.unshift((await shared(author, 'everyone', { genre })).id);
  }
  await shared(author, 'friends');
  const first = await ok(reader.get('/explore'));
  await shared(author);
  const second = await ok(reader.get(`/explore?cursor=${first.next}`));
  expect(first.items).toHaveLength(20);
  expect([...first.items, ...second.items].map(({ id }) => id)).toEqual(newestFirst);
  expect(second.next).toBeUndefined();
  expect(await idsOf(reader, '/explore?genre=space')).toEqual(newestFirst.slice(-2));
  for (const query of ['genre=horror', 'cursor=later'])
    expect(await outcome(reader.get(`/explore?${query}`))).toBe('422 invalid_field');
});

test("a card is the same in Explore as on its author's profile, also after the profile changes", async () => {
  const [author, reader] = await strangers(stack, 2);
  const story = await shared(author, 'everyone', { title: 'A "tale" \\ {of} 🦊' });
  await story.illustrate();
  await story.publish('everyone');
  await shared(author);
  await ok(like(reader, story));
  await ok(author.family.parent.patch(`/children/${author.id}`, { nickname: 'New "Name"' }));
  const cards = await itemsOf(reader, `/children/${author.id}/stories`);
  expect(cards[1]).toMatchObject({
    title: story.title,
    likeCount: 1,
    author: { nickname: 'New "Name"' },
  });
  // A picture's pass changes every five minutes.
  const withoutPasses = (it) => JSON.parse(JSON.stringify(it).replace(/pass=[\w-]+/g, ''));
  expect(withoutPasses((await itemsOf(reader, '/explore')).slice(0, 2))).toEqual(
    withoutPasses(cards),
  );
});

test('a like counts once for each child, toggles, and goes with its child', async () => {
  const [author, ana, ben] = await strangers(stack, 3);
  const story = await shared(author);
  await Promise.all([ana, ana, ana, ben].map((child) => ok(like(child, story))));
  expect(await ok(ana.get(`${story.path}/reactions`))).toMatchObject({ liked: true, likeCount: 2 });
  await ok(ana.delete(`${story.path}/like`));
  expect(await ok(ana.delete(`${story.path}/like`))).toMatchObject({ liked: false, likeCount: 1 });
  await ok(ben.family.parent.delete('/account'));
  expect((await ok(author.get(story.path))).likeCount).toBe(0);
});

test('an author cannot like a story of their own that is not shared with everyone', async () => {
  const [author] = await strangers(stack, 1);
  expect(await outcome(like(author, await shared(author, 'friends')))).toBe('403 like_not_allowed');
});

test("a parent's switch closes Explore and strangers' stories for one child", async () => {
  const [author, reader] = await strangers(stack, 2);
  const story = await shared(author);
  await setSwitches(reader, { exploreOn: false });
  expect(await outcome(reader.get('/explore'))).toBe('403 explore_off');
  expect(await canRead(reader, story)).toBe(false);
});

test.each([
  ['read_only', ['ok', 'ok', '403 like_not_allowed', '403 comment_not_allowed']],
  ['off', ['403 explore_off', '404 not_found', '404 not_found', '404 not_found']],
])('with EXPLORE=%s, strangers are held back and friends are not', async (mode, forStranger) => {
  const [author, friend, stranger] = await strangers(stack, 3);
  await befriend(author, friend);
  const story = await shared(author);
  await stack.server.stop();
  await stack.server.start({ EXPLORE: mode });
  const tries = (child) =>
    Promise.all(
      [child.get('/explore'), child.get(story.path), like(child, story), comment(child, story)].map(
        outcome,
      ),
    );
  expect(await ok(stranger.get('/sharing-settings'))).toEqual({ explore: mode });
  expect(await tries(stranger)).toEqual(forStranger);
  expect(await tries(friend)).toEqual([forStranger[0], 'ok', 'ok', 'ok']);
});
