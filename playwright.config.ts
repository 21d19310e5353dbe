import { defineConfig } from '@playwright/test';
import { launchOptions } from './test/support/chromium';
import { sizes } from './test/support/sizes';

export default defineConfig({
  testDir: 'test/browser',
  timeout: 180_000,
  expect: { timeout: 30_000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    viewport: sizes.landscape,
    launchOptions: launchOptions(),
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    serviceWorkers: 'block',
  },
});
