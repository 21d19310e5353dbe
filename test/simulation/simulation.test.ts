import { randomUUID } from 'node:crypto';
import { expect, test, vi } from 'vitest';
import { stackForFile } from '../support/server';
import { PROMISES } from './ledger';
import { simulate } from './simulate';
import type { Sabotage } from './witness';

const stack = await stackForFile();
vi.setConfig({ testTimeout: 600_000 });
const seed = Number(process.env.SEED);

test('three tablets on a bad network keep all five promises, and meet every rare path', async () => {
  let { missed } = await simulate(stack, { first: 1, last: 16 });
  // Any change to the app deals the seeds anew, so the rarest path may take a few more.
  for (let first = 17; missed.length > 0 && first < 60; first += 4) {
    const { reached } = await simulate(stack, { first, last: first + 3 });
    missed = missed.filter((path) => reached[path] === 0);
  }
  expect(missed).toEqual([]);
});

test('no word is lost when two of the three are tabs of one browser', async () => {
  const { reached } = await simulate(stack, { first: 1, last: 3, tabs: true });
  expect(reached['unseen words overwritten']).toBeGreaterThan(0);
});

if (seed) {
  test(`replay of seed ${seed}`, async () => {
    await expect(
      simulate(stack, { first: seed, last: seed, tabs: 'TABS' in process.env }),
    ).resolves.toBeDefined();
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
  await expect(simulate(stack, { first: 19, last: 200, sabotage })).rejects.toThrow(promise);
});
