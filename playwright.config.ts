import { defineConfig } from '@playwright/test';

import { chromiumOptions } from './tools/web/chromium';

export default defineConfig({
  testDir: 'e2e',
  testIgnore: 'e2e/phones/**',
  globalSetup: './e2e/support/build-and-serve.ts',
  fullyParallel: true,
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  // A slow machine can catch an animation midway. Such a test is reported as flaky.
  retries: process.env.CI ? 1 : 0,
  forbidOnly: Boolean(process.env.CI),
  use: {
    baseURL: `http://127.0.0.1:${process.env.E2E_PORT ?? 4300}`,
    launchOptions: chromiumOptions,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-GB',
    timezoneId: 'Asia/Tehran',
    // The offline tests turn it on; elsewhere it would only slow each start.
    serviceWorkers: 'block',
  },
});
