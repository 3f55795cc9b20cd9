import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { selectors } from './support/app-modules.js';
import { addDelivery, setUpServer, startClientPair, syncInOrder } from './support/clients.js';

const { selectDeliveries, selectReadings, selectSummary, selectUser } = selectors;

const server = setUpServer();

/** Returns two synced clients that share one delivery. Only the first has the correct time. */
async function startWithDelivery(secondClock) {
  const { first, second } = await startClientPair(server, { secondClock });
  const id = addDelivery(first);
  await syncInOrder(first, second);
  return { first, second, id };
}

it('applies the later edit of a device whose clock is a week slow', async () => {
  const { first, second, id } = await startWithDelivery('2027-02-22T08:00');

  second.actions.updateDelivery(id, { name: 'Green tea' });
  await syncInOrder(second, first);

  assert.equal(first.select(selectDeliveries)[0].name, 'Green tea');
});

describe('after a write by a device whose clock is three years ahead', () => {
  const futureTime = '2030-03-01T08:00';

  async function startWithFutureArrival() {
    const { first, second, id } = await startWithDelivery(futureTime);
    second.actions.recordArrival(id, { arrivalDate: '2030-03-01', remainingBeforeArrival: 0 });
    await syncInOrder(second, first);
    return { first, id };
  }

  it('applies a later edit of another device', async () => {
    const { first, second, id } = await startWithDelivery(futureTime);
    second.actions.updateDelivery(id, { name: 'Black tea' });
    await syncInOrder(second, first);

    first.actions.updateDelivery(id, { name: 'Green tea' });
    await syncInOrder(first, second);

    assert.equal(second.select(selectDeliveries)[0].name, 'Green tea');
  });

  it('still checks today for Quiet Days', async () => {
    const { first, second } = await startWithDelivery(futureTime);
    await second.runBackgroundRefresh();

    await first.runBackgroundRefresh();

    assert.equal(first.select(selectUser).lastQuietCheck, '2027-03-01');
  });

  it('refuses a reading, which would have to be dated after the future one', async () => {
    const { first, id } = await startWithFutureArrival();

    assert.throws(() => first.actions.recordReading(id, { remaining: 20 }), /dated in the future/);
  });

  it('forecasts from today once the future reading is deleted', async () => {
    const { first, id } = await startWithFutureArrival();

    first.actions.deleteReading(id, { readingId: first.select(selectReadings, id).at(-1).id });
    first.actions.recordReading(id, { remaining: 20 });

    assert.equal(first.select(selectSummary, id).forecast.runOutDate, '2027-03-21');
  });
});
