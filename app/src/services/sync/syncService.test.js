import { createDelivery, toInstant } from '../../../tests/factories';
import { createReadings } from '../../../tests/support/accountFixtures';
import { CORRECT_PASSWORD } from '../../../tests/support/fakeApi';
import {
  createTestServices,
  runDueWork,
  startTestServices,
} from '../../../tests/support/testServices';
import {
  selectDeliveries,
  selectIsFirstSyncPending,
  selectPendingChangeCount,
  selectPulledRowCount,
  selectReadings,
  selectSyncStatus,
} from '../../store/selectors';

const deliveryId = createDelivery().id;
const remoteRename = { table: 'deliveries', payload: createDelivery({ name: 'Espresso' }) };

const recordReading = (app) => app.actions.recordReading(deliveryId, { remaining: 12 });
const listServerLevels = (app) => app.api.listRows('readings').map(({ remaining }) => remaining);

describe('triggers', () => {
  it('pushes a write', async () => {
    const app = await startTestServices();

    recordReading(app);
    await runDueWork();

    expect(listServerLevels(app)).toEqual([30, 12]);
    expect(app.select(selectPendingChangeCount)).toBe(0);
  });

  it('starts no sync in the task that handles the tap', async () => {
    const app = await startTestServices();

    recordReading(app);
    await Promise.resolve();

    expect(app.select(selectSyncStatus)).toBe('synced');
  });

  it('pushes an offline write on reconnect', async () => {
    const app = await startTestServices();
    app.api.setOffline(true);
    recordReading(app);
    await runDueWork();

    app.api.setOffline(false);
    app.device.network.emitReconnect();
    await runDueWork();

    expect(listServerLevels(app)).toEqual([30, 12]);
  });

  it('pulls on foreground', async () => {
    const app = await startTestServices();
    app.api.writeChange(remoteRename);

    await app.setForeground(true);

    expect(app.select(selectDeliveries)[0].name).toBe('Espresso');
  });
});

describe('a round', () => {
  it('keeps an acknowledged change visible until the pull returns it', async () => {
    const app = await startTestServices();
    app.api.holdNextReply('GET /sync');

    recordReading(app);
    await runDueWork();

    expect(listServerLevels(app)).toEqual([30, 12]);
    expect(app.select(selectReadings, deliveryId)).toHaveLength(2);
  });

  it('keeps an edit made during a push on top of the row that the pull returns', async () => {
    const app = await startTestServices();
    const releaseFirstPush = app.api.holdNextReply('POST /sync');
    app.api.holdNextReply('POST /sync');
    app.actions.updateDelivery(deliveryId, { name: 'First' });
    await runDueWork();

    app.actions.updateDelivery(deliveryId, { name: 'Second' });
    releaseFirstPush();
    await runDueWork();

    expect(app.select(selectDeliveries)[0].name).toBe('Second');
    expect(app.select(selectPendingChangeCount)).toBe(1);
  });

  it('sends no request while another is in progress', async () => {
    const app = await startTestServices();
    app.api.holdNextReply('GET /sync');
    app.sync.syncNow();
    await runDueWork();

    recordReading(app);
    await runDueWork();

    expect(listServerLevels(app)).toEqual([30]);
  });
});

describe('the first sync', () => {
  async function startInterruptedFirstSync() {
    const app = createTestServices({ readings: createReadings(1500) });
    const releaseFirstPage = app.api.holdNextReply('GET /sync');
    app.api.failNextCall('GET /sync', { status: 500, code: 'internal_error' });
    releaseFirstPage();
    return app.startAndSettle();
  }

  it('reports its progress and stays pending until the last page', async () => {
    const app = await startInterruptedFirstSync();

    expect(app.select(selectPulledRowCount)).toBe(1000);
    expect(app.select(selectIsFirstSyncPending)).toBe(true);
  });

  it('resumes at the page that failed', async () => {
    const app = await startInterruptedFirstSync();

    await app.sync.syncNow();

    const cursors = app.api.listRequests('GET /sync').map(({ input }) => input.since);
    expect(cursors).toEqual(['0', '1000', '1000']);
    expect(app.select(selectReadings, deliveryId)).toHaveLength(1500);
  });
});

describe.each([
  ['a timeout', (api) => api.timeOutNextCall('POST /sync')],
  ['a 408', (api) => api.failNextCall('POST /sync', { status: 408, body: '' })],
  ['a 429', (api) => api.failNextCall('POST /sync', { status: 429, code: 'rate_limited' })],
  ['a 500', (api) => api.failNextCall('POST /sync', { status: 500, code: 'internal_error' })],
  ['an HTML reply', (api) => api.failNextCall('POST /sync', { status: 200, body: '<html>' })],
  [
    'a reply without results',
    (api) =>
      api.failNextCall('POST /sync', {
        status: 200,
        body: { success: true, data: { results: [] } },
      }),
  ],
])('after %s', (_description, arrangeFailure) => {
  async function startWithFailedPush() {
    const app = await startTestServices();
    arrangeFailure(app.api);
    recordReading(app);
    await runDueWork();
    return app;
  }

  it('keeps the operation and reports offline', async () => {
    const app = await startWithFailedPush();

    expect(app.select(selectPendingChangeCount)).toBe(1);
    expect(app.select(selectSyncStatus)).toBe('offline');
  });

  it('retries by itself', async () => {
    const app = await startWithFailedPush();

    await app.advanceTime(2000);

    expect(listServerLevels(app)).toEqual([30, 12]);
    expect(app.select(selectSyncStatus)).toBe('synced');
  });
});

describe('retry timing', () => {
  const throttle = { status: 429, code: 'rate_limited', retryAfterSeconds: 60 };

  it('doubles the delay after each failure', async () => {
    const app = await startTestServices();
    jest.spyOn(Math, 'random').mockReturnValue(1);
    app.api.timeOutNextCall('POST /sync');
    app.api.timeOutNextCall('POST /sync');
    recordReading(app);

    await app.advanceTime(5900);
    expect(listServerLevels(app)).toEqual([30]);

    await app.advanceTime(100);
    expect(listServerLevels(app)).toEqual([30, 12]);
  });

  it('returns to the initial delay after a success', async () => {
    const app = await startTestServices();
    app.api.setOffline(true);
    await app.sync.syncNow();
    await app.sync.syncNow();
    app.api.setOffline(false);
    await app.sync.syncNow();
    app.api.timeOutNextCall('POST /sync');

    recordReading(app);
    await app.advanceTime(2000);

    expect(listServerLevels(app)).toEqual([30, 12]);
  });

  it('sends nothing before Retry-After has passed, even on request', async () => {
    const app = await startTestServices();
    app.api.failNextCall('POST /sync', throttle);
    recordReading(app);
    await app.advanceTime(59_000);

    await app.sync.syncNow();

    expect(listServerLevels(app)).toEqual([30]);
  });

  it('does not apply the Retry-After of one session to the next', async () => {
    const app = await startTestServices();
    app.api.failNextCall('GET /sync', throttle);
    await app.sync.syncNow();
    await app.account.signOut();

    await app.account.signIn({ email: 'other@example.com', password: CORRECT_PASSWORD });
    await runDueWork();

    expect(app.select(selectIsFirstSyncPending)).toBe(false);
  });

  it('retries when Retry-After has passed, also after a write in between', async () => {
    const app = await startTestServices();
    app.api.failNextCall('POST /sync', throttle);
    recordReading(app);
    await app.advanceTime(30_000);
    recordReading(app);

    await app.advanceTime(30_000);

    expect(listServerLevels(app)).toEqual([30, 12, 12]);
  });
});

describe('after cursor_invalid', () => {
  const cursorInvalid = { status: 409, code: 'cursor_invalid' };

  it('pushes every row with its original updatedAt, and pulls from 0', async () => {
    const app = await startTestServices();
    app.api.failNextCall('GET /sync', cursorInvalid);

    await app.sync.syncNow();

    const [push, pull] = app.api.listRequests().slice(-2);
    const payload = { updatedAt: toInstant('2027-01-01T08:00') };
    expect(push.input.operations).toMatchObject([
      { table: 'users', payload },
      { table: 'deliveries', payload },
      { table: 'readings', payload },
    ]);
    expect(pull.input.since).toBe('0');
  });

  it('backs off when the pull from 0 fails the same way', async () => {
    const app = await startTestServices();
    app.api.failNextCall('GET /sync', cursorInvalid);
    app.api.failNextCall('GET /sync', cursorInvalid);

    await app.sync.syncNow();
    await runDueWork();

    expect(app.select(selectSyncStatus)).toBe('offline');
    expect(app.select(selectDeliveries)).toHaveLength(1);
  });
});
