import { fireEvent, screen } from '@testing-library/react-native';
import { createDelivery, createReading, toInstant } from './factories';
import { reopenApp, syncRemoteDelete } from './support/deviceEvents';
import { getButton, getHeading, getTimeline } from './support/queries';
import { renderApp } from './support/renderApp';
import { createDeliveryRows } from './support/screenFixtures';
import {
  doublePressButton,
  dragDial,
  fillFields,
  pressButton,
  pressElement,
  recordLevel,
} from './support/userActions';

const getDial = () => screen.getByRole('adjustable', { name: 'Level' });
const getAmountField = () => screen.getByLabelText('Amount left');

// The default dial covers 60 pods, so one pod is 6 degrees.
async function openDial(options, deviceOverrides) {
  const app = await renderApp(options, deviceOverrides);
  await pressButton('Record level for Coffee');
  return app;
}

describe('setting the level', () => {
  it('saves a dragged level and updates the timeline', async () => {
    const { api } = await openDial();

    await dragDial([180, 150, 120, 90]);
    await pressButton('Confirm');

    expect(api.listRows('readings')[1]).toMatchObject({ remaining: 15, confirmedEstimate: false });
    expect(getTimeline()).toHaveAccessibleName('Timeline. Runs out Mar 16. Arrives Mar 11');
  });

  it.each([
    ['0', [180, 90, 10, 350, 330]],
    ['60', [180, 270, 350, 10, 30]],
  ])('stays at %s when dragged across the top', async (expectedText, angles) => {
    await openDial();

    await dragDial(angles);

    expect(getAmountField()).toHaveDisplayValue(expectedText);
  });

  it('ends where a quick drag ends, also back at its start', async () => {
    await openDial();

    await dragDial([180, 180, 192, 180]);

    expect(getAmountField()).toHaveDisplayValue('30');
  });

  it('ignores a touch that starts beside the number at the centre', async () => {
    await openDial();

    await dragDial([10, 10, 20], 40);

    expect(getAmountField()).toHaveDisplayValue('30');
  });

  it('plays one haptic tick for each step of a drag', async () => {
    const { device } = await openDial();
    const playTick = jest.spyOn(device.haptics, 'playTick');

    await dragDial([180, 180, 181, 186, 187, 192]);

    expect(playTick).toHaveBeenCalledTimes(2);
  });

  it.each([
    ['Less', 30, '29'],
    ['More', 2.5, '2.6'],
  ])('steps with %s in a package of %d', async (label, packageQty, expectedText) => {
    await openDial(createDeliveryRows({ packageQty, levels: { '2027-03-01': packageQty } }));

    await pressButton(label);

    expect(getAmountField()).toHaveDisplayValue(expectedText);
  });

  it.each([
    ['increment', '31 pods'],
    ['decrement', '29 pods'],
  ])('follows the %s action of a screen reader', async (actionName, expectedText) => {
    await openDial();

    await fireEvent(getDial(), 'accessibilityAction', { nativeEvent: { actionName } });

    expect(getDial()).toHaveAccessibilityValue({ text: expectedText });
  });

  it('keeps invalid text and says what to enter', async () => {
    const { api } = await renderApp();

    await recordLevel('1.2.3');

    expect(screen.getByRole('alert')).toHaveTextContent(/^Enter the amount left as a number/);
    expect(getAmountField()).toHaveDisplayValue('1.2.3');
    expect(api.listRows('readings')).toHaveLength(1);
  });

  it('warns above one box, and accepts the level on Confirm', async () => {
    await openDial();

    await fillFields({ 'Amount left': '32,5' });
    expect(screen.getByText('That’s more than one box (30 pods).')).toBeOnTheScreen();
    await pressButton('Confirm');

    expect(screen.getByText('About 32.5 pods left')).toBeOnTheScreen();
  });

  it('saves once on a double tap', async () => {
    const { api } = await openDial();

    await doublePressButton('Confirm');

    expect(api.listRows('readings')).toHaveLength(2);
  });

  it('ignores a tap on Confirm while the sheet slides away', async () => {
    const { api } = await openDial();
    const confirmButton = getButton('Confirm');
    await pressElement(confirmButton);

    await pressElement(confirmButton);

    expect(api.listRows('readings')).toHaveLength(2);
  });

  it('names the unit in the singular at 1', async () => {
    await openDial();

    await fillFields({ 'Amount left': '1' });

    expect(screen.getByText('pod left')).toBeOnTheScreen();
  });
});

describe('the estimate', () => {
  it('is saved unrounded when confirmed', async () => {
    const { api } = await openDial({
      ...createDeliveryRows({ assumedDailyUse: 0.03125 }),
      now: '2027-03-02T08:00',
    });
    expect(getAmountField()).toHaveDisplayValue('30');

    await pressButton('Confirm');

    expect(api.listRows('readings')[1]).toMatchObject({
      remaining: 29.96875,
      confirmedEstimate: true,
    });
  });

  it('counts a whole day from 23:50 to 00:10', async () => {
    await openDial({
      deliveries: [createDelivery({ assumedDailyUse: 2 })],
      readings: [createReading({ remaining: 20, takenAt: toInstant('2027-03-01T23:50') })],
      now: '2027-03-02T00:10',
    });

    expect(getAmountField()).toHaveDisplayValue('18');
  });

  it('is that of today when the dial was left open for days', async () => {
    const app = await openDial();

    await reopenApp(app, '2027-03-05T08:00');
    await pressButton('Confirm');

    expect(app.api.listRows('readings')[1]).toMatchObject({
      remaining: 26,
      confirmedEstimate: true,
    });
  });

  it('does not replace a level that the user has set', async () => {
    const app = await openDial();
    await fillFields({ 'Amount left': '12' });

    await reopenApp(app, '2027-03-02T08:00');
    await reopenApp(app, '2027-03-03T08:00');

    expect(getAmountField()).toHaveDisplayValue('12');
    expect(screen.getByText(/^The estimate is 28 pods/)).toBeOnTheScreen();
  });

  it('can be confirmed in a locale whose decimal mark is neither dot nor comma', async () => {
    const locale = { languageTag: 'ar-EG', decimalSeparator: '٫', currencyCode: 'EGP' };
    const { api } = await openDial(createDeliveryRows({ levels: { '2027-03-01': 2.5 } }), {
      locale,
    });

    await pressButton('Confirm');

    expect(api.listRows('readings')).toMatchObject([{ remaining: 2.5 }, { remaining: 2.5 }]);
  });

  it('gives way to one full box when there is no reading', async () => {
    const { api } = await openDial({ readings: [] });

    await pressButton('Confirm');

    expect(api.listRows('readings')).toMatchObject([{ remaining: 30, confirmedEstimate: false }]);
  });
});

describe('a level well above the estimate', () => {
  const OVERDUE_OPTIONS = {
    ...createDeliveryRows({ levels: { '2027-03-01': 14 } }),
    now: '2027-03-13T08:00',
  };

  it('is the arrival of a due box on Yes, and adds no package', async () => {
    const { api } = await renderApp(OVERDUE_OPTIONS);
    await recordLevel('29');
    expect(getHeading('Did the box arrive?')).toBeOnTheScreen();

    await doublePressButton('Yes, it arrived');

    expect(screen.getByText('About 29 pods left')).toBeOnTheScreen();
    expect(api.listRows('deliveries')).toMatchObject([
      { nextProcessDate: '2027-04-07', nextArrivalDate: '2027-04-10' },
    ]);
  });

  it('is a plain reading on No', async () => {
    await renderApp(OVERDUE_OPTIONS);
    await recordLevel('29');

    await pressButton('No, just save it');

    expect(screen.getByText('About 29 pods left')).toBeOnTheScreen();
    expect(screen.getByText('Did it arrive?')).toBeOnTheScreen();
  });

  it('can be changed instead of answering the question', async () => {
    const { api } = await renderApp();
    await recordLevel('300');

    await pressButton('Change the amount');

    expect(getAmountField()).toHaveDisplayValue('300');
    expect(api.listRows('readings')).toHaveLength(1);
  });

  it('restarts the fit and moves no date when the user added more', async () => {
    const { api } = await renderApp(createDeliveryRows({ levels: { '2027-02-27': 10 } }));
    await recordLevel('20');
    expect(getHeading('Did you add more?')).toBeOnTheScreen();

    await pressButton('Yes, I added more');

    expect(getTimeline()).toHaveAccessibleName('Timeline. Runs out Mar 21. Arrives Mar 11');
    expect(api.listRows('deliveries')[0].restockAt).toBe(api.listRows('readings')[1].takenAt);
  });
});

it('says that the delivery is gone when it was deleted on another device', async () => {
  const app = await openDial();
  await syncRemoteDelete(app);

  await pressButton('Confirm');

  expect(screen.getByText('This delivery has been deleted.')).toBeOnTheScreen();
});
