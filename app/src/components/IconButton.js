import { StyleSheet } from 'react-native';
import { RADIUS } from '../constants/theme';
import { useTheme } from '../hooks/useTheme';
import Icon from './Icon';
import Touchable from './Touchable';

export default function IconButton({ icon, label, isTinted = false, disabled, onPress }) {
  const { tones } = useTheme();

  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.button, isTinted && { backgroundColor: tones.brand.tint }]}
    >
      <Icon name={icon} size={22} tone={isTinted ? 'brand' : 'neutral'} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
});
