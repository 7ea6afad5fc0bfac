import { defineConfig } from '@playwright/test';
import { PHONE } from './support/chromium';

export default defineConfig({
  projects: [
    { name: 'browser', testDir: 'browser' },
    { name: 'screenshots', testDir: 'tour' },
  ],
  fullyParallel: true,
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  forbidOnly: !!process.env.CI,
  reporter: 'list',
  use: { ...PHONE, actionTimeout: 15_000, screenshot: 'only-on-failure' },
});
