import { createDelivery } from '../../tests/factories';
import { createDeliveryFields } from '../../tests/support/accountFixtures';
import { runDueWork, startTestServices } from '../../tests/support/testServices';
import {
  selectDeliveries,
  selectPendingChangeCount,
  selectReadings,
  selectRejections,
} from './selectors';

const deliveryId = createDelivery().id;
const validationFailure = { code: 'validation_failed', message: 'name: Too long' };

describe('a rejected edit', () => {
  async function startWithRejectedEdit() {
    const app = await startTestServices();
    app.api.rejectNextOperation(validationFailure);
    app.actions.updateDelivery(deliveryId, { name: 'Espresso' });
    app.actions.recordReading(deliveryId, { remaining: 12 });
    await runDueWork();
    return { app, rejectionId: app.select(selectRejections)[0].id };
  }

  it('does not hold back the rest of its batch', async () => {
    const { app } = await startWithRejectedEdit();

    expect(app.api.listRows('readings')).toHaveLength(2);
    expect(app.select(selectPendingChangeCount)).toBe(0);
  });

  it('stays visible, flagged with the reason, after a restart', async () => {
    const { app } = await startWithRejectedEdit();

    const relaunchedApp = await app.relaunch().startAndSettle();

    expect(relaunchedApp.select(selectDeliveries)[0].name).toBe('Espresso');
    expect(relaunchedApp.select(selectRejections)).toMatchObject([
      { table: 'deliveries', deliveryId, code: 'validation_failed', message: 'name: Too long' },
    ]);
  });

  it('reaches the server when retried', async () => {
    const { app, rejectionId } = await startWithRejectedEdit();

    app.actions.retryRejection(rejectionId);
    await runDueWork();

    expect(app.api.listRows('deliveries')[0].name).toBe('Espresso');
    expect(app.select(selectRejections)).toEqual([]);
  });

  it('is retried with an updatedAt after a version that was pulled meanwhile', async () => {
    const { app, rejectionId } = await startWithRejectedEdit();
    const payload = createDelivery({ updatedAt: '2030-01-01T00:00:00.000Z' });
    app.api.writeChange({ table: 'deliveries', payload });
    await app.sync.syncNow();

    app.actions.retryRejection(rejectionId);

    expect(app.select(selectDeliveries)[0].updatedAt).toBe('2030-01-01T00:00:00.001Z');
  });

  it('reverts to the server’s row when discarded', async () => {
    const { app, rejectionId } = await startWithRejectedEdit();

    app.actions.discardRejection(rejectionId);

    expect(app.select(selectDeliveries)[0].name).toBe('Coffee');
    expect(app.select(selectReadings, deliveryId)).toHaveLength(2);
  });

  it('is replaced by a new edit of the row', async () => {
    const { app } = await startWithRejectedEdit();

    app.actions.updateDelivery(deliveryId, { name: 'Mocha' });

    expect(app.select(selectRejections)).toEqual([]);
  });

  it('does not revive a delivery that another device deletes', async () => {
    const { app } = await startWithRejectedEdit();
    app.api.writeChange({ op: 'delete', table: 'deliveries', payload: { id: deliveryId } });

    await app.sync.syncNow();

    expect(app.select(selectDeliveries)).toEqual([]);
  });

  it('is not flagged when a later edit in its batch is accepted', async () => {
    const app = await startTestServices();
    app.api.rejectNextOperation(validationFailure);

    app.actions.updateDelivery(deliveryId, { name: 'Espresso' });
    app.actions.updateDelivery(deliveryId, { name: 'Mocha' });
    await runDueWork();

    expect(app.select(selectRejections)).toEqual([]);
  });

  it('is not flagged when the row was edited again during the push', async () => {
    const app = await startTestServices();
    app.api.rejectNextOperation(validationFailure);
    const releaseReply = app.api.holdNextReply('POST /sync');
    app.actions.updateDelivery(deliveryId, { name: 'Espresso' });
    await runDueWork();

    app.actions.updateDelivery(deliveryId, { name: 'Mocha' });
    releaseReply();
    await runDueWork();

    expect(app.select(selectRejections)).toEqual([]);
  });
});

describe('a rejected new delivery', () => {
  async function startWithRejectedDelivery() {
    const app = await startTestServices({ deliveries: [], readings: [] });
    app.api.rejectNextOperation({ code: 'free_limit_reached' });
    app.api.rejectNextOperation({ code: 'delivery_unknown' });
    const newId = app.actions.createDelivery(createDeliveryFields());
    await runDueWork();
    const [deliveryRejection, readingRejection] = app.select(selectRejections);
    return { app, newId, deliveryRejection, readingRejection };
  }

  it('is retried together with its reading', async () => {
    const { app, readingRejection } = await startWithRejectedDelivery();

    app.actions.retryRejection(readingRejection.id);
    await runDueWork();

    expect(app.api.listRows('deliveries')).toMatchObject([{ name: 'Tea' }]);
    expect(app.api.listRows('readings')).toMatchObject([{ remaining: 30 }]);
  });

  it('sends its reading again when it is corrected', async () => {
    const { app, newId } = await startWithRejectedDelivery();

    app.actions.updateDelivery(newId, { name: 'Green tea' });
    await runDueWork();

    expect(app.api.listRows('readings')).toMatchObject([{ remaining: 30 }]);
  });

  it('is discarded together with its reading', async () => {
    const { app, newId, deliveryRejection } = await startWithRejectedDelivery();

    app.actions.discardRejection(deliveryRejection.id);

    expect(app.select(selectRejections)).toEqual([]);
    expect(app.select(selectReadings, newId)).toEqual([]);
  });

  it('leaves no rejection when it is deleted', async () => {
    const { app, newId } = await startWithRejectedDelivery();

    app.actions.deleteDelivery(newId);

    expect(app.select(selectRejections)).toEqual([]);
  });
});
