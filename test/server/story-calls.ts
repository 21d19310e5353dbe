// The story routes, called one request at a time and without a tablet's good manners.
import { randomUUID } from 'node:crypto';
import type { Schemas } from '@storytelling/api';
import { ok } from '@storytelling/dev/families/caller';
import type { Story } from '@storytelling/dev/families/story';

/** Each change is `[was, now]`. */
export function sync(story: Story, changes: Record<string, [unknown, unknown]>, fields = {}) {
  const pairs = Object.entries(changes).map(([key, [was, now]]) => [key, { was, now }]);
  const batch = { batchId: randomUUID(), changes: Object.fromEntries(pairs), ...fields };
  return story.author.post<Schemas['SyncReply']>(`${story.path}/sync`, batch);
}

export async function savedWords(story: Story) {
  const list = story.author.get<{ items: Schemas['SavedWords'][] }>(`${story.path}/saved`);
  return (await ok(list)).items;
}

export async function savedValues(story: Story) {
  return (await savedWords(story)).map(({ value }) => value);
}

export function review(story: Story) {
  return ok(story.author.family.parent.get<Schemas['Review']>(`${story.path}/review`));
}

export function refusal(status: number, code: string, field?: string) {
  return { status, body: { code, ...(field && { field }) } };
}
