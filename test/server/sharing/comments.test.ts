import { randomUUID } from 'node:crypto';
import { ok } from '@storytelling/dev/families/caller';
import { befriend } from '@storytelling/dev/families/family';
import { expect, test } from 'vitest';
import { stackForFile } from '../../support/server';
import {
  badgesOf,
  comment,
  decideComment,
  idsOf,
  itemsOf,
  outcome,
  setSwitches,
  shared,
  strangers,
  visibleComment,
} from './actions';

const stack = await stackForFile();

const commentsOn = (story, reader) => itemsOf(reader, `${story.path}/comments`);
const waitingFor = (child) => itemsOf(child.family.parent, '/parent/comments');

async function storyAndReaders() {
  const [owner, writer, reader] = await strangers(stack, 3);
  return { owner, writer, reader, story: await shared(owner) };
}

test("a stranger's comment needs the writer's parent, and then the owner's", async () => {
  const { owner, writer, reader, story } = await storyAndReaders();
  const written = await ok(comment(writer, story));
  expect(await commentsOn(story, writer)).toMatchObject([
    { status: 'pending', nextParent: 'writer' },
  ]);
  expect([(await badgesOf(writer)).comments, (await badgesOf(owner)).comments]).toEqual([1, 0]);
  expect(await outcome(decideComment(owner, written))).toBe('404 not_found');

  await ok(decideComment(writer, written));
  await ok(decideComment(writer, written));
  expect(await commentsOn(story, writer)).toMatchObject([
    { status: 'pending', nextParent: 'owner' },
  ]);
  expect([await commentsOn(story, owner), await commentsOn(story, reader)]).toEqual([[], []]);
  expect(await waitingFor(owner)).toMatchObject([
    { id: written.id, storyTitle: story.title, mayApprove: true },
  ]);
  expect(await outcome(decideComment(reader, written))).toBe('404 not_found');

  await ok(decideComment(owner, written));
  expect(await commentsOn(story, owner)).toMatchObject([{ status: 'visible', mayRemove: true }]);
  expect(await commentsOn(story, reader)).toMatchObject([{ text: written.text, mayRemove: false }]);
  expect((await badgesOf(owner)).comments).toBe(0);
});

test.each([
  [
    'by approving the request that their child sent',
    'visible',
    ({ owner, writer }) => befriend(owner, writer, { bothParents: false }),
  ],
  ['by OK-ing the request received', 'visible', ({ owner, writer }) => befriend(writer, owner)],
  [
    'by sharing from a review that named the friend',
    'visible',
    async ({ owner, writer }) => {
      await befriend(writer, owner, { bothParents: false });
      await shared(owner, 'friends');
    },
  ],
  [
    'not at all, though their child accepted',
    'pending',
    ({ owner, writer }) => befriend(writer, owner, { bothParents: false }),
  ],
  [
    'only before an unfriending',
    'pending',
    async ({ owner, writer }) => {
      await befriend(owner, writer);
      await ok(owner.delete(`/friends/${writer.id}`));
    },
  ],
])("when the owner's parent said yes %s, an approved comment is %s", async (_, status, meet) => {
  const { owner, writer, story } = await storyAndReaders();
  await meet({ owner, writer });
  await ok(decideComment(writer, await ok(comment(writer, story))));
  expect(await commentsOn(story, writer)).toMatchObject([{ status }]);
});

test('a comment has 1 to 200 characters, and a flagged one is not stored', async () => {
  const { writer, story } = await storyAndReaders();
  expect((await comment(writer, story, 'Call me on 3035550142')).body).toMatchObject({
    status: 422,
    code: 'comment_blocked',
    detail: 'Please keep comments kind and private.',
  });
  for (const text of ['', ' \n', '🦊'.repeat(201)])
    expect(await outcome(comment(writer, story, text))).toBe('422 invalid_field');
  expect(await commentsOn(story, writer)).toEqual([]);
  expect(await outcome(comment(writer, story, '🦊'.repeat(200)))).toBe('ok');
});

test('sending a comment again changes nothing, even after it was declined', async () => {
  const { writer, reader, story } = await storyAndReaders();
  const written = await ok(comment(writer, story, 'First words'));
  expect(await ok(comment(writer, story, 'Other words', written.id))).toEqual(written);
  expect(await outcome(comment(reader, story, 'Mine now', written.id))).toBe('409 id_taken');
  await ok(decideComment(writer, written, 'decline'));
  expect(await ok(comment(writer, story, 'First words', written.id))).toMatchObject({
    status: 'removed',
    text: '',
  });
  expect(await outcome(decideComment(writer, written))).toBe('409 comment_not_allowed');
  expect([await commentsOn(story, writer), await waitingFor(writer)]).toEqual([[], []]);
});

test('unfriending keeps past comments, and stops one that still waits', async () => {
  const [owner, writer] = await strangers(stack, 2);
  await befriend(owner, writer);
  const story = await shared(owner, 'friends');
  const past = await visibleComment(writer, story);
  const waiting = await ok(comment(writer, story));
  await ok(owner.delete(`/friends/${writer.id}`));
  expect(await waitingFor(writer)).toMatchObject([{ mayApprove: false, storyTitle: null }]);
  expect(await outcome(decideComment(writer, waiting))).toBe('409 comment_not_allowed');
  expect(await commentsOn(story, owner)).toMatchObject([{ id: past.id }]);
});

test('the writer, the owner and their parents remove a comment, and nobody else', async () => {
  const { owner, writer, reader, story } = await storyAndReaders();
  const byChild = (child, { id }) => child.delete(`/comments/${id}`);
  const byParent = (child, it) => decideComment(child, it, 'decline');
  for (const remove of [byChild, byParent]) {
    for (const child of [writer, owner]) {
      const written = await visibleComment(writer, story);
      expect(await outcome(remove(reader, written))).toBe('404 not_found');
      await ok(remove(child, written));
      expect(await commentsOn(story, reader)).toEqual([]);
    }
  }
});

test('a parent approves a batch, and is told which were skipped', async () => {
  const { owner, writer, reader, story } = await storyAndReaders();
  const ids = [];
  for (const child of [writer, reader, writer]) ids.push((await ok(comment(child, story))).id);
  const gone = randomUUID();
  const batch = { ids: [...ids, gone], decision: 'approve' };
  expect(await ok(writer.family.parent.post('/parent/comment-decisions', batch))).toEqual({
    skipped: [ids[1], gone],
  });
  expect((await badgesOf(owner)).comments).toBe(2);
});

test("a parent sees the comments by their child and on their child's stories", async () => {
  const { owner, writer, reader, story } = await storyAndReaders();
  const received = await visibleComment(writer, story);
  await ok(comment(reader, story, 'My own parent has not seen this'));
  const sent = await ok(comment(owner, await shared(writer)));
  const path = `/parent/children/${owner.id}/comments`;
  expect(await idsOf(owner.family.parent, path)).toEqual([sent.id, received.id]);
  expect(await outcome(writer.family.parent.get(path))).toBe('404 not_found');
});

test.each(['owner', 'reader'])(
  "with the %s's comments switched off, none is shown or taken",
  async (who) => {
    const cast = await storyAndReaders();
    const { writer, reader, story } = cast;
    await visibleComment(writer, story);
    await setSwitches(cast[who], { commentsOn: false });
    expect(await commentsOn(story, reader)).toEqual([]);
    expect(await outcome(comment(reader, story))).toBe('403 comment_not_allowed');
    expect(await ok(reader.get(`${story.path}/reactions`))).toMatchObject({
      mayLike: true,
      showsComments: false,
    });
  },
);

test('comments come in pages, each once', async () => {
  const { writer, story } = await storyAndReaders();
  const written = await Promise.all(Array.from({ length: 53 }, () => ok(comment(writer, story))));
  const lists = [
    [writer, `${story.path}/comments`],
    [writer.family.parent, '/parent/comments'],
    [writer.family.parent, `/parent/children/${writer.id}/comments`],
  ];
  for (const [caller, path] of lists) {
    const { items, next } = await ok(caller.get(path));
    const all = [...items.map(({ id }) => id), ...(await idsOf(caller, `${path}?cursor=${next}`))];
    expect(all.sort()).toEqual(written.map(({ id }) => id).sort());
  }
});

test('deleting a story or a child takes their comments off every list', async () => {
  const { owner, writer, reader, story } = await storyAndReaders();
  await visibleComment(reader, story);
  await ok(comment(writer, story));
  await ok(reader.family.parent.delete(`/children/${reader.id}`));
  expect(await commentsOn(story, owner)).toEqual([]);
  await ok(owner.delete(story.path));
  expect((await badgesOf(writer)).comments).toBe(0);
});
