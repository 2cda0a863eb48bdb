import { defineConfig } from '@playwright/test';
import { getLaunchOptions } from './launchOptions.ts';

export default defineConfig({
  outputDir: '../../test-results',
  fullyParallel: true,
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    // A service worker would hide requests from a test's routes, and precache the app in every test.
    serviceWorkers: 'block',
    actionTimeout: 15_000,
    launchOptions: getLaunchOptions(),
    screenshot: 'only-on-failure',
  },
});
