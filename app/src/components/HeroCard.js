import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { RADIUS, SPACING } from '../constants/theme';
import { createStyleHook, useTheme } from '../hooks/useTheme';

const WAVE_HEIGHT = 72;

/** A filled card with the tide line behind it. Its text uses the colour `onFill`. */
export default function HeroCard({ children }) {
  const styles = useStyles();
  const { colors } = useTheme();

  return (
    <View accessible style={styles.card}>
      <View style={styles.waves}>
        <Svg width="100%" height={WAVE_HEIGHT} viewBox="0 0 360 72" preserveAspectRatio="none">
          <Path
            d="M0 28C70 40 120 26 190 12S310 -2 360 14V72H0Z"
            fill={colors.wave}
            opacity={0.45}
          />
          <Path d="M0 20C60 8 110 14 175 23S300 32 360 10V72H0Z" fill={colors.wave} />
        </Svg>
      </View>
      {children}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  card: {
    gap: SPACING.lg,
    padding: SPACING.md,
    overflow: 'hidden',
    borderRadius: RADIUS.lg,
    backgroundColor: colors.brandFill,
  },
  waves: { position: 'absolute', left: 0, right: 0, bottom: 0 },
}));
