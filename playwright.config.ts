import { defineConfig } from '@playwright/test';
import { API_URL, PREVIEW_URL } from './e2e/support/urls';
import { findChromium } from './scripts/findChromium';

const VITE_OPTIONS = '--config dev/preview/vite.config.mts --logLevel warn';

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: true,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  projects: [
    { name: 'tests', testIgnore: 'screenshots/**' },
    { name: 'screenshots', testDir: 'e2e/screenshots', use: { deviceScaleFactor: 2 } },
  ],
  use: {
    baseURL: PREVIEW_URL.origin,
    viewport: { width: 390, height: 844 },
    timezoneId: 'Europe/Berlin',
    actionTimeout: 20_000,
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: { executablePath: findChromium() },
  },
  webServer: [
    {
      command: `vite build ${VITE_OPTIONS} && vite preview ${VITE_OPTIONS} --port ${PREVIEW_URL.port}`,
      url: PREVIEW_URL.origin,
      env: { VITE_API_URL: API_URL.origin },
      timeout: 300_000,
    },
    {
      command: 'tsx dev/server.ts',
      url: `${API_URL.origin}/health`,
      env: { PORT: API_URL.port },
      timeout: 120_000,
    },
  ],
});
