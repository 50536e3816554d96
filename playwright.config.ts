import { defineConfig } from '@playwright/test';

export default defineConfig({
  globalSetup: './e2e/support/globalSetup.ts',
  outputDir: './e2e/.output/results',
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  workers: 1,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    actionTimeout: 20_000,
    contextOptions: { reducedMotion: 'reduce' },
    hasTouch: true,
    locale: 'en-GB',
    screenshot: 'only-on-failure',
    viewport: { width: 390, height: 844 },
  },
  projects: [
    { name: 'flows', testDir: './e2e/flows', testMatch: '*.flow.ts' },
    { name: 'screenshots', testDir: './e2e/scenes', testMatch: '*.scene.ts' },
  ],
});
