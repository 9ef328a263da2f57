import { defineConfig } from '@playwright/test';

import { API_PORT, API_URL, APP_PORT, APP_URL, DATABASE_URL } from './e2e/support/addresses';
import { findChromium } from './scripts/findChromium';

const SERVER_START_TIMEOUT_MS = 300_000;

// The tests, the server's fixtures and the browser must agree on today's date.
process.env.TZ = 'Europe/London';

export default defineConfig({
  fullyParallel: true,
  workers: '75%',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    baseURL: APP_URL,
    viewport: { width: 390, height: 844 },
    locale: 'en-IE',
    timezoneId: process.env.TZ,
    storageState: {
      cookies: [],
      origins: [{ origin: APP_URL, localStorage: [{ name: 'dev.apiUrl', value: API_URL }] }],
    },
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'flows', testDir: 'e2e/flows' },
    {
      name: 'screenshots',
      testDir: 'e2e/screenshots',
      timeout: 300_000,
      use: { contextOptions: { reducedMotion: 'reduce' } },
    },
  ],
  webServer: [
    {
      command: 'tsx e2e/support/dropDatabase.ts && npm run dev --prefix server',
      url: `${API_URL}/health`,
      env: { PORT: API_PORT, DATABASE_URL },
      reuseExistingServer: !process.env.CI,
      timeout: SERVER_START_TIMEOUT_MS,
    },
    {
      command: `expo export --platform web --no-minify && sirv dist --single --quiet --port ${APP_PORT}`,
      cwd: 'dev',
      url: APP_URL,
      env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      reuseExistingServer: !process.env.CI,
      timeout: SERVER_START_TIMEOUT_MS,
    },
  ],
});
