import { after, afterEach, before } from 'node:test';
import { getAdapter } from 'axios';
import { createEmail, PASSWORD } from '../../server/tests/support/factories.js';
import { startTestServer } from '../../server/tests/support/test-server.js';
import { createServices, createTestDevice, fixtures } from './app-modules.js';

export const START_TIME = new Date('2027-03-01T08:00');

export const sendHttpRequest = getAdapter('http');

const runningServices = new Set();

/** Runs the real server for the file's tests: on PostgreSQL when DATABASE_URL is set. */
export function setUpServer(options) {
  const server = {};
  before(async () => {
    const clock = { now: () => START_TIME };
    const databaseUrl = process.env.DATABASE_URL;
    Object.assign(server, await startTestServer({ databaseUrl, clock, ...options }));
  });
  afterEach(() => {
    runningServices.forEach((services) => services.stop());
    runningServices.clear();
  });
  after(() => server.close());
  return server;
}

export function createSignedOutDevice(server, now = START_TIME) {
  const { device } = createTestDevice({ now, isSignedIn: false });
  return { ...device, apiUrl: server.url };
}

/** Starts the app's real store and services, signed out, on a device of stand-ins. */
async function startClient(server, now) {
  let isOffline = false;
  const services = createServices({
    ...createSignedOutDevice(server, now),
    httpAdapter: (config) =>
      isOffline ? Promise.reject(new Error('Network Error')) : sendHttpRequest(config),
  });
  runningServices.add(services);
  await services.start();
  return {
    ...services,
    select: (selector, ...args) => selector(services.store.getState(), ...args),
    setOffline(value) {
      isOffline = value;
    },
  };
}

/** Syncs each client in turn, and throws the error of a failed attempt. */
export async function syncInOrder(...clients) {
  for (const client of clients) {
    const error = await client.sync.syncNow();
    if (error) throw error;
  }
}

/** Returns two clients that are signed in to one new account. */
export async function startClientPair(server, { secondClock } = {}) {
  const credentials = { email: createEmail(), password: PASSWORD };
  const first = await startClient(server);
  const second = await startClient(server, secondClock);
  await first.account.signUp(credentials);
  await second.account.signIn(credentials);
  await syncInOrder(first, second);
  return { first, second, credentials };
}

/** Returns the new delivery's id. */
export function addDelivery({ actions }, fields) {
  return actions.createDelivery(fixtures.createDeliveryFields(fields));
}

function sortRows({ user, deliveries, readings, ledgerEntries }) {
  const sortById = (rows) => rows.toSorted((left, right) => left.id.localeCompare(right.id));
  return {
    user,
    deliveries: sortById(deliveries),
    readings: sortById(readings),
    ledgerEntries: sortById(ledgerEntries),
  };
}

/** Returns what the client's screens show, in the shape of fetchServerRows. */
export function getClientRows({ store }) {
  const { records } = store.getState();
  const readings = Object.values(records.readingsByDeliveryId).flat();
  return sortRows({ ...records, readings });
}

export async function fetchServerRows({ device }) {
  const headers = { Authorization: `Bearer ${await device.tokenStore.readToken()}` };
  const response = await fetch(`${device.apiUrl}/export`, { headers });
  return sortRows((await response.json()).data);
}
