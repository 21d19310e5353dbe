import { ok } from '@storytelling/dev/families/caller';
import { addChild, befriend } from '@storytelling/dev/families/family';
import { describe, expect, test } from 'vitest';
import { newModerator } from '../../support/console';
import { stackForFile } from '../../support/server';
import { generate } from '../pictures';
import {
  ask,
  canRead,
  comment,
  decideComment,
  idsOf,
  outcome,
  report,
  reportedBy,
  shared,
  strangers,
  visibleComment,
  withFreehand,
} from './actions';

const stack = await stackForFile();
const moderator = await newModerator(stack);
const [reader] = await strangers(stack, 1);

const expectMail = (child, subject) =>
  expect
    .poll(() => stack.mailTo(child.family.email))
    .toContainEqual(expect.objectContaining({ subject }));

async function storyAndReporters() {
  const [author, ...reporters] = await strangers(stack, 4);
  return { author, reporters, story: await shared(author) };
}

async function rewrite(story) {
  await story.edit({ [`page/${story.pageIds[0]}`]: 'Pip gave the golden key to the kind owl.' });
  await story.publish('everyone');
}

describe('reports', () => {
  test('one hides a story from its reporter, and three from everyone but its author', async () => {
    const { author, reporters, story } = await storyAndReporters();
    const [first, second, third] = reporters;
    await reportedBy([first, first, first, second], 'story', story);
    expect([await canRead(first, story), await canRead(reader, story)]).toEqual([false, true]);
    await reportedBy([third], 'story', story);
    expect([await canRead(reader, story), await canRead(author, story)]).toEqual([false, true]);

    await moderator.rule('restore', story.title);
    expect([await canRead(first, story), await canRead(reader, story)]).toEqual([false, true]);
    await expectMail(author, "Your child's story can be seen");
    await expectMail(first, 'We looked at your report');
  });

  test("a comment or picture cannot take a story's id and draw its reports away", async () => {
    const { author, reporters, story } = await storyAndReporters();
    expect(await outcome(comment(author, story, 'Hello', story.id))).toBe('409 id_taken');
    expect(await outcome(generate(story, { id: story.id }))).toBe('404 not_found');
    await report(author, 'comment', story);
    await reportedBy(reporters, 'story', story);
    expect(await canRead(reader, story)).toBe(false);
  });

  test('editing neither resets the count nor undoes the hiding', async () => {
    const { reporters, story } = await storyAndReporters();
    await reportedBy(reporters.slice(1), 'story', story);
    await rewrite(story);
    await reportedBy(reporters, 'story', story);
    await story.edit({ theme: 'magic' });
    await story.publish('everyone');
    expect(await canRead(reader, story)).toBe(false);
  });

  test('a cleared version is not hidden again, but the next version can be', async () => {
    const { reporters, story } = await storyAndReporters();
    await reportedBy(await strangers(stack, 1), 'story', story);
    await moderator.rule('restore', story.title);
    await reportedBy(reporters, 'story', story);
    expect(await canRead(reader, story)).toBe(true);
    expect((await moderator.look(story.title)).html).toContain('not counted');
    await rewrite(story);
    await reportedBy(await strangers(stack, 3), 'story', story);
    expect(await canRead(reader, story)).toBe(false);
  });

  test("after three dismissed targets, a family's reports queue but do not count", async () => {
    const { author, reporters, story } = await storyAndReporters();
    for (let dismissed = 0; dismissed < 3; dismissed++) {
      const harmless = await shared(author);
      await ok(report(reporters[0], 'story', harmless));
      await moderator.rule('restore', harmless.title);
    }
    await reportedBy(reporters, 'story', story);
    expect(await canRead(reader, story)).toBe(true);
    expect((await moderator.look(story.title)).html).toContain('3 reports');
  });

  test('a removed story stays with its author, and its next version waits for a moderator', async () => {
    const { author, reporters, story } = await storyAndReporters();
    await ok(report(reporters[0], 'story', story));
    await moderator.rule('remove', story.title);
    await expectMail(author, "Your child's story is no longer shared");
    await rewrite(story);
    expect([await canRead(reader, story), await canRead(author, story)]).toEqual([false, true]);
    await moderator.rule('restore', story.title);
    expect(await canRead(reader, story)).toBe(true);
  });

  test('three hide a comment until it is restored', async () => {
    const { author, reporters, story } = await storyAndReporters();
    const written = await visibleComment(reader, story, 'The owl was odd');
    await reportedBy(reporters, 'comment', written);
    expect(await idsOf(author, `${story.path}/comments`)).toEqual([]);
    await moderator.rule('restore', written.text);
    expect(await idsOf(author, `${story.path}/comments`)).toEqual([written.id]);
    expect(await idsOf(reporters[0], `${story.path}/comments`)).toEqual([]);
  });

  test('a friend whose profile the child reported leaves their list, and reads no more', async () => {
    const [author, friend] = await strangers(stack, 2);
    await befriend(author, friend);
    const story = await shared(author, 'friends');
    await ok(report(author, 'profile', friend));
    expect(await idsOf(author, '/friends')).toEqual([]);
    expect(await canRead(friend, story)).toBe(false);
  });

  test('three hide a profile, with its stories and its handle', async () => {
    const { author, reporters, story } = await storyAndReporters();
    await ok(author.family.parent.patch(`/children/${author.id}`, { nickname: 'Oddly Named' }));
    await reportedBy(reporters, 'profile', author);
    expect(await canRead(reader, story)).toBe(false);
    expect(await outcome(ask(reader, author))).toBe('404 not_found');
    await moderator.rule('restore', 'Oddly Named');
    expect(await canRead(reader, story)).toBe(true);
  });

  test("a removed picture takes its story out of sight, whatever the story's own case says", async () => {
    const { reporters, story } = await storyAndReporters();
    const picture = await story.illustrate();
    await story.publish('everyone');
    await ok(report(reporters[0], 'picture', picture));
    await ok(report(reporters[1], 'story', story));
    expect(await canRead(reporters[0], story)).toBe(false);
    await moderator.rule('remove', 'A generated picture');
    await moderator.rule('restore', story.title);
    expect(await canRead(reader, story)).toBe(false);

    await story.edit({ [`image/${story.pageIds[0]}`]: null });
    await story.publish('everyone');
    await moderator.rule('restore', story.title);
    expect(await canRead(reader, story)).toBe(true);
  });

  test('only what can be seen can be reported, and a parent sees what waits for them', async () => {
    const { author, story } = await storyAndReporters();
    expect(await outcome(report(reader, 'story', await shared(author, 'friends')))).toBe(
      '404 not_found',
    );
    const waiting = await ok(comment(reader, story, 'Words for a parent'));
    await ok(decideComment(reader, waiting));
    expect(await outcome(report(author, 'comment', waiting))).toBe('404 not_found');
    const body = { targetType: 'comment', targetId: waiting.id, reason: 'scary' };
    await ok(author.family.parent.post(`/parent/children/${author.id}/reports`, body));
    expect((await moderator.look(waiting.text)).html).toContain('says a parent');
  });
});

describe('a held story', () => {
  const pages = ['Pip found a key. Ring me on 303 555 0142!'];

  test.each([
    [
      'flagged words',
      (author) => shared(author, 'everyone', { pages }),
      '<mark>303 555 0142</mark>',
    ],
    [
      'a freehand drawing',
      async (author) => (await withFreehand(await shared(author))).publish('everyone'),
      'M100 100 300 400',
    ],
  ])('with %s reaches strangers once a moderator has seen it', async (_, publish, evidence) => {
    const story = await publish((await strangers(stack, 1))[0]);
    expect(await canRead(reader, story)).toBe(false);
    const { html, press } = await moderator.look(story.title);
    expect(html).toContain(evidence);
    await press('restore');
    for (const visibility of ['family', 'everyone'])
      await ok(story.author.family.parent.put(`${story.path}/visibility`, { visibility }));
    expect(await canRead(reader, story)).toBe(true);

    await story.edit({ theme: 'magic' });
    await story.publish('everyone');
    expect(await canRead(reader, story)).toBe(false);
  });

  test.each([
    ['edited', (story) => story.edit({ theme: 'magic' })],
    ['deleted', (story) => story.author.delete(story.path)],
    [
      'kept in the family',
      (story) =>
        story.author.family.parent.put(`${story.path}/visibility`, { visibility: 'family' }),
    ],
  ])("leaves the moderator's sight when it is %s", async (_, withdraw) => {
    const story = await shared((await strangers(stack, 1))[0], 'friends', { pages });
    const { path } = await moderator.look(story.title);
    await withdraw(story);
    expect((await moderator.open(path)).status).toBe(404);
  });
});

test('a suspended family reaches no other, also through a new profile, until it is reinstated', async () => {
  const { author, reporters, story } = await storyAndReporters();
  const [reporter, friend] = reporters;
  await befriend(author, friend);
  const [friendsStory, forFriends] = [await shared(friend), await shared(friend, 'friends')];
  await ok(report(reporter, 'story', story));
  await moderator.rule('suspend', story.title);
  await expectMail(author, 'Sharing is paused for your family');
  expect([await canRead(friend, story), await canRead(author, friendsStory)]).toEqual([
    false,
    true,
  ]);
  expect(await outcome(comment(author, friendsStory))).toBe('403 comment_not_allowed');
  expect(await canRead(author, forFriends), 'no review screen would name them').toBe(false);
  const newcomer = await addChild(author.family);
  expect(await outcome(ask(newcomer, friend))).toBe('404 not_found');

  await moderator.rule('reinstate', story.title, '/suspended');
  expect([await canRead(friend, story), await canRead(author, forFriends)]).toEqual([true, true]);
  expect(await outcome(ask(newcomer, friend))).toBe('ok');
});
