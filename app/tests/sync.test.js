import { screen } from '@testing-library/react-native';
import { createDelivery } from './factories';
import { createReadings } from './support/accountFixtures';
import { reconnectDevice } from './support/deviceEvents';
import { getButton, getHeading, listNativeViews, queryButton } from './support/queries';
import {
  advanceTime,
  allowLog,
  createAppDevice,
  launchApp,
  renderApp,
  settleApp,
} from './support/renderApp';
import { fillFields, pressButton, recordLevel } from './support/userActions';

describe('the sync status', () => {
  it('counts the changes that wait while offline', async () => {
    const { api } = await renderApp();
    api.setOffline(true);

    await recordLevel('25');

    expect(screen.getByText('About 25 pods left')).toBeOnTheScreen();
    expect(screen.getByText('Offline, 1 change waiting')).toBeOnTheScreen();
  });

  it('returns to Synced after a reconnect', async () => {
    const app = await renderApp();
    app.api.setOffline(true);
    await recordLevel('25');

    await reconnectDevice(app);

    expect(screen.getByText('Synced')).toBeOnTheScreen();
    expect(app.api.listRows('readings')).toHaveLength(2);
  });
});

describe('pull-to-refresh', () => {
  const getRefreshProps = () => listNativeViews('RCTScrollView')[0].props.refreshControl.props;

  it('spins until the change of another device has arrived', async () => {
    const { api } = await renderApp();
    api.writeChange({ table: 'deliveries', payload: createDelivery({ name: 'Espresso' }) });
    const releaseReply = api.holdNextReply('GET /sync');

    await settleApp(getRefreshProps().onRefresh);
    expect(getRefreshProps().refreshing).toBe(true);
    await settleApp(releaseReply);

    expect(getRefreshProps().refreshing).toBe(false);
    expect(screen.getByText('Espresso')).toBeOnTheScreen();
  });

  it('stops and says Offline when the server is unreachable', async () => {
    const { api } = await renderApp();
    api.setOffline(true);

    await settleApp(getRefreshProps().onRefresh);

    expect(getRefreshProps().refreshing).toBe(false);
    expect(screen.getByText('Offline')).toBeOnTheScreen();
  });
});

describe('the first sync on a device', () => {
  it('shows its progress instead of an empty Today', async () => {
    const { device, api } = createAppDevice({ readings: createReadings(1200) });
    const releaseFirstPage = api.holdNextReply('GET /sync');
    api.holdNextReply('GET /sync');
    await launchApp(device);

    await settleApp(releaseFirstPage);

    expect(getHeading('Loading your deliveries')).toBeOnTheScreen();
    expect(screen.getByText('1,000 records so far.')).toBeOnTheScreen();
    expect(queryButton('Add your first delivery')).toBeNull();
  });

  it('can be tried again after it failed', async () => {
    const { device, api } = createAppDevice();
    api.setOffline(true);
    await launchApp(device);
    expect(getHeading('Can’t load your deliveries yet')).toBeOnTheScreen();

    api.setOffline(false);
    await pressButton('Try again');

    expect(getButton('Record level for Coffee')).toBeOnTheScreen();
  });
});

describe('a rejected change', () => {
  async function recordRejectedReading(code = 'validation_failed') {
    const app = await renderApp();
    app.api.rejectNextOperation({ code, message: 'remaining is not valid.' });
    await recordLevel('25');
    return app;
  }

  async function reviewRejectedReading(code) {
    const app = await recordRejectedReading(code);
    await pressButton(/Review$/);
    return app;
  }

  it('stays on the device, flagged', async () => {
    await recordRejectedReading();

    expect(getButton(/^Coffee About 25 pods left Not synced/)).toBeOnTheScreen();
    expect(screen.getByText('1 change couldn’t be saved to your account.')).toBeOnTheScreen();
    expect(screen.getByText('Partly synced')).toBeOnTheScreen();
  });

  it('is listed with its reason', async () => {
    await reviewRejectedReading();

    expect(screen.getByText('Reading: Coffee')).toBeOnTheScreen();
    expect(screen.getByText('remaining is not valid.')).toBeOnTheScreen();
  });

  it('can be retried', async () => {
    const { api } = await reviewRejectedReading();

    await pressButton('Retry');

    expect(getHeading('Nothing left to review')).toBeOnTheScreen();
    expect(api.listRows('readings')).toMatchObject([{ remaining: 30 }, { remaining: 25 }]);
  });

  it('can be discarded after a confirmation', async () => {
    await reviewRejectedReading();

    await pressButton('Discard');
    await pressButton('Discard change');
    await pressButton('Done');

    expect(getButton(/^Coffee About 30 pods left Early/)).toBeOnTheScreen();
  });

  it('can be corrected in the reading history', async () => {
    const { api } = await reviewRejectedReading();

    await pressButton('Correct');
    await pressButton(/^25 pods .* Not synced$/);
    await pressButton('Less');
    await pressButton('Save');

    expect(screen.queryByText('Not synced')).toBeNull();
    expect(api.listRows('readings')).toMatchObject([{ remaining: 30 }, { remaining: 24 }]);
  });

  it('can be corrected in the editor', async () => {
    const { api } = await renderApp({ now: '2027-03-07T08:00' });
    api.rejectNextOperation({ code: 'validation_failed', message: 'name is not valid.' });
    await pressButton('Keep this box');
    await pressButton(/Review$/);

    await pressButton('Correct');
    await fillFields({ Name: 'Espresso' });
    await pressButton('Save');

    expect(getHeading('Nothing left to review')).toBeOnTheScreen();
    expect(api.listRows('deliveries')).toMatchObject([
      { name: 'Espresso', keptProcessDate: '2027-03-08' },
    ]);
  });

  it('leads to the Paywall when the free plan is the reason', async () => {
    await reviewRejectedReading('delivery_read_only');
    expect(queryButton('Correct')).toBeNull();

    await pressButton('See Pro');

    expect(getButton('Purchase')).toBeOnTheScreen();
  });
});

describe('a failed write to the device', () => {
  async function recordUnsavedReading() {
    allowLog(/^Saving the store failed/);
    const app = await renderApp();
    app.device.storage.setWritesFailing(true);
    await recordLevel('25');
    return app;
  }

  it('is reported, and the change stays on the screen', async () => {
    await recordUnsavedReading();

    expect(screen.getByText(/^Tideover can’t save to this phone/)).toBeOnTheScreen();
    expect(screen.getByText('About 25 pods left')).toBeOnTheScreen();
  });

  it('is no longer reported once a retry has succeeded', async () => {
    const { device } = await recordUnsavedReading();

    device.storage.setWritesFailing(false);
    await advanceTime(5000);

    expect(screen.queryByText(/^Tideover can’t save to this phone/)).toBeNull();
  });
});
