import { createDelivery, createReading, toInstant } from '../../tests/factories';
import { createDeliveries } from '../../tests/support/accountFixtures';
import {
  createTestServices,
  runDueWork,
  startTestServices,
} from '../../tests/support/testServices';
import { toCalendarDate } from '../domain/calendar';
import { selectNotificationPermission } from '../store/selectors';

const deliveryId = createDelivery().id;

async function listFireDates(app) {
  const notifications = await app.device.notifier.listPending();
  return notifications.map(({ fireAt }) => toCalendarDate(fireAt)).sort();
}

describe('after a change', () => {
  it('replaces the reminder when the processing date moves from 10 to 17 March', async () => {
    const deliveries = [createDelivery({ nextProcessDate: '2027-03-10' })];
    const app = await startTestServices({ deliveries });

    app.actions.recordDeferral(deliveryId, { newArrivalDate: '2027-03-18' });
    await runDueWork();

    expect(await listFireDates(app)).toEqual(['2027-03-15']);
  });

  it('rewrites the pending reminder when a reading turns early into short', async () => {
    const app = await startTestServices();

    app.actions.recordReading(deliveryId, { remaining: 7 });
    await runDueWork();

    expect(await app.device.notifier.listPending()).toMatchObject([
      { title: expect.stringMatching(/short/i) },
    ]);
  });

  it('cancels the notifications of a delivery that another device deleted', async () => {
    const app = await startTestServices();
    app.api.writeChange({ op: 'delete', table: 'deliveries', payload: { id: deliveryId } });

    await app.sync.syncNow();
    await runDueWork();

    expect(await listFireDates(app)).toEqual([]);
  });

  it('does not plan in the task that handles the tap', async () => {
    const app = await startTestServices();
    const readPermission = jest.spyOn(app.device.notifier, 'permission');

    app.actions.recordReading(deliveryId, { remaining: 7 });
    await Promise.resolve();

    expect(readPermission).not.toHaveBeenCalled();
  });
});

describe('on foreground', () => {
  it('schedules each notification once after the system dropped them', async () => {
    const app = await startTestServices({ deliveries: createDeliveries(2) });
    app.device.notifier.store.setState({ notifications: [] });
    const schedule = jest.spyOn(app.device.notifier, 'schedule');

    await app.setForeground(true);
    await app.setForeground(true);

    expect(schedule).toHaveBeenCalledTimes(2);
    expect(await listFireDates(app)).toEqual(['2027-03-06', '2027-03-06']);
  });

  it('passes the delivery’s id to the Notifier', async () => {
    const app = await startTestServices();

    expect(app.device.notifier.store.getState().notifications).toMatchObject([{ deliveryId }]);
  });
});

describe('in the background', () => {
  async function startInBackground() {
    const app = await startTestServices({
      now: '2027-01-02T08:00',
      deliveries: [
        createDelivery({ nextProcessDate: '2027-01-08', nextArrivalDate: '2027-01-11' }),
      ],
      readings: [createReading({ takenAt: toInstant('2027-01-02T08:00') })],
    });
    await app.setForeground(false);
    return app;
  }

  it('adds the reminders of the next two orders', async () => {
    const app = await startInBackground();

    expect(await listFireDates(app)).toEqual(['2027-01-06', '2027-02-05', '2027-03-07']);
  });

  it('cancels the follow-ups when the app returns', async () => {
    const app = await startInBackground();

    await app.setForeground(true);

    expect(await listFireDates(app)).toEqual(['2027-01-06']);
  });

  it('keeps a reminder that the system is late to deliver', async () => {
    const app = await startInBackground();
    app.device.clock.setTime('2027-01-06T09:05');

    await app.runBackgroundRefresh();

    expect(await listFireDates(app)).toContain('2027-01-06');
  });
});

describe('permission', () => {
  it.each(['denied', 'undetermined'])('schedules nothing while it is %s', async (permission) => {
    const app = await startTestServices({ notificationPermission: permission });

    expect(app.select(selectNotificationPermission)).toBe(permission);
    expect(await listFireDates(app)).toEqual([]);
  });

  it('schedules the reminder when the prompt grants it', async () => {
    const app = await startTestServices({ notificationPermission: 'undetermined' });

    expect(await app.notifications.requestPermission()).toBe('granted');
    expect(await listFireDates(app)).toEqual(['2027-03-06']);
  });

  it('schedules the reminder after a grant in the system settings', async () => {
    const app = await startTestServices({ notificationPermission: 'denied' });
    app.device.notifier.setPermission('granted');

    await app.setForeground(true);

    expect(await listFireDates(app)).toEqual(['2027-03-06']);
  });
});

it.each([
  ['a sign-out', (app) => app.account.signOut()],
  ['an account deletion', (app) => app.account.deleteAccount()],
  [
    'a 401',
    (app) => {
      app.api.failNextCall('GET /sync', { status: 401, code: 'unauthorized' });
      return app.sync.syncNow();
    },
  ],
])('cancels and dismisses all notifications after %s', async (_description, endSession) => {
  const app = await startTestServices();
  const dismissAll = jest.spyOn(app.device.notifier, 'dismissAll');

  await endSession(app);
  await runDueWork();

  expect(await listFireDates(app)).toEqual([]);
  expect(dismissAll).toHaveBeenCalled();
});

it('keeps the notifications when the store fails to load', async () => {
  const app = (await startTestServices()).relaunch();
  app.device.storage.setReadsFailing(true);

  await app.startAndSettle();

  expect(await listFireDates(app)).toEqual(['2027-03-06']);
});

it('schedules the other notifications when one fails', async () => {
  const app = createTestServices({ deliveries: createDeliveries(3) });
  await app.startAndSettle();
  app.device.notifier.store.setState({ notifications: [] });
  jest.spyOn(app.device.notifier, 'schedule').mockRejectedValueOnce(new Error('Native failure'));

  await app.setForeground(true);

  expect(await listFireDates(app)).toHaveLength(2);
});
