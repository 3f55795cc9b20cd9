import { screen } from '@testing-library/react-native';
import { toInstant } from './factories';
import { syncRemoteEdit } from './support/deviceEvents';
import {
  getButton,
  getFieldError,
  getHeading,
  getTimeline,
  listTexts,
  queryButton,
} from './support/queries';
import { renderApp } from './support/renderApp';
import { createDeliveryRows } from './support/screenFixtures';
import {
  doublePressButton,
  fillFields,
  openDelivery,
  pickDate,
  pressButton,
  recordSkip,
  selectOption,
} from './support/userActions';

const SHORT_ROWS = createDeliveryRows({ levels: { '2027-03-01': 9 } });

describe('I deferred', () => {
  async function openSheet(options) {
    const app = await renderApp(options);
    await pressButton('I deferred');
    return app;
  }

  it('names the box, and prefills the days to push it back', async () => {
    await openSheet();

    expect(screen.getByText('Coffee: the box due Mar 11')).toBeOnTheScreen();
    expect(screen.getByLabelText('Days deferred')).toHaveDisplayValue('18');
    expect(getButton('New arrival date: Mon, Mar 29')).toBeOnTheScreen();
  });

  it('makes the delivery OK with the prefilled days', async () => {
    const { api } = await openSheet();

    await pressButton('Save');

    expect(getButton(/^Coffee/)).toHaveAccessibleName(/OK No change needed 2 days to spare/);
    expect(api.listRows('deliveries')).toMatchObject([
      { nextProcessDate: '2027-03-26', nextArrivalDate: '2027-03-29' },
    ]);
  });

  it('writes one ledger entry on a double tap', async () => {
    const { api } = await openSheet();

    await doublePressButton('Save');

    expect(api.listRows('ledgerEntries')).toMatchObject([
      { kind: 'defer', daysDeferred: 18, valueSaved: 15 },
    ]);
  });

  it('previews the dates and the verdict for the typed days', async () => {
    await openSheet();

    await fillFields({ 'Days deferred': '23' });

    expect(getButton('New arrival date: Sat, Apr 3')).toBeOnTheScreen();
    expect(screen.getByText('Order date Wed, Mar 31')).toBeOnTheScreen();
    expect(screen.getByText('Runs out 3 days before arrival')).toBeOnTheScreen();
  });

  it('sets the days from a picked date', async () => {
    await openSheet();

    await pickDate('New arrival date', '2027-03-16');

    expect(screen.getByLabelText('Days deferred')).toHaveDisplayValue('5');
  });

  it('refuses 0 days beside the field', async () => {
    const { api } = await openSheet();

    await fillFields({ 'Days deferred': '0' });
    await pressButton('Save');

    expect(getFieldError('Days deferred')).toHaveTextContent('Enter a whole number from 1 to 365.');
    expect(api.listRows('ledgerEntries')).toEqual([]);
  });

  it('can be changed to a skip', async () => {
    const { api } = await openSheet();

    await selectOption('Skipped');
    await pressButton('Save');

    expect(screen.getByText('Skipped. Next box: Apr 10')).toBeOnTheScreen();
    expect(api.listRows('ledgerEntries')).toMatchObject([{ kind: 'skip', valueSaved: 25 }]);
  });

  it('closes when another device moves the same box', async () => {
    const app = await openSheet();

    await syncRemoteEdit(app, { nextProcessDate: '2027-03-18', nextArrivalDate: '2027-03-21' });

    expect(queryButton('Save')).toBeNull();
    expect(screen.getByText('This box was just changed on another device.')).toBeOnTheScreen();
  });
});

describe('I skipped', () => {
  it('returns a monthly order to the 31st after February', async () => {
    await renderApp({
      ...createDeliveryRows({
        levels: { '2027-01-20': 30 },
        intervalMonths: 1,
        anchorDay: 31,
        nextProcessDate: '2027-01-31',
        nextArrivalDate: '2027-02-03',
      }),
      now: '2027-01-20T09:00',
    });
    await openDelivery();

    const orderDateTexts = [];
    for (let skipCount = 0; skipCount < 3; skipCount += 1) {
      await recordSkip();
      orderDateTexts.push(...listTexts(/^Order date/));
    }

    expect(orderDateTexts).toEqual([
      'Order date Sun, Feb 28',
      'Order date Wed, Mar 31',
      'Order date Fri, Apr 30',
    ]);
  });
});

describe('I moved it earlier', () => {
  it('moves both dates by the advised days, with no ledger entry', async () => {
    const { api } = await renderApp(SHORT_ROWS);

    await pressButton('I moved it earlier');
    await pressButton('Save');

    expect(api.listRows('deliveries')).toMatchObject([
      { nextProcessDate: '2027-03-05', nextArrivalDate: '2027-03-08' },
    ]);
    expect(api.listRows('ledgerEntries')).toEqual([]);
  });

  it('is not offered for an early box', async () => {
    await renderApp();

    await openDelivery();

    expect(queryButton('I moved it earlier')).toBeNull();
  });
});

describe('Keep this box', () => {
  it('answers Decide now, with no ledger entry', async () => {
    const { api } = await renderApp({ now: '2027-03-07T08:00' });

    await pressButton('Keep this box');

    expect(screen.getByText('Keeping this box')).toBeOnTheScreen();
    expect(screen.getByText('Nothing needs a decision')).toBeOnTheScreen();
    expect(api.listRows('ledgerEntries')).toEqual([]);
  });
});

describe('pausing', () => {
  const PAUSED_ROWS = createDeliveryRows({ pausedAt: toInstant('2027-03-01T07:00') });

  async function pauseDelivery() {
    const app = await renderApp();
    await openDelivery();
    await pressButton('I paused it');
    return app;
  }

  it('replaces the verdict with the run-out date', async () => {
    await pauseDelivery();

    expect(screen.queryByText('Push back by 18 days')).toBeNull();
    expect(screen.getByText('Your supply runs out on Wed, Mar 31.')).toBeOnTheScreen();
    expect(getTimeline()).toHaveAccessibleName('Timeline. Runs out Mar 31');
  });

  it('replaces the reminder with one to resume', async () => {
    const { device } = await pauseDelivery();

    expect(await device.notifier.listPending()).toMatchObject([
      { title: 'Coffee: time to resume' },
    ]);
  });

  it('resumes on dates that fit the supply', async () => {
    const { api } = await renderApp(PAUSED_ROWS);

    await pressButton('Resume');
    expect(getHeading('When is the next box?')).toBeOnTheScreen();
    await pressButton('Resume');

    expect(api.listRows('deliveries')).toMatchObject([
      { pausedAt: null, nextProcessDate: '2027-03-26', nextArrivalDate: '2027-03-29' },
    ]);
  });

  it('refuses to resume with an arrival before the order date', async () => {
    await renderApp(PAUSED_ROWS);
    await pressButton('Resume');

    await pickDate('Next arrival date', '2027-03-20');
    await pressButton('Resume');

    expect(getFieldError('Next arrival date')).toHaveTextContent(
      'Choose the order date or a later day.',
    );
  });
});

describe('a skip of a late box', () => {
  async function openSkipSheet(intervalDays) {
    const lateBox = { intervalDays, nextArrivalDate: '2027-03-19', scheduledTransitDays: 3 };
    const app = await renderApp({ ...createDeliveryRows(lateBox), now: '2027-03-20T08:00' });
    await pressButton('I skipped');
    return app;
  }

  it('previews the order date of the plan’s next box', async () => {
    await openSkipSheet(30);

    expect(screen.getByText('Order date Wed, Apr 7')).toBeOnTheScreen();
  });

  it('saves its prefilled date when the box is more than an interval late', async () => {
    const { api } = await openSkipSheet(7);

    await pressButton('Save');

    expect(api.listRows('deliveries')).toMatchObject([
      { nextProcessDate: '2027-03-15', nextArrivalDate: '2027-03-18' },
    ]);
  });
});
