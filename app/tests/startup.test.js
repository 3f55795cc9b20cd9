import { screen } from '@testing-library/react-native';
import { useFonts } from 'expo-font';
import { SESSION_TOKEN } from './support/fakeApi';
import { getButton, getHeading, listTexts } from './support/queries';
import { allowLog, createAppDevice, launchApp, renderApp, settleApp } from './support/renderApp';
import { pressButton, recordLevel } from './support/userActions';

jest.mock('expo-font', () => ({ useFonts: jest.fn() }));

beforeEach(() => {
  useFonts.mockReturnValue([true, null]);
});

describe('start-up', () => {
  /** Launches the app, and returns the function that lets it read the session token. */
  async function launchWithPendingToken() {
    const { device } = createAppDevice();
    let resolveToken;
    const token = new Promise((resolve) => (resolveToken = resolve));
    jest.spyOn(device.tokenStore, 'readToken').mockReturnValue(token);
    const hideSplashScreen = jest.spyOn(device.splashScreen, 'hide');
    await launchApp(device);
    return { hideSplashScreen, releaseToken: () => resolveToken(SESSION_TOKEN) };
  }

  it('keeps the splash screen, and renders no sign-in, until the store is loaded', async () => {
    const { hideSplashScreen } = await launchWithPendingToken();

    expect(hideSplashScreen).not.toHaveBeenCalled();
    expect(listTexts(/./)).toEqual([]);
  });

  it('keeps the splash screen until the fonts are loaded', async () => {
    useFonts.mockReturnValue([false, null]);
    const splashScreen = { hide: jest.fn() };

    await renderApp({}, { splashScreen });

    expect(splashScreen.hide).not.toHaveBeenCalled();
  });

  it('starts when the fonts fail to load', async () => {
    useFonts.mockReturnValue([false, new Error('Font file is missing.')]);

    await renderApp();

    expect(getHeading('Today')).toBeOnTheScreen();
  });

  it('goes from the splash screen to Today', async () => {
    const { hideSplashScreen, releaseToken } = await launchWithPendingToken();

    await settleApp(releaseToken);

    expect(hideSplashScreen).toHaveBeenCalledTimes(1);
    expect(getHeading('Today')).toBeOnTheScreen();
  });

  it('shows the saved data and the unsynced changes without a network', async () => {
    const { device, api } = await renderApp();
    api.setOffline(true);
    await recordLevel('25');

    await launchApp(device);

    expect(screen.getByText('About 25 pods left')).toBeOnTheScreen();
    expect(screen.getByText('Offline, 1 change waiting')).toBeOnTheScreen();
  });

  it('offers to try again when the saved data cannot be read', async () => {
    allowLog(/^Loading the store failed/);
    const { device } = await renderApp();
    device.storage.setReadsFailing(true);
    await launchApp(device);
    expect(getHeading('Can’t open your data')).toBeOnTheScreen();

    device.storage.setReadsFailing(false);
    await pressButton('Try again');

    expect(screen.getByText('About 30 pods left')).toBeOnTheScreen();
  });
});

describe('a render error', () => {
  function FailingDatePicker() {
    throw new Error('DatePicker failed to render.');
  }

  it('is caught, and Try again returns to Today', async () => {
    allowLog(/DatePicker failed to render/);
    await renderApp({}, { DatePicker: FailingDatePicker });
    await pressButton('I deferred');
    await pressButton(/^New arrival date/);
    expect(getHeading('Something went wrong')).toBeOnTheScreen();

    await pressButton('Try again');

    expect(getButton('Record level for Coffee')).toBeOnTheScreen();
  });
});
