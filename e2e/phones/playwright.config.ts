import { defineConfig } from '@playwright/test';

// The phones' own zone.
process.env.TZ = 'Asia/Tehran';

// Playwright is only the runner here: no browser starts.
export default defineConfig({
  globalSetup: './support/builds.ts',
  outputDir: '../../test-results/phones',
  fullyParallel: true,
  workers: 2,
  timeout: 120_000,
  reporter: 'list',
  forbidOnly: Boolean(process.env.CI),
  projects: [{ name: 'android' }, { name: 'ios', grepInvert: /@android/ }],
});
