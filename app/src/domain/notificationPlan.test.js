import { createPaidUser, createUser, toInstant } from '../../tests/factories';
import { toCalendarDate } from './calendar';
import { planNotifications } from './notificationPlan';
import { createAccount } from './tests/fixtures';

const PAUSED = { pausedAt: toInstant('2027-03-01T09:00') };
const KEPT = { keptProcessDate: '2027-03-08' };
const JUNE_ORDER = { nextProcessDate: '2027-06-01', nextArrivalDate: '2027-06-04' };
const BACKGROUND = { includeFollowUps: true };

/** Returns each planned notification as 'kind MM-DD'. */
function listPlan(deliveryOptions, { includeFollowUps = false, ...accountOptions } = {}) {
  const account = createAccount(deliveryOptions, accountOptions);
  return planNotifications({ ...account, includeFollowUps }).map(
    ({ id, fireAt }) => `${id.split(':')[0]} ${toCalendarDate(fireAt).slice(5)}`,
  );
}

describe('reminders', () => {
  it('plans one at 09:00, the lead days before processing', () => {
    expect(planNotifications({ ...createAccount([{}]), includeFollowUps: false })).toEqual([
      {
        id: 'reminder:00000000-0000-4000-9000-000000000000:2027-03-06',
        fireAt: new Date('2027-03-06T09:00'),
        title: 'Coffee: next box is early',
        body: 'Coffee is ordered on Monday. Push it back by 18 days.',
        deliveryId: '00000000-0000-4000-9000-000000000000',
      },
    ]);
  });

  it.each([
    ['2027-03-10', 'reminder 03-08'],
    ['2027-03-17', 'reminder 03-15'],
  ])('follows the processing date to %s', (nextProcessDate, expected) => {
    expect(listPlan([{ nextProcessDate, nextArrivalDate: '2027-03-20' }])).toEqual([expected]);
  });

  it.each([
    ['03-06T08:59', ['reminder 03-06']],
    ['03-06T09:00', []],
  ])('at %s plans %j', (now, expected) => {
    expect(listPlan([{}], { now })).toEqual(expected);
  });

  it('uses leadDaysOverride on the paid tier', () => {
    const plan = listPlan([{ leadDaysOverride: 5 }], { user: createPaidUser() });
    expect(plan).toEqual(['reminder 03-03']);
  });

  it('plans none for a kept box', () => {
    expect(listPlan([KEPT])).toEqual([]);
  });

  it('includes read-only deliveries', () => {
    expect(listPlan([{}, {}, {}, {}])).toHaveLength(4);
  });

  it.each([false, true])('gives a paused delivery one, with includeFollowUps %s', (value) => {
    expect(listPlan([PAUSED], { includeFollowUps: value })).toEqual(['resumeReminder 03-24']);
  });

  it('reminds of a pause a day before its order date with a lead of 0', () => {
    const user = createUser({ defaultLeadDays: 0 });
    expect(listPlan([PAUSED], { user })).toEqual(['resumeReminder 03-25']);
  });

  it.each([
    ['the next morning', { remaining: 7, now: '03-01' }, ['resumeReminder 03-02']],
    ['only once', { remaining: 7, now: '03-02' }, []],
    ['never after the run-out date', { remaining: 0, now: '03-01' }, []],
  ])('reminds of a pause with little supply %s', (_description, { remaining, now }, expected) => {
    expect(listPlan([{ ...PAUSED, levels: { '03-01': remaining } }], { now })).toEqual(expected);
  });
});

describe('follow-ups', () => {
  it('adds the reminders of the next two processing dates', () => {
    const delivery = {
      nextProcessDate: '2027-01-08',
      nextArrivalDate: '2027-01-11',
      levels: { '01-02': 30 },
    };
    expect(listPlan([delivery], { ...BACKGROUND, now: '01-02' })).toEqual([
      'reminder 01-06',
      'laterReminder 02-05',
      'laterReminder 03-07',
    ]);
  });

  it('continues from today when several arrivals were never logged', () => {
    const plan = listPlan([{}], { ...BACKGROUND, now: '05-20' });
    expect(plan).toEqual(['laterReminder 06-04', 'laterReminder 07-04']);
  });

  it('gives a kept box neither its reminder nor a shortage warning', () => {
    const plan = listPlan([{ ...KEPT, levels: { '03-01': 9 } }], BACKGROUND);
    expect(plan).toEqual(['readingReminder 03-18', 'laterReminder 04-05', 'laterReminder 05-05']);
  });

  it('warns of a shortage bufferDays − slack days before the reminder', () => {
    expect(listPlan([{ levels: { '03-01': 9 } }], BACKGROUND)[0]).toBe('shortageWarning 03-03');
  });

  it('drops a shortage warning whose time has passed', () => {
    expect(listPlan([{ levels: { '03-01': 5 } }], BACKGROUND)[0]).toBe('reminder 03-06');
  });

  it.each([
    ['02-06', 'readingReminder 02-20'],
    ['02-07', 'reminder 03-06'],
  ])('after a reading on %s starts with %s', (now, expected) => {
    expect(listPlan([{ levels: { [now]: 60 } }], { ...BACKGROUND, now })[0]).toBe(expected);
  });

  it('times the reading reminder by the later reminder once the reminder has passed', () => {
    expect(listPlan([{}], { ...BACKGROUND, now: '03-07' })[0]).toBe('readingReminder 03-18');
  });

  it('asks for no reading of a read-only delivery', () => {
    const readOnly = { ...JUNE_ORDER, levels: { '03-01': 200 } };
    expect(listPlan([{}, {}, {}, readOnly], BACKGROUND).join()).not.toContain('readingReminder');
  });
});

describe('the limit of 60', () => {
  it('keeps the soonest reminders', () => {
    const plan = listPlan([JUNE_ORDER, ...Array(60).fill({})]);
    expect(plan).toEqual(Array(60).fill('reminder 03-06'));
  });

  it('keeps a distant reminder before a sooner follow-up', () => {
    const plan = listPlan([JUNE_ORDER, ...Array(40).fill({})], BACKGROUND);
    expect(plan.slice(58)).toEqual(['laterReminder 04-05', 'reminder 05-30']);
  });
});

describe('digest', () => {
  const user = createPaidUser({ digestEnabled: true });

  it.each([
    ['03-07T08:59', ['digest 03-07', 'digest 03-14', 'digest 03-21', 'digest 03-28']],
    ['03-07T09:00', ['digest 03-14', 'digest 03-21', 'digest 03-28', 'digest 04-04']],
  ])('at %s is planned for the next four Sundays', (now, expected) => {
    expect(listPlan([{}], { user, now })).toEqual(expected);
  });

  it.each([
    ['switched off', createPaidUser()],
    ['on the free tier', createUser({ digestEnabled: true })],
  ])('is not planned when %s', (_state, otherUser) => {
    expect(listPlan([{}], { user: otherUser })).toEqual(['reminder 03-06']);
  });
});
