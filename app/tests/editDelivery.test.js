import { screen } from '@testing-library/react-native';
import { listNotificationTimes, syncRemoteDelete, syncRemoteEdit } from './support/deviceEvents';
import { getButton, getFieldError, getHeading } from './support/queries';
import { renderApp } from './support/renderApp';
import { createDeliveryRows } from './support/screenFixtures';
import {
  fillFields,
  openDelivery,
  pickDate,
  pressBack,
  pressButton,
  pressLink,
  selectOption,
} from './support/userActions';

async function openEditor(deliveryFields) {
  const app = await renderApp(createDeliveryRows(deliveryFields));
  await openDelivery();
  await pressButton('Edit');
  return app;
}

describe('saving', () => {
  it('returns to the delivery, which shows the change', async () => {
    await openEditor();

    await fillFields({ 'Daily use (optional)': '2' });
    await pressButton('Save');

    expect(screen.getByText('Push back by 3 days')).toBeOnTheScreen();
  });

  it('leaves one reminder after the order date has moved', async () => {
    const app = await openEditor({ nextProcessDate: '2027-03-10' });

    await pickDate('Next order date', '2027-03-17');
    await pressButton('Save');

    expect(await listNotificationTimes(app)).toEqual([new Date('2027-03-15T09:00')]);
  });

  it('keeps the daily use after a look at Days per box', async () => {
    const { api } = await openEditor({ assumedDailyUse: 2 });

    await selectOption('Days per box');
    await selectOption('Use per day');
    await pressButton('Save');

    expect(api.listRows('deliveries')).toMatchObject([{ assumedDailyUse: 2 }]);
  });

  it('opens a retailer link that was typed without its scheme', async () => {
    const { device } = await openEditor();
    await fillFields({ 'Subscription page (optional)': 'shop.example.com/account' });
    await pressButton('Save');

    await pressLink('Open subscription page');

    expect(device.links.openedUrls).toEqual(['https://shop.example.com/account']);
  });
});

describe('a new unit', () => {
  it('asks again for the level and the daily use', async () => {
    await openEditor({ assumedDailyUse: 2 });

    await fillFields({ Unit: 'g' });
    await pressButton('Save');

    expect(getFieldError('Amount left now')).toHaveTextContent(
      'Enter the amount left as a number, 0 or more.',
    );
    expect(screen.getByLabelText('Daily use (optional)')).toHaveProp('value', '');
  });

  it('restarts the fit at the new level', async () => {
    await openEditor({ levels: { '2027-02-20': 30, '2027-02-28': 22 } });

    await fillFields({ Unit: 'g', 'Amount in a box': '600', 'Amount left now': '400' });
    await pressButton('Save');

    expect(screen.getByText('About 400 g left')).toBeOnTheScreen();
    expect(screen.getByText('20 g a day')).toBeOnTheScreen();
    expect(screen.getByText('Confidence: assumed')).toBeOnTheScreen();
  });

  it('does not relabel the earlier readings', async () => {
    await openEditor({ levels: { '2027-02-28': 22 } });

    await fillFields({ Unit: 'g', 'Amount left now': '400' });
    await pressButton('Save');

    expect(screen.getByText('22 old units')).toBeOnTheScreen();
  });

  it('restores the daily use when the old unit is typed again', async () => {
    await openEditor({ assumedDailyUse: 2 });

    await fillFields({ Unit: 'pod' });
    await fillFields({ Unit: 'pods' });

    expect(screen.getByLabelText('Daily use (optional)')).toHaveDisplayValue('2');
    expect(screen.queryByLabelText('Amount left now')).toBeNull();
  });

  it('drops the error of the level when the old unit is typed again', async () => {
    await openEditor();
    await fillFields({ Unit: 'g' });
    await pressButton('Save');

    await fillFields({ Unit: 'pods' });

    expect(screen.queryByText(/to fix above/)).toBeNull();
  });
});

describe('leaving', () => {
  it('does not ask when nothing has changed', async () => {
    await openEditor();

    await pressBack();

    expect(getButton('Show working')).toBeOnTheScreen();
  });

  it('keeps the typed text on Keep editing', async () => {
    await openEditor();
    await fillFields({ Name: 'Espresso' });

    await pressBack();
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Espresso');
  });

  it('saves nothing on Discard', async () => {
    const { api } = await openEditor();
    await fillFields({ Name: 'Espresso' });

    await pressBack();
    await pressButton('Discard');

    expect(getButton('Show working')).toBeOnTheScreen();
    expect(api.listRows('deliveries')).toMatchObject([{ name: 'Coffee' }]);
  });
});

describe('deleting', () => {
  it('removes the delivery and its reminder, even from a changed form', async () => {
    const app = await openEditor();
    await fillFields({ Name: 'Espresso' });

    await pressButton('Delete delivery');
    await pressButton('Delete');

    expect(getButton('Add your first delivery')).toBeOnTheScreen();
    expect(app.api.listRows('deliveries')).toEqual([]);
    expect(await listNotificationTimes(app)).toEqual([]);
  });

  it('keeps the delivery on Cancel', async () => {
    const { api } = await openEditor();

    await pressButton('Delete delivery');
    await pressButton('Cancel');

    expect(api.listRows('deliveries')).toHaveLength(1);
  });
});

describe('a change from another device', () => {
  it('is saved together with the typed text', async () => {
    const app = await openEditor();
    await fillFields({ Name: 'Espresso' });

    await syncRemoteEdit(app, { pricePerBox: 40 });
    await pressButton('Save');

    expect(app.api.listRows('deliveries')).toMatchObject([{ name: 'Espresso', pricePerBox: 40 }]);
  });

  it('does not replace the typed text, also when it happens twice', async () => {
    const app = await openEditor();
    await fillFields({ Name: 'Espresso' });

    await syncRemoteEdit(app, { name: 'Decaf' });
    await syncRemoteEdit(app, { name: 'Mocha' });

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Espresso');
  });

  it('does not restore dates that the other device has advanced', async () => {
    const app = await openEditor();
    await fillFields({ Name: '' });
    await pressButton('Save');

    await syncRemoteEdit(app, { nextProcessDate: '2027-04-07', nextArrivalDate: '2027-04-10' });
    await fillFields({ Name: 'Espresso' });
    await pressButton('Save');

    expect(screen.getByText('Order date Wed, Apr 7')).toBeOnTheScreen();
  });

  it('keeps the error of an invalid field', async () => {
    const app = await openEditor();
    await fillFields({ Name: '' });
    await pressButton('Save');

    await syncRemoteEdit(app, { pricePerBox: 40 });

    expect(getFieldError('Name')).toHaveTextContent('Enter a name, like Coffee.');
  });

  it('leaves the discard confirmation in place', async () => {
    const app = await openEditor();
    await fillFields({ Name: 'Espresso' });
    await syncRemoteEdit(app, { pricePerBox: 40 });

    await pressBack();

    expect(getHeading('Discard your changes?')).toBeOnTheScreen();
  });

  it('replaces the form when it deletes the delivery', async () => {
    const app = await openEditor();
    await fillFields({ Name: 'Espresso' });

    await syncRemoteDelete(app);
    expect(getHeading('This delivery was deleted')).toBeOnTheScreen();
    await pressButton('Go back');

    expect(getHeading('Today')).toBeOnTheScreen();
  });
});

describe('a switch of mode', () => {
  it('keeps the daily use when it is shown as days per box', async () => {
    const { api } = await openEditor({ assumedDailyUse: 0.7 });

    await selectOption('Days per box');
    await pressButton('Save');

    expect(api.listRows('deliveries')).toMatchObject([{ assumedDailyUse: 0.7 }]);
  });

  it('converts the saved interval to the new unit', async () => {
    await openEditor({ intervalDays: 28 });

    await selectOption('Days');

    expect(screen.getByLabelText('A box every')).toHaveDisplayValue('28');
  });

  it.each([
    [{ 'Amount in a box': '60' }, '60'],
    [{ 'Daily use (optional)': '2' }, '15'],
  ])('derives the days per box after the edit %j', async (textByLabel, expectedText) => {
    await openEditor({ assumedDailyUse: 1 });
    await fillFields(textByLabel);

    await selectOption('Days per box');

    expect(screen.getByLabelText('One box lasts me (optional)')).toHaveDisplayValue(expectedText);
  });
});
