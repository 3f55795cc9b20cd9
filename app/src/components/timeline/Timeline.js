import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { useFormatter } from '../../hooks/useFormatter';
import { useSelector } from '../../hooks/useSelector';
import { selectToday } from '../../store/selectors';
import AppText from '../AppText';
import Row from '../layout/Row';
import { describeArrival, describeRunOut } from './dateLabels';
import TimelineBar from './TimelineBar';
import { computeTimelineLayout } from './timelineLayout';

/** The spacers keep `text` over the point at `fraction` of the bar, and inside the bar's width. */
function LabelRow({ text, fraction, hasTodayLabel }) {
  return (
    <Row gap="none">
      {hasTodayLabel && (
        <AppText variant="footnote" color="textSecondary" style={styles.today}>
          Today
        </AppText>
      )}
      <View style={{ flexGrow: fraction }} />
      <AppText variant="footnote">{text}</AppText>
      <View style={{ flexGrow: 1 - fraction }} />
    </Row>
  );
}

/** The supply from today to `runOutDate`, against `arrivalDate` (null when no box is scheduled). */
export default function Timeline({ runOutDate, arrivalDate, tone }) {
  const today = useSelector(selectToday);
  const formatter = useFormatter();
  const layout = computeTimelineLayout({ today, runOutDate, arrivalDate });
  const runOutText = describeRunOut(runOutDate, today, formatter);
  const arrivalText = arrivalDate && describeArrival(arrivalDate, today, formatter);
  // "Today" shares the row whose label is at the far end, so the two never collide.
  const endsAtRunOut = layout.runOutFraction === 1 && runOutDate > today;
  const endsAtArrival = !endsAtRunOut && layout.arrivalFraction === 1 && arrivalDate > today;

  return (
    <View
      accessible
      role="img"
      aria-label={['Timeline', runOutText, arrivalText].filter(Boolean).join('. ')}
    >
      {arrivalText && (
        <LabelRow
          text={arrivalText}
          fraction={layout.arrivalFraction}
          hasTodayLabel={endsAtArrival}
        />
      )}
      <TimelineBar layout={layout} tone={tone} hasArrival={arrivalDate !== null} />
      <LabelRow text={runOutText} fraction={layout.runOutFraction} hasTodayLabel={endsAtRunOut} />
    </View>
  );
}

const styles = StyleSheet.create({
  today: { flexShrink: 0, marginRight: SPACING.sm },
});
