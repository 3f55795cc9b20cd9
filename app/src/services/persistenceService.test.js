import { createDelivery } from '../../tests/factories';
import { CORRECT_PASSWORD } from '../../tests/support/fakeApi';
import { runDueWork, startTestServices } from '../../tests/support/testServices';
import { selectHasStorageError, selectReadings } from '../store/selectors';

const deliveryId = createDelivery().id;

describe('after a failed write', () => {
  async function startWithUnsavedReading() {
    const app = await startTestServices();
    app.api.setOffline(true);
    app.device.storage.setWritesFailing(true);
    app.actions.recordReading(deliveryId, { remaining: 12 });
    await runDueWork();
    return app;
  }

  it('keeps the change in memory and reports the error', async () => {
    const app = await startWithUnsavedReading();

    expect(app.select(selectReadings, deliveryId)).toHaveLength(2);
    expect(app.select(selectHasStorageError)).toBe(true);
  });

  it('saves the change with a retry', async () => {
    const app = await startWithUnsavedReading();
    app.device.storage.setWritesFailing(false);

    await app.advanceTime(5000);

    expect(app.select(selectHasStorageError)).toBe(false);
    const relaunchedApp = app.relaunch();
    await relaunchedApp.start();
    expect(relaunchedApp.select(selectReadings, deliveryId)).toHaveLength(2);
  });

  it('still sends the change to the server', async () => {
    const app = await startWithUnsavedReading();
    app.api.setOffline(false);

    await app.sync.syncNow();

    expect(app.api.listRows('readings')).toHaveLength(2);
  });

  it('keeps the change through a 401, until a sign-in can save it', async () => {
    const app = await startWithUnsavedReading();
    app.api.setOffline(false);
    app.api.failNextCall('POST /sync', { status: 401, code: 'unauthorized' });
    await app.sync.syncNow();
    const credentials = { email: 'user@example.com', password: CORRECT_PASSWORD };
    await expect(app.account.signIn(credentials)).rejects.toThrow('Free up some space');
    app.device.storage.setWritesFailing(false);

    await app.account.signIn(credentials);
    await runDueWork();

    expect(app.api.listRows('readings')).toHaveLength(2);
  });
});

it('retries the removal of a signed-out user’s rows', async () => {
  const app = await startTestServices();
  app.device.storage.setWritesFailing(true);
  await app.account.signOut();
  app.device.storage.setWritesFailing(false);

  await app.advanceTime(5000);

  expect(await app.device.storage.getAllKeys()).toEqual([]);
});
