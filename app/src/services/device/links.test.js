import { Linking, Platform } from 'react-native';

import { links } from './links';

describe('links', () => {
  it('opens a URL', async () => {
    await links.openUrl('https://shop.example.com/subscriptions');

    expect(Linking.openURL).toHaveBeenLastCalledWith('https://shop.example.com/subscriptions');
  });

  it('opens the system settings of the app', async () => {
    await links.openSystemSettings();

    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });

  it("opens the subscription settings of the platform's store", async () => {
    await links.openSubscriptionSettings();

    expect(Linking.openURL).toHaveBeenLastCalledWith(
      Platform.select({
        ios: 'https://apps.apple.com/account/subscriptions',
        android: 'https://play.google.com/store/account/subscriptions',
      }),
    );
  });

  it('rejects when no app handles the URL', async () => {
    Linking.openURL.mockRejectedValueOnce(new Error('No activity found'));

    await expect(links.openUrl('https://shop.example.com')).rejects.toThrow('No activity found');
  });
});
