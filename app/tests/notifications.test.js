import { screen } from '@testing-library/react-native';
import { createDelivery } from './factories';
import {
  listNotificationTimes,
  relaunchFromNotification,
  resumeApp,
  suspendApp,
  syncRemoteDelete,
} from './support/deviceEvents';
import { getButton, getHeading, queryButton, queryHeading } from './support/queries';
import { launchApp, renderApp, settleApp } from './support/renderApp';
import { createDeliveryRows, createNamedRows } from './support/screenFixtures';
import {
  fillFields,
  fillNewDelivery,
  openDelivery,
  openTab,
  pressBack,
  pressButton,
  recordLevel,
} from './support/userActions';

const DELIVERY_ID = createDelivery().id;

describe('the permission', () => {
  async function saveFirstDelivery() {
    const app = await renderApp({
      deliveries: [],
      readings: [],
      notificationPermission: 'undetermined',
    });
    await pressButton('Add your first delivery');
    await fillNewDelivery();
    await pressButton('Save');
    return app;
  }

  it('is requested behind a sheet after the first delivery is saved', async () => {
    const app = await saveFirstDelivery();
    expect(await app.device.notifier.permission()).toBe('undetermined');

    await pressButton('Turn on reminders');

    expect(await listNotificationTimes(app)).toEqual([new Date('2027-03-06T09:00')]);
  });

  it('is offered again on Today after Not now', async () => {
    await saveFirstDelivery();

    await pressButton('Not now');
    await pressBack();

    expect(getButton(/Set up reminders$/)).toBeOnTheScreen();
  });

  it('is not mentioned before there is a delivery', async () => {
    await renderApp({ deliveries: [], readings: [], notificationPermission: 'undetermined' });

    expect(queryButton(/Set up reminders$/)).toBeNull();
  });

  it('shows a banner and schedules nothing when the prompt is refused', async () => {
    const app = await renderApp({ notificationPermission: 'undetermined' });
    app.device.notifier.setPermissionResponse('denied');

    await pressButton(/Set up reminders$/);
    await pressButton('Turn on reminders');

    expect(screen.getByText(/^Notifications are off/)).toBeOnTheScreen();
    expect(await listNotificationTimes(app)).toEqual([]);
  });

  it('links the banner to the system settings', async () => {
    const { device } = await renderApp({ notificationPermission: 'denied' });

    await pressButton(/Open settings$/);

    expect(device.links.openedUrls).toEqual(['system-settings']);
  });

  it('removes the banner when it has been granted in the system settings', async () => {
    const app = await renderApp({ notificationPermission: 'denied' });

    await suspendApp(app);
    app.device.notifier.setPermission('granted');
    await resumeApp(app);

    expect(screen.queryByText(/^Notifications are off/)).toBeNull();
  });
});

describe('the pending reminder', () => {
  it('says Short after a reading has turned Early into Short', async () => {
    const { device } = await renderApp();

    await recordLevel('9');

    expect(await device.notifier.listPending()).toMatchObject([{ title: 'Coffee: running short' }]);
  });

  it('is followed by those of the next two orders when the user leaves the app', async () => {
    const app = await renderApp({
      ...createDeliveryRows({
        levels: { '2027-01-02': 30 },
        nextProcessDate: '2027-01-08',
        nextArrivalDate: '2027-01-11',
      }),
      now: '2027-01-02T10:00',
    });

    await suspendApp(app);

    expect(await listNotificationTimes(app)).toEqual([
      new Date('2027-01-06T09:00'),
      new Date('2027-02-05T09:00'),
      new Date('2027-03-07T09:00'),
    ]);
  });

  it('is scheduled again at launch after the system has dropped it', async () => {
    const app = await renderApp();
    const [reminder] = await app.device.notifier.listPending();
    await app.device.notifier.cancel(reminder.id);

    await launchApp(app.device);

    expect(await listNotificationTimes(app)).toEqual([new Date('2027-03-06T09:00')]);
  });

  it('is cancelled when the delivery is deleted on another device', async () => {
    const app = await renderApp();

    await syncRemoteDelete(app);

    expect(await listNotificationTimes(app)).toEqual([]);
  });
});

describe('a tap on a notification', () => {
  function tapNotification({ device }, response) {
    return settleApp(() => device.notifier.emitResponse(response));
  }

  it('closes the open sheet and opens the delivery', async () => {
    const app = await renderApp();
    await pressButton('I deferred');

    await tapNotification(app, { deliveryId: DELIVERY_ID });

    expect(getButton('Show working')).toBeOnTheScreen();
  });

  it('opens the delivery from a cold start, with Today behind it', async () => {
    const app = await renderApp();

    await relaunchFromNotification(app, { deliveryId: DELIVERY_ID });
    expect(getButton('Show working')).toBeOnTheScreen();

    await pressBack();

    expect(getHeading('Today')).toBeOnTheScreen();
  });

  it('opens the dial for Record level from a cold start', async () => {
    const app = await renderApp();

    await relaunchFromNotification(app, { deliveryId: DELIVERY_ID, action: 'recordLevel' });

    expect(screen.getByLabelText('Amount left')).toHaveDisplayValue('30');
  });

  it('opens the dial on the estimate of today when it precedes the foreground event', async () => {
    const app = await renderApp();
    await suspendApp(app, '2027-03-06T09:05');

    await tapNotification(app, { deliveryId: DELIVERY_ID, action: 'recordLevel' });
    await resumeApp(app);

    expect(screen.getByLabelText('Amount left')).toHaveDisplayValue('25');
  });

  it('opens Today for the digest', async () => {
    const app = await renderApp();
    await openTab('Shelf');
    await openDelivery();

    await tapNotification(app, { deliveryId: null });

    expect(getHeading('Today')).toBeOnTheScreen();
  });

  it('opens Today from a cold start when the delivery no longer exists', async () => {
    const app = await renderApp();

    await relaunchFromNotification(app, { deliveryId: 'deleted-delivery', action: 'recordLevel' });

    expect(getHeading('Today')).toBeOnTheScreen();
  });

  it('keeps the text of an open editor', async () => {
    const app = await renderApp();
    await openTab('Shelf');
    await pressButton('Add delivery');
    await fillFields({ Name: 'Tea' });

    await tapNotification(app, { deliveryId: DELIVERY_ID });
    await pressBack();

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Tea');
  });

  it('opens no dial for a read-only delivery', async () => {
    const rows = createNamedRows(['Coffee', 'Razors', 'Soap', 'Tea']);
    const app = await renderApp(rows);

    await tapNotification(app, { deliveryId: rows.deliveries[3].id, action: 'recordLevel' });

    expect(getButton('Delete delivery')).toBeOnTheScreen();
    expect(queryHeading('How much is left?')).toBeNull();
  });
});
