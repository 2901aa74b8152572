import {defineConfig} from '@playwright/test';

export default defineConfig({
  projects: [
    {name: 'app', testDir: 'e2e', testIgnore: 'bundles/**'},
    {name: 'bundles', testDir: 'e2e/bundles'},
  ],
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  // A test that passes only the second time is listed as flaky.
  retries: process.env.CI ? 1 : 0,
  timeout: 120_000,
  expect: {timeout: 20_000},
  reporter: 'list',
  use: {
    viewport: {width: 390, height: 844},
    locale: 'en-GB',
    timezoneId: 'UTC',
  },
});
