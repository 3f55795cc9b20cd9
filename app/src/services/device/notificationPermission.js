import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Notifications from 'expo-notifications';

const REFUSAL_KEY = 'tideover:hasRefusedNotifications';

/** Resolves to 'granted', 'denied', or 'undetermined' while the user has not been prompted. */
export async function getNotificationPermission() {
  const { status, granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (status !== 'denied') return status;

  // Android 13 and later report the same values before the first prompt and after one refusal.
  const canPrompt = !granted && canAskAgain;
  return canPrompt && !(await AsyncStorage.getItem(REFUSAL_KEY)) ? 'undetermined' : 'denied';
}

export async function requestNotificationPermission() {
  const { status } = await Notifications.requestPermissionsAsync({
    ios: { allowAlert: true, allowSound: true },
  });
  if (status === 'denied') await AsyncStorage.setItem(REFUSAL_KEY, 'true');
  return status;
}
