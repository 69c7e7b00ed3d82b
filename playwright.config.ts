import { defineConfig } from '@playwright/test';

import { browserOptions, phoneOptions } from './e2e/support/browserOptions';

export default defineConfig({
  globalSetup: './e2e/support/serveApp.ts',
  // Each worker runs its own servers, which already occupy two cores.
  workers: 1,
  forbidOnly: Boolean(process.env.CI),
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    ...phoneOptions,
    launchOptions: browserOptions,
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testIgnore: 'screenshots/**' },
    { name: 'screenshots', testDir: 'e2e/screenshots', use: { deviceScaleFactor: 2 } },
  ],
});
