import { defineConfig } from '@playwright/test';
import which from 'which';

import type { PreviewOptions } from './test/e2e/support/fixtures';

const PREVIEW_URL = 'http://localhost:8082';
const TIME_ZONE = 'Europe/Berlin';

// The builders run in this process and must agree with the browser.
process.env.TZ = TIME_ZONE;

export default defineConfig<PreviewOptions>({
  forbidOnly: Boolean(process.env.CI),
  fullyParallel: true,
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 30_000 },
  use: {
    actionTimeout: 30_000,
    baseURL: PREVIEW_URL,
    locale: 'en-US',
    timezoneId: TIME_ZONE,
    viewport: { width: 390, height: 844 },
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
    },
  },
  projects: [
    { name: 'e2e', testDir: 'test/e2e' },
    { name: 'screenshots', testDir: 'test/screenshots' },
    {
      name: 'screenshots-large-text',
      testDir: 'test/screenshots',
      use: { fontScale: 2 },
    },
  ],
  webServer: [
    {
      command: 'npm run preview',
      // Waiting for the bundle keeps its build time out of the first test.
      url: `${PREVIEW_URL}/dev/preview/index.bundle?platform=web`,
      reuseExistingServer: !process.env.CI,
      timeout: 600_000,
    },
    {
      command: 'npm run server',
      url: 'http://localhost:8080/health',
      reuseExistingServer: !process.env.CI,
      timeout: 600_000,
    },
  ],
});
