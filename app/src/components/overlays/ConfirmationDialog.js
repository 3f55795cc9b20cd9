import { Modal, ScrollView, View } from 'react-native';
import { RADIUS, SPACING } from '../../constants/theme';
import { createStyleHook } from '../../hooks/useTheme';
import AppText from '../AppText';
import Button from '../Button';
import DoubleTapGuard from './DoubleTapGuard';

/** Asks before a destructive action. */
export default function ConfirmationDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  onRespond,
}) {
  const styles = useStyles();

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={() => onRespond(false)}
    >
      <View style={styles.scrim}>
        <View style={styles.dialog}>
          <ScrollView bounces={false} style={styles.text}>
            <AppText role="heading" variant="subheading">
              {title}
            </AppText>
            <AppText color="textSecondary" style={styles.message}>
              {message}
            </AppText>
          </ScrollView>
          <Button variant="destructive" label={confirmLabel} onPress={() => onRespond(true)} />
          <Button variant="neutral" label={cancelLabel} onPress={() => onRespond(false)} />
        </View>
        <DoubleTapGuard />
      </View>
    </Modal>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xxl,
    backgroundColor: colors.scrim,
  },
  dialog: {
    flexShrink: 1,
    gap: SPACING.sm,
    padding: SPACING.lg,
    width: '100%',
    maxWidth: 400,
    borderRadius: RADIUS.lg,
    backgroundColor: colors.surface,
  },
  text: { flexGrow: 0 },
  message: { marginVertical: SPACING.sm },
}));
