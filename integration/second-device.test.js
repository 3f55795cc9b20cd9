import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { fixtures, selectors } from './support/app-modules.js';
import { addDelivery, setUpServer, startClientPair, syncInOrder } from './support/clients.js';

const { selectDeliveries, selectLedgerEntries, selectReadings, selectSummary } = selectors;

const server = setUpServer();

/** Both devices hold one delivery, whose level was 30 on 1 March. The first is now on 3 March. */
async function startWithDelivery(fields) {
  const { first, second } = await startClientPair(server);
  const id = addDelivery(first, fields);
  const syncBoth = () => syncInOrder(first, second);
  await syncBoth();
  first.device.clock.setTime('2027-03-03T08:00');
  return { first, second, id, syncBoth };
}

const getDelivery = (client) => client.select(selectDeliveries)[0];
const listLevels = (client, id) => client.select(selectReadings, id).map((row) => row.remaining);

describe('a second device receives', () => {
  it('a reading that was recorded offline', async () => {
    const { first, second, id, syncBoth } = await startWithDelivery();
    first.setOffline(true);
    first.actions.recordReading(id, { remaining: 12 });
    await first.sync.syncNow();

    first.setOffline(false);
    await syncBoth();

    assert.deepEqual(listLevels(second, id), [30, 12]);
  });

  it('the undo of a synced arrival', async () => {
    const { first, second, id, syncBoth } = await startWithDelivery();
    const deliveryBefore = getDelivery(second);
    const arrival = { arrivalDate: '2027-03-03', remainingBeforeArrival: 12 };
    const undoRecord = first.actions.recordArrival(id, arrival);
    await syncBoth();
    assert.deepEqual(listLevels(second, id), [30, 42]);

    first.actions.undoAction(undoRecord);
    await syncBoth();

    assert.deepEqual(listLevels(second, id), [30]);
    assert.deepEqual(
      { ...getDelivery(second), updatedAt: deliveryBefore.updatedAt },
      deliveryBefore,
    );
  });

  it('the undo of a synced deferral', async () => {
    const { first, second, id, syncBoth } = await startWithDelivery();
    const undoRecord = first.actions.recordDeferral(id, { newArrivalDate: '2027-03-29' });
    await syncBoth();
    assert.equal(second.select(selectLedgerEntries)[0].valueSaved, 15);

    first.actions.undoAction(undoRecord);
    await syncBoth();

    assert.equal(getDelivery(second).nextArrivalDate, '2027-03-11');
    assert.deepEqual(second.select(selectLedgerEntries), []);
  });

  it('a corrected reading', async () => {
    const { first, second, id, syncBoth } = await startWithDelivery();
    const [reading] = first.select(selectReadings, id);

    first.actions.correctReading(id, { readingId: reading.id, remaining: 28 });
    await syncBoth();

    assert.deepEqual(listLevels(second, id), [28]);
  });

  it('the deletion of a reading', async () => {
    const { first, second, id, syncBoth } = await startWithDelivery();
    first.actions.recordReading(id, { remaining: 12 });
    await syncBoth();

    first.actions.deleteReading(id, { readingId: first.select(selectReadings, id)[0].id });
    await syncBoth();

    assert.deepEqual(listLevels(second, id), [12]);
  });

  it('the deletion of a ledger entry', async () => {
    const { first, second, id, syncBoth } = await startWithDelivery();
    first.actions.recordSkip(id, { newArrivalDate: '2027-04-10' });
    await syncBoth();

    first.actions.deleteLedgerEntry(second.select(selectLedgerEntries)[0].id);
    await syncBoth();

    assert.deepEqual(second.select(selectLedgerEntries), []);
  });

  it('the deletion of a delivery and its readings, but not of its ledger entries', async () => {
    const { first, second, id, syncBoth } = await startWithDelivery();
    first.actions.recordSkip(id, { newArrivalDate: '2027-04-10' });

    first.actions.deleteDelivery(id);
    await syncBoth();

    assert.deepEqual(second.select(selectDeliveries), []);
    assert.deepEqual(listLevels(second, id), []);
    assert.equal(second.select(selectLedgerEntries)[0].deliveryName, 'Tea');
  });

  it('a calendar-month interval with its anchor day', async () => {
    const { first, second, id, syncBoth } = await startWithDelivery({
      interval: { count: 1, unit: 'months' },
      nextProcessDate: '2027-03-31',
      nextArrivalDate: '2027-04-02',
    });

    first.actions.recordSkip(id, { newArrivalDate: '2027-05-02' });
    await syncBoth();

    const { intervalMonths, anchorDay, nextProcessDate } = getDelivery(second);
    assert.deepEqual([intervalMonths, anchorDay, nextProcessDate], [1, 31, '2027-04-30']);
  });

  it('a pause', async () => {
    const { first, second, id, syncBoth } = await startWithDelivery();

    first.actions.pauseDelivery(id);
    await syncBoth();

    assert.equal(second.select(selectSummary, id).phase, 'paused');
  });

  it('a resumption', async () => {
    const { first, second, id, syncBoth } = await startWithDelivery();
    first.actions.pauseDelivery(id);
    await syncBoth();

    first.actions.resumeDelivery(id, {
      nextProcessDate: '2027-03-25',
      nextArrivalDate: '2027-03-29',
    });
    await syncBoth();

    assert.equal(second.select(selectSummary, id).status, 'ok');
  });

  it('a kept box', async () => {
    const { first, second, id, syncBoth } = await startWithDelivery();

    first.actions.keepBox(id);
    await syncBoth();

    assert.equal(second.select(selectSummary, id).phase, 'kept');
  });

  it('a manual restock, which restarts the fit', async () => {
    const { first, second, id, syncBoth } = await startWithDelivery();

    first.actions.recordReading(id, { remaining: 50, restockKind: 'manualRestock' });
    await syncBoth();

    const { readingCount, lastReading } = second.select(selectSummary, id).forecast;
    assert.deepEqual([readingCount, lastReading.remaining], [1, 50]);
  });

  it('a category', async () => {
    const { second } = await startWithDelivery({ category: 'petFood' });

    assert.equal(getDelivery(second).category, 'petFood');
  });

  it('a retailer link', async () => {
    const { second } = await startWithDelivery({ retailerUrl: 'https://example.com/orders' });

    assert.equal(getDelivery(second).retailerUrl, 'https://example.com/orders');
  });

  it('the settings', async () => {
    const { first, second, syncBoth } = await startWithDelivery();

    first.actions.updateSettings({ bufferDays: 5 });
    await syncBoth();

    assert.equal(second.select(selectors.selectUser).bufferDays, 5);
  });

  it('an import that takes several batches and pages', async () => {
    const { first, second } = await startClientPair(server);
    const readings = fixtures.createReadings(1200);
    first.device.files.setPickedText(fixtures.createExportText({ readings }));

    await first.dataTransfer.applyImport(await first.dataTransfer.pickImport());
    await syncInOrder(first, second);

    assert.equal(listLevels(second, getDelivery(second).id).length, 1200);
  });

  it('an import whose rows exceed the size limit of one request', async () => {
    const { first, second } = await startClientPair(server);
    await first.purchases.purchasePlan('monthly');
    const retailerUrl = `https://example.com/${'茶'.repeat(1980)}`;
    const deliveries = fixtures.createDeliveries(200).map((row) => ({ ...row, retailerUrl }));
    first.device.files.setPickedText(fixtures.createExportText({ deliveries, readings: [] }));

    await first.dataTransfer.applyImport(await first.dataTransfer.pickImport());
    await syncInOrder(first, second);

    assert.equal(second.select(selectDeliveries).length, 200);
  });

  it('an entitlement', async () => {
    const { first, second, syncBoth } = await startWithDelivery();

    await first.purchases.purchasePlan('monthly');
    await syncBoth();

    assert.equal(second.select(selectors.selectIsPaid), true);
  });
});
