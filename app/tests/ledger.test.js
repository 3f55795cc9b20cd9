import { screen } from '@testing-library/react-native';
import { createLedgerEntry, createPaidUser, toInstant } from './factories';
import { getHeading, getLedgerTotal, listTexts } from './support/queries';
import { renderApp } from './support/renderApp';
import { createDeliveryRows } from './support/screenFixtures';
import {
  fillFields,
  openDelivery,
  openTab,
  pressBack,
  pressButton,
  recordSkip,
} from './support/userActions';

const getMonthlyCommitment = () => screen.getByText('Monthly commitment').parent;

async function openLedger(options) {
  const app = await renderApp(options);
  await openTab('Ledger');
  return app;
}

describe('totals', () => {
  it('keeps each currency apart', async () => {
    await openLedger({
      ledgerEntries: [
        createLedgerEntry({ valueSaved: 20, currency: 'EUR' }),
        createLedgerEntry({ valueSaved: 15, currency: 'USD' }),
      ],
    });

    expect(getLedgerTotal('Skipped')).toHaveAccessibleName('Skipped €20.00 $15.00 2 boxes');
  });

  it('rounds a deferral to the minor unit of its currency', async () => {
    await renderApp(createDeliveryRows({ pricePerBox: 1000, currency: 'JPY' }));

    await pressButton('I deferred');
    await fillFields({ 'Days deferred': '10' });
    await pressButton('Save');
    await openTab('Ledger');

    expect(getLedgerTotal('Deferred')).toHaveAccessibleName('Deferred ¥333 1 time, 10 days');
  });

  it('values each skip at the price of its time', async () => {
    await renderApp();
    await openDelivery();
    await recordSkip();
    await pressButton('Edit');
    await fillFields({ 'Price per box': '30' });
    await pressButton('Save');

    await recordSkip();
    await pressBack();
    await openTab('Ledger');

    expect(getLedgerTotal('Skipped')).toHaveAccessibleName('Skipped $55.00 2 boxes');
  });

  it('keeps a skip after its delivery is deleted', async () => {
    await renderApp();
    await openDelivery();
    await recordSkip();

    await pressButton('Edit');
    await pressButton('Delete delivery');
    await pressButton('Delete');
    await openTab('Ledger');

    expect(getLedgerTotal('Skipped')).toHaveAccessibleName('Skipped $25.00 1 box');
    expect(screen.getByText('Coffee')).toBeOnTheScreen();
  });
});

describe('the monthly commitment', () => {
  it.each([
    ['$30.44', { intervalDays: 30 }],
    ['$30.00', { intervalMonths: 1, anchorDay: 8 }],
    ['$0.00', { pausedAt: '2027-02-20T08:00:00.000Z' }],
  ])('is %s for a box at $30 with %j', async (expectedText, deliveryFields) => {
    await openLedger(createDeliveryRows({ pricePerBox: 30, ...deliveryFields }));

    expect(getMonthlyCommitment()).toHaveAccessibleName(`Monthly commitment ${expectedText}`);
  });
});

describe('entries', () => {
  const MONTH_PATTERN = /^\w+ 2027$/;
  const ledgerEntries = [
    createLedgerEntry({ createdAt: toInstant('2027-02-10T08:00') }),
    createLedgerEntry({ kind: 'defer', daysDeferred: 1, valueSaved: 0.83 }),
  ];

  it('says when there are none', async () => {
    await openLedger();

    expect(getHeading('Nothing logged yet')).toBeOnTheScreen();
  });

  it('lists only this month on the free tier, and totals all time', async () => {
    await openLedger({ ledgerEntries });

    expect(listTexts(/ · /)).toEqual(['Deferred 1 day · Mar 1']);
    expect(getLedgerTotal('Skipped')).toHaveAccessibleName('Skipped $25.00 1 box');
  });

  it('lists every month on the paid tier, newest first', async () => {
    await openLedger({ ledgerEntries, user: createPaidUser() });

    expect(listTexts(MONTH_PATTERN)).toEqual(['March 2027', 'February 2027']);
    expect(screen.getByText('Skipped · Feb 10')).toBeOnTheScreen();
  });

  it('deletes one after a confirmation', async () => {
    const { api } = await openLedger({ ledgerEntries });

    await pressButton('Delete entry for Coffee');
    await pressButton('Delete');

    expect(getLedgerTotal('Deferred')).toHaveAccessibleName('Deferred $0.00 0 times, 0 days');
    expect(getHeading('Nothing logged this month')).toBeOnTheScreen();
    expect(api.listRows('ledgerEntries')).toMatchObject([{ kind: 'skip' }]);
  });
});
