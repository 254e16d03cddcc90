import { defineConfig } from '@playwright/test';
import { getChromiumLaunchOptions } from './dev/scripts/chromium';
import { PREVIEW_URL } from './dev/scripts/previewServer';

export default defineConfig({
  timeout: 90_000,
  expect: { timeout: 15_000 },
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  globalSetup: './dev/scripts/previewServer.ts',
  use: {
    baseURL: PREVIEW_URL,
    launchOptions: getChromiumLaunchOptions(),
    viewport: { width: 390, height: 844 },
  },
  projects: [
    { name: 'app', testDir: 'e2e/app' },
    { name: 'voter', testDir: 'e2e/voter' },
    { name: 'screenshots', testDir: 'e2e/screenshots' },
  ],
});
