import { screen } from '@testing-library/react-native';
import { createUser } from './factories';
import { listNotificationTimes } from './support/deviceEvents';
import { CORRECT_PASSWORD } from './support/fakeApi';
import { getButton, getHeading } from './support/queries';
import { renderApp, settleApp } from './support/renderApp';
import { fillFields, openTab, pressBack, pressButton } from './support/userActions';

async function openSettings(options) {
  const app = await renderApp(options);
  await openTab('Settings');
  return app;
}

describe('preferences', () => {
  it('recomputes the verdict when the safety buffer changes', async () => {
    await openSettings();

    await pressButton('Increase safety buffer');
    await openTab('Today');

    expect(screen.getByText('Push back by 17 days')).toBeOnTheScreen();
  });

  it('rewrites the reminder when the safety buffer changes', async () => {
    const { device } = await openSettings();

    await pressButton('Decrease safety buffer');

    expect(await device.notifier.listPending()).toMatchObject([
      { body: 'Coffee is ordered on Monday. Push it back by 19 days.' },
    ]);
  });

  it('moves the reminder when the lead changes', async () => {
    const app = await openSettings();

    await pressButton('Decrease reminder lead');

    expect(screen.getByText('1 day before the order date')).toBeOnTheScreen();
    expect(await listNotificationTimes(app)).toEqual([new Date('2027-03-07T09:00')]);
  });

  it('saves the changes to the account', async () => {
    const { api } = await openSettings();

    await pressButton('Increase safety buffer');
    await pressButton('Decrease reminder lead');

    expect(api.getUser()).toMatchObject({ bufferDays: 3, defaultLeadDays: 1 });
  });

  it('does not go below 0 days', async () => {
    await openSettings({ user: createUser({ defaultLeadDays: 0 }) });

    expect(screen.getByText('On the order date')).toBeOnTheScreen();
    expect(getButton('Decrease reminder lead')).toBeDisabled();
  });
});

describe('about', () => {
  it('shows the version of the app', async () => {
    await openSettings();

    expect(screen.getByText('1.0.0')).toBeOnTheScreen();
  });

  it('opens the pages of the server', async () => {
    const { device } = await openSettings();

    await pressButton('Privacy policy');
    await pressButton('Terms of use');
    await pressButton('How deletion works');

    expect(device.links.openedUrls).toEqual([
      'https://api.example.com/privacy',
      'https://api.example.com/terms',
      'https://api.example.com/delete-account',
    ]);
  });

  it('reports a link that the phone cannot open', async () => {
    const { device } = await openSettings();
    jest.spyOn(device.links, 'openUrl').mockRejectedValue(new Error('No activity found.'));

    await pressButton('Privacy policy');

    expect(screen.getByText('Something went wrong. Please try again.')).toBeOnTheScreen();
  });
});

describe('password', () => {
  async function changePassword(currentPassword) {
    await pressButton('Change password');
    await fillFields({ 'Current password': currentPassword, 'New password': 'a new password' });
    await pressButton('Save password');
  }

  it('saves a new password and returns to Settings', async () => {
    const { api } = await openSettings();

    await changePassword(CORRECT_PASSWORD);

    expect(api.listRequests('PUT /account/password')[0].input).toEqual({
      currentPassword: 'correct-password',
      password: 'a new password',
    });
    expect(screen.getByText('Password saved.')).toBeOnTheScreen();
    expect(getHeading('Settings')).toBeOnTheScreen();
  });

  it('keeps the form when the current password is wrong', async () => {
    await openSettings();

    await changePassword('wrong-password');

    expect(screen.getByText('That password isn’t right. Try again.')).toBeOnTheScreen();
    expect(screen.getByLabelText('New password')).toHaveDisplayValue('a new password');
  });

  it('sets the first password of an account without asking for a current one', async () => {
    await openSettings({ user: createUser({ hasPassword: false }) });
    await pressButton('Set a password');
    expect(screen.queryByLabelText('Current password')).toBeNull();

    await fillFields({ 'New password': 'a new password' });
    await pressButton('Save password');

    expect(getButton('Change password')).toBeOnTheScreen();
  });

  it('asks before leaving a typed password', async () => {
    await openSettings();
    await pressButton('Change password');
    await fillFields({ 'New password': 'a new password' });

    await pressBack();

    expect(getHeading('Discard your changes?')).toBeOnTheScreen();
  });

  it('stays on Settings when a slow save ends after the user has left the form', async () => {
    const { api } = await openSettings();
    const releaseReply = api.holdNextReply('PUT /account/password');
    await changePassword(CORRECT_PASSWORD);
    await pressBack();
    await pressButton('Discard');

    await settleApp(releaseReply);

    expect(getHeading('Settings')).toBeOnTheScreen();
  });
});

describe('sign-out', () => {
  it('clears the device and its reminders after a confirmation', async () => {
    const { device } = await openSettings();

    await pressButton('Sign out');
    await pressButton('Yes, sign out');

    expect(getButton('Sign in')).toBeOnTheScreen();
    expect(await device.storage.getAllKeys()).toEqual([]);
    expect(await device.notifier.listPending()).toEqual([]);
  });

  it('stays signed in on Cancel', async () => {
    await openSettings();

    await pressButton('Sign out');
    await pressButton('Cancel');

    expect(screen.getByText('user@example.com')).toBeOnTheScreen();
    expect(getButton('Sign out')).toBeEnabled();
  });

  it('warns of unsynced changes', async () => {
    const { api } = await openSettings();
    api.setOffline(true);
    await pressButton('Increase safety buffer');

    await pressButton('Sign out');

    expect(
      screen.getByText(/^This phone has 1 unsynced change, which will be lost/),
    ).toBeOnTheScreen();
    expect(getButton('Sign out anyway')).toBeOnTheScreen();
  });
});

describe('account deletion', () => {
  it('warns first that a store subscription goes on', async () => {
    const { api } = await openSettings();

    await pressButton('Delete account');

    expect(screen.getByText(/subscription goes on until you cancel it/)).toBeOnTheScreen();
    expect(api.listRequests('DELETE /account')).toEqual([]);
  });

  it('deletes the account, clears the device and signs out', async () => {
    const { api, device } = await openSettings();

    await pressButton('Delete account');
    await pressButton('Delete for good');

    expect(api.listRequests('DELETE /account')).toHaveLength(1);
    expect(await device.storage.getAllKeys()).toEqual([]);
    expect(getButton('Sign in')).toBeOnTheScreen();
  });

  it('stays signed in and says why when offline', async () => {
    const { api } = await openSettings();
    api.setOffline(true);

    await pressButton('Delete account');
    await pressButton('Delete for good');

    expect(screen.getByText(/^Can’t reach Tideover/)).toBeOnTheScreen();
    expect(getHeading('Settings')).toBeOnTheScreen();
  });
});
