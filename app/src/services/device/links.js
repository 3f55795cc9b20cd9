import { Linking, Platform } from 'react-native';

const SUBSCRIPTION_SETTINGS_URL = Platform.select({
  android: 'https://play.google.com/store/account/subscriptions',
  default: 'https://apps.apple.com/account/subscriptions',
});

/** Each method rejects when the system cannot open the target. */
export const links = {
  openUrl: (url) => Linking.openURL(url),
  openSystemSettings: () => Linking.openSettings(),
  openSubscriptionSettings: () => Linking.openURL(SUBSCRIPTION_SETTINGS_URL),
};
