// A benchmark, not a test: it prints the JavaScript time of each tap, with the rendering,
// animation and sync that follow from it, in the browser preview.

import { generateAccountData, LARGE_SIZE, USUAL_SIZE } from '../bench/account-data.js';
import { computeMedian } from '../bench/measure.js';
import { printTimings } from '../bench/report.js';
import { createAccount, createClient } from '../bench/server/client.js';
import { PASSWORD } from '../server/tests/support/factories.js';
import { test } from './support/fixtures.js';
import { START_TIME } from './support/settings.js';

const SEED = Number(process.env.BENCH_SEED ?? 1);
const ROUND_COUNT = 7;
const SETTLE_MS = 1000;

const findTab = (name) => (app) => app.page.getByRole('tab', { name });
const findButton = (name) => (app) => app.getButton(name).first();

// Each tap leads to the screen that the next one needs, and the last to that of the first.
const TAPS = {
  'open the dial': findButton(/^Record level/),
  'confirm a reading': findButton('Confirm'),
  undo: findButton('Undo'),
  'open Ledger': findTab('Ledger'),
  'open Settings': findTab('Settings'),
  'change the safety buffer': findButton('Increase safety buffer'),
  'open Shelf': findTab('Shelf'),
  'open a delivery': findButton(/Runs out/),
  'open I deferred': findButton('I deferred'),
  'save a deferral': findButton('Save'),
  'go back': (app) => app.getBackButton(),
  'open Today': findTab('Today'),
};

/** A large account exceeds the quota of localStorage, which a phone's storage does not have. */
function installUnlimitedStorage() {
  const values = new Map();
  const storage = {
    get length() {
      return values.size;
    },
    key: (index) => [...values.keys()][index],
    getItem: (key) => values.get(key) ?? null,
    setItem: (key, value) => values.set(key, value),
    removeItem: (key) => values.delete(key),
  };
  Object.defineProperty(globalThis, 'localStorage', { value: storage });
}

async function measureTaps({ app, server, accountSize }) {
  const rows = generateAccountData({ seed: SEED, now: START_TIME, ...accountSize });
  const account = await createAccount(createClient(server.url), rows);
  await app.page.evaluate(installUnlimitedStorage);
  await app.signIn(account.email, PASSWORD);
  const session = await app.page.context().newCDPSession(app.page);
  await session.send('Performance.enable');

  async function getScriptMs() {
    const { metrics } = await session.send('Performance.getMetrics');
    return metrics.find(({ name }) => name === 'ScriptDuration').value * 1000;
  }

  const samples = [];
  for (let round = 0; round < ROUND_COUNT; round += 1) {
    for (const [name, findControl] of Object.entries(TAPS)) {
      const control = await findControl(app).elementHandle();
      const startMs = await getScriptMs();
      await control.dispatchEvent('click');
      await app.page.waitForTimeout(SETTLE_MS);
      samples.push({ name, durationMs: (await getScriptMs()) - startMs });
    }
  }
  return samples;
}

function getMedianMs(samples, name) {
  return computeMedian(samples.filter((each) => each.name === name).map((each) => each.durationMs));
}

test('times each tap on a usual and on a large account', async ({ app, secondApp, server }) => {
  const usualSamples = await measureTaps({ app, server, accountSize: USUAL_SIZE });
  const largeSamples = await measureTaps({ app: secondApp, server, accountSize: LARGE_SIZE });

  printTimings(
    Object.keys(TAPS).map((name) => ({
      name,
      usualMs: getMedianMs(usualSamples, name),
      largeMs: getMedianMs(largeSamples, name),
    })),
  );
});
