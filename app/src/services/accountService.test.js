import { createDelivery, createUser } from '../../tests/factories';
import { CORRECT_CODE, CORRECT_PASSWORD } from '../../tests/support/fakeApi';
import { runDueWork, startTestServices } from '../../tests/support/testServices';
import {
  selectDeliveryCount,
  selectExpiredSessionEmail,
  selectIsFirstSyncPending,
  selectSessionStatus,
  selectUser,
} from '../store/selectors';

const credentials = { email: 'user@example.com', password: CORRECT_PASSWORD };

describe('sign-in', () => {
  it('pulls the account after a sign-in by password', async () => {
    const app = await startTestServices({ isSignedIn: false });

    await app.account.signIn(credentials);
    await runDueWork();

    expect(app.select(selectDeliveryCount)).toBe(1);
  });

  it('stays signed in after a sign-in by code and a restart', async () => {
    const app = await startTestServices({ isSignedIn: false });
    await app.account.verifyCode({ email: 'user@example.com', code: CORRECT_CODE });

    const relaunchedApp = await app.relaunch().startAndSettle();

    expect(relaunchedApp.select(selectSessionStatus)).toBe('signedIn');
  });

  it('rejects with the API’s code for an incorrect password', async () => {
    const app = await startTestServices({ isSignedIn: false });

    const signIn = app.account.signIn({ ...credentials, password: 'incorrect' });

    await expect(signIn).rejects.toMatchObject({ code: 'invalid_credentials' });
  });

  it.each([
    ['signIn', true],
    ['signUp', false],
  ])('after %s, isFirstSyncPending is %s', async (method, expected) => {
    const app = await startTestServices({ isSignedIn: false });
    app.api.holdNextReply('GET /sync');

    await app.account[method](credentials);

    expect(app.select(selectIsFirstSyncPending)).toBe(expected);
  });
});

it('records that the account has a password after changePassword', async () => {
  const app = await startTestServices({ user: createUser({ hasPassword: false }) });

  await app.account.changePassword({ password: 'new-password' });

  expect(app.select(selectUser).hasPassword).toBe(true);
});

it.each(['signOut', 'deleteAccount'])('%s removes the exported files', async (method) => {
  const app = await startTestServices();
  await app.dataTransfer.shareExport('json');

  await app.account[method]();

  expect(app.device.files.sharedFiles).toEqual([]);
});

describe('signOut', () => {
  it('ends the session on the server', async () => {
    const app = await startTestServices();

    await app.account.signOut();

    expect(app.api.listRequests('POST /auth/logout')).toMatchObject([
      { authorization: 'Bearer session-token' },
    ]);
  });

  it('clears the device while offline', async () => {
    const app = await startTestServices();
    app.api.setOffline(true);
    app.actions.keepBox(createDelivery().id);

    await app.account.signOut();

    expect(app.select(selectUser)).toBeNull();
    expect(await app.device.storage.getAllKeys()).toEqual([]);
    expect(await app.device.tokenStore.readToken()).toBeNull();
  });
});

describe('deleteAccount', () => {
  it('clears the device', async () => {
    const app = await startTestServices();

    await app.account.deleteAccount();

    expect(app.select(selectSessionStatus)).toBe('signedOut');
    expect(await app.device.storage.getAllKeys()).toEqual([]);
  });

  it('keeps the data when the server is unreachable', async () => {
    const app = await startTestServices();
    app.api.setOffline(true);

    await expect(app.account.deleteAccount()).rejects.toMatchObject({ code: 'unreachable' });

    expect(app.select(selectDeliveryCount)).toBe(1);
  });

  describe('after a call with no reply', () => {
    async function startWithUnansweredDeletion() {
      const app = await startTestServices();
      app.api.timeOutNextCall('DELETE /account');
      await expect(app.account.deleteAccount()).rejects.toMatchObject({ code: 'unreachable' });
      return app;
    }

    async function receiveUnauthorized(app) {
      app.api.failNextCall('GET /sync', { status: 401, code: 'unauthorized' });
      await app.sync.syncNow();
    }

    it('clears the device when the next reply is a 401', async () => {
      const app = await startWithUnansweredDeletion();

      await receiveUnauthorized(app);

      expect(await app.device.storage.getAllKeys()).toEqual([]);
    });

    it('keeps unsynced changes, since the 401 may have another cause', async () => {
      const app = await startWithUnansweredDeletion();
      app.api.failNextCall('POST /sync', { status: 401, code: 'unauthorized' });
      app.actions.updateSettings({ bufferDays: 17 });

      await app.sync.syncNow();

      expect([...app.device.storage.values.values()].join()).toContain('"bufferDays":17');
    });

    it('treats a 401 as an expiry once another call has succeeded', async () => {
      const app = await startWithUnansweredDeletion();
      await app.sync.syncNow();

      await receiveUnauthorized(app);

      expect(await app.device.storage.getAllKeys()).toContain('tideover:session');
    });
  });

  it('clears the device when a sync gets its 401 before the reply', async () => {
    const app = await startTestServices();
    const releaseReply = app.api.holdNextReply('DELETE /account');
    app.api.failNextCall('GET /sync', { status: 401, code: 'unauthorized' });
    const deletion = app.account.deleteAccount();
    await app.sync.syncNow();

    releaseReply();
    await deletion;

    expect(app.select(selectExpiredSessionEmail)).toBeNull();
    expect(await app.device.storage.getAllKeys()).toEqual([]);
  });
});
