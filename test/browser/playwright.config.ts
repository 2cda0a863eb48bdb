import { defineConfig } from '@playwright/test';
import { chromiumOptions } from '../../dev/chromium.ts';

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
    // GPU emulation and V8's optimising compilers cost a short-lived page more CPU than they save.
    launchOptions: chromiumOptions('--disable-gpu', '--js-flags=--no-opt --no-maglev'),
    screenshot: 'only-on-failure',
  },
});
