import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { getChromiumLaunchOptions } from './test/e2e/support/chromium';

// Workers load this file again and inherit both variables from the main process.
if (!process.env.WARDLINE_E2E_RUN_ID) {
  process.env.WARDLINE_E2E_RUN_ID = String(process.pid);
  process.env.NODE_OPTIONS = `${process.env.NODE_OPTIONS ?? ''} --disable-warning=ExperimentalWarning`;
}

export default defineConfig({
  testDir: 'test/e2e',
  testMatch: '*.spec.ts',
  // Playwright empties this directory at start, so concurrent runs must not share it.
  outputDir: `test-results/${process.env.WARDLINE_E2E_RUN_ID}`,
  globalSetup: './test/e2e/support/globalSetup.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  retries: 0,
  workers: Math.min(2, availableParallelism()),
  timeout: 180_000,
  expect: { timeout: 30_000 },
  reporter: 'list',
  reportSlowTests: null,
  use: {
    launchOptions: getChromiumLaunchOptions(),
    actionTimeout: 30_000,
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    screenshot: 'only-on-failure',
  },
});
