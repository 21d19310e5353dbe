import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { stackForFile } from '../support/server';
import { PROMISES } from './ledger';
import { simulate } from './simulate';
import type { Sabotage } from './witness';

const stack = await stackForFile();
const seed = Number(process.env.SEED);

test('three tablets on a bad network keep all five promises, and meet every rare path', async () => {
  expect((await simulate(stack, { first: 1, last: 16 })).missed).toEqual([]);
});

if (seed) {
  test(`replay of seed ${seed}`, async () => {
    await expect(simulate(stack, { first: seed, last: seed })).resolves.toBeDefined();
  });
}

const breaks: { what: string; promise: string; sabotage: Sabotage }[] = [
  {
    what: 'every change claims to have seen the latest text',
    promise: PROMISES[1],
    sabotage(route, body, story) {
      if (route !== 'sync') return body;
      const changes = Object.entries(body.changes as object).map(([key, { now }]) => [
        key,
        { was: story?.cells[key] ?? null, now },
      ]);
      return { ...body, changes: Object.fromEntries(changes) };
    },
  },
  {
    what: 'a decision applies to whichever submission is waiting',
    promise: PROMISES[2],
    sabotage: (route, body, story) =>
      route === 'decision'
        ? { ...body, submissionId: story?.submissionId ?? body.submissionId }
        : body,
  },
  {
    what: 'a repeated batch is not recognised',
    promise: PROMISES[3],
    sabotage: (route, body) => (route === 'sync' ? { ...body, batchId: randomUUID() } : body),
  },
];

test.each(breaks)('the simulation fails when $what', async ({ promise, sabotage }) => {
  await expect(simulate(stack, { first: 2, last: 100, sabotage })).rejects.toThrow(promise);
});
