import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';
import { createDelivery } from './factories';
import { relaunchFromNotification } from './support/deviceEvents';
import {
  getButton,
  getHeading,
  listNativeViews,
  queryButton,
  queryHeading,
} from './support/queries';
import { advanceTime, renderApp, settleApp } from './support/renderApp';
import { openDelivery, pressBack, pressButton } from './support/userActions';

const ANIMATION_DURATION_MS = 1000;

const getSheet = () => screen.root.children.at(-1);
const queryMountedSheet = () =>
  screen.queryByText('How much is left?', { includeHiddenElements: true });

async function openSheet() {
  const app = await renderApp();
  await openDelivery();
  await pressButton('Record level');
  return app;
}

/** Reports the sizes that a phone would measure; the bottom sheet does not move without them. */
async function measureSheet() {
  const sheet = getSheet();
  const [container, ...parts] = sheet.queryAll((view) => view.props.onLayout);
  await settleApp(() => {
    container.props.onLayout({ nativeEvent: { layout: { height: 800 } } });
    parts.forEach((part) => part.props.onLayout({ nativeEvent: { layout: { height: 40 } } }));
    listNativeViews('RCTScrollView', sheet)[0].props.onContentSizeChange(390, 400);
  });
  await advanceTime(ANIMATION_DURATION_MS);
}

it('hides the screen behind it from a screen reader', async () => {
  await openSheet();

  expect(getHeading('How much is left?')).toBeOnTheScreen();
  expect(queryButton('Show working')).toBeNull();
});

it('has a screen reader announce its title', async () => {
  await openSheet();

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('How much is left?');
});

it('adds no adjustable control of its own for a screen reader', async () => {
  await openSheet();

  expect(screen.getByRole('adjustable')).toHaveAccessibleName('Level');
});

it('closes on the escape gesture of a screen reader', async () => {
  await openSheet();

  await fireEvent(getSheet(), 'accessibilityEscape');

  expect(queryHeading('How much is left?')).toBeNull();
});

it('slides away on Close and saves nothing', async () => {
  const { api } = await openSheet();
  await measureSheet();

  await pressButton('Close');
  await advanceTime(ANIMATION_DURATION_MS);

  expect(queryMountedSheet()).toBeNull();
  expect(api.listRows('readings')).toHaveLength(1);
});

it('does not stay on the screen when it is closed before it has opened', async () => {
  await openSheet();

  await pressButton('Close');
  await measureSheet();
  await advanceTime(ANIMATION_DURATION_MS);

  expect(queryMountedSheet()).toBeNull();
});

it('starts afresh when it is opened again during the closing animation', async () => {
  await openSheet();
  await measureSheet();
  await pressButton('Less');
  await pressButton('Close');

  await pressButton('Record level');
  await advanceTime(ANIMATION_DURATION_MS);

  expect(screen.getByLabelText('Amount left')).toHaveDisplayValue('30');
});

it('stays open when the previous sheet finishes closing before the next render', async () => {
  await openSheet();
  await pressButton('Close');
  const { onClick } = getButton('Record level').props;

  await settleApp(() => {
    onClick();
    jest.advanceTimersByTime(ANIMATION_DURATION_MS);
  });

  expect(getHeading('How much is left?')).toBeOnTheScreen();
});

if (Platform.OS === 'android') {
  it('closes on the back button, and leaves the screen behind it open', async () => {
    await openSheet();

    await pressBack();

    expect(queryHeading('How much is left?')).toBeNull();
    expect(getButton('Show working')).toBeOnTheScreen();
  });

  it('closes on the back button after a cold start from a reminder', async () => {
    const app = await renderApp();
    await relaunchFromNotification(app, { deliveryId: createDelivery().id, action: 'recordLevel' });

    await pressBack();

    expect(getButton('Show working')).toBeOnTheScreen();
  });
}
