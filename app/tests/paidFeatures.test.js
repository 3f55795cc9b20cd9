import { screen } from '@testing-library/react-native';
import { createPaidUser, toInstant } from './factories';
import { listNotificationTimes, reopenApp } from './support/deviceEvents';
import { getButton, listTexts, queryButton } from './support/queries';
import { advanceTime, renderApp } from './support/renderApp';
import {
  createDailyLevels,
  createDeliveryRows,
  createNamedRows,
  createShelfRows,
} from './support/screenFixtures';
import { openDelivery, openTab, pressButton, toggleSwitch } from './support/userActions';

const renderPaidApp = (options) => renderApp({ user: createPaidUser(), ...options });

describe('on the free tier', () => {
  it.each([
    ['Cadence Fit', () => openDelivery()],
    ['Reminder timing', () => openDelivery()],
    ['Pile-up', () => openTab('Ledger')],
    ['Full ledger history', () => openTab('Ledger')],
    ['Weekly digest', () => openTab('Settings')],
  ])('%s is locked and opens the Paywall', async (title, openScreen) => {
    await renderApp();
    await openScreen();

    await pressButton(new RegExp(`^${title} .* Pro$`));

    expect(getButton('Purchase')).toBeOnTheScreen();
  });
});

describe('Cadence Fit', () => {
  async function openFittedDelivery(deliveryFields) {
    const app = await renderPaidApp(
      createDeliveryRows({
        levels: { '2027-02-17': 30, '2027-02-21': 28, '2027-02-25': 26, '2027-03-01': 24 },
        intervalMonths: 1,
        anchorDay: 8,
        ...deliveryFields,
      }),
    );
    await openDelivery();
    return app;
  }

  it('says how many more readings it needs', async () => {
    await renderPaidApp(createDeliveryRows({ levels: createDailyLevels(3) }));

    await openDelivery();

    expect(screen.getByText(/^Needs 1 more reading\b/)).toBeOnTheScreen();
  });

  it('shows the interval that fits, and the change in monthly cost', async () => {
    await openFittedDelivery();

    expect(
      screen.getByText(/^A box every 60 days, instead of every month, would cost \$12\.32 less/),
    ).toBeOnTheScreen();
  });

  it('names no change in cost for a free box', async () => {
    await openFittedDelivery({ pricePerBox: 0 });

    expect(screen.getByText(/would cost the same\./)).toBeOnTheScreen();
  });

  it('adopts the interval with one tap', async () => {
    const { api } = await openFittedDelivery();

    await pressButton('I changed it to every 60 days');

    expect(api.listRows('deliveries')).toMatchObject([{ intervalDays: 60, intervalMonths: null }]);
    expect(queryButton(/^I changed it/)).toBeNull();
  });

  it('restores the calendar interval on Undo', async () => {
    await openFittedDelivery();
    await pressButton('I changed it to every 60 days');

    await pressButton('Undo');

    expect(screen.getByText('30 pods every month')).toBeOnTheScreen();
  });
});

describe('Pile-up', () => {
  it('totals the days and the money, with the share of each delivery', async () => {
    await renderPaidApp(
      createShelfRows([
        { name: 'Oats', packageQty: 200, pricePerBox: 0.89, assumedDailyUse: 20, remaining: 400 },
        { name: 'Coffee', remaining: 22 },
        { name: 'Soap', remaining: 5 },
      ]),
    );

    await openTab('Ledger');

    expect(screen.getByText('22 days').parent).toHaveAccessibleName('22 days $10.89');
    expect(listTexts(/ · /)).toEqual(['12 days · $10.00', '10 days · $0.89']);
  });

  it('lists more than five shares on request', async () => {
    await renderPaidApp(createNamedRows(['A', 'B', 'C', 'D', 'E', 'F']));
    await openTab('Ledger');
    expect(listTexts(/ · /)).toHaveLength(5);

    await pressButton('Show more');

    expect(listTexts(/ · /)).toHaveLength(6);
  });
});

describe('reminder timing', () => {
  it('moves the reminder of that delivery only', async () => {
    const app = await renderPaidApp(createNamedRows(['Coffee', 'Soap']));
    await openDelivery('Soap');

    await pressButton('Increase reminder lead');

    expect(await listNotificationTimes(app)).toEqual([
      new Date('2027-03-05T09:00'),
      new Date('2027-03-06T09:00'),
    ]);
  });

  it('returns to the default', async () => {
    const app = await renderPaidApp(createDeliveryRows({ leadDaysOverride: 5 }));
    await openDelivery();

    await pressButton('Use my default reminder');

    expect(await listNotificationTimes(app)).toEqual([new Date('2027-03-06T09:00')]);
  });

  it('says why when the delivery cannot be saved', async () => {
    await renderPaidApp(
      createDeliveryRows({ nextProcessDate: '2027-03-12', nextArrivalDate: '2027-03-11' }),
    );
    await openDelivery();

    await pressButton('Increase reminder lead');

    expect(screen.getByText(/^The box must arrive on or after its order date/)).toBeOnTheScreen();
  });
});

it('schedules the digest for the next four Sundays once it is switched on', async () => {
  const app = await renderPaidApp();
  await openTab('Settings');

  await toggleSwitch('Weekly digest');

  const [, ...digestTimes] = await listNotificationTimes(app);
  expect(digestTimes).toEqual([
    new Date('2027-03-07T09:00'),
    new Date('2027-03-14T09:00'),
    new Date('2027-03-21T09:00'),
    new Date('2027-03-28T09:00'),
  ]);
});

it('opens the store to manage the subscription', async () => {
  const { device } = await renderPaidApp();
  await openTab('Settings');

  await pressButton(/^Manage subscription/);

  expect(device.links.openedUrls).toEqual(['subscription-settings']);
});

describe('the end of a subscription', () => {
  const FOUR_DELIVERIES = createNamedRows(['Coffee', 'Razors', 'Soap', 'Tea']);

  it('locks the paid features at the expiry time, also offline', async () => {
    const user = createPaidUser({ entitlementExpiresAt: toInstant('2027-03-01T08:01') });
    const { api } = await renderApp({ user });
    api.setOffline(true);
    await openTab('Settings');
    expect(screen.getByRole('switch', { name: 'Weekly digest' })).toBeOnTheScreen();

    await advanceTime(60_000);

    expect(getButton(/^Weekly digest .* Pro$/)).toBeOnTheScreen();
  });

  it('is noticed on return to the app when the store reports it', async () => {
    const app = await renderPaidApp();
    await openTab('Settings');

    app.device.billing.expireSubscription();
    await reopenApp(app);

    expect(getButton(/^Get Tideover Pro/)).toBeOnTheScreen();
  });

  it('leaves the dial to the three oldest deliveries', async () => {
    await renderApp(FOUR_DELIVERIES);

    expect(screen.getAllByRole('button', { name: /^Record level for/ })).toHaveLength(3);
    expect(queryButton('Record level for Tea')).toBeNull();
  });

  it('shows the verdict of a read-only delivery, with a note and no actions', async () => {
    await renderApp(FOUR_DELIVERIES);

    await openDelivery('Tea');

    expect(screen.getByText('Push back by 18 days')).toBeOnTheScreen();
    expect(screen.getByText(/^Read-only: the free plan covers your 3 oldest/)).toBeOnTheScreen();
    expect(queryButton(/^(Edit|Record level|Box arrived|I |30 pods)/)).toBeNull();
  });

  it('lets a read-only delivery be deleted', async () => {
    const { api } = await renderApp(FOUR_DELIVERIES);
    await openDelivery('Tea');

    await pressButton('Delete delivery');
    await pressButton('Delete');

    expect(api.listRows('deliveries').map(({ name }) => name)).toEqual([
      'Coffee',
      'Razors',
      'Soap',
    ]);
  });

  it('makes a delivery editable again once the account is within the limit', async () => {
    await renderApp(FOUR_DELIVERIES);
    await openDelivery('Coffee');
    await pressButton('Edit');

    await pressButton('Delete delivery');
    await pressButton('Delete');

    expect(getButton('Record level for Tea')).toBeOnTheScreen();
  });
});
