import { randomUUID } from 'node:crypto';
import { ok } from '@storytelling/dev/families/caller';
import { addChild, newChild, newFamily, subscribe } from '@storytelling/dev/families/family';
import { writeStory } from '@storytelling/dev/families/story';
import { expect, test } from 'vitest';
import { stackForFile } from '../support/server';

const stack = await stackForFile();

test('new profiles give a family ten free pictures at most', async () => {
  const family = await newFamily(stack, { subscription: null });
  const children = await Promise.all([1, 2, 3, 4, 5].map(() => addChild(family)));
  for (const child of children) {
    const story = await writeStory(child);
    await Promise.all([story.paint(0, 'cartoon'), story.paint(0, 'cartoon')]);
    await ok(family.parent.delete(`/children/${child.id}`));
  }
  const story = await writeStory(await addChild(family));
  await expect(story.paint()).rejects.toThrow('premium_required');
});

test('one trial lifts the limits for every child, and its end keeps what they made', async () => {
  const first = await newChild(stack, {}, { subscription: null });
  const sibling = await addChild(first.family);
  await writeStory(sibling);
  const second = await writeStory(sibling);
  await expect(second.submit()).rejects.toThrow('premium_required');

  const purchaseId = await subscribe(first.family, 'trial');
  await second.illustrate(0, 'cartoon');
  await ok(stack.standIns.post('/control/purchase', { purchaseId, state: 'expired' }));

  const { pages } = await ok(sibling.get(second.path));
  expect((await fetch(pages[0].image.url)).status).toBe(200);
  await expect((await writeStory(first)).paint()).rejects.toThrow('premium_required');
  await ok(sibling.post(`${second.path}/submit`, { requestId: randomUUID() }));
});
