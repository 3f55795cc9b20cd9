import { screen } from '@testing-library/react-native';
import DeliveryOverview from '../src/components/delivery/DeliveryOverview';
import { createPaidUser } from './factories';
import { renderApp } from './support/renderApp';
import { createNamedRows } from './support/screenFixtures';
import { dragDial, pressButton, recordLevel } from './support/userActions';

const mockHandleScreenCommit = jest.fn();

// Each Today card renders one DeliveryOverview, which is not memoised.
jest.mock('../src/components/delivery/DeliveryOverview', () =>
  jest.fn(jest.requireActual('../src/components/delivery/DeliveryOverview').default),
);

// The stack holds every screen, and no sheet.
jest.mock('../src/navigation/StackNavigator', () => {
  const { Profiler } = require('react');
  const StackNavigator = jest.requireActual('../src/navigation/StackNavigator').default;
  return function ProfiledStackNavigator(props) {
    return (
      <Profiler id="screens" onRender={mockHandleScreenCommit}>
        <StackNavigator {...props} />
      </Profiler>
    );
  };
});

const listRenderedCardNames = () =>
  DeliveryOverview.mock.calls.map(([{ summary }]) => summary.delivery.name);

function renderTodayCards() {
  return renderApp({
    user: createPaidUser(),
    ...createNamedRows(['Coffee', 'Oats', 'Razors', 'Soap', 'Tea']),
  });
}

it('renders one card, once, after an offline reading', async () => {
  const { api } = await renderTodayCards();
  api.setOffline(true);
  DeliveryOverview.mockClear();

  await recordLevel('25', 'Oats');

  expect(listRenderedCardNames()).toEqual(['Oats']);
});

it.each([
  ['keeps its position', '25'],
  ['moves to the end', '12'],
])(
  'renders one card, once, when a reading syncs and its card %s',
  async (_description, amountText) => {
    const { api } = await renderTodayCards();
    DeliveryOverview.mockClear();

    await recordLevel(amountText, 'Oats');

    expect(api.listRows('readings')).toHaveLength(6);
    expect(listRenderedCardNames()).toEqual(['Oats']);
  },
);

it('renders nothing outside the sheet during a drag of the dial', async () => {
  await renderTodayCards();
  await pressButton('Record level for Oats');
  expect(mockHandleScreenCommit).toHaveBeenCalled();
  mockHandleScreenCommit.mockClear();

  await dragDial([180, 150, 120, 90]);

  expect(screen.getByLabelText('Amount left')).toHaveDisplayValue('15');
  expect(mockHandleScreenCommit).toHaveBeenCalledTimes(0);
});
