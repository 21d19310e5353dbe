import { expect, test } from 'vitest';
import { simulate } from '../simulation/simulate';
import { stackForFile } from '../support/server';

const stack = await stackForFile();
const [first = 1, last = 2000] = process.env.SEEDS?.split('-').map(Number) ?? [];

test(`seeds ${first} to ${last} of the sync simulation`, { timeout: 0 }, async () => {
  const { reached, missed } = await simulate(stack, { first, last });
  console.table(reached);
  expect(missed).toEqual([]);
});

test('100 seeds with two tabs of one browser', { timeout: 0 }, async () => {
  expect((await simulate(stack, { first: 1, last: 100, tabs: true })).missed).toEqual([]);
});
