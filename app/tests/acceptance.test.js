import { screen } from '@testing-library/react-native';
import Papa from 'papaparse';
import { createLedgerEntry } from './factories';
import { listNotificationTimes } from './support/deviceEvents';
import { getButton, getHeading, getLedgerTotal, getTimeline } from './support/queries';
import { renderApp } from './support/renderApp';
import { createDeliveryRows, createNamedRows } from './support/screenFixtures';
import {
  fillFields,
  fillNewDelivery,
  openDelivery,
  openTab,
  pressBack,
  pressButton,
} from './support/userActions';

it('offers to add the first delivery on the Today of a new account', async () => {
  await renderApp({ isSignedIn: false, deliveries: [], readings: [] });

  await pressButton('Create an account');
  await fillFields({ Email: 'user@example.com', Password: 'a long password' });
  await pressButton('Sign up');

  expect(getHeading('Today')).toBeOnTheScreen();
  expect(getButton('Add your first delivery')).toBeOnTheScreen();
});

it('says to push an early box back by 18 days, and lists the inputs', async () => {
  await renderApp(
    createDeliveryRows({
      levels: { '2027-03-01': 30 },
      assumedDailyUse: 1,
      nextArrivalDate: '2027-03-11',
    }),
  );

  await openDelivery();

  expect(screen.getByText('Early')).toBeOnTheScreen();
  expect(screen.getByText('Push back by 18 days')).toBeOnTheScreen();

  await pressButton('Show working');

  expect(screen.getByText('Last reading').parent).toHaveAccessibleName(
    'Last reading 30 pods on Mar 1',
  );
  expect(screen.getByText('Daily use').parent).toHaveAccessibleName('Daily use 1 pod a day');
  expect(screen.getByText('Next box arrives').parent).toHaveAccessibleName(
    'Next box arrives Mar 11',
  );
  expect(screen.getByText('Safety buffer').parent).toHaveAccessibleName('Safety buffer 2 days');
});

it('shows Tight when the supply runs out on the arrival date', async () => {
  await renderApp(
    createDeliveryRows({
      levels: { '2027-03-01': 10 },
      assumedDailyUse: 1,
      nextArrivalDate: '2027-03-11',
    }),
  );

  await openDelivery();

  expect(screen.getByText('Tight')).toBeOnTheScreen();
  expect(screen.getByText('Cutting it close')).toBeOnTheScreen();
});

it('shows Short when the supply runs out 3 days before the arrival', async () => {
  await renderApp(
    createDeliveryRows({
      levels: { '2027-03-01': 5 },
      assumedDailyUse: 1,
      nextArrivalDate: '2027-03-09',
    }),
  );

  await openDelivery();

  expect(screen.getByText('Short')).toBeOnTheScreen();
  expect(screen.getByText('Runs out 3 days before arrival')).toBeOnTheScreen();
});

it('opens the dial on the estimate, and saves it as a reading on Confirm', async () => {
  const { api } = await renderApp(
    createDeliveryRows({ levels: { '2027-02-27': 20 }, assumedDailyUse: 2 }),
  );
  await openDelivery();

  await pressButton('Record level');

  expect(screen.getByLabelText('Amount left')).toHaveDisplayValue('16');

  await pressButton('Confirm');

  expect(api.listRows('readings')).toMatchObject([
    { remaining: 20 },
    { remaining: 16, confirmedEstimate: true },
  ]);
  expect(screen.getByText('From 2 readings')).toBeOnTheScreen();
  expect(getTimeline()).toHaveAccessibleName('Timeline. Runs out Mar 9. Arrives Mar 11');
});

it('raises the confidence to good with a fifth reading 15 days after the first', async () => {
  const levels = { '2027-02-14': 30, '2027-02-17': 27, '2027-02-20': 24, '2027-02-24': 20 };
  await renderApp(createDeliveryRows({ levels }));
  await openDelivery();
  expect(screen.getByText('Confidence: fair')).toBeOnTheScreen();

  await pressButton('Record level');
  await pressButton('Confirm');

  expect(screen.getByText('Confidence: good')).toBeOnTheScreen();
});

it('opens the Paywall instead of adding a fourth delivery to a free account', async () => {
  const { api } = await renderApp(createNamedRows(['Coffee', 'Razors', 'Soap']));
  await openTab('Shelf');

  await pressButton('Add delivery');

  expect(screen.getByText('You’ve reached the free plan’s 3 deliveries.')).toBeOnTheScreen();
  expect(getButton('Purchase')).toBeOnTheScreen();
  expect(api.listRows('deliveries')).toHaveLength(3);
});

it('schedules one reminder at 09:00, two days before the order date of a saved delivery', async () => {
  const app = await renderApp({ deliveries: [], readings: [] });
  await pressButton('Add your first delivery');
  await fillNewDelivery({}, '2027-03-06');

  await pressButton('Save');

  expect(await listNotificationTimes(app)).toEqual([new Date('2027-03-04T09:00')]);
});

it('adds the price of a skipped box to the skipped total only', async () => {
  await renderApp({
    ...createDeliveryRows({ pricePerBox: 25 }),
    ledgerEntries: [
      createLedgerEntry({ kind: 'skip', valueSaved: 10 }),
      createLedgerEntry({ kind: 'defer', daysDeferred: 6, valueSaved: 5 }),
    ],
  });
  await openDelivery();

  await pressButton('I skipped');
  await pressButton('Save');
  await pressBack();
  await openTab('Ledger');

  expect(getLedgerTotal('Skipped')).toHaveAccessibleName('Skipped $35.00 2 boxes');
  expect(getLedgerTotal('Deferred')).toHaveAccessibleName('Deferred $5.00 1 time, 6 days');
});

it('shares a CSV file with the delivery, reading and ledger rows', async () => {
  const { device } = await renderApp({ ledgerEntries: [createLedgerEntry()] });
  await openTab('Settings');

  await pressButton(/^Export CSV/);

  expect(device.files.sharedFiles).toMatchObject([
    { name: 'tideover-2027-03-01.csv', mimeType: 'text/csv' },
  ]);
  expect(Papa.parse(device.files.sharedFiles[0].content, { header: true }).data).toMatchObject([
    { recordType: 'delivery', name: 'Coffee', packageQty: '30' },
    { recordType: 'reading', name: 'Coffee', remaining: '30' },
    { recordType: 'ledgerEntry', name: 'Coffee', valueSaved: '25' },
  ]);
});
