import { screen } from '@testing-library/react-native';
import { AccessibilityInfo, useColorScheme } from 'react-native';
import { createLedgerEntry } from './factories';
import { getButton, getHeading } from './support/queries';
import { renderApp } from './support/renderApp';
import { openTab, pressButton, recordLevel } from './support/userActions';

const listControls = () => screen.container.queryAll((view) => view.props.onClick);

// Screens that are behind the open one stay mounted, so each case also covers its route.
it.each([
  { screens: 'sign-in and sign-up', isSignedIn: false, labels: ['Create an account'] },
  { screens: 'Today, the detail and the editor', labels: [/^Coffee/, 'Edit'] },
  { screens: 'the Shelf and the dial', tab: 'Shelf', labels: [/^Coffee/, 'Record level'] },
  { screens: 'the Ledger and the Paywall', tab: 'Ledger', labels: [/^Pile-up/] },
  { screens: 'Settings and a dialog', tab: 'Settings', labels: ['Sign out'] },
])('gives each control of $screens a role and a name', async ({ isSignedIn, tab, labels }) => {
  await renderApp({ isSignedIn, ledgerEntries: [createLedgerEntry()] });
  if (tab) await openTab(tab);
  for (const label of labels) await pressButton(label);

  const namedControls = screen.getAllByRole(/^(button|link|radio|switch|tab)$/, {
    name: /\S/,
    includeHiddenElements: true,
  });

  expect(listControls().filter((control) => !namedControls.includes(control))).toEqual([]);
});

it('gives an icon button a target of 48 by 48', async () => {
  await renderApp();

  await pressButton('Record level for Coffee');

  expect(getButton('Close')).toHaveStyle({ minWidth: 48, minHeight: 48 });
});

it('has a screen reader announce the error of a field', async () => {
  await renderApp();

  await recordLevel('abc');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'Enter the amount left as a number, 0 or more.',
  );
});

it('has a screen reader announce the new value of a stepper', async () => {
  await renderApp();
  await openTab('Settings');

  await pressButton('Increase safety buffer');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('safety buffer: 3');
});

describe('the dark setting of the system', () => {
  afterEach(() => {
    useColorScheme.mockReturnValue('light');
  });

  it('makes the text light', async () => {
    useColorScheme.mockReturnValue('dark');

    await renderApp();

    expect(getHeading('Today')).toHaveStyle({ color: '#F3F4F6' });
  });
});
