// The real 60 s limit, which the quick tests shorten.
import { newChild } from '@storytelling/dev/families/family';
import { writeStory } from '@storytelling/dev/families/story';
import { expect, test } from 'vitest';
import { filesOf } from '../server/pictures';
import { stackForFile } from '../support/server';

const stack = await stackForFile();

test('a picture that would take 61 s fails, and never turns up later', async () => {
  const story = await writeStory(await newChild(stack));
  await stack.setPainter('ok', 61_000);
  expect(await story.paint()).toMatchObject({ status: 'failed', failure: 'error' });

  // This one ends well after the late one would have.
  await stack.setPainter('ok', 5000);
  await story.paint();
  expect([(await story.draft()).imagesUsed, (await filesOf(stack, story)).length]).toEqual([1, 3]);
});
