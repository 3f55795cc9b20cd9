import { createDelivery } from '../../tests/factories';
import {
  createTestServices,
  runDueWork,
  startTestServices,
} from '../../tests/support/testServices';
import { selectDeliveries, selectDeliveryCount, selectSessionStatus } from '../store/selectors';

describe('start', () => {
  it('is needed before anything runs', async () => {
    const app = createTestServices();

    await runDueWork();

    expect(app.select(selectSessionStatus)).toBe('loading');
    expect(app.api.listRequests()).toEqual([]);
  });

  it('does not wait for the network', async () => {
    const app = createTestServices();
    app.api.holdNextReply('GET /sync');

    await app.start();

    expect(app.select(selectSessionStatus)).toBe('signedIn');
  });

  it('registers the background task once when called twice', async () => {
    const app = createTestServices();
    const register = jest.spyOn(app.device.backgroundTask, 'register');

    await Promise.all([app.start(), app.start()]);

    expect(register).toHaveBeenCalledTimes(1);
  });

  it.each([
    ['backgroundTask', 'register'],
    ['billing', 'getEntitlement'],
    ['notifier', 'permission'],
    ['notifier', 'listPending'],
    ['notifier', 'schedule'],
  ])('loads and syncs when %s.%s fails', async (serviceName, methodName) => {
    const app = createTestServices();
    jest.spyOn(app.device[serviceName], methodName).mockRejectedValue(new Error('Native failure'));

    await app.startAndSettle();

    expect(app.select(selectDeliveryCount)).toBe(1);
  });
});

describe('stop', () => {
  it('leaves no timer', async () => {
    const app = await startTestServices();
    app.api.setOffline(true);
    app.device.storage.setWritesFailing(true);
    app.device.billing.setNextOutcome('hang');
    app.actions.keepBox(createDelivery().id);
    app.purchases.purchasePlan('monthly');
    await runDueWork();

    app.stop();

    expect(jest.getTimerCount()).toBe(0);
  });

  it('prevents the retry of a sync that fails afterwards', async () => {
    const app = await startTestServices();
    const releaseReply = app.api.holdNextReply('GET /sync', { status: 502, body: '' });
    await app.setForeground(true);

    app.stop();
    releaseReply();
    await runDueWork();

    expect(jest.getTimerCount()).toBe(0);
  });

  it('ends the reaction to foreground and reconnect', async () => {
    const app = await startTestServices();
    const requestCount = app.api.listRequests().length;

    app.stop();
    app.device.network.emitReconnect();
    await app.setForeground(true);

    expect(app.api.listRequests()).toHaveLength(requestCount);
  });
});

describe('runBackgroundRefresh without start', () => {
  async function refreshWithRemoteChange() {
    const app = (await startTestServices()).relaunch();
    app.api.writeChange({ table: 'deliveries', payload: createDelivery({ name: 'Espresso' }) });
    await app.runBackgroundRefresh();
    return app;
  }

  it('saves what it pulled', async () => {
    const app = (await refreshWithRemoteChange()).relaunch();
    app.api.setOffline(true);

    await app.start();

    expect(app.select(selectDeliveries)[0].name).toBe('Espresso');
  });

  it('reschedules the notifications from what it pulled', async () => {
    const app = await refreshWithRemoteChange();

    expect(await app.device.notifier.listPending()).toMatchObject([
      { title: expect.stringContaining('Espresso') },
    ]);
  });

  it('leaves no timer when the server is unreachable', async () => {
    const app = (await startTestServices()).relaunch();
    app.api.setOffline(true);

    await app.runBackgroundRefresh();

    expect(jest.getTimerCount()).toBe(0);
  });
});
