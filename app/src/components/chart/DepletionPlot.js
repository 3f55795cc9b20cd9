import Svg, { Circle, G, Line, Polygon, Text } from 'react-native-svg';
import { TEXT_STYLES } from '../../constants/theme';
import { addCalendarDays } from '../../domain/calendar';
import { useFormatter } from '../../hooks/useFormatter';
import { useTheme } from '../../hooks/useTheme';
import { computeDayTicks, computeLevelTicks } from './chartAxes';

export const PLOT_HEIGHT = 208;
const PLOT_TOP = 34;
const PLOT_BOTTOM = PLOT_HEIGHT - 24;
const RIGHT_MARGIN = 6;
const LABEL_GAP = 8;
const LABEL_CHARACTER_WIDTH = 7.5;
const DAY_LABEL_ANCHORS = ['start', 'middle', 'end'];
const MIN_WIDTH_FOR_MIDDLE_LABEL = 270;
const DENSE_POINT_COUNT = 30;

const { fontFamily, fontSize } = TEXT_STYLES.footnote;

function Label(textProps) {
  const { colors } = useTheme();

  return (
    <Text fontFamily={fontFamily} fontSize={fontSize} fill={colors.textSecondary} {...textProps} />
  );
}

/** A vertical line whose label points towards the middle of the plot. */
function DayMarker({ label, x, top, plotWidth, color, strokeDasharray }) {
  const isInLeftHalf = x < plotWidth / 2;

  return (
    <G>
      <Line
        x1={x}
        x2={x}
        y1={top}
        y2={PLOT_BOTTOM}
        stroke={color}
        strokeWidth={1.5}
        strokeDasharray={strokeDasharray}
      />
      <Label
        x={isInLeftHalf ? x + 5 : x - 5}
        y={top + fontSize - 2}
        textAnchor={isInLeftHalf ? 'start' : 'end'}
        fill={color}
      >
        {label}
      </Label>
    </G>
  );
}

export default function DepletionPlot({ series, packageQty, width }) {
  const { colors, tones } = useTheme();
  const { formatDate, formatNumber } = useFormatter();
  const { startDate, points, trend, todayDay, arrivalDay } = series;

  const levels = points.map((point) => point.remaining);
  const levelTicks = computeLevelTicks(Math.max(trend.startRemaining, ...levels) || packageQty);
  const dayTicks = computeDayTicks(series);
  const [firstDay, , lastDay] = dayTicks;
  const labelLength = Math.max(...levelTicks.map((level) => formatNumber(level).length));
  const left = labelLength * LABEL_CHARACTER_WIDTH + LABEL_GAP + 2;
  const right = width - RIGHT_MARGIN;
  const hasMiddleLabel = right - left >= MIN_WIDTH_FOR_MIDDLE_LABEL;
  const isDense = points.length > DENSE_POINT_COUNT;

  const scaleDay = (day) => left + ((day - firstDay) / (lastDay - firstDay)) * (right - left);
  const scaleLevel = (level) =>
    PLOT_BOTTOM - (level / levelTicks.at(-1)) * (PLOT_BOTTOM - PLOT_TOP);
  const line = {
    x1: scaleDay(trend.startDay),
    y1: scaleLevel(trend.startRemaining),
    x2: scaleDay(trend.zeroDay),
    y2: PLOT_BOTTOM,
  };

  return (
    <Svg width={width} height={PLOT_HEIGHT}>
      <Polygon
        points={`${line.x1},${line.y1} ${line.x2},${line.y2} ${line.x1},${line.y2}`}
        fill={tones.brand.tint}
      />
      {levelTicks.map((level) => (
        <G key={level}>
          <Line
            x1={left}
            x2={right}
            y1={scaleLevel(level)}
            y2={scaleLevel(level)}
            stroke={colors.border}
          />
          <Label x={left - LABEL_GAP} y={scaleLevel(level) + 4} textAnchor="end">
            {formatNumber(level)}
          </Label>
        </G>
      ))}
      {dayTicks.map(
        (day, index) =>
          (index !== 1 || hasMiddleLabel) && (
            <Label
              key={day}
              x={scaleDay(day)}
              y={PLOT_HEIGHT - 4}
              textAnchor={DAY_LABEL_ANCHORS[index]}
            >
              {formatDate(addCalendarDays(startDate, day))}
            </Label>
          ),
      )}
      <DayMarker
        label="Today"
        x={scaleDay(todayDay)}
        top={17}
        plotWidth={width}
        color={colors.textSecondary}
        strokeDasharray={[3, 3]}
      />
      {arrivalDay !== null && (
        <DayMarker
          label="Arrives"
          x={scaleDay(arrivalDay)}
          top={0}
          plotWidth={width}
          color={colors.text}
        />
      )}
      <Line {...line} stroke={tones.brand.shape} strokeWidth={2.5} strokeLinecap="round" />
      {points.map((point) => (
        <Circle
          key={point.day}
          cx={scaleDay(point.day)}
          cy={scaleLevel(point.remaining)}
          r={isDense ? 1.5 : 5}
          fill={tones.brand.text}
          stroke={colors.surface}
          strokeWidth={isDense ? 0 : 2}
        />
      ))}
    </Svg>
  );
}
