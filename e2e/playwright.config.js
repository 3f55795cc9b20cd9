import { defineConfig } from '@playwright/test';
import which from 'which';
import { API_PORT, PREVIEW_PORT } from './support/settings.js';

const executablePath = await which(process.env.CHROMIUM_PATH ?? 'chromium', { nothrow: true });
if (!executablePath) {
  throw new Error('Chromium not found: put chromium on PATH, or set CHROMIUM_PATH to its binary.');
}

export default defineConfig({
  projects: [
    { name: 'e2e', testMatch: '*.spec.js' },
    { name: 'screenshots', testMatch: 'screenshots.js', use: { deviceScaleFactor: 2 } },
    { name: 'tap-timings', testMatch: 'tap-timings.js', timeout: 600_000 },
  ],
  // The API's address is compiled into the preview, so there is one server at a time.
  workers: 1,
  forbidOnly: true,
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: `http://localhost:${PREVIEW_PORT}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'UTC',
    screenshot: 'only-on-failure',
    launchOptions: { executablePath, args: ['--disable-background-networking'] },
  },
  webServer: {
    cwd: '../app/dev',
    command: `npx expo export --platform web --clear && npx expo serve --port ${PREVIEW_PORT}`,
    env: { EXPO_PUBLIC_API_URL: `http://127.0.0.1:${API_PORT}`, EXPO_OFFLINE: '1' },
    port: PREVIEW_PORT,
    timeout: 600_000,
  },
});
