import { Text } from 'react-native';
import { TEXT_STYLES } from '../constants/theme';
import { useTheme } from '../hooks/useTheme';

const MAX_FONT_SCALE = 2;
const MAX_HEADING_FONT_SCALE = 1.4;

/** Text in a `variant` of the theme, coloured by a `tone` or else by a key of the theme's `colors`. */
export default function AppText({ variant = 'body', color = 'text', tone, style, ...textProps }) {
  const { colors, tones } = useTheme();
  const variantStyle = TEXT_STYLES[variant];
  const isHeading = variantStyle.fontSize > TEXT_STYLES.subheading.fontSize;

  return (
    <Text
      maxFontSizeMultiplier={isHeading ? MAX_HEADING_FONT_SCALE : MAX_FONT_SCALE}
      style={[
        variantStyle,
        { color: tone ? tones[tone].text : colors[color], flexShrink: 1 },
        style,
      ]}
      {...textProps}
    />
  );
}
