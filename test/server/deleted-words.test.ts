import { randomUUID } from 'node:crypto';
import { existsSync, readFileSync } from 'node:fs';
import { ok } from '@storytelling/dev/families/caller';
import { newChild } from '@storytelling/dev/families/family';
import { writeStory } from '@storytelling/dev/families/story';
import { expect, test } from 'vitest';
import { databaseIn, inDatabase } from '../support/database';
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

/** Leaves words in a page's spare room, as SQLite does now and then. */
function leaveTrace(words: string) {
  inDatabase(database, (db) =>
    db.exec(`PRAGMA secure_delete = OFF;
      INSERT INTO staff (id, email) VALUES (x'00', '${words}');
      DELETE FROM staff WHERE id = x'00';`),
  );
  expect(onDisk(words)).toBe(true);
}

test.runIf(process.env.DEEP)('a server that never has a quiet second clears them too', async () => {
  const child = await newChild(stack);
  const [typedIn, deleted] = [await writeStory(child), await writeStory(child)];
  leaveTrace('words in a busy file');
  await ok(child.delete(deleted.path));
  const afterTyping = async () => {
    await typedIn.edit({ title: randomUUID() });
    return onDisk('words in a busy file');
  };
  await expect.poll(afterTyping, { timeout: 90_000, interval: 100 }).toBe(false);
});

test('`compact` clears them from a stopped server, and refuses a running one', async () => {
  await expect(stack.server.command('compact')).rejects.toThrow('in use by a running server');
  await stack.server.stop();
  leaveTrace('words in a large file');
  await stack.server.command('compact');
  expect(onDisk('words in a large file')).toBe(false);
});
