// What the tests of pictures share.
import { equal } from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { ok } from '@storytelling/dev/families/caller';

/** Taps Generate without waiting for the picture. */
export function generate(story, more = {}) {
  const wish = { id: randomUUID(), pageId: story.pageIds[0], style: 'cartoon', ...more };
  return story.author.post(`${story.path}/illustrations`, wish);
}

export const promptOf = (story) =>
  ok(story.author.get(`${story.path}/pages/${story.pageIds[0]}/prompt`));

export const filesOf = (stack, story) =>
  readdir(join(stack.dataDir, 'illustrations', story.id)).catch(() => []);

/** Spends slots on pictures that are then discarded. */
export async function useSlots(story, count) {
  const pictures = await Promise.all(
    Array.from({ length: count }, () => story.paint(0, 'cartoon')),
  );
  for (const { id, status } of pictures) {
    equal(status, 'ready');
    await ok(story.author.delete(`/illustrations/${id}`));
  }
}
