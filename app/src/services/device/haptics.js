import * as Haptics from 'expo-haptics';
import { Platform } from 'react-native';

// On Android, only performAndroidHapticsAsync follows the system's touch feedback setting.
const effects = Platform.select({
  android: {
    playTick: () => Haptics.performAndroidHapticsAsync(Haptics.AndroidHaptics.Clock_Tick),
    playSuccess: () => Haptics.performAndroidHapticsAsync(Haptics.AndroidHaptics.Confirm),
  },
  default: {
    playTick: () => Haptics.selectionAsync(),
    playSuccess: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  },
});

/** Neither method rejects: a device without the effect stays silent. */
export const haptics = {
  playTick: () => effects.playTick().catch(() => {}),
  playSuccess: () => effects.playSuccess().catch(() => {}),
};
