import { randomUUID } from 'node:crypto';
import { existsSync, readFileSync } from 'node:fs';
import { ok } from '@storytelling/dev/families/caller';
import { newChild } from '@storytelling/dev/families/family';
import { writeStory } from '@storytelling/dev/families/story';
import { expect, test } from 'vitest';
import { databaseIn } from '../support/database';
import { stackForFile } from '../support/server';

const stack = await stackForFile();
const database = databaseIn(stack.dataDir);

const onDisk = (text: string) =>
  [`${database}-wal`, database].some(
    (file) => existsSync(file) && readFileSync(file).includes(text),
  );

test('deleted stories leave no words in the database files, however their rows have moved', async () => {
  const child = await newChild(stack);
  const words = (n: number) => `${n % 2 ? 'kept' : 'erased'} words `.repeat(1 + ((n * n) % 70));
  const stories = await Promise.all(
    Array.from({ length: 600 }, (_, n) =>
      writeStory(child, { title: words(n).slice(0, 60), pages: [words(n)] }),
    ),
  );
  await Promise.all(
    stories.map((story, n) => story.edit({ [`page/${randomUUID()}`]: words(n + 6) })),
  );
  await Promise.all(stories.map((story, n) => n % 2 || ok(child.delete(story.path))));

  await expect.poll(() => onDisk('erased words'), { timeout: 90_000, interval: 250 }).toBe(false);
  expect(onDisk('kept words')).toBe(true);
});

test.runIf(process.env.DEEP)('a server that never has a quiet second clears them too', async () => {
  const child = await newChild(stack);
  const typedIn = await writeStory(child);
  const deleted = await writeStory(child, { pages: ['words in a busy file'] });
  expect(onDisk('words in a busy file')).toBe(true);
  await ok(child.delete(deleted.path));
  const afterTyping = async () => {
    await typedIn.edit({ title: randomUUID() });
    return onDisk('words in a busy file');
  };
  await expect.poll(afterTyping, { timeout: 90_000, interval: 100 }).toBe(false);
});
