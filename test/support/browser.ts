// Playwright's `test`, with a stack that serves the web app.
import { test as base } from '@playwright/test';
import { built } from '@storytelling/dev/checkout';
import { startTestStack, type TestStack } from './stack';

export const test = base.extend<object, { stack: TestStack }>({
  stack: [
    // Playwright reads a fixture's needs from its first parameter, which must be a pattern.
    async ({ browserName: _ }, provide) => {
      const stack = await startTestStack(built);
      await provide(stack);
      await stack.stop();
    },
    { scope: 'worker' },
  ],
  baseURL: ({ stack }, provide) => provide(stack.url),
});
