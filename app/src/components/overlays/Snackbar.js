import { createContext, useEffect } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADIUS, SHADOWS, SPACING } from '../../constants/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { createStyleHook } from '../../hooks/useTheme';
import AppText from '../AppText';
import Touchable from '../Touchable';
import DoubleTapGuard from './DoubleTapGuard';

const DURATION_MS = 8000;
// Clears the tab bar, and a screen's footer.
const BOTTOM_OFFSET = 80;

/** How far a floating button must rise to clear the snackbar; 0 when there is none. */
export const SnackbarInsetContext = createContext(0);

export default function Snackbar({ content, onInsetChange, onDismiss }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  useAnnouncement(content.message);

  useEffect(() => {
    const timer = setTimeout(onDismiss, DURATION_MS);
    return () => clearTimeout(timer);
  }, [content, onDismiss]);

  function handleAction() {
    onDismiss();
    content.onAction();
  }

  return (
    <View
      onLayout={(event) => onInsetChange(event.nativeEvent.layout.height + SPACING.md)}
      style={[styles.snackbar, { bottom: insets.bottom + BOTTOM_OFFSET }]}
    >
      <AppText variant="caption" color="inverseText" style={styles.message}>
        {content.message}
      </AppText>
      {content.onAction && (
        <Touchable onPress={handleAction} style={styles.action}>
          <AppText variant="label" color="inverseAccent">
            {content.actionLabel}
          </AppText>
        </Touchable>
      )}
      <DoubleTapGuard />
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  snackbar: {
    position: 'absolute',
    left: SPACING.md,
    right: SPACING.md,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS.md,
    backgroundColor: colors.inverseSurface,
    boxShadow: SHADOWS.floating,
  },
  message: { flex: 1, padding: SPACING.md },
  action: { justifyContent: 'center', paddingHorizontal: SPACING.md },
}));
