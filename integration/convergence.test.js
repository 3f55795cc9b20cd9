import assert from 'node:assert/strict';
import { it } from 'node:test';
import * as fc from 'fast-check';
import { createEmail, PASSWORD } from '../server/tests/support/factories.js';
import { selectors } from './support/app-modules.js';
import {
  fetchServerRows,
  getClientRows,
  setUpServer,
  START_TIME,
  syncInOrder,
} from './support/clients.js';
import { applyEdit, EDIT_NAMES } from './support/random-edits.js';
import { createSimulatedDevice } from './support/simulated-device.js';

const RUN_COUNT = Number(process.env.SYNC_RUN_COUNT ?? 20);
const SEED = Number(process.env.SYNC_SEED ?? 1);
const DEVICE_COUNT = 3;
const HOUR_MS = 60 * 60 * 1000;

const server = setUpServer({ pullPageSize: 3 });

const createDeviceTuple = (arbitrary) => fc.tuple(...Array(DEVICE_COUNT).fill(arbitrary));

const editArbitrary = fc.record({
  editName: fc.constantFrom('recordReading', 'recordReading', ...EDIT_NAMES),
  seed: fc.nat(999),
});

const networkEventArbitrary = fc.oneof(
  { weight: 6, arbitrary: fc.constant('deliver') },
  { weight: 3, arbitrary: fc.constantFrom('dropRequest', 'dropResponse', 'replayPush') },
  // An edit among the network events happens while a reply is on its way.
  { weight: 1, arbitrary: editArbitrary },
);

const stepArbitrary = fc.record({
  edits: fc.array(editArbitrary, { maxLength: 3 }),
  networkEvents: fc.array(networkEventArbitrary, { maxLength: 8 }),
  writeCountBeforeCrash: fc.oneof(
    { weight: 3, arbitrary: fc.constant(null) },
    { weight: 1, arbitrary: fc.nat(15) },
  ),
});

const scenarioArbitrary = fc.record({
  // Any two clocks stay within a day, beyond which the slower device refuses new readings.
  clockSkewHours: createDeviceTuple(fc.integer({ min: -11, max: 11 })),
  // In each round, the three devices each run one step at the same time.
  rounds: fc.array(createDeviceTuple(stepArbitrary), { minLength: 3, maxLength: 10 }),
});

function listRows(services) {
  const { deliveries, readings, ledgerEntries } = getClientRows(services);
  return [...deliveries, ...readings, ...ledgerEntries];
}

/** Applies `edit`, and notes in `history` the rows that it creates and deletes. */
async function applyTrackedEdit(device, edit, history) {
  const idsBefore = listRows(device.getServices()).map(({ id }) => id);
  applyEdit(device.getServices(), edit);
  const rowsAfter = listRows(device.getServices());

  const deletedIds = idsBefore.filter((id) => !rowsAfter.some((row) => row.id === id));

  if (await device.waitForSave()) {
    history.createdRows.push(...rowsAfter.filter(({ id }) => !idsBefore.includes(id)));
    history.deletedIds.push(...deletedIds);
  } else {
    // The crash came either before or after the write that commits the edit.
    history.possiblyDeletedIds.push(...deletedIds);
  }
}

async function runDeviceStep(device, { edits, networkEvents, writeCountBeforeCrash }, history) {
  device.advanceClock(1000);
  if (writeCountBeforeCrash !== null) device.crashAfterWrites(writeCountBeforeCrash);
  for (const edit of edits) await applyTrackedEdit(device, edit, history);
  await device.syncWithEvents(
    networkEvents.map((event) =>
      event.editName ? () => applyTrackedEdit(device, event, history) : event,
    ),
  );
  await device.waitForSave();
  if (writeCountBeforeCrash !== null) await device.launchApp();
}

async function signInToPaidAccount(devices) {
  const credentials = { email: createEmail(), password: PASSWORD };
  await Promise.all(devices.map((device) => device.launchApp()));
  const [first, ...others] = devices.map((device) => device.getServices());
  await first.account.signUp(credentials);
  await first.purchases.purchasePlan('yearly');
  await Promise.all(others.map((services) => services.account.signIn(credentials)));
  await syncInOrder(first, ...others);
}

async function assertConvergence(clients) {
  await syncInOrder(...clients, ...clients, ...clients);
  const serverRows = await fetchServerRows(clients[0]);
  for (const client of clients) {
    assert.deepEqual(selectors.selectRejections(client.store.getState()), []);
    assert.deepEqual(getClientRows(client), serverRows);
  }
}

function assertNoLoss(client, { createdRows, deletedIds, possiblyDeletedIds }) {
  const finalIds = new Set(listRows(client).map(({ id }) => id));
  const isOfDeletedDelivery = (row) => 'takenAt' in row && !finalIds.has(row.deliveryId);
  const accountedIds = new Set([...finalIds, ...deletedIds, ...possiblyDeletedIds]);
  const lostRows = createdRows.filter(
    (row) => !accountedIds.has(row.id) && !isOfDeletedDelivery(row),
  );
  const revivedIds = deletedIds.filter((id) => finalIds.has(id));
  assert.deepEqual({ lostRows, revivedIds }, { lostRows: [], revivedIds: [] });
}

async function runScenario({ clockSkewHours, rounds }) {
  const devices = clockSkewHours.map((hourCount) =>
    createSimulatedDevice(server, START_TIME.getTime() + hourCount * HOUR_MS),
  );
  const history = { createdRows: [], deletedIds: [], possiblyDeletedIds: [] };
  try {
    await signInToPaidAccount(devices);
    devices.forEach((device) => device.setOnline(false));
    for (const steps of rounds) {
      await Promise.all(steps.map((step, index) => runDeviceStep(devices[index], step, history)));
    }
    devices.forEach((device) => device.setOnline(true));

    const clients = devices.map((device) => device.getServices());
    await assertConvergence(clients);
    assertNoLoss(clients[0], history);
  } finally {
    devices.forEach((device) => device.getServices().stop());
  }
}

it('brings three unreliable devices to the server’s state, and loses no saved row', async (t) => {
  // Each simulated crash logs its failed write.
  t.mock.method(console, 'warn', () => {});

  await fc.assert(fc.asyncProperty(scenarioArbitrary, runScenario), {
    numRuns: RUN_COUNT,
    seed: SEED,
    // Shrinking would replay hundreds of scenarios against the server.
    endOnFailure: true,
  });
});
