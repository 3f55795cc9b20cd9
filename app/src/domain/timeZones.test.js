import { createDelivery, createReading } from '../../tests/factories';
import { planNotifications } from './notificationPlan';
import { createAccount, getForecast } from './tests/fixtures';

// Jest cannot change the zone of a running test, so `npm run test:time-zones` runs this file in each.
const EXPECTED_BY_ZONE = {
  'Europe/Berlin': {
    march14At9: '2027-03-14T08:00Z',
    march28At9: '2027-03-28T07:00Z',
    october31At9: '2027-10-31T08:00Z',
    november7At9: '2027-11-07T08:00Z',
    april27At1: '2027-04-26T23:00Z',
  },
  'America/Los_Angeles': {
    march14At9: '2027-03-14T16:00Z',
    march28At9: '2027-03-28T16:00Z',
    october31At9: '2027-10-31T16:00Z',
    november7At9: '2027-11-07T17:00Z',
    april27At1: '2027-04-27T08:00Z',
  },
  'Asia/Shanghai': {
    march14At9: '2027-03-14T01:00Z',
    march28At9: '2027-03-28T01:00Z',
    october31At9: '2027-10-31T01:00Z',
    november7At9: '2027-11-07T01:00Z',
    april27At1: '2027-04-26T17:00Z',
  },
};

const EXPECTED_IN_LOCAL_TIME = {
  march14At9: '2027-03-14T09:00',
  march28At9: '2027-03-28T09:00',
  october31At9: '2027-10-31T09:00',
  november7At9: '2027-11-07T09:00',
  april27At1: '2027-04-27T01:00',
};

const expected = EXPECTED_BY_ZONE[process.env.TZ] ?? EXPECTED_IN_LOCAL_TIME;

describe(`in the time zone ${process.env.TZ ?? 'of this machine'}`, () => {
  it.each([
    ['2027-03-16', expected.march14At9],
    ['2027-03-30', expected.march28At9],
    ['2027-11-02', expected.october31At9],
    ['2027-11-09', expected.november7At9],
  ])('fires the reminder for processing on %s at %s', (nextProcessDate, expectedTime) => {
    const account = createAccount([{ nextProcessDate, nextArrivalDate: nextProcessDate }]);
    const [reminder] = planNotifications({ ...account, includeFollowUps: false });
    expect(reminder.fireAt).toEqual(new Date(expectedTime));
  });

  it(`dates a reading at ${expected.april27At1} on 27 April`, () => {
    const now = new Date(expected.april27At1);
    const delivery = createDelivery({ nextArrivalDate: '2027-05-07' });
    const readings = [createReading({ takenAt: now.toISOString(), remaining: 10 })];
    expect(getForecast({ delivery, readings, now })).toMatchObject({
      lastReading: { date: '2027-04-27' },
      status: 'tight',
    });
  });
});
