import {defineConfig} from '@playwright/test';

import {getChromiumLaunchOptions} from './dev/node/chromium';

// Set TEST_PORT to run against a preview that is already being served there.
const port = process.env.TEST_PORT ?? '8099';
const baseURL = `http://127.0.0.1:${port}`;

export default defineConfig({
  testDir: 'test/browser',
  testMatch: '**/*.spec.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  // A test that needs its retry is still reported, as flaky.
  retries: process.env.CI ? 1 : 0,
  workers: '100%',
  timeout: 120_000,
  expect: {timeout: 20_000},
  reporter: 'list',
  use: {
    baseURL,
    viewport: {width: 375, height: 667},
    hasTouch: true,
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: getChromiumLaunchOptions(),
  },
  webServer: {
    command: 'npm run dev',
    env: {PORT: port},
    url: baseURL,
    reuseExistingServer: process.env.TEST_PORT !== undefined,
    timeout: 300_000,
  },
});
