import { AccessibilityInfo, StyleSheet } from 'react-native';
import AppText from './AppText';
import IconButton from './IconButton';
import Row from './layout/Row';

/** Changes an integer from 0 to `maximum`. `name` completes the labels "Decrease …" and "Increase …". */
export default function Stepper({ name, value, maximum, onChange }) {
  function changeValue(nextValue) {
    onChange(nextValue);
    AccessibilityInfo.announceForAccessibility(`${name}: ${nextValue}`);
  }

  return (
    <Row gap="xs">
      <IconButton
        isTinted
        icon="remove"
        label={`Decrease ${name}`}
        disabled={value <= 0}
        onPress={() => changeValue(value - 1)}
      />
      <AppText variant="bodyStrong" style={styles.value}>
        {value}
      </AppText>
      <IconButton
        isTinted
        icon="add"
        label={`Increase ${name}`}
        disabled={value >= maximum}
        onPress={() => changeValue(value + 1)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  value: { minWidth: 24, textAlign: 'center', fontVariant: ['tabular-nums'] },
});
