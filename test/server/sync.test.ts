import { randomUUID } from 'node:crypto';
import type { Schemas } from '@storytelling/api';
import { ok } from '@storytelling/dev/families/caller';
import { addChild, newChild, subscribe } from '@storytelling/dev/families/family';
import { Story, writeStory } from '@storytelling/dev/families/story';
import { describe, expect, test } from 'vitest';
import { sampleLines } from '../support/samples';
import { stackForFile } from '../support/server';
import { refusal, savedValues, savedWords, sync } from './story-calls';

const stack = await stackForFile();
const child = await newChild(stack);
const first = 'The first words of a long story.';
const pip = { name: 'Pip', age: 7, emotion: 'brave' };
const stroke = { type: 'stroke', color: '#FF0000', size: 8, points: [1, 2, 3, 4] };
const drawing = { backdrop: null, items: [stroke] };

async function onePage() {
  const story = await writeStory(child, { pages: [first] });
  return { story, page: `page/${story.pageIds[0]}` };
}

const samples = sampleLines('stories.jsonl');
test.skipIf(!samples)('every sample story comes back exactly as typed', async () => {
  for (const { title, language, pages } of samples ?? []) {
    const story = await writeStory(child, { title, language, pages });
    const read = await ok(child.get<Schemas['Story']>(story.path));
    expect({ ...read, pages: read.pages.map(({ text }) => text) }).toMatchObject({
      title,
      language,
      pages,
    });
  }
});

test('blanks, line ends, control characters and a thousand emoji are kept', async () => {
  const pages = ['  a\r\n\tb\u0000 e\u0301 <b>"\\ \u202e ', '🦊'.repeat(1000)];
  const read = await ok(child.get<Schemas['Story']>((await writeStory(child, { pages })).path));
  expect(read.pages.map(({ text }) => text)).toEqual(pages);
});

test('half an emoji does not stop a page from syncing', async () => {
  const { story, page } = await onePage();
  await ok(sync(story, { [page]: [first, 'a fox \ud83d'] }));
  const reply = await ok(sync(story, { [page]: ['a fox \ud83d', 'a fox \ud83d ran'] }));
  expect(reply).toMatchObject({ story: { cells: { [page]: 'a fox \ufffd ran' } }, setAside: [] });
});

test.for([{ kind: 'fox' }, { extras: ['crown'] }, {}])(
  'a character may have part of a look: %j',
  async (look) => {
    const story = await writeStory(child, { characters: [{ ...pip, look }] });
    const { characters } = await ok(child.get<Schemas['Story']>(story.path));
    expect(characters.map((character) => character.look)).toEqual([look]);
  },
);

test("a character's null fields count as absent", async () => {
  const { story } = await onePage();
  const key = `char/${randomUUID()}`;
  const fox = { ...pip, look: { kind: 'fox' } };
  const nulls = { trait: null, look: null };
  await ok(sync(story, { [key]: [null, pip] }));
  await ok(sync(story, { [key]: [null, { ...pip, ...nulls }] }));
  await ok(
    sync(story, {
      [key]: [
        { ...pip, ...nulls },
        { ...pip, look: { ...fox.look, extras: null } },
      ],
    }),
  );
  await ok(sync(story, { [key]: [fox, { ...fox, age: 8 }] }));
  expect((await story.draft()).cells[key]).toEqual({ ...fox, age: 8 });
  expect(await savedWords(story)).toEqual([]);
});

describe('two tablets', () => {
  test('the last write wins, and words that it never saw are saved once', async () => {
    const { story, page } = await onePage();
    expect((await ok(sync(story, { [page]: [first, 'from A'] }))).setAside).toEqual([]);
    const reply = await ok(sync(story, { [page]: [first, 'from B'] }));
    expect(reply).toMatchObject({
      story: { cells: { [page]: 'from B' }, savedCount: 1 },
      setAside: [page],
    });
    await ok(sync(story, {}, { rescue: { [page]: 'from A' } }));
    await ok(sync(story, {}, { rescue: { [page]: 'from B' } }));
    expect(await savedWords(story)).toMatchObject([{ key: page, value: 'from A' }]);
  });

  test('deleting a page that was written on meanwhile saves its words and its drawing', async () => {
    const { story, page } = await onePage();
    await story.edit({ [page]: 'newer words', [`drawing/${story.pageIds[0]}`]: drawing });
    const { cells } = (await ok(sync(story, { [page]: [first, null] }))).story;
    expect(await savedValues(story)).toEqual([drawing, 'newer words']);
    expect(cells.order).toHaveLength(1);
    expect(cells[`page/${cells.order}`]).toBe('');
  });

  test('pages added on both are all kept, each listed once', async () => {
    const { story } = await onePage();
    const [a, b] = [randomUUID(), randomUUID()];
    for (const id of [a, b]) {
      await ok(
        sync(story, {
          [`page/${id}`]: [null, 'new'],
          order: [story.pageIds, [...story.pageIds, id, id]],
        }),
      );
    }
    expect((await story.draft()).cells.order).toEqual([...story.pageIds, b, a]);
  });

  test('fifty writes at once lose none and meet no busy database', async () => {
    const { story, page } = await onePage();
    const texts = Array.from({ length: 50 }, (_, n) => `words ${n}`);
    await Promise.all(texts.map((text) => ok(sync(story, { [page]: [first, text] }))));
    const kept = [(await story.draft()).cells[page], ...(await savedValues(story))];
    expect(kept.sort()).toEqual(texts.sort());
  });
});

test('a repeated batch changes nothing and answers with the present story', async () => {
  const { story, page } = await onePage();
  const batchId = randomUUID();
  await ok(sync(story, { [page]: [first, 'older'] }, { batchId }));
  const newer = await ok(sync(story, { [page]: ['older', 'newer'] }));
  expect(await ok(sync(story, { [page]: [first, 'older'] }, { batchId }))).toEqual(newer);
});

test('no batch takes effect twice, however many have followed it, even with an id of zeros', async () => {
  const { story, page } = await onePage();
  const ids = Array.from({ length: 20 }, () => randomUUID());
  ids[3] = '00000000-0000-0000-0000-000000000000';
  const send = (at) =>
    ok(sync(story, { [page]: [ids[at - 1] ?? first, ids[at]] }, { batchId: ids[at] }));
  for (const at of ids.keys()) {
    const latest = await send(at);
    expect(latest.story.cells[page]).toBe(ids[at]);
    const repeats = await Promise.all(ids.slice(0, at + 1).map((_, earlier) => send(earlier)));
    expect(repeats).toEqual(repeats.map(() => latest));
  }
});

test('past 20 pages or 8 characters the rest is saved, and a deletion in the batch makes room', async () => {
  const pages = Array.from({ length: 21 }, (_, n) => `page ${n + 1}`);
  const story = await writeStory(child, { pages, characters: Array(9).fill(pip) });
  expect(await savedValues(story)).toEqual([pip, 'page 21']);

  await story.edit({
    [`page/${story.pageIds[20]}`]: 'page 21',
    [`page/${story.pageIds[0]}`]: null,
  });
  expect((await story.draft()).cells.order).toEqual(story.pageIds.slice(1));
  expect(await savedValues(story), 'words that are put back leave the list').toEqual([pip]);
});

test.for([
  ['title', 'x'.repeat(61), true],
  ['title', '   ', false],
  ['title', null, false],
  ['genre', 'horror', false],
  ['language', 'not a tag', false],
  ['order', 'backwards', false],
  ['page/ID', 'x'.repeat(1001), true],
  ['page/ID', 42, false],
  ['page/not-an-id', 'stray words', true],
  ['image/ID', randomUUID(), false],
  ['char/ID', { ...pip, age: 1000 }, true],
  ['char/ID', { ...pip, secret: 'no review shows this' }, true],
  ['drawing/ID', { ...drawing, items: Array(401).fill(stroke) }, true],
  ['drawing/ID', { ...drawing, items: [{ ...stroke, points: Array(24_002).fill(1) }] }, true],
  ['status', 'approved', false],
] as const)(
  'invalid value %$ (%s) is set aside, and the rest of its batch applies',
  async ([name, value, saved]) => {
    const { story } = await onePage();
    const key = name.replace('ID', String(story.pageIds[0]));
    const { cells } = await story.draft();
    const reply = await ok(
      sync(story, { [key]: [cells[key], value], theme: ['courage', 'magic'] }),
    );
    expect(reply.story.cells).toEqual({ ...cells, theme: 'magic' });
    expect(await savedValues(story)).toEqual(saved ? [value] : []);
  },
);

test('saved words are for the child and their parent, until thrown away', async () => {
  const { story, page } = await onePage();
  await ok(sync(story, { [page]: ['stale', 'new'] }));
  const [saved] = await savedWords(story);
  expect(await ok(child.family.parent.get(`/parent${story.path}/saved`))).toEqual({
    items: [saved],
  });
  expect((await (await addChild(child.family)).get(`${story.path}/saved`)).status).toBe(404);
  await ok(child.delete(`${story.path}/saved/${saved?.id}`));
  expect(await story.draft()).toMatchObject({ savedCount: 0 });
});

test("an unknown story is not found, and neither is another child's", async () => {
  const unknown = new Story(child, randomUUID(), []);
  expect(await sync(unknown, {})).toMatchObject(refusal(404, 'not_found'));
  const { story, page } = await onePage();
  const borrowed = new Story(await newChild(stack), story.id, []);
  expect(await sync(borrowed, { [page]: [first, 'mine'] }, { create: true })).toMatchObject(
    refusal(404, 'not_found'),
  );
  expect((await story.draft()).cells[page]).toBe(first);
});

test('a deleted story stays gone', async () => {
  const { story } = await onePage();
  await ok(child.delete(story.path));
  await ok(child.delete(story.path));
  expect(await sync(story, {}, { create: true })).toMatchObject(refusal(410, 'story_deleted'));
  expect(await child.get(`${story.path}/draft`)).toMatchObject(refusal(410, 'story_deleted'));
  expect((await child.get(story.path)).status).toBe(404);
  const taken = new Story(await newChild(stack), story.id, []);
  expect(await sync(taken, {}, { create: true })).toMatchObject(refusal(404, 'not_found'));
});

test('a story past the free one is kept, but cannot be sent until there is room', async () => {
  const free = await newChild(stack, {}, { subscription: null });
  const shelf = () => ok(free.get<Schemas['DraftList']>('/drafts'));
  const submit = (story: Story) => free.post(`${story.path}/submit`, { requestId: randomUUID() });
  expect((await shelf()).canCreate).toBe(true);
  const [one, two, three] = [
    await writeStory(free),
    await writeStory(free),
    await writeStory(free),
  ];
  expect((await shelf()).canCreate).toBe(false);
  expect((await submit(two)).body).toMatchObject({ code: 'premium_required' });

  await ok(free.delete(one.path));
  await ok(submit(two));
  expect((await submit(three)).body).toMatchObject({ code: 'premium_required' });
  await subscribe(free.family);
  await ok(submit(three));
});
