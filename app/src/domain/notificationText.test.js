import { createPaidUser, createUser, toInstant } from '../../tests/factories';
import { planNotifications } from './notificationPlan';
import { createAccount } from './tests/fixtures';

function listTexts(kind, deliveryOptions, accountOptions) {
  const account = createAccount(deliveryOptions, accountOptions);
  return planNotifications({ ...account, includeFollowUps: true })
    .filter(({ id }) => id.startsWith(kind))
    .map(({ title, body }) => ({ title, body }));
}

describe('reminder text', () => {
  it.each([
    [30, 'next box is early', 'Push it back by 18 days.'],
    [12, 'no change needed', 'The box arrives in time.'],
    [10, 'cutting it close', 'It runs out on the day the box arrives.'],
    [7, 'running short', 'It runs out 3 days before arrival. Buy 3 pods to cover the gap.'],
  ])('with %i left says "%s"', (remaining, verdict, action) => {
    expect(listTexts('reminder', [{ levels: { '03-01': remaining } }])).toEqual([
      { title: `Coffee: ${verdict}`, body: `Coffee is ordered on Monday. ${action}` },
    ]);
  });

  it.each([
    [0, 'today'],
    [1, 'tomorrow'],
    [6, 'on Monday'],
    [7, 'on Mon, Mar 8'],
  ])('with a lead of %i days says that the order is %s', (defaultLeadDays, expected) => {
    const user = createUser({ defaultLeadDays });
    const [{ body }] = listTexts('reminder', [{}], { user, now: '03-01T08:30' });
    expect(body).toBe(`Coffee is ordered ${expected}. Push it back by 18 days.`);
  });

  it.each([
    [10, 'Bring the order date forward by 2 days, to Sat, Mar 6.'],
    [9, 'Bring the order date forward by 3 days, to Fri, Mar 5.'],
  ])('with %i left and a lead of 7 days says "%s"', (remaining, expected) => {
    const accountOptions = { user: createUser({ defaultLeadDays: 7 }), now: '03-01T08:30' };
    const [{ body }] = listTexts('reminder', [{ levels: { '03-01': remaining } }], accountOptions);
    expect(body).toContain(expected);
  });

  it('has no verdict without a reading', () => {
    const [{ body }] = listTexts('reminder', [{ levels: {} }]);
    expect(body).toBe('Coffee is ordered on Monday. Check whether you need this box.');
  });
});

describe('other delivery notifications', () => {
  it('gives a later reminder no verdict', () => {
    expect(listTexts('laterReminder', [{}])[0]).toEqual({
      title: 'Coffee: time to decide',
      body: 'Coffee is ordered on Wednesday. Check whether you need this box.',
    });
  });

  it('gives a shortage warning the new order date', () => {
    expect(listTexts('shortageWarning', [{ levels: { '03-01': 9 } }])[0]).toEqual({
      title: 'Coffee: running short',
      body: 'It runs out 1 day before arrival. Bring the order date forward by 3 days, to Fri, Mar 5.',
    });
  });

  it('gives a reading reminder the estimate for the day on which it fires', () => {
    const [text] = listTexts('readingReminder', [{ levels: { '02-06': 60 } }], { now: '02-06' });
    expect(text).toEqual({
      title: 'Coffee: how much is left?',
      body: 'The estimate is 46 pods. Record the level to keep it accurate.',
    });
  });

  it('gives a resume reminder the run-out date and the order date', () => {
    const [text] = listTexts('resumeReminder', [{ pausedAt: toInstant('2027-03-01T09:00') }]);
    expect(text).toEqual({
      title: 'Coffee: time to resume',
      body: 'Your supply runs out on Wed, Mar 31. Resume with the order date Fri, Mar 26.',
    });
  });

  it('gives a late resume reminder an order date that is still ahead', () => {
    const delivery = { pausedAt: toInstant('2027-03-01T09:00'), levels: { '03-01': 3 } };
    expect(listTexts('resumeReminder', [delivery])[0].body).toBe(
      'Your supply runs out on Thu, Mar 4. Resume with the order date Wed, Mar 3.',
    );
  });
});

describe('digest text', () => {
  const user = createPaidUser({ digestEnabled: true });

  it('describes each week, with a verdict only for the next box', () => {
    expect(listTexts('digest', [{ intervalDays: 20 }], { user })).toEqual([
      { title: '1 order this week', body: 'Coffee on Mon, Mar 8: push back by 8 days.' },
      { title: 'No orders this week', body: 'There is nothing to decide.' },
      { title: '1 order this week', body: 'Coffee on Sun, Mar 28.' },
      { title: 'No orders this week', body: 'There is nothing to decide.' },
    ]);
  });

  it('names the three soonest orders that are not paused', () => {
    const deliveryOptions = [
      { name: 'Soap', nextProcessDate: '2027-03-10' },
      { name: 'Tea', keptProcessDate: '2027-03-08' },
      { name: 'Razors', nextProcessDate: '2027-03-09', levels: { '03-01': 10 } },
      { name: 'Coffee', levels: { '03-01': 12 } },
      { name: 'Cat food', pausedAt: toInstant('2027-03-01T09:00') },
    ];
    expect(listTexts('digest', deliveryOptions, { user })[0]).toEqual({
      title: '4 orders this week',
      body:
        'Coffee on Mon, Mar 8: no change needed. Tea on Mon, Mar 8: keeping this box. ' +
        'Razors on Tue, Mar 9: cutting it close. And 1 more.',
    });
  });
});
