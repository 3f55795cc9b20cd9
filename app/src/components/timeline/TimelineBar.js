import { useId } from 'react';
import { View } from 'react-native';
import Svg, { Defs, Path, Pattern, Rect } from 'react-native-svg';
import { RADIUS } from '../../constants/theme';
import { createStyleHook, useTheme } from '../../hooks/useTheme';
import Icon from '../Icon';

const SIZES = {
  regular: { barHeight: 18, markerSize: 30 },
  mini: { barHeight: 8, markerSize: 16 },
};

function toPercent(fraction) {
  return `${(fraction * 100).toFixed(2)}%`;
}

/** Solid up to the earlier of run-out and arrival, striped across the gap, with the box as a marker. */
export default function TimelineBar({ layout, tone, hasArrival, size = 'regular' }) {
  const styles = useStyles();
  const { colors, tones } = useTheme();
  const patternId = useId();
  const { barHeight, markerSize } = SIZES[size];
  const { runOutFraction, arrivalFraction } = layout;
  const gapStart = toPercent(Math.min(runOutFraction, arrivalFraction));
  const gapWidth = toPercent(Math.abs(runOutFraction - arrivalFraction));
  // In a shortage only the days without supply are coloured, since they are the problem.
  const supplyTone = runOutFraction < arrivalFraction ? 'neutral' : tone;

  return (
    <View style={[styles.container, { height: markerSize }]}>
      <View style={styles.track}>
        <Svg width="100%" height={barHeight}>
          <Defs>
            <Pattern id={patternId} width={8} height={8} patternUnits="userSpaceOnUse">
              <Rect width={8} height={8} fill={tones[tone].tint} />
              <Path d="M-2 2L2 -2M0 8L8 0M6 10L10 6" stroke={tones[tone].shape} strokeWidth={2} />
            </Pattern>
          </Defs>
          <Rect width={gapStart} height={barHeight} fill={tones[supplyTone].shape} />
          <Rect x={gapStart} width={gapWidth} height={barHeight} fill={`url(#${patternId})`} />
        </Svg>
      </View>
      {hasArrival && (
        <View style={[styles.markerRange, { right: markerSize }]}>
          <View
            style={[
              styles.marker,
              { left: toPercent(arrivalFraction), width: markerSize, height: markerSize },
            ]}
          >
            {size === 'regular' && <Icon name="cube" size={15} color={colors.surface} />}
          </View>
        </View>
      )}
    </View>
  );
}

const useStyles = createStyleHook(({ colors, tones }) => ({
  container: { justifyContent: 'center' },
  track: { overflow: 'hidden', borderRadius: RADIUS.pill, backgroundColor: tones.neutral.tint },
  markerRange: { position: 'absolute', top: 0, left: 0 },
  marker: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: RADIUS.pill,
    borderColor: colors.surface,
    backgroundColor: colors.text,
  },
}));
