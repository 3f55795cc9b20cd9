import { StyleSheet, Switch, View } from 'react-native';
import { useTheme } from '../hooks/useTheme';
import Touchable from './Touchable';

/** The platform's switch, inside a full-size touch target. */
export default function Toggle({ label, value, onChange }) {
  const { colors, tones } = useTheme();

  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={styles.target}
    >
      <View aria-hidden style={styles.switch}>
        <Switch
          value={value}
          trackColor={{ true: tones.brand.shape, false: tones.neutral.shape }}
          thumbColor={colors.onFill}
          activeThumbColor={colors.onFill}
        />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { alignItems: 'center', justifyContent: 'center' },
  switch: { pointerEvents: 'none' },
});
