import { AppState } from 'react-native';

// iOS reports 'inactive' under a system dialog or the app switcher, while the app is still visible.
const isForegroundState = (state) => state !== 'background';

export const appState = {
  isForeground: () => isForegroundState(AppState.currentState),

  /** Calls `listener(isForeground)` on each transition between foreground and background. */
  subscribe(listener) {
    let wasForeground = isForegroundState(AppState.currentState);
    const subscription = AppState.addEventListener('change', (state) => {
      const isForeground = isForegroundState(state);
      if (isForeground === wasForeground) return;
      wasForeground = isForeground;
      listener(isForeground);
    });
    return () => subscription.remove();
  },
};
