import { createDelivery, createUser } from '../../tests/factories';
import { CORRECT_PASSWORD } from '../../tests/support/fakeApi';
import {
  createTestServices,
  runDueWork,
  startTestServices,
} from '../../tests/support/testServices';
import {
  selectDeliveries,
  selectExpiredSessionEmail,
  selectPendingChangeCount,
  selectReadings,
  selectSessionStatus,
  selectUser,
} from '../store/selectors';

const deliveryId = createDelivery().id;
const firstUser = createUser();
const otherUser = createUser({ id: 'other-user-id', email: 'other@example.com' });
const unauthorized = { status: 401, code: 'unauthorized' };

async function signInAs(app, user) {
  app.api.writeChange({ table: 'users', payload: user });
  await app.account.signIn({ email: user.email, password: CORRECT_PASSWORD });
  await runDueWork();
}

const readStoredText = (app) => [...app.device.storage.values.values()].join('\n');

describe('a 401 with a full outbox', () => {
  async function startExpiredSession() {
    const app = await startTestServices();
    app.api.failNextCall('POST /sync', unauthorized);
    for (let count = 0; count < 600; count += 1) {
      app.actions.recordReading(deliveryId, { remaining: 12 });
    }
    await runDueWork();
    return app;
  }

  it('returns to sign-in and clears the token', async () => {
    const app = await startExpiredSession();

    expect(app.select(selectSessionStatus)).toBe('signedOut');
    expect(await app.device.tokenStore.readToken()).toBeNull();
  });

  it('removes the pulled rows from the store and from storage', async () => {
    const app = await startExpiredSession();

    expect(app.select(selectDeliveries)).toEqual([]);
    expect(readStoredText(app)).not.toContain('Coffee');
  });

  it('offers the same email after a restart', async () => {
    const app = await (await startExpiredSession()).relaunch().startAndSettle();

    expect(app.select(selectExpiredSessionEmail)).toBe('user@example.com');
  });

  it('sends the outbox when the same user signs in after a restart', async () => {
    const app = await (await startExpiredSession()).relaunch().startAndSettle();

    await signInAs(app, firstUser);

    expect(app.api.listRows('readings')).toHaveLength(601);
    expect(app.select(selectReadings, deliveryId)).toHaveLength(601);
  });

  it('neither shows nor sends the outbox when another user signs in', async () => {
    const app = await startExpiredSession();

    await signInAs(app, otherUser);

    expect(app.api.listRows('readings')).toHaveLength(1);
    expect(app.select(selectReadings, deliveryId)).toHaveLength(1);
  });

  it('keeps the outbox through another user’s sign-in and sign-out', async () => {
    const app = await startExpiredSession();
    await signInAs(app, otherUser);
    await app.account.signOut();

    await signInAs(app, firstUser);

    expect(app.api.listRows('readings')).toHaveLength(601);
  });
});

describe('a reply that outlives its session', () => {
  async function startWithHeldPull(failure) {
    const app = await startTestServices();
    app.api.writeChange({ table: 'deliveries', payload: createDelivery({ name: 'Espresso' }) });
    const releaseReply = app.api.holdNextReply('GET /sync', failure);
    app.sync.syncNow();
    await runDueWork();
    return { app, releaseReply };
  }

  it('is discarded after a sign-out', async () => {
    const { app, releaseReply } = await startWithHeldPull();
    await app.account.signOut();

    releaseReply();
    await runDueWork();

    expect(app.select(selectDeliveries)).toEqual([]);
    expect(await app.device.storage.getAllKeys()).toEqual([]);
  });

  it('is discarded after a change of user', async () => {
    const { app, releaseReply } = await startWithHeldPull();
    await app.account.signOut();
    await signInAs(app, otherUser);
    app.api.setOffline(true);

    releaseReply();
    await runDueWork();

    expect(app.select(selectDeliveries)).toEqual([]);
  });

  it('does not sign out the next user when it is a 401', async () => {
    const { app, releaseReply } = await startWithHeldPull(unauthorized);
    await app.account.signOut();
    await signInAs(app, otherUser);

    releaseReply();
    await runDueWork();

    expect(app.select(selectUser).email).toBe('other@example.com');
  });
});

describe('start-up', () => {
  async function relaunchWithUnsyncedReading() {
    const app = await startTestServices();
    app.api.setOffline(true);
    app.actions.recordReading(deliveryId, { remaining: 12 });
    await runDueWork();
    return app.relaunch();
  }

  it('shows the saved rows and the outbox while offline', async () => {
    const app = await relaunchWithUnsyncedReading();

    await app.start();

    expect(app.select(selectReadings, deliveryId)).toMatchObject([
      { remaining: 30 },
      { remaining: 12 },
    ]);
  });

  it('writes nothing after a failed read of storage', async () => {
    const app = await relaunchWithUnsyncedReading();
    const storedText = readStoredText(app);
    app.device.storage.setReadsFailing(true);

    await app.startAndSettle();

    expect(app.select(selectSessionStatus)).toBe('loadFailed');
    expect(readStoredText(app)).toBe(storedText);
  });

  it('loads everything when started again after a failed read', async () => {
    const app = await relaunchWithUnsyncedReading();
    jest.spyOn(app.device.storage, 'multiGet').mockRejectedValueOnce(new Error('I/O error'));
    await app.startAndSettle();

    await app.start();

    expect(app.select(selectPendingChangeCount)).toBe(1);
  });

  it('does not treat a failed read of the token as a sign-out', async () => {
    const app = await relaunchWithUnsyncedReading();
    jest.spyOn(app.device.tokenStore, 'readToken').mockRejectedValueOnce(new Error('Locked'));
    await app.startAndSettle();
    expect(app.select(selectSessionStatus)).toBe('loadFailed');

    await app.setForeground(true);

    expect(app.select(selectSessionStatus)).toBe('signedIn');
  });

  it.each(['tideover:session', `tideover:user:${firstUser.id}:manifest`])(
    'leaves storage untouched when %s has a newer format version',
    async (key) => {
      const app = await relaunchWithUnsyncedReading();
      const { values } = app.device.storage;
      values.set(key, JSON.stringify({ ...JSON.parse(values.get(key)), formatVersion: 2 }));
      const storedText = readStoredText(app);
      app.api.setOffline(false);

      await app.startAndSettle();

      expect(app.select(selectSessionStatus)).toBe('loadFailed');
      expect(readStoredText(app)).toBe(storedText);
    },
  );

  it('discards a token that survived a reinstall', async () => {
    const app = createTestServices();
    app.device.storage.values.clear();

    await app.start();

    expect(app.select(selectSessionStatus)).toBe('signedOut');
    expect(await app.device.tokenStore.readToken()).toBeNull();
  });
});

it('does not pair the previous user’s token with a sign-in that failed halfway', async () => {
  const app = await startTestServices();
  jest.spyOn(app.device.tokenStore, 'clearToken').mockRejectedValueOnce(new Error('Locked'));
  await app.account.signOut();
  jest.spyOn(app.device.tokenStore, 'writeToken').mockRejectedValueOnce(new Error('Locked'));
  await expect(signInAs(app, otherUser)).rejects.toThrow('storage');

  const relaunchedApp = await app.relaunch().startAndSettle();

  expect(relaunchedApp.select(selectSessionStatus)).toBe('signedOut');
});
