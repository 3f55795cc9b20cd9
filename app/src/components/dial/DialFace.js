import { useId } from 'react';
import Svg, { Circle, ClipPath, Defs, G, Path, Rect, Text } from 'react-native-svg';
import { FONTS } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { getPointAtTurn } from './dialGeometry';

// Lengths are in the units of a 240 by 240 view box whose origin is the dial's centre.
const RING_RADIUS = 101;
const RING_WIDTH = 18;
const RING_LENGTH = 2 * Math.PI * RING_RADIUS;
const FILL_RADIUS = 74;
const KNOB_RADIUS = 15;
const LABEL_WIDTH = 34;
const TICK_COUNT = 40;

function createRadialLine(turn, innerRadius, outerRadius) {
  const start = getPointAtTurn(turn, innerRadius);
  const end = getPointAtTurn(turn, outerRadius);
  return `M${start.x.toFixed(2)} ${start.y.toFixed(2)}L${end.x.toFixed(2)} ${end.y.toFixed(2)}`;
}

const TICKS_PATH = Array.from({ length: TICK_COUNT }, (_, index) =>
  createRadialLine(index / TICK_COUNT, index % 10 === 0 ? 79 : 83, 87),
).join('');

function createWavePath(fraction) {
  const surfaceY = (FILL_RADIUS + 4) * (1 - 2 * fraction);
  return `M-80 ${surfaceY.toFixed(2)}q20 -7 40 0t40 0t40 0t40 0V80H-80Z`;
}

/** The ring shows `fraction` (0 to 1). The inner disc is full at `packageFraction`: one box. */
export default function DialFace({ size, fraction, packageFraction }) {
  const { colors, tones } = useTheme();
  const clipId = useId();
  const knob = getPointAtTurn(fraction, RING_RADIUS);
  const packageLabel = getPointAtTurn(packageFraction, RING_RADIUS);
  const isLabelCovered =
    Math.abs(fraction - packageFraction) * RING_LENGTH < KNOB_RADIUS + LABEL_WIDTH / 2;
  const ringProps = { r: RING_RADIUS, fill: 'none', strokeWidth: RING_WIDTH };

  return (
    <Svg width={size} height={size} viewBox="-120 -120 240 240">
      <Defs>
        <ClipPath id={clipId}>
          <Circle r={FILL_RADIUS} />
        </ClipPath>
      </Defs>
      <Circle r={FILL_RADIUS} fill={tones.brand.tint} />
      <G clipPath={`url(#${clipId})`}>
        <Path
          d={createWavePath(Math.min(fraction / packageFraction, 1))}
          fill={tones.brand.strongTint}
        />
      </G>
      <Path d={TICKS_PATH} stroke={tones.neutral.shape} strokeWidth={1.2} strokeLinecap="round" />
      <Circle {...ringProps} stroke={colors.border} />
      <Circle
        {...ringProps}
        stroke={tones.brand.shape}
        strokeDasharray={[fraction * RING_LENGTH, RING_LENGTH]}
        strokeLinecap="round"
        transform="rotate(-90)"
      />
      {!isLabelCovered && (
        <G transform={`translate(${packageLabel.x.toFixed(2)} ${packageLabel.y.toFixed(2)})`}>
          <Rect
            x={-LABEL_WIDTH / 2}
            y={-7}
            width={LABEL_WIDTH}
            height={14}
            rx={7}
            fill={colors.surface}
          />
          <Text
            y={3.5}
            textAnchor="middle"
            fontFamily={FONTS.semiBold}
            fontSize={10}
            fill={colors.textSecondary}
          >
            1 box
          </Text>
        </G>
      )}
      <Circle
        cx={knob.x}
        cy={knob.y}
        r={KNOB_RADIUS}
        fill={colors.onFill}
        stroke={tones.brand.shape}
        strokeWidth={5}
      />
    </Svg>
  );
}
