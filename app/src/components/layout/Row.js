import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';

/** Lays its children out side by side. `gap` is a key of `SPACING`. */
export default function Row({ gap = 'sm', isWrapping, isJustified, style, ...viewProps }) {
  return (
    <View
      style={[
        styles.row,
        { gap: SPACING[gap] },
        isWrapping && styles.wrapping,
        isJustified && styles.justified,
        style,
      ]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', maxWidth: '100%' },
  wrapping: { flexWrap: 'wrap' },
  justified: { justifyContent: 'space-between' },
});
