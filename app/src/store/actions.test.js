import {
  createDelivery,
  createLedgerEntry,
  createPaidUser,
  createReading,
  createUser,
  toInstant,
} from '../../tests/factories';
import { createDeliveries, createDeliveryFields } from '../../tests/support/accountFixtures';
import { runDueWork, startTestServices } from '../../tests/support/testServices';
import { UserInputError } from '../utils/errors';
import {
  selectDeliveries,
  selectDeliveryCount,
  selectLedgerEntries,
  selectPendingChangeCount,
  selectReadings,
  selectUser,
} from './selectors';

const deliveryId = createDelivery().id;
const FUTURE_INSTANT = '2030-01-01T00:00:00.000Z';

describe('stamping', () => {
  it('sets updatedAt to the current time', async () => {
    const app = await startTestServices({ now: '2027-03-01T10:15' });

    app.actions.keepBox(deliveryId);

    expect(app.select(selectDeliveries)[0].updatedAt).toBe(toInstant('2027-03-01T10:15'));
  });

  it('stamps a delivery 1 ms after its last version when the clock is slow', async () => {
    const deliveries = [createDelivery({ updatedAt: FUTURE_INSTANT })];
    const app = await startTestServices({ deliveries });

    app.actions.keepBox(deliveryId);
    app.actions.pauseDelivery(deliveryId);

    expect(app.select(selectDeliveries)[0].updatedAt).toBe('2030-01-01T00:00:00.002Z');
  });

  it('stamps a reading 1 ms after its last version when the clock is slow', async () => {
    const reading = createReading({ updatedAt: FUTURE_INSTANT });
    const app = await startTestServices({ readings: [reading] });

    app.actions.correctReading(deliveryId, { readingId: reading.id, remaining: 20 });

    expect(app.select(selectReadings, deliveryId)[0].updatedAt).toBe('2030-01-01T00:00:00.001Z');
  });

  it('stamps the settings 1 ms after their last version when the clock is slow', async () => {
    const app = await startTestServices({ user: createUser({ updatedAt: FUTURE_INSTANT }) });

    app.actions.updateSettings({ bufferDays: 5 });

    expect(app.select(selectUser).updatedAt).toBe('2030-01-01T00:00:00.001Z');
  });

  it('stores the status that follows from the same action’s reading', async () => {
    const app = await startTestServices({ deliveries: [], readings: [] });

    app.actions.createDelivery(createDeliveryFields({ remaining: 5 }));

    expect(app.select(selectDeliveries)[0].status).toBe('short');
  });

  it('does not write the delivery when only its status changes', async () => {
    const app = await startTestServices();

    app.actions.recordReading(deliveryId, { remaining: 1 });
    await runDueWork();

    expect(app.api.listRows('deliveries')).toEqual([createDelivery()]);
  });
});

describe('atomicity', () => {
  it('applies an action with several rows as one store update', async () => {
    const app = await startTestServices();
    const listener = jest.fn();
    app.store.subscribe(listener);

    app.actions.recordSkip(deliveryId, { newArrivalDate: '2027-04-10' });

    expect(listener).toHaveBeenCalledTimes(1);
    expect(app.select(selectPendingChangeCount)).toBe(2);
  });

  it('leaves the state untouched when a rule refuses', async () => {
    const app = await startTestServices();
    const state = app.store.getState();

    expect(() => app.actions.recordSkip(deliveryId, { newArrivalDate: '2027-03-02' })).toThrow(
      UserInputError,
    );
    expect(app.store.getState()).toBe(state);
  });
});

describe('refusals', () => {
  it('refuses a fourth delivery on the free tier', async () => {
    const app = await startTestServices({ deliveries: createDeliveries(3) });

    expect(() => app.actions.createDelivery(createDeliveryFields())).toThrow(
      'The free plan covers 3 deliveries.',
    );
  });

  it('accepts a fourth delivery on the paid tier', async () => {
    const app = await startTestServices({
      user: createPaidUser(),
      deliveries: createDeliveries(3),
    });

    app.actions.createDelivery(createDeliveryFields());

    expect(app.select(selectDeliveryCount)).toBe(4);
  });

  it('refuses an edit of the fourth-oldest delivery after a downgrade', async () => {
    const deliveries = createDeliveries(4);
    const app = await startTestServices({ deliveries });

    expect(() => app.actions.recordReading(deliveries[3].id, { remaining: 1 })).toThrow(
      'read-only',
    );
  });

  it('deletes a read-only delivery', async () => {
    const deliveries = createDeliveries(4);
    const app = await startTestServices({ deliveries });

    app.actions.deleteDelivery(deliveries[3].id);

    expect(app.select(selectDeliveryCount)).toBe(3);
  });

  it('accepts an edit of a read-only delivery once an older one is deleted', async () => {
    const deliveries = createDeliveries(4);
    const app = await startTestServices({ deliveries });
    app.actions.deleteDelivery(deliveries[0].id);

    app.actions.recordReading(deliveries[3].id, { remaining: 1 });

    expect(app.select(selectReadings, deliveries[3].id)).toHaveLength(1);
  });

  it('refuses an edit of a deleted delivery', async () => {
    const app = await startTestServices();
    app.actions.deleteDelivery(deliveryId);

    expect(() => app.actions.keepBox(deliveryId)).toThrow('This delivery has been deleted.');
  });

  it('refuses a skip when the ledger holds 20,000 entries', async () => {
    const ledgerEntries = Array.from({ length: 20_000 }, () => createLedgerEntry());
    const app = await startTestServices({ ledgerEntries });

    expect(() => app.actions.recordSkip(deliveryId, { newArrivalDate: '2027-04-10' })).toThrow(
      'Your ledger is full.',
    );
  });

  it('refuses a setting outside the API’s limits', async () => {
    const app = await startTestServices();

    expect(() => app.actions.updateSettings({ bufferDays: -1 })).toThrow(UserInputError);
  });

  it('refuses a write after a sign-out', async () => {
    const app = await startTestServices({ isSignedIn: false });

    expect(() => app.actions.createDelivery(createDeliveryFields())).toThrow('Sign in again');
  });
});

describe('undoAction', () => {
  it('reverts a skip and keeps a later edit of another field', async () => {
    const app = await startTestServices();
    const undoRecord = app.actions.recordSkip(deliveryId, { newArrivalDate: '2027-04-10' });
    app.actions.updateDelivery(deliveryId, { name: 'Espresso' });

    app.actions.undoAction(undoRecord);

    expect(app.select(selectDeliveries)).toMatchObject([
      { name: 'Espresso', nextProcessDate: '2027-03-08', nextArrivalDate: '2027-03-11' },
    ]);
    expect(app.select(selectLedgerEntries)).toEqual([]);
  });
});
