import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { toInstant } from './factories';
import { syncRemoteDelete } from './support/deviceEvents';
import { getButton, getTimeline, queryButton } from './support/queries';
import { advanceTime, renderApp } from './support/renderApp';
import { createDeliveryRows } from './support/screenFixtures';
import { openDelivery, pressButton, recordLevel } from './support/userActions';

/** Returns the account's rows without the fields that every write sets. */
function readAccount(api) {
  return {
    deliveries: api.listRows('deliveries').map(({ updatedAt, status, ...fields }) => fields),
    readings: api.listRows('readings'),
    ledgerEntries: api.listRows('ledgerEntries'),
  };
}

it.each([
  { labels: ['Record level', 'Confirm'] },
  { labels: ['Box arrived', 'Confirm'], levels: { '2027-02-20': 30, '2027-03-01': 12 } },
  { labels: ['I skipped', 'Save'] },
  { labels: ['I deferred', 'Save'], intervalMonths: 1, anchorDay: 8 },
  { labels: ['I moved it earlier', 'Save'], levels: { '2027-03-01': 9 } },
  { labels: ['Not yet', 'Save'], nextProcessDate: '2027-02-24', nextArrivalDate: '2027-02-27' },
  { labels: ['Keep this box'] },
  { labels: ['I paused it'] },
  { labels: ['Resume', 'Resume'], pausedAt: toInstant('2027-02-20T08:00') },
])('restores the account after $labels.0 has synced', async ({ labels, ...deliveryFields }) => {
  const { api } = await renderApp(createDeliveryRows(deliveryFields));
  const accountBefore = readAccount(api);
  await openDelivery();
  for (const label of labels) await pressButton(label);
  expect(readAccount(api)).not.toEqual(accountBefore);

  await pressButton('Undo');

  expect(readAccount(api)).toEqual(accountBefore);
});

it('shows the level and the dates from before an arrival, while offline', async () => {
  const { api } = await renderApp({
    ...createDeliveryRows({ levels: { '2027-03-01': 22 } }),
    now: '2027-03-11T18:00',
  });
  api.setOffline(true);
  await pressButton('Box arrived');
  await pressButton('Confirm');

  await pressButton('Undo');

  expect(screen.getByText('About 12 pods left')).toBeOnTheScreen();
  expect(getTimeline()).toHaveAccessibleName('Timeline. Runs out Mar 23. Arrives today');
});

it('reverts only the last action, and only once', async () => {
  await renderApp();
  await recordLevel('25');
  await recordLevel('20');

  await pressButton('Undo');

  expect(screen.getByText('About 25 pods left')).toBeOnTheScreen();
  expect(queryButton('Undo')).toBeNull();
});

it('is offered for 8 seconds', async () => {
  await renderApp();
  await recordLevel('25');

  await advanceTime(7000);
  expect(getButton('Undo')).toBeOnTheScreen();

  await advanceTime(1000);
  expect(queryButton('Undo')).toBeNull();
});

it('has a screen reader announce what can be undone', async () => {
  await renderApp();

  await recordLevel('1');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Recorded 1 pod.');
});

it('says when the delivery has been deleted on another device', async () => {
  const app = await renderApp();
  await recordLevel('25');
  await syncRemoteDelete(app);

  await pressButton('Undo');

  expect(screen.getByText('This delivery has been deleted.')).toBeOnTheScreen();
});
