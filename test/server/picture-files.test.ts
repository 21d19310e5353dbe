import { mkdir, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { ok } from '@storytelling/dev/families/caller';
import { befriend, newChild } from '@storytelling/dev/families/family';
import { finishedPicture, writeStory } from '@storytelling/dev/families/story';
import sharp from 'sharp';
import { beforeEach, describe, expect, onTestFinished, test } from 'vitest';
import WebSocket from 'ws';
import { stackForFile } from '../support/server';
import { filesOf, generate, promptOf } from './pictures';

const stack = await stackForFile();
beforeEach(() => stack.setPainter('ok'));

const newStory = async () => writeStory(await newChild(stack));
const folderOf = (story) => join(stack.dataDir, 'illustrations', story.id);
const statusOf = async (url) => (await stack.nobody.get(url)).status;

async function restartWith(settings) {
  const restart = (changed) => stack.server.stop('SIGKILL').then(() => stack.server.start(changed));
  await restart(settings);
  onTestFinished(() => restart({}));
}

async function expectFailure(story, id, failure = 'error') {
  expect(await finishedPicture(story.author, id)).toMatchObject({
    status: 'failed',
    failure,
    url: null,
  });
  expect((await story.draft()).imagesUsed).toBe(0);
  await expect.poll(() => filesOf(stack, story)).toEqual([]);
}

describe('signed URLs', () => {
  test('the PNG is kept, and small WebP copies load with no header', async () => {
    const story = await newStory();
    const { id, url, thumbnailUrl } = await story.paint(0, 'watercolour');
    const original = await sharp(join(folderOf(story), `${id}.png`)).metadata();
    expect(original).toMatchObject({ format: 'png', width: 1024, height: 768 });

    for (const [address, budget] of [
      [url, 120_000],
      [thumbnailUrl, 30_000],
    ]) {
      const { body, headers } = await stack.nobody.get(address);
      expect((await sharp(body).metadata()).format).toBe('webp');
      expect(body.length).toBeLessThanOrEqual(budget);
      expect(headers.get('cache-control')).toMatch(/^private, max-age=/);
    }
    for (const spoilt of [url.split('?')[0], url.slice(0, -1), url.replace(id, story.id)]) {
      expect(await statusOf(spoilt)).toBe(404);
    }
  });

  test.each([
    ['unfriending', (story, friend) => ok(story.author.delete(`/friends/${friend.id}`))],
    ['editing the story', (story) => story.edit({ title: 'A new title' })],
    [
      'approving it again without the picture',
      (story) => story.edit({ [`image/${story.pageIds[0]}`]: null }).then(() => story.publish()),
    ],
  ])('%s ends a friend’s URL at once, but not the author’s', async (_, endAccess) => {
    const [story, friend] = [await newStory(), await newChild(stack)];
    const own = await story.illustrate(0, 'cartoon');
    await befriend(story.author, friend);
    await story.publish();
    const { url } = (await ok(friend.get(story.path))).pages[0].image;
    expect(await statusOf(url)).toBe(200);

    await endAccess(story, friend);
    expect([await statusOf(url), await statusOf(own.url)]).toEqual([404, 200]);
  });
});

describe('files', () => {
  test.each([
    ['picture', (story, id) => story.author.delete(`/illustrations/${id}`)],
    ['story', (story) => story.author.delete(story.path)],
    ['child', ({ author }) => author.family.parent.delete(`/children/${author.id}`)],
    ['account', ({ author }) => author.family.parent.delete('/account')],
  ])('deleting the %s removes them', async (_, remove) => {
    const story = await newStory();
    const { id, url } = await story.paint(0, 'cartoon');
    expect(await filesOf(stack, story)).toHaveLength(3);
    await ok(remove(story, id));
    expect(await statusOf(url)).toBe(404);
    await expect.poll(() => filesOf(stack, story)).toEqual([]);
  });

  test('a story deleted while its picture is being painted leaves none', async () => {
    const story = await newStory();
    const [socket, events] = [new WebSocket(`${stack.url}/ws`), []];
    onTestFinished(() => socket.close());
    socket.on('message', (event) => events.push(JSON.parse(event)));
    socket.on('open', () => socket.send(JSON.stringify({ token: story.author.token })));
    await expect.poll(() => events).toMatchObject([{ type: 'ready' }]);
    await stack.setPainter('ok', 300);
    const { id } = await ok(generate(story));
    await ok(story.author.delete(story.path));
    await expect.poll(() => events).toContainEqual({ type: 'illustration_done', id });
    await expect.poll(() => filesOf(stack, story)).toEqual([]);
  });
});

describe('a failure uses no slot and leaves no file', () => {
  test.each([
    ['fail', 'error'],
    ['unsafe', 'unsafe'],
  ])('a painter set to %s', async (mode, failure) => {
    const story = await newStory();
    await stack.setPainter(mode);
    await expectFailure(story, (await ok(generate(story))).id, failure);
  });

  test('a painter that takes longer than the time limit', async () => {
    await restartWith({ PAINT_SECONDS: '1' });
    const story = await newStory();
    await stack.setPainter('hang');
    await expectFailure(story, (await ok(generate(story))).id);
  });

  test('a write that fails, after which painting works again', async () => {
    const story = await newStory();
    await mkdir(dirname(folderOf(story)), { recursive: true });
    await writeFile(folderOf(story), 'in the way of the folder');
    await expectFailure(story, (await ok(generate(story))).id);
    await rm(folderOf(story));
    expect(await story.paint(0, 'cartoon')).toMatchObject({ status: 'ready' });
  });

  test('a server killed with the files half written', async () => {
    const story = await newStory();
    await stack.setPainter('hang');
    const { id } = await ok(generate(story));
    await mkdir(folderOf(story), { recursive: true });
    for (const name of ['png', 'page.webp#1'])
      await writeFile(join(folderOf(story), `${id}.${name}`), '');
    await restartWith({});
    await expectFailure(story, id);
  });
});

describe('the operator’s bounds', () => {
  test('a family that fills its part of the queue holds up nobody else', async () => {
    await restartWith({ PAINTER_SLOTS: '2' });
    const [busy, other] = [await newChild(stack), await newStory()];
    await stack.setPainter('hang');
    const replies = [];
    for (const story of await Promise.all([1, 2, 3].map(() => writeStory(busy)))) {
      for (let slot = 0; slot < 9; slot++) replies.push(await generate(story));
    }
    expect(replies.at(-1)).toMatchObject({ status: 429, body: { code: 'painter_busy' } });

    await stack.setPainter('ok');
    expect(await other.paint(0, 'cartoon')).toMatchObject({ status: 'ready' });
    expect((await busy.get(`/illustrations/${replies[1].body.id}`)).body.status).toBe('generating');
  });

  test('the daily cap counts every try, and survives deleting and restarting', async () => {
    const story = await newStory();
    await stack.setPainter('fail');
    await Promise.all([story.paint(), story.paint()]);
    await ok(story.author.delete(story.path));
    await restartWith({ PICTURES_PER_DAY: '2', RATE_LIMIT_SCALE: '1' });

    const next = await writeStory(story.author);
    expect(await generate(next)).toMatchObject({ status: 429, body: { code: 'daily_pictures' } });
    expect((await promptOf(next)).obstacle).toBe('daily_pictures');
  });
});
