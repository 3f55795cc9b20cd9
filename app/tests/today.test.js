import { screen } from '@testing-library/react-native';
import { createUser, toInstant } from './factories';
import { reopenApp } from './support/deviceEvents';
import { getButton, listTexts } from './support/queries';
import { advanceTime, renderApp } from './support/renderApp';
import { createDeliveryRows, createShelfRows } from './support/screenFixtures';

const OK_LEVELS = { '2027-03-01': 12 };

describe('the list', () => {
  it('puts Early and Short first, then sorts by order date', async () => {
    await renderApp(
      createShelfRows([
        { name: 'Apples', remaining: 12, nextProcessDate: '2027-03-05' },
        { name: 'Beans', remaining: 10, nextProcessDate: '2027-03-04' },
        { name: 'Coffee', remaining: 30, nextProcessDate: '2027-03-09' },
        { name: 'Dates', remaining: 5, nextProcessDate: '2027-03-08' },
      ]),
    );

    expect(listTexts(/^(Apples|Beans|Coffee|Dates)$/)).toEqual([
      'Dates',
      'Coffee',
      'Beans',
      'Apples',
    ]);
  });

  it('reads a card as its level, verdict, slack and timeline', async () => {
    await renderApp();

    expect(getButton(/^Coffee/)).toHaveAccessibleName(
      'Coffee About 30 pods left Early Push back by 18 days 20 days to spare Timeline. Runs out Mar 31. Arrives Mar 11',
    );
  });

  it.each([
    [[12, 12], 'Nothing needs a decision'],
    [[12, 30], '1 delivery needs a decision'],
    [[5, 30], '2 deliveries need a decision'],
  ])('counts the decisions for the levels %j', async (levels, expectedText) => {
    await renderApp(createShelfRows(levels.map((remaining) => ({ remaining }))));

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('offers Record level, and no verdict, for a delivery without a reading', async () => {
    await renderApp({ readings: [] });

    expect(getButton('Coffee Level unknown No reading')).toBeOnTheScreen();
    expect(getButton('Record level for Coffee')).toBeOnTheScreen();
  });
});

describe('advice', () => {
  it.each([
    [30, /^Change the order date to Fri, Mar 26\. The box then arrives on Mon, Mar 29\.$/],
    [42, /You could skip this box instead\.$/],
    [9, /^Bring it forward by 3 days\. Change the order date to Fri, Mar 5\./],
    [2, /^Buy 8 pods to cover the gap\.$/],
  ])('says what to do with %d pods left', async (level, expectedPattern) => {
    await renderApp(createDeliveryRows({ levels: { '2027-03-01': level } }));

    expect(screen.getByText(expectedPattern)).toBeOnTheScreen();
  });
});

describe('phases', () => {
  const ACTION_PATTERN = /^(I .*|Keep this box|Box arrived|Not yet)$/;

  it.each([
    ['2027-03-06T08:59', 'Decide by Sun, Mar 7', ['I deferred']],
    ['2027-03-06T09:00', 'Decide now', ['I deferred', 'Keep this box']],
    ['2027-03-09T08:00', 'On its way', ['Box arrived']],
    ['2027-03-12T08:00', 'Did it arrive?', ['Box arrived', 'Not yet', 'I skipped']],
  ])('at %s says "%s" and offers %j', async (now, expectedText, expectedActions) => {
    await renderApp({ now });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    expect(screen.getByText(/push back by 18 days$/i)).toBeOnTheScreen();
    expect(listTexts(ACTION_PATTERN)).toEqual(expectedActions);
  });
});

describe('the passing of time', () => {
  it('lowers the estimate at midnight', async () => {
    await renderApp({ now: '2027-03-01T23:59' });

    await advanceTime(60_000);

    expect(screen.getByText('About 29 pods left')).toBeOnTheScreen();
  });

  it('changes to Decide now at the time of the reminder', async () => {
    await renderApp({ now: '2027-03-06T08:59' });

    await advanceTime(60_000);

    expect(screen.getByText('Decide now')).toBeOnTheScreen();
  });

  it('recomputes when the app returns to the foreground', async () => {
    const app = await renderApp();

    await reopenApp(app, '2027-03-05T08:00');

    expect(screen.getByText('About 26 pods left')).toBeOnTheScreen();
  });
});

describe('Quiet Days', () => {
  const getQuietDays = () => screen.getByText(/^Quiet Days?$/).parent.parent;

  it('counts a day on which nothing needs attention once', async () => {
    const app = await renderApp(createDeliveryRows({ levels: OK_LEVELS }));

    await reopenApp(app, '2027-03-01T18:00');

    expect(getQuietDays()).toHaveAccessibleName(/^1 Quiet Day /);
  });

  it('does not count the days on which the app was not opened', async () => {
    const app = await renderApp(createDeliveryRows({ levels: OK_LEVELS }));

    await reopenApp(app, '2027-03-04T08:00');

    expect(getQuietDays()).toHaveAccessibleName(/^2 Quiet Days /);
  });

  it('does not count a day with an early delivery', async () => {
    await renderApp({ user: createUser({ quietDaysCount: 7 }) });

    expect(getQuietDays()).toHaveAccessibleName(/^7 Quiet Days /);
  });
});

describe('a paused delivery that runs out on 31 March', () => {
  it.each([
    ['2027-03-24T08:00', ['Nothing needs a decision']],
    ['2027-03-24T10:00', ['1 delivery needs a decision', 'Time to resume']],
    ['2027-03-31T10:00', ['1 delivery needs a decision', 'Time to resume']],
    ['2027-04-01T10:00', ['Nothing needs a decision']],
  ])('at %s shows %j', async (now, expectedTexts) => {
    await renderApp({ ...createDeliveryRows({ pausedAt: toInstant('2027-03-01T09:00') }), now });

    expect(listTexts(/needs a decision|Time to resume/)).toEqual(expectedTexts);
  });
});
