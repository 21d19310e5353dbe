// From Generate to an image service and back, as `npm start` runs when an engine's settings are given.
import { ok } from '@storytelling/dev/families/caller';
import { newChild } from '@storytelling/dev/families/family';
import { writeStory } from '@storytelling/dev/families/story';
import { startImageApi } from '@storytelling/dev/image-apis/stand-in';
import { afterAll, expect, test } from 'vitest';
import { stackForFile } from '../support/server';

const service = await startImageApi('openai');
afterAll(service.stop);
const stack = await stackForFile({ settings: service.settings });

test('the parent reads exactly what the service was sent, which names nobody', async () => {
  const child = await newChild(stack);
  const characters = [{ name: child.nickname, age: 7, emotion: 'brave' }];
  const story = await writeStory(child, { pages: [`${child.nickname} rode a whale.`], characters });
  expect(await story.paint()).toMatchObject({ status: 'ready', source: 'ai' });

  const [{ fields, references }] = service.received;
  const { items } = await ok(child.family.parent.get(`${story.path}/illustrations`));
  // A multipart form writes its line ends as CRLF.
  expect([items[0].sent, references.length]).toEqual([fields.prompt.replaceAll('\r', ''), 1]);
  for (const trace of [child.nickname, child.id, child.family.accountId, story.id]) {
    expect(JSON.stringify(fields)).not.toContain(trace);
  }
});

test('none of the service’s failures costs a slot', async () => {
  const story = await writeStory(await newChild(stack));
  const faults = [
    'quota_gone',
    'empty_body',
    'not_a_picture',
    'endless_reply',
    { retryAfterSeconds: 90 },
  ];
  for (const turn of ['refusal', ...faults]) {
    service.play(turn);
    expect(await story.paint()).toMatchObject({ failure: turn === 'refusal' ? 'unsafe' : 'error' });
  }
  expect((await story.draft()).imagesUsed).toBe(0);
});

test('the doctor tries the painter and the store without painting', async () => {
  service.play('ok');
  expect(await stack.server.command('doctor')).toMatch(/painters[^]*picture store/);
  expect(service.received).toEqual([]);
});
