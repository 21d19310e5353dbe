import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    // Screens (*.test.tsx) run on jest-expo, and browser tests (*.spec.ts) on Playwright.
    include: ['{app,art,cli,dev,painter}/src/**/*.test.ts', 'test/**/*.test.ts'],
    exclude: ['**/node_modules/**', ...(process.env.DEEP ? [] : ['test/deep/**'])],
    testTimeout: 120_000,
    hookTimeout: 120_000,
    expect: { poll: { timeout: 30_000 } },
  },
});
