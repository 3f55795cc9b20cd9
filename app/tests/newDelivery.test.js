import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { createDeliveries } from './support/accountFixtures';
import { syncRemoteChange } from './support/deviceEvents';
import { getButton, getFieldError, getTimeline } from './support/queries';
import { renderApp } from './support/renderApp';
import { REQUIRED_FIELDS } from './support/screenFixtures';
import {
  doublePressButton,
  fillFields,
  fillNewDelivery,
  pickDate,
  pressButton,
  selectOption,
} from './support/userActions';

const ENGLISH_LOCALE = { languageTag: 'en-US', decimalSeparator: '.', currencyCode: 'USD' };
const GERMAN_LOCALE = { languageTag: 'de-DE', decimalSeparator: ',', currencyCode: 'EUR' };

async function openEditor(deviceOverrides) {
  const app = await renderApp({ deliveries: [], readings: [] }, deviceOverrides);
  await pressButton('Add your first delivery');
  return app;
}

async function saveDelivery(textByLabel, processDate) {
  await fillNewDelivery(textByLabel, processDate);
  await pressButton('Save');
}

describe('saving', () => {
  it('stores the delivery with its first reading, and opens its verdict', async () => {
    const { api } = await openEditor();

    await saveDelivery({ 'Amount left now': '24', 'Daily use (optional)': '1' });

    expect(api.listRows('deliveries')).toMatchObject([
      {
        name: 'Tea',
        unitLabel: 'bags',
        packageQty: 30,
        intervalDays: 30,
        nextProcessDate: '2027-03-08',
        nextArrivalDate: '2027-03-11',
        pricePerBox: 25,
        currency: 'USD',
        assumedDailyUse: 1,
      },
    ]);
    expect(api.listRows('readings')).toMatchObject([{ remaining: 24 }]);
    expect(screen.getByText('Push back by 12 days')).toBeOnTheScreen();
  });

  it('saves once on a double tap', async () => {
    const { api } = await openEditor();
    await fillNewDelivery();

    await doublePressButton('Save');

    expect(api.listRows('deliveries')).toHaveLength(1);
  });

  it('warns of a level above one box, and saves it', async () => {
    const { api } = await openEditor();

    await fillNewDelivery({ 'Amount left now': '45' });
    expect(screen.getByText('That’s more than one box (30 bags).')).toBeOnTheScreen();
    await pressButton('Save');

    expect(api.listRows('readings')).toMatchObject([{ remaining: 45 }]);
  });

  it('keeps the form when another device has reached the free limit meanwhile', async () => {
    const app = await openEditor();
    for (const payload of createDeliveries(3)) {
      await syncRemoteChange(app, { table: 'deliveries', payload });
    }

    await saveDelivery();

    expect(screen.getByText(/^The free plan covers 3 deliveries/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Tea');
  });
});

describe('invalid input', () => {
  it.each([
    ['Name', '   ', 'Enter a name, like Coffee.'],
    ['Name', 'x'.repeat(41), 'Enter at most 40 characters.'],
    ['Unit', 'x'.repeat(13), 'Enter at most 12 characters.'],
    ['Amount in a box', '0', 'Enter a number above 0.'],
    ['Amount in a box', '1.2.3', 'Enter a number above 0.'],
    ['Amount in a box', '99999999999', 'Enter 1,000,000 or less.'],
    ['Amount left now', '-1', 'Enter the amount left as a number, 0 or more.'],
    ['Daily use (optional)', 'abc', 'Enter a number above 0, or leave it empty.'],
    ['A box every', '1.5', 'Enter a whole number from 1 to 365.'],
    ['Price per box', '1e400', 'Enter the price as a number, 0 or more.'],
    ['Currency', '$', 'Enter a 3-letter code, like USD.'],
    [
      'Subscription page (optional)',
      'http://example.com',
      'Enter a secure link, like https://example.com/account.',
    ],
  ])('keeps %s "%s" and says beside it what to enter', async (label, text, expectedMessage) => {
    const { api } = await openEditor();

    await saveDelivery({ [label]: text });

    expect(getFieldError(label)).toHaveTextContent(expectedMessage);
    expect(screen.getByLabelText(label)).toHaveProp('value', text);
    expect(api.listRows('deliveries')).toEqual([]);
  });

  it('refuses an arrival before the order date', async () => {
    await openEditor();
    await pickDate('Next arrival date', '2027-03-05');

    await saveDelivery();

    expect(getFieldError('Next arrival date')).toHaveTextContent(
      'Choose the order date or a later day.',
    );
  });

  it('asks for the order date instead of inventing one', async () => {
    await openEditor();
    await fillFields(REQUIRED_FIELDS);

    await pressButton('Save');

    expect(getFieldError('Next order date')).toHaveTextContent(
      'Choose the date of the next order.',
    );
  });

  it.each([
    ['Amount in a box', '1000 g'],
    ['Price per box', '$24.90'],
    ['A box every', '30 days'],
  ])('names the cause when %s is typed as "%s"', async (label, text) => {
    await openEditor();

    await saveDelivery({ [label]: text });

    expect(getFieldError(label)).toHaveTextContent(
      'Enter only the number, with no unit or symbol.',
    );
  });

  it('counts the invalid fields beside Save', async () => {
    await openEditor();

    await pressButton('Save');

    expect(screen.getByText('7 fields to fix above.')).toBeOnTheScreen();
  });

  it('saves everything that was typed once the invalid field is corrected', async () => {
    const { api } = await openEditor();
    await saveDelivery({ 'Price per box': 'abc' });

    await fillFields({ 'Price per box': '9' });
    await pressButton('Save');

    expect(api.listRows('deliveries')).toMatchObject([
      { name: 'Tea', unitLabel: 'bags', packageQty: 30, pricePerBox: 9 },
    ]);
  });
});

describe('numbers', () => {
  it.each([
    { locale: ENGLISH_LOCALE, groupedText: '10,000' },
    { locale: GERMAN_LOCALE, groupedText: '10.000' },
  ])('reads decimal and grouping marks in $locale.languageTag', async ({ locale, groupedText }) => {
    const { api } = await openEditor({ locale });

    await saveDelivery({
      'Daily use (optional)': '1,5',
      'Price per box': '1.5',
      'Amount in a box': groupedText,
      'Amount left now': '10.000,00',
    });

    expect(api.listRows('deliveries')).toMatchObject([
      { assumedDailyUse: 1.5, pricePerBox: 1.5, packageQty: 10000 },
    ]);
    expect(api.listRows('readings')).toMatchObject([{ remaining: 10000 }]);
  });

  it('starts with the currency of the device', async () => {
    await openEditor({ locale: GERMAN_LOCALE });

    expect(screen.getByLabelText('Currency')).toHaveDisplayValue('EUR');
  });

  it('finds 3 days of supply in 0.3 at 0.1 a day', async () => {
    await openEditor();

    await saveDelivery({ 'Amount left now': '0.3', 'Daily use (optional)': '0.1' }, '2027-03-01');

    expect(getTimeline()).toHaveAccessibleName('Timeline. Runs out Mar 4. Arrives Mar 4');
    expect(screen.getByText('Tight')).toBeOnTheScreen();
  });
});

describe('shortcuts', () => {
  it('fills in the name and the unit from the last preset chosen', async () => {
    await openEditor();

    await selectOption('Coffee');
    await selectOption('Pet food');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Pet food');
    expect(screen.getByLabelText('Unit')).toHaveDisplayValue('kg');
  });

  it('keeps a typed name and unit when a preset is chosen', async () => {
    const { api } = await openEditor();
    await fillNewDelivery();

    await selectOption('Coffee');
    await pressButton('Save');

    expect(api.listRows('deliveries')).toMatchObject([
      { name: 'Tea', unitLabel: 'bags', category: 'coffee' },
    ]);
  });

  it('derives the daily use from the days that one box lasts', async () => {
    await openEditor();
    await selectOption('Days per box');

    await saveDelivery({ 'One box lasts me (optional)': '15' });

    expect(screen.getByText('2 bags a day')).toBeOnTheScreen();
  });
});

describe('the schedule', () => {
  it.each([
    ['Weeks', '2', '30 bags every 2 weeks'],
    ['Months', '1', '30 bags every month'],
  ])('takes an interval in %s', async (unit, count, expectedText) => {
    await openEditor();
    await selectOption(unit);

    await saveDelivery({ 'A box every': count });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('turns 30 days into 1 month', async () => {
    await openEditor();

    await selectOption('Months');

    expect(screen.getByLabelText('A box every')).toHaveDisplayValue('1');
  });

  it('keeps a typed count when the interval unit changes', async () => {
    await openEditor();
    await fillFields({ 'A box every': '30' });

    await selectOption('Weeks');

    expect(screen.getByLabelText('A box every')).toHaveDisplayValue('30');
  });

  it('takes the suggested order date only from a calendar that shows it as chosen', async () => {
    await openEditor();

    await pressButton(/^Next order date/);

    const expectedText = Platform.select({ ios: 'Mon, Mar 8', android: 'Choose a date' });
    expect(getButton(`Next order date: ${expectedText}`)).toBeOnTheScreen();
  });

  it('moves the arrival with the order date', async () => {
    await openEditor();

    await pickDate('Next order date', '2027-03-20');

    expect(getButton('Next arrival date: Tue, Mar 23')).toBeOnTheScreen();
  });

  it('keeps an arrival date that the user has chosen', async () => {
    await openEditor();
    await pickDate('Next arrival date', '2027-03-25');

    await pickDate('Next order date', '2027-03-20');

    expect(getButton('Next arrival date: Thu, Mar 25')).toBeOnTheScreen();
  });
});
