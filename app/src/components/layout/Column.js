import { useWindowDimensions, View } from 'react-native';
import { SPACING } from '../../constants/theme';

/**
 * Stacks its children. `gap` is a key of `SPACING`. With `basis`, it fills the free width of a `Row`,
 * and a wrapping row breaks when less than `basis` points (scaled with the text size) are free.
 */
export default function Column({ gap, basis, style, ...viewProps }) {
  const { fontScale } = useWindowDimensions();
  const flexStyle = basis !== undefined && {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: basis * fontScale,
  };

  return <View style={[{ gap: SPACING[gap] }, flexStyle, style]} {...viewProps} />;
}
