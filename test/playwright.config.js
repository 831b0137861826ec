import { defineConfig } from '@playwright/test';
import { getChromiumLaunchOptions } from '../dev/stack/chromium.js';

export default defineConfig({
  testDir: './e2e',
  testMatch: '**/*.spec.js',
  outputDir: '../test-results',
  globalSetup: './e2e/support/buildApp.js',
  // These are plain ES modules, and transpiling them only slows the start of each worker.
  build: {
    external: ['**/server/**', '**/domain/**', '**/dev/**', '**/src/**', '**/test/support/**'],
  },
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  reporter: [['list'], ['./e2e/support/TotalsReporter.js']],
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    launchOptions: getChromiumLaunchOptions(['--use-fake-device-for-media-stream']),
    viewport: { width: 390, height: 844 },
    isMobile: true,
    hasTouch: true,
    locale: 'en-US',
    timezoneId: 'America/Chicago',
    contextOptions: { reducedMotion: 'reduce' },
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
  },
});
