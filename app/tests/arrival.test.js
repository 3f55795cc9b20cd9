import { screen } from '@testing-library/react-native';
import { syncRemoteEdit } from './support/deviceEvents';
import { getButton, getFieldError, queryButton } from './support/queries';
import { renderApp } from './support/renderApp';
import { createDeliveryRows } from './support/screenFixtures';
import {
  doublePressButton,
  fillFields,
  pickDate,
  pressButton,
  toggleSwitch,
} from './support/userActions';

const getRemainingField = () => screen.getByLabelText('Left before it arrived');

async function openSheet(deliveryFields, now = '2027-03-11T18:00') {
  const app = await renderApp({
    ...createDeliveryRows({ levels: { '2027-03-01': 22 }, ...deliveryFields }),
    now,
  });
  await pressButton('Box arrived');
  return app;
}

describe('Box arrived', () => {
  it('prefills today and the estimate, and shows the sum', async () => {
    await openSheet();

    expect(getButton('Arrived on: Today')).toBeOnTheScreen();
    expect(getRemainingField()).toHaveDisplayValue('12');
    expect(screen.getByText('12 left + 30 new = 42, more than one box')).toBeOnTheScreen();
  });

  it('adds one box and advances both dates once, also on a double tap', async () => {
    const { api } = await openSheet();

    await doublePressButton('Confirm');

    expect(screen.getByText('About 42 pods left')).toBeOnTheScreen();
    expect(screen.getByText('Arrival logged. Next box: Apr 10')).toBeOnTheScreen();
    expect(api.listRows('deliveries')).toMatchObject([
      { nextProcessDate: '2027-04-07', nextArrivalDate: '2027-04-10' },
    ]);
  });

  it('adds the box to a reading of the same day', async () => {
    await openSheet({ levels: { '2027-03-11': 12 } });

    await pressButton('Confirm');

    expect(screen.getByText('About 42 pods left')).toBeOnTheScreen();
  });

  it('starts with exactly one box when nothing was left', async () => {
    await openSheet();

    await pressButton('Nothing was left');
    await pressButton('Confirm');

    expect(screen.getByText('About 30 pods left')).toBeOnTheScreen();
  });

  it('dates an overdue box as scheduled, and counts the use since', async () => {
    await openSheet(
      { levels: { '2027-02-20': 5 }, nextProcessDate: '2027-02-26', nextArrivalDate: '2027-03-01' },
      '2027-03-05T08:00',
    );

    await pressButton('Confirm');

    expect(screen.getByText('About 26 pods left')).toBeOnTheScreen();
    expect(screen.getByText('Runs out Mar 31')).toBeOnTheScreen();
  });

  it('prefills the estimate of a picked date', async () => {
    await openSheet();

    await pickDate('Arrived on', '2027-03-09');

    expect(getRemainingField()).toHaveDisplayValue('14');
  });

  it('keeps a typed amount when a date is picked', async () => {
    await openSheet();
    await fillFields({ 'Left before it arrived': '7' });

    await pickDate('Arrived on', '2027-03-09');

    expect(getRemainingField()).toHaveDisplayValue('7');
  });

  it('refuses an invalid amount beside the field, and shows no new level', async () => {
    await openSheet();

    await fillFields({ 'Left before it arrived': 'abc' });
    await pressButton('Confirm');

    expect(getFieldError('Left before it arrived')).toHaveTextContent(
      'Enter the amount left as a number, 0 or more.',
    );
    expect(screen.queryByText(/one (full )?box/)).toBeNull();
  });

  it('closes when another device logs the same box', async () => {
    const app = await openSheet();

    await syncRemoteEdit(app, { nextProcessDate: '2027-04-07', nextArrivalDate: '2027-04-10' });

    expect(queryButton('Confirm')).toBeNull();
    expect(screen.getByText('This box was just changed on another device.')).toBeOnTheScreen();
  });

  it('follows a package size that another device changes', async () => {
    const app = await openSheet();

    await syncRemoteEdit(app, { packageQty: 60 });

    expect(screen.getByText('12 left + 60 new = 72, more than one box')).toBeOnTheScreen();
  });
});

describe('the learned usage rate', () => {
  const FITTED_LEVELS = { '2027-03-01': 30, '2027-03-08': 16 };

  it('is saved for the next box by default', async () => {
    const { api } = await openSheet({ levels: FITTED_LEVELS });

    await pressButton('Confirm');

    expect(api.listRows('deliveries')).toMatchObject([{ assumedDailyUse: 2 }]);
  });

  it('is not saved when its switch is off', async () => {
    const { api } = await openSheet({ levels: FITTED_LEVELS });

    await toggleSwitch('Remember my usage rate');
    await pressButton('Confirm');

    expect(api.listRows('deliveries')).toMatchObject([
      { assumedDailyUse: null, nextArrivalDate: '2027-04-10' },
    ]);
  });

  it('is not offered for readings over less than 7 days', async () => {
    await openSheet({ levels: { '2027-03-01': 30, '2027-03-07': 18 } });

    expect(screen.queryByRole('switch')).toBeNull();
  });
});

describe('Not yet', () => {
  it('moves only the arrival date', async () => {
    const { api } = await renderApp({ now: '2027-03-12T08:00' });

    await pressButton('Not yet');
    await pickDate('New arrival date', '2027-03-15');
    await pressButton('Save');

    expect(screen.getByText('On its way')).toBeOnTheScreen();
    expect(api.listRows('deliveries')).toMatchObject([
      { nextProcessDate: '2027-03-08', nextArrivalDate: '2027-03-15' },
    ]);
  });
});
