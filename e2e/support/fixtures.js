import { randomUUID } from 'node:crypto';
import { test as baseTest } from '@playwright/test';
import { startTestServer } from '../../server/tests/support/test-server.js';
import { AppPage } from './app-page.js';
import { API_PORT, START_TIME } from './settings.js';

async function provideApp({ browser }, provide) {
  const context = await browser.newContext();
  await context.clock.setSystemTime(START_TIME);
  const page = await context.newPage();
  await page.goto('/');
  await provide(new AppPage(page));
  await context.close();
}

/** `app` and `secondApp` are two devices. `server` is on PostgreSQL when DATABASE_URL is set. */
export const test = baseTest.extend({
  server: [
    async ({}, provide) => {
      const server = await startTestServer({
        databaseUrl: process.env.DATABASE_URL,
        port: API_PORT,
        hasSampleAccounts: true,
        clock: { now: () => START_TIME },
      });
      await provide(server);
      await server.close();
    },
    { scope: 'worker', auto: true },
  ],
  email: ({}, provide) => provide(`${randomUUID()}@example.com`),
  app: provideApp,
  secondApp: provideApp,
});
