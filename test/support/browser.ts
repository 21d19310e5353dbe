// Playwright's `test`, with a stack that serves the web app.
import { test as base, type Page } from '@playwright/test';
import { built } from '@storytelling/dev/checkout';
import { startTestStack, type TestStack } from './stack';

export const test = base.extend<{ anotherPage: () => Promise<Page> }, { stack: TestStack }>({
  stack: [
    // Playwright reads a fixture's needs from its first parameter, which must be a pattern.
    async ({ browserName: _ }, provide) => {
      const stack = await startTestStack(built);
      await provide(stack);
      await stack.stop();
    },
    { scope: 'worker' },
  ],
  /** Opens a page on another device, which shares no storage with the first. */
  async anotherPage({ browser }, provide) {
    const pages: Page[] = [];
    await provide(async () => pages[pages.push(await browser.newPage()) - 1]);
    await Promise.all(pages.map((page) => page.close()));
  },
  baseURL: ({ stack }, provide) => provide(stack.url),
});
