import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { withPagesAfter } from '../../app/src/features/editor/page-edits';
import { savedValues } from '../server/story-calls';
import { stackForFile } from '../support/server';
import { FIRST_WORDS, newStory, tabletWith, textOnServer } from './tablet-with-story';

const stack = await stackForFile();

const scribble = (size: number, points = 1) => ({
  backdrop: null,
  items: [
    {
      type: 'stroke' as const,
      color: '#112233',
      size,
      points: Array<number>(2 * points).fill(700),
    },
  ],
});

test("100 full stories fit in Android's storage, and all load again", async () => {
  const tablet = await tabletWith(await newStory(stack));
  tablet.setConnected(false);
  const pages = Array.from({ length: 19 }, () => ({ id: randomUUID(), text: 'ж'.repeat(1000) }));
  for (let made = 0; made < 100; made++) {
    const story = tablet.drafts.story(
      tablet.drafts.create({ title: 'Full', genre: 'space', theme: 'magic' }),
    );
    const first = story.draft?.pages[0]?.id ?? '';
    story.edit({ [`page/${first}`]: 'ж'.repeat(1000), ...withPagesAfter([first], first, pages) });
    await story.store();
  }
  await tablet.launch();
  const lengths = tablet.drafts.shelf
    .getState()
    .stories.map((story) => story.pages.map((page) => page.text).join('').length);
  expect(lengths.filter((length) => length === 20_000)).toHaveLength(100);
  expect(tablet.storageWarning).toBe(false);
});

test('drawings too large for one request are stored apart from the record, and all sync', async () => {
  const story = await newStory(stack);
  const tablet = await tabletWith(story);
  const added = Array.from({ length: 10 }, () => ({ id: randomUUID(), text: '' }));
  const pageIds = [...story.pageIds, ...added.map((page) => page.id)];
  tablet.story.edit(withPagesAfter(story.pageIds, story.pageIds[1], added));
  tablet.story.edit(
    Object.fromEntries(pageIds.map((id, index) => [`drawing/${id}`, scribble(index + 1, 12_000)])),
  );
  await tablet.story.store();

  await tablet.launch();
  await tablet.family.catchUp();
  expect((await story.draft()).cells[`drawing/${pageIds[11]}`]).toMatchObject({
    items: [{ size: 12 }],
  });
  expect([...tablet.disk.records.values()].join().length).toBeLessThan(10_000);
  const files = [...tablet.disk.files.keys()];
  expect(files).toHaveLength(12);

  let replyBytes = Infinity;
  tablet.fetch = async (request) => {
    const reply = await fetch(request);
    replyBytes = (await reply.clone().text()).length;
    return reply;
  };
  tablet.type('Typing neither fetches nor rewrites them.');
  await tablet.story.sync();
  expect(replyBytes).toBeLessThan(10_000);
  expect([...tablet.disk.files.keys()]).toEqual(files);
});

test('a drawing whose file has gone is fetched again, not deleted', async () => {
  const story = await newStory(stack);
  await story.edit({ [`drawing/${story.pageIds[0]}`]: scribble(5) });
  const tablet = await tabletWith(story);
  tablet.story.edit({ [`drawing/${story.pageIds[0]}`]: scribble(6) });
  await tablet.story.store();
  tablet.disk.files.clear();
  await tablet.launch();
  await tablet.family.catchUp();
  expect(tablet.story.draft?.pages[0]?.drawing).toEqual(scribble(5));
});

test('a failed read overwrites nothing, and the words return once it works', async () => {
  const story = await newStory(stack);
  const tablet = await tabletWith(story);
  tablet.type('Only on this tablet');
  await tablet.story.store();

  tablet.disk.refusesRead = (key) => key.includes(story.id);
  await tablet.launch();
  await tablet.family.catchUp();
  tablet.type('Another page', 1);
  await tablet.story.sync();
  expect([tablet.storageWarning, tablet.disk.holds('Only on this tablet')]).toEqual([true, true]);

  tablet.disk.refusesRead = () => false;
  await tablet.clock.advance(5_000);
  expect([tablet.storageWarning, tablet.text(0), tablet.text(1)]).toEqual([
    false,
    'Only on this tablet',
    'Another page',
  ]);
  await expect.poll(() => textOnServer(story)).toBe('Only on this tablet');
});

test.each([
  ['a damaged record is set aside', '{"format":1,"record":{"dirty":"half a sent', false],
  ["a newer release's record is left alone", '{"format":99,"words":"half a sent"}', true],
])("%s, and the server's copy is shown", async (_what, text, warning) => {
  const story = await newStory(stack);
  const tablet = await tabletWith(story);
  tablet.disk.records.set(
    [...tablet.disk.records.keys()].find((key) => key.includes(story.id)) ?? '',
    text,
  );
  await tablet.launch();
  await tablet.family.catchUp();
  expect([tablet.text(), tablet.disk.holds(text), tablet.storageWarning]).toEqual([
    FIRST_WORDS,
    true,
    warning,
  ]);
});

describe('when storage is full', () => {
  test('a warning shows, the text stays, and saving resumes by itself', async () => {
    const tablet = await tabletWith(await newStory(stack));
    tablet.setConnected(false);
    tablet.disk.refusesWrites = true;
    tablet.type('No room for this');
    await tablet.clock.advance(60_000);
    expect([tablet.storageWarning, tablet.text()]).toEqual([true, 'No room for this']);

    tablet.disk.refusesWrites = false;
    await tablet.clock.advance(5_000);
    expect(tablet.storageWarning).toBe(false);
    await tablet.launch();
    expect(tablet.text()).toBe('No room for this');
  });

  test('words outlast being signed out, and are sent once there is room', async () => {
    const story = await newStory(stack);
    const tablet = await tabletWith(story);
    tablet.connected = false;
    tablet.disk.refusesWrites = true;
    tablet.type('Only in memory');
    await tablet.app.signOut();
    tablet.setConnected(true);
    await tablet.signIn();
    await tablet.family.catchUp();

    tablet.disk.refusesWrites = false;
    await tablet.clock.advance(5_000);
    await expect.poll(() => textOnServer(story)).toBe('Only in memory');
  });

  test('words still reach the server, and older stored ones do not come back over them', async () => {
    const story = await newStory(stack);
    const tablet = await tabletWith(story);
    tablet.type('Older');
    await tablet.story.store();
    tablet.disk.refusesWrites = true;
    tablet.type('Newer');
    await tablet.story.sync();
    await tablet.launch();
    await tablet.family.catchUp();
    expect([tablet.text(), await textOnServer(story), await savedValues(story)]).toEqual([
      'Newer',
      'Newer',
      [],
    ]);
  });
});

describe('two offline tabs', () => {
  async function twoTabs() {
    const story = await newStory(stack);
    const left = await tabletWith(story);
    const right = await tabletWith(story, { disk: left.disk, clock: left.clock });
    left.setConnected(false);
    right.setConnected(false);
    const reopenOnline = async () => {
      await left.clock.advance(1_000);
      right.kill();
      left.connected = true;
      await left.launch();
      await left.family.catchUp();
    };
    return { story, left, right, reopenOnline };
  }

  test.each([
    ['one after the other', false],
    ['at the very same moment', true],
  ])('keep both pages when they save %s', async (_when, together) => {
    const { story, left, right, reopenOnline } = await twoTabs();
    left.type('From the left', 0);
    right.type('From the right', 1);
    if (together) await Promise.all([left.story.store(), right.story.store()]);
    await reopenOnline();
    expect([
      await textOnServer(story, 0),
      await textOnServer(story, 1),
      await savedValues(story),
    ]).toEqual(['From the left', 'From the right', []]);
  });

  test('keep both texts of one page: one on it, and one in saved words', async () => {
    const { story, left, right, reopenOnline } = await twoTabs();
    left.type('From the left');
    right.type('From the right');
    await reopenOnline();
    expect([await textOnServer(story), await savedValues(story)]).toEqual([
      'From the right',
      ['From the left'],
    ]);
  });
});
