import { useState } from 'react';
import { View } from 'react-native';
import { RADIUS } from '../../constants/theme';
import { computeDepletionSeries } from '../../domain/depletionSeries';
import { useFormatter } from '../../hooks/useFormatter';
import { useSelector } from '../../hooks/useSelector';
import { createStyleHook } from '../../hooks/useTheme';
import { selectToday } from '../../store/selectors';
import AppText from '../AppText';
import Column from '../layout/Column';
import Row from '../layout/Row';
import DepletionPlot, { PLOT_HEIGHT } from './DepletionPlot';

function LegendItem({ label, symbolStyle }) {
  return (
    <Row gap="xs">
      <View style={symbolStyle} />
      <AppText variant="footnote" color="textSecondary">
        {label}
      </AppText>
    </Row>
  );
}

export default function DepletionChart({ summary }) {
  const styles = useStyles();
  const today = useSelector(selectToday);
  const { formatDate, formatQuantity } = useFormatter();
  const [width, setWidth] = useState(0);
  const { delivery, forecast, phase } = summary;
  const series = computeDepletionSeries({ forecast, delivery, today });

  const description =
    `Chart of ${formatQuantity(series.points.length, 'readings')} since ${formatDate(series.startDate)}. ` +
    `The latest is ${formatQuantity(forecast.lastReading.remaining, delivery.unitLabel)}. ` +
    `The level reaches zero on ${formatDate(forecast.runOutDate)}.`;

  return (
    <Column accessible role="img" aria-label={description} gap="sm">
      <Row isJustified isWrapping>
        <AppText variant="footnote" color="textSecondary">
          Level ({delivery.unitLabel})
        </AppText>
        <Row gap="compact" isWrapping>
          <LegendItem label="Readings" symbolStyle={styles.pointSymbol} />
          <LegendItem
            label={forecast.rateSource === 'fitted' ? 'Fitted use' : 'Assumed use'}
            symbolStyle={styles.lineSymbol}
          />
        </Row>
      </Row>
      <View style={styles.plot} onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
        {width > 0 && (
          <DepletionPlot
            series={phase === 'paused' ? { ...series, arrivalDay: null } : series}
            packageQty={delivery.packageQty}
            width={width}
          />
        )}
      </View>
    </Column>
  );
}

const useStyles = createStyleHook(({ tones }) => ({
  plot: { height: PLOT_HEIGHT },
  pointSymbol: {
    width: 8,
    height: 8,
    borderRadius: RADIUS.pill,
    backgroundColor: tones.brand.text,
  },
  lineSymbol: { width: 14, height: 2.5, backgroundColor: tones.brand.shape },
}));
