// Real painter processes sharing the work of one server, each with an image service of its own.
import { ok } from '@storytelling/dev/families/caller';
import { newChild } from '@storytelling/dev/families/family';
import { finishedPicture, writeStory } from '@storytelling/dev/families/story';
import { startImageApi } from '@storytelling/dev/image-apis/stand-in';
import { expect, onTestFinished, test } from 'vitest';
import { painterProcess, SECRET } from '../painter/painter';
import { generate } from '../server/pictures';
import { startTestStack } from '../support/stack';

test('three painters share a book, and one killed in mid-picture loses nothing', async () => {
  const services = await Promise.all([1, 2, 3].map(() => startImageApi('openai')));
  const painters = await Promise.all(services.map(({ settings }) => painterProcess(settings)));
  const PAINTER_URLS = painters.map(({ url }) => url).join();
  const stack = await startTestStack({ settings: { PAINTER_URLS, PAINTER_SECRET: SECRET } });
  onTestFinished(() => Promise.all([stack, ...services].map(({ stop }) => stop())));
  const story = await writeStory(await newChild(stack));

  services[0].play('hang');
  const started = await Promise.all(Array.from({ length: 9 }, () => ok(generate(story))));
  await expect.poll(() => services.every(({ received }) => received.length > 0)).toBe(true);
  painters[0].kill();

  const pictures = await Promise.all(started.map(({ id }) => finishedPicture(story.author, id)));
  expect(pictures).toMatchObject(Array(9).fill({ status: 'ready', source: 'ai' }));
  expect((await story.draft()).imagesUsed).toBe(9);
});
