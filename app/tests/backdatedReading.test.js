import { screen } from '@testing-library/react-native';
import { toInstant } from './factories';
import { listTexts } from './support/queries';
import { renderApp } from './support/renderApp';
import { createDeliveryRows } from './support/screenFixtures';
import { fillFields, pickDate, pressButton } from './support/userActions';

const getAmountField = () => screen.getByLabelText('Amount left');

/** Opens the dial on 5 March, with its date field shown. */
async function openBackdatedDial(deliveryOptions) {
  const app = await renderApp({ ...createDeliveryRows(deliveryOptions), now: '2027-03-05T09:00' });
  await pressButton('Record level for Coffee');
  await pressButton('Taken on an earlier day?');
  return app;
}

it('dates a reading at the end of an earlier day', async () => {
  const { api } = await openBackdatedDial();

  await pickDate('Date of the reading', '2027-03-03');
  await pressButton('Confirm');

  expect(api.listRows('readings')[1].takenAt).toBe(toInstant('2027-03-03T23:59:59'));
});

it('offers the estimate of the day on which a reading is dated', async () => {
  const { api } = await openBackdatedDial();

  await pickDate('Date of the reading', '2027-03-03');
  await pressButton('Confirm');

  expect(api.listRows('readings')[1]).toMatchObject({ remaining: 28, confirmedEstimate: true });
});

it('estimates a day between two readings from their fitted rate', async () => {
  await openBackdatedDial({ levels: { '2027-03-01': 30, '2027-03-05': 28 } });

  await pickDate('Date of the reading', '2027-03-03');

  expect(getAmountField()).toHaveDisplayValue('29');
});

it('keeps a typed level when the date changes', async () => {
  await openBackdatedDial();
  await fillFields({ 'Amount left': '27' });

  await pickDate('Date of the reading', '2027-03-03');

  expect(getAmountField()).toHaveDisplayValue('27');
});

it.each([
  ['omits the refill hint in the first cycle', '2027-02-01T08:00', 0],
  ['shows the refill hint in a later cycle', '2027-03-01T08:00', 1],
])('%s', async (_description, restockTime, expectedCount) => {
  const createdAt = toInstant('2027-02-01T08:00');

  await openBackdatedDial({ createdAt, restockAt: toInstant(restockTime) });

  expect(listTexts(/before the last refill/)).toHaveLength(expectedCount);
});
