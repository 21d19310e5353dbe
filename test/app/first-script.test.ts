import { expect, test } from 'vitest';
import { firstScriptsBytes } from '../support/first-scripts';

test('the scripts that load up front come to 350 kB or less', async () => {
  const bytes = await firstScriptsBytes();
  expect(bytes).toBeGreaterThan(0);
  expect(bytes).toBeLessThanOrEqual(350_000);
});
