import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { stat } from 'node:fs/promises';
import { request } from 'node:http';
import { text } from 'node:stream/consumers';
import { ok } from '@storytelling/dev/families/caller';
import { newChild } from '@storytelling/dev/families/family';
import { writeStory } from '@storytelling/dev/families/story';
import { expect, onTestFinished, test } from 'vitest';
import { databaseIn, inDatabase } from '../support/database';
import { stackForFile } from '../support/server';
import { startTestStack } from '../support/stack';
import { refusal, savedValues, savedWords, sync } from './story-calls';

const stack = await stackForFile({ settings: { RATE_LIMIT_SCALE: '1' } });
const child = await newChild(stack);
const { path } = await writeStory(child);
const { headers } = child;
const batch = (changes: unknown) => JSON.stringify({ batchId: randomUUID(), changes });

test.for([
  ['an unknown route', 'GET /nothing/here', undefined, refusal(404, 'not_found')],
  ['a wrong method', 'PUT /health', undefined, refusal(405, 'method_not_allowed')],
  ['a bad id', 'GET /stories/seven', undefined, refusal(404, 'not_found')],
  ['a bad cursor', 'GET /explore?cursor=last', undefined, refusal(422, 'invalid_field', 'cursor')],
  ['plain HTTP at the socket', 'GET /ws', undefined, refusal(400, 'websocket_required')],
  ['no body', `POST ${path}/sync`, undefined, refusal(400, 'malformed_body')],
  ['a body cut short', `POST ${path}/sync`, '{"batchId":', refusal(400, 'malformed_body')],
  [
    'bytes that are no text',
    `POST ${path}/sync`,
    Buffer.from([0x22, 0xff, 0x22]),
    refusal(400, 'malformed_body'),
  ],
  [
    'endless nesting',
    `POST ${path}/sync`,
    `{"changes":{"a":{"now":${'['.repeat(100_000)}`,
    refusal(400, 'malformed_body'),
  ],
  [
    'an oversized body',
    `POST ${path}/sync`,
    batch('x'.repeat(12_000_000)),
    refusal(413, 'body_too_large'),
  ],
  ['a missing field', `POST ${path}/submit`, '{}', refusal(422, 'invalid_field', 'requestId')],
  [
    'a nested field of the wrong type',
    `POST ${path}/sync`,
    batch({ title: 7 }),
    refusal(422, 'invalid_field', 'changes.title'),
  ],
  [
    'too many cells',
    `POST ${path}/sync`,
    batch({ ...Array(501).fill({}) }),
    refusal(422, 'batch_too_large'),
  ],
] as const)('%s is refused with a code', async ([, line, body, expected]) => {
  const [method, route] = line.split(' ');
  const reply = await fetch(stack.url + route, { method, headers, body });
  expect(reply.headers.get('content-type')).toBe('application/problem+json');
  expect({ status: reply.status, body: await reply.json() }).toMatchObject(expected);
});

test('when saved words are full the whole batch is refused, until some are thrown away', async () => {
  const story = await writeStory(child);
  const paste = (n: number) =>
    sync(story, { title: [null, `${n}`.repeat(1_000_000)], language: [null, `en-x${n}`] });
  const page = `page/${story.pageIds[0]}`;
  await ok(sync(story, {}, { rescue: { [page]: 'Lost words' } }));
  for (let n = 1; n <= 9; n++) await ok(paste(n));
  expect(await paste(0)).toMatchObject(refusal(409, 'saved_words_full'));
  expect((await story.draft()).cells.language).toBe('en-x9');

  const putBack = await ok(sync(story, { [page]: [null, 'Lost words'] }));
  expect(putBack.story.cells[page]).toBe('Lost words');
  const large = (await savedWords(story)).find(({ key }) => key === 'title');
  await ok(child.delete(`${story.path}/saved/${large?.id}`));
  await ok(paste(0));
});

test("when a family's room is full a batch that needs more is refused, until a story is deleted", async () => {
  const author = await newChild(stack);
  const account = `id = (SELECT account_id FROM children WHERE id = unhex('${author.id}', '-'))`;
  const addBytes = (bytes: number) =>
    inDatabase(databaseIn(stack.dataDir), (db) =>
      db
        .prepare(
          `UPDATE accounts SET story_bytes = story_bytes + ${bytes} WHERE ${account} RETURNING story_bytes`,
        )
        .all(),
    );
  const [old, story] = [await writeStory(author), await writeStory(author)];
  const elsewhere = 2 ** 30 - 2 * 4096;
  expect(addBytes(elsewhere)).toEqual([{ story_bytes: 2 ** 30 }]);

  const stroke = { type: 'stroke', color: '#FF0000', size: 8, points: Array(1200).fill(100) };
  const draw = () =>
    sync(story, { [`drawing/${story.pageIds[0]}`]: [null, { backdrop: null, items: [stroke] }] });
  const full = refusal(409, 'family_storage_full');
  await story.edit({ title: 'A change that fits' });
  const before = await story.draft();
  expect(await draw()).toMatchObject(full);
  expect(await sync(story, {}, { rescue: { title: 'Lost words' } })).toMatchObject(full);
  expect(await story.draft()).toEqual(before);
  await expect(writeStory(author)).rejects.toThrow('family_storage_full');
  await ok(author.delete(old.path));
  expect((await ok(draw())).setAside).toEqual([]);

  await (await story.submit()).approve();
  expect(await sync(story, {}, { rescue: { title: 'Lost words' } })).toMatchObject(full);
  await story.edit({ title: 'Taken from its readers all the same' });
  expect((await story.draft()).status).toBe('draft');

  addBytes(-elsewhere);
  await ok(sync(story, {}, { rescue: { title: 'Lost words' } }));
  await ok(author.delete(story.path));
  expect(addBytes(0)).toEqual([{ story_bytes: 0 }]);
});

test('a refused Finish leaves nothing to undo, and so writes nothing to the log', async () => {
  const quiet = await startTestStack();
  onTestFinished(quiet.stop);
  const author = await newChild(quiet);
  const [story, large] = [await writeStory(author, { pages: ['Short'] }), await writeStory(author)];
  await ok(sync(large, { title: [null, 'x'.repeat(1_000_000)] }));
  await ok(author.delete(large.path));
  const logBytes = async () => (await stat(`${databaseIn(quiet.dataDir)}-wal`)).size;
  await expect.poll(logBytes, { timeout: 60_000 }).toBe(0);

  const finish = await author.post(`${story.path}/submit`, { requestId: randomUUID() });
  expect(finish).toMatchObject(refusal(422, 'too_short'));
  // Undoing a change would overwrite the deleted megabyte. The server's own jobs write far less.
  expect(await logBytes()).toBeLessThan(500_000);
});

test('a tablet that hangs up in mid-request leaves all of its batch or none', async () => {
  const story = await writeStory(child, { title: 'start', pages: ['start'] });
  const page = `page/${story.pageIds[0]}`;
  const bodies = Array.from({ length: 40 }, (_, n) => {
    const change = { was: 'start', now: `words ${n}` };
    return batch({ title: change, [page]: change });
  });
  const url = `${stack.url}${story.path}/sync`;
  for (const body of bodies) {
    const sending = request(url, { method: 'POST', headers }).on('error', () => {});
    await once(sending.end(body), 'finish');
    sending.destroy();
    const { cells } = await story.draft();
    expect(cells[page]).toBe(cells.title);
  }
  for (const body of bodies) await fetch(url, { method: 'POST', headers, body });
  expect(await savedValues(story)).toHaveLength(2 * 39);
});

test('a shutdown finishes a request that it had accepted', async () => {
  const story = await writeStory(child);
  const sending = request(`${stack.url}${story.path}/sync`, {
    method: 'POST',
    headers: { ...headers, expect: '100-continue' },
  });
  await once(sending, 'continue');
  const stopped = stack.server.stop();
  await expect.poll(() => stack.nobody.get('/health').catch(() => 'closed')).toBe('closed');
  const [reply] = await once(sending.end(batch({ title: { now: 'Just in time' } })), 'response');
  expect(await text(reply)).toContain('Just in time');
  await stopped;
  await stack.server.start();
  expect((await story.draft()).cells.title).toBe('Just in time');
});

test('a busy account is told when to come back, and a forwarded address counts only from a named proxy', async () => {
  const fromEach = async (addresses: number) => {
    const call = (n: number) =>
      fetch(`${stack.url}/health`, { headers: { 'x-forwarded-for': `198.51.100.${n}` } });
    return (await Promise.all(Array.from({ length: addresses }, (_, n) => call(n)))).map(
      ({ status }) => status,
    );
  };
  await stack.server.stop();
  await stack.server.start({ RATE_LIMIT_SCALE: '0.001', TRUSTED_PROXIES: '127.0.0.1' });
  const replies = await Promise.all(Array.from({ length: 20 }, () => child.get('/drafts')));
  const refused = replies.find(({ status }) => status !== 200);
  expect(refused).toMatchObject(refusal(429, 'rate_limited'));
  expect(Number(refused?.headers.get('retry-after'))).toBeGreaterThan(0);
  expect(await fromEach(100)).not.toContain(429);

  await stack.server.stop();
  await stack.server.start({ RATE_LIMIT_SCALE: '0.001' });
  expect(await fromEach(100)).toContain(429);
});
