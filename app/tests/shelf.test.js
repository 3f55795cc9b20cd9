import { screen } from '@testing-library/react-native';
import { getButton, getHeading, listTexts } from './support/queries';
import { renderApp } from './support/renderApp';
import { createNamedRows } from './support/screenFixtures';
import { fillFields, openDelivery, openTab, pressBack, pressButton } from './support/userActions';

it('sorts the deliveries by name', async () => {
  await renderApp(createNamedRows(['Soap', 'beans', 'Coffee']));

  await openTab('Shelf');

  expect(listTexts(/^(Soap|beans|Coffee)$/)).toEqual(['beans', 'Coffee', 'Soap']);
});

it('reads a row as its arrival, status, slack and run-out date', async () => {
  await renderApp();

  await openTab('Shelf');

  expect(getButton(/^Coffee/)).toHaveAccessibleName(
    'Coffee Arrives Mar 11 Early 20 days to spare Runs out Mar 31',
  );
});

it('shows a reading that was recorded on the opened delivery', async () => {
  await renderApp();
  await openTab('Shelf');
  await openDelivery();

  await pressButton('Record level');
  await fillFields({ 'Amount left': '9' });
  await pressButton('Confirm');
  await pressBack();

  expect(getButton(/^Coffee/)).toHaveAccessibleName(
    'Coffee Arrives Mar 11 Short 1 day short Runs out Mar 10',
  );
});

it('opens an empty editor from the add button', async () => {
  await renderApp();
  await openTab('Shelf');

  await pressButton('Add delivery');

  expect(screen.getByLabelText('Name')).toHaveProp('value', '');
});

it('says what to do when it is empty', async () => {
  await renderApp({ deliveries: [], readings: [] });

  await openTab('Shelf');

  expect(getHeading('Your shelf is empty')).toBeOnTheScreen();
  expect(getButton('Add your first delivery')).toBeOnTheScreen();
});
