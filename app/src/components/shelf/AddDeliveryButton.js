import { useContext } from 'react';
import { RADIUS, SHADOWS, SPACING } from '../../constants/theme';
import { useAddDelivery } from '../../hooks/useAddDelivery';
import { createStyleHook, useTheme } from '../../hooks/useTheme';
import Icon from '../Icon';
import { SnackbarInsetContext } from '../overlays/Snackbar';
import Touchable from '../Touchable';

export const ADD_BUTTON_SIZE = 56;

export default function AddDeliveryButton() {
  const styles = useStyles();
  const { colors } = useTheme();
  const snackbarInset = useContext(SnackbarInsetContext);
  const addDelivery = useAddDelivery();

  return (
    <Touchable
      aria-label="Add delivery"
      onPress={addDelivery}
      style={[styles.button, { bottom: SPACING.md + snackbarInset }]}
    >
      <Icon name="add" size={30} color={colors.onFill} />
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  button: {
    position: 'absolute',
    right: SPACING.md,
    width: ADD_BUTTON_SIZE,
    height: ADD_BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.brandFill,
    boxShadow: SHADOWS.floating,
  },
}));
