import { createReading, toInstant } from '../../tests/factories';
import { createDeliveryFields } from '../../tests/support/accountFixtures';
import {
  createTestServices,
  runDueWork,
  startTestServices,
} from '../../tests/support/testServices';
import { selectUser } from '../store/selectors';

// 12 units at 1 a day leave a slack of 2 days, which is 'ok'.
const quietAccount = { readings: [createReading({ remaining: 12 })] };
const remoteShortage = {
  table: 'readings',
  payload: createReading({ remaining: 1, takenAt: toInstant('2027-03-01T20:00') }),
};

/** The account has one quiet day, 1 March, and the clock is at 2 March. */
async function startOnSecondDay() {
  const app = await startTestServices(quietAccount);
  app.device.clock.setTime('2027-03-02T08:00');
  return app;
}

it('counts a day once, however often the app opens', async () => {
  const app = await startTestServices(quietAccount);

  await app.setForeground(true);

  expect(app.api.getUser()).toMatchObject({ quietDaysCount: 1, lastQuietCheck: '2027-03-01' });
});

it('counts the next day at midnight while the app stays open', async () => {
  const app = await startTestServices({ ...quietAccount, now: '2027-03-01T23:59' });

  await app.advanceTime(60_000);

  expect(app.select(selectUser).quietDaysCount).toBe(2);
});

it('does not count the days on which the app did not run', async () => {
  const app = await startTestServices(quietAccount);
  app.device.clock.setTime('2027-03-04T08:00');

  await app.setForeground(true);

  expect(app.select(selectUser).quietDaysCount).toBe(2);
});

it('counts and sends the day in a background launch', async () => {
  const app = (await startOnSecondDay()).relaunch();

  await app.runBackgroundRefresh();

  expect(app.api.getUser().quietDaysCount).toBe(2);
});

it('judges the day by the changes of other devices', async () => {
  const app = await startOnSecondDay();
  app.api.writeChange(remoteShortage);

  await app.setForeground(true);

  expect(app.select(selectUser)).toMatchObject({ quietDaysCount: 1, lastQuietCheck: '2027-03-02' });
});

it('waits for the retry when the server answers with an error', async () => {
  const app = await startOnSecondDay();
  app.api.writeChange(remoteShortage);
  app.api.failNextCall('GET /sync', { status: 500, code: 'internal_error' });
  await app.setForeground(true);

  await app.advanceTime(2000);

  expect(app.select(selectUser)).toMatchObject({ quietDaysCount: 1, lastQuietCheck: '2027-03-02' });
});

it('judges the day by the local data when the server is unreachable', async () => {
  const app = await startOnSecondDay();
  app.api.setOffline(true);

  await app.setForeground(true);

  expect(app.select(selectUser).quietDaysCount).toBe(2);
});

it('records nothing on a device that has never pulled', async () => {
  const app = createTestServices();
  app.api.setOffline(true);
  await app.startAndSettle();
  app.actions.createDelivery(createDeliveryFields({ remaining: 12 }));

  await app.setForeground(true);

  expect(app.select(selectUser).lastQuietCheck).toBeNull();
});

it('does not check the day after an ordinary write', async () => {
  const app = await startTestServices({ deliveries: [], readings: [] });

  app.actions.createDelivery(createDeliveryFields({ remaining: 12 }));
  await runDueWork();

  expect(app.select(selectUser).lastQuietCheck).toBeNull();
});
