import { defineConfig } from '@playwright/test';
import { getLaunchOptions, SCREEN_SIZES } from './dev/browser';
import { TEST_URLS } from './e2e/support/testBackend';

export default defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/support/globalSetup.ts',
  // Every test has its own organization, so none depends on another.
  fullyParallel: true,
  workers: process.env.CI ? 2 : undefined,
  forbidOnly: Boolean(process.env.CI),
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: TEST_URLS.apiUrl,
    launchOptions: getLaunchOptions(),
    locale: 'en-US',
    contextOptions: { reducedMotion: 'reduce' },
    // A worker downloads every screen. flows/offline.spec.ts allows it where it is the subject.
    serviceWorkers: 'block',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
  projects: Object.entries(SCREEN_SIZES).map(([name, use]) => ({ name, use })),
});
