import { randomUUID } from 'node:crypto';
import { ok } from '@storytelling/dev/families/caller';
import { addChild, newChild } from '@storytelling/dev/families/family';
import { finishedPicture, writeStory } from '@storytelling/dev/families/story';
import { beforeEach, describe, expect, test } from 'vitest';
import { stackForFile } from '../support/server';
import { generate, promptOf, useSlots } from './pictures';

const stack = await stackForFile();
beforeEach(() => stack.setPainter('ok'));

const childWith = (subscription = 'active') => newChild(stack, {}, { subscription });
const sentFor = async (story) =>
  (await ok(story.author.family.parent.get(`${story.path}/illustrations`))).items;
const codes = (replies) => replies.map(({ status, body }) => body.code ?? status).sort();

describe('the prompt', () => {
  test('holds the page word for word, each character and the genre', async () => {
    const text = 'Pip  fownd a dragon 🐉\nand a million gold coins <b>|</b>!';
    const characters = [{ name: 'Pip', age: 7, emotion: 'brave', trait: 'loves maps' }];
    const story = await writeStory(await childWith(), {
      pages: [text],
      characters,
      genre: 'fairy_tale',
    });
    const { prompt } = await promptOf(story);
    for (const part of [text, 'Pip', 'brave', 'loves maps', 'fairy tale']) {
      expect(prompt).toContain(part);
    }
  });

  test('leaves out the family’s names and contact details, and the parent sees what went', async () => {
    const mia = await childWith();
    const leo = await addChild(mia.family, { nickname: 'Léo' });
    const story = await writeStory(mia, {
      pages: [`MIA and leo flew to Miami with ${leo.handle}. Call 555 867 5309 or jo@example.com`],
      characters: [{ name: 'mia', age: 7, emotion: 'happy', trait: 'sister of Leo' }],
    });
    const { prompt, text, cast } = await promptOf(story);

    expect(prompt).not.toMatch(/\bmia\b|l[eé]o|kid_|867|example/i);
    expect(text).toContain(`${cast[0].name} and a child flew to Miami`);
    await story.paint(0, 'cartoon');
    expect(await sentFor(story)).toMatchObject([{ sent: prompt, status: 'ready', source: 'art' }]);
  });

  test('with a word from the list, it is sent nowhere and uses no slot', async () => {
    const story = await writeStory(await childWith(), { pages: ['The fucking dragon woke up.'] });
    expect(await story.paint()).toMatchObject({ status: 'failed', failure: 'unsafe' });
    expect(await sentFor(story)).toMatchObject([{ sent: null }]);
    expect((await story.draft()).imagesUsed).toBe(0);
  });
});

describe('admission', () => {
  test('ten Generates at once with 8 used admit one', async () => {
    const story = await writeStory(await childWith());
    await useSlots(story, 8);
    const replies = await Promise.all(Array.from({ length: 10 }, () => generate(story)));
    expect(codes(replies)).toEqual([202, ...Array(9).fill('illustration_limit')]);

    await finishedPicture(story.author, replies.find(({ status }) => status === 202).body.id);
    expect((await story.draft()).imagesUsed).toBe(9);
    expect((await promptOf(story)).obstacle).toBe('illustration_limit');
  });

  test('repeating an id paints once, and another story cannot take the id', async () => {
    const [story, other] = [
      await writeStory(await childWith()),
      await writeStory(await childWith()),
    ];
    const id = randomUUID();
    expect(codes(await Promise.all([generate(story, { id }), generate(story, { id })]))).toEqual([
      202, 202,
    ]);
    await finishedPicture(story.author, id);

    expect((await generate(story, { id })).body).toMatchObject({ id, status: 'ready' });
    expect((await story.draft()).imagesUsed).toBe(1);
    expect((await generate(other, { id })).status).toBe(404);
  });

  test('the free plan’s two pictures count those being painted, and survive deleting', async () => {
    const child = await childWith(null);
    const story = await writeStory(child);
    const replies = await Promise.all([1, 2, 3].map(() => generate(story)));
    expect(codes(replies)).toEqual([202, 202, 'premium_required']);

    await expect.poll(async () => (await story.draft()).imagesUsed).toBe(2);
    await ok(child.delete(story.path));
    expect((await generate(await writeStory(child))).body.code).toBe('premium_required');
  });

  test('an expired subscription, the parent’s switch and a waiting story each stop it', async () => {
    const expired = await writeStory(await childWith('expired'));
    const waiting = await (await writeStory(await childWith())).submit();
    const switchedOff = await writeStory(await childWith());
    const { family, id } = switchedOff.author;
    await ok(family.parent.patch(`/children/${id}`, { switches: { picturesOn: false } }));

    const stopped = {
      premium_required: expired,
      story_waiting: waiting,
      pictures_off: switchedOff,
    };
    for (const [code, story] of Object.entries(stopped)) {
      expect([(await promptOf(story)).obstacle, (await generate(story)).body.code]).toEqual([
        code,
        code,
      ]);
    }
  });

  test('only its author can illustrate a story, and only on its own pages', async () => {
    const story = await (await writeStory(await childWith())).publish('everyone');
    const { id } = await story.paint(0, 'cartoon');
    const sister = await addChild(story.author.family);
    const replies = [
      await generate(story, { pageId: randomUUID() }),
      await generate({ ...story, path: story.path, author: sister }),
      await sister.get(`${story.path}/pages/${story.pageIds[0]}/prompt`),
      await sister.get(`/illustrations/${id}`),
      await sister.delete(`/illustrations/${id}`),
      await (await childWith()).family.parent.get(`${story.path}/illustrations`),
    ];
    expect(codes(replies)).toEqual(Array(6).fill('not_found'));
  });
});

describe('the child’s choice', () => {
  const undecided = async (story) =>
    (await story.draft()).pictures.filter((it) => it.undecided).map(({ id }) => id);

  test('a picture waits to be attached, and is not offered again once it has been', async () => {
    const story = await writeStory(await childWith());
    const cell = `image/${story.pageIds[0]}`;
    const { id } = await story.paint(0, 'cartoon');
    expect([await undecided(story), (await story.draft()).cells[cell]]).toEqual([[id], undefined]);

    await story.edit({ [cell]: id });
    expect((await story.author.delete(`/illustrations/${id}`)).body.code).toBe('picture_in_use');
    await story.edit({ [cell]: null });
    expect([await undecided(story), (await story.draft()).imagesUsed]).toEqual([[], 1]);
  });

  test('a discarded picture keeps its slot and cannot be attached', async () => {
    const story = await writeStory(await childWith());
    const { id } = await story.paint(0, 'cartoon');
    await ok(story.author.delete(`/illustrations/${id}`));
    await ok(story.author.delete(`/illustrations/${id}`));
    await story.edit({ [`image/${story.pageIds[0]}`]: id });

    const { imagesUsed, cells } = await story.draft();
    expect([imagesUsed, await undecided(story)]).toEqual([1, []]);
    expect(Object.values(cells)).not.toContain(id);
  });
});
