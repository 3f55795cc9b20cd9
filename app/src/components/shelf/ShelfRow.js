import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { getStatusAppearance } from '../../constants/statuses';
import { describeSlack } from '../../domain/verdictText';
import { useFormatter } from '../../hooks/useFormatter';
import { useSelector } from '../../hooks/useSelector';
import { selectToday } from '../../store/selectors';
import AppText from '../AppText';
import Card from '../Card';
import DeliveryHeader from '../delivery/DeliveryHeader';
import Column from '../layout/Column';
import Row from '../layout/Row';
import { describeArrival, describeRunOut } from '../timeline/dateLabels';
import TimelineBar from '../timeline/TimelineBar';
import { computeTimelineLayout } from '../timeline/timelineLayout';
import Touchable from '../Touchable';

function ShelfRow({ summary }) {
  const navigation = useNavigation();
  const formatter = useFormatter();
  const today = useSelector(selectToday);
  const { delivery, forecast, phase, isReadOnly } = summary;
  const { tone } = getStatusAppearance(summary);
  const arrivalDate = phase === 'paused' ? null : delivery.nextArrivalDate;
  const arrivalText = arrivalDate ? describeArrival(arrivalDate, today, formatter) : 'No box due';

  return (
    <Touchable onPress={() => navigation.navigate('DeliveryDetail', { deliveryId: delivery.id })}>
      <Card>
        <DeliveryHeader
          summary={summary}
          subtitle={isReadOnly ? `${arrivalText} · Read-only` : arrivalText}
        />
        {forecast && (
          <Column>
            <TimelineBar
              size="mini"
              layout={computeTimelineLayout({
                today,
                runOutDate: forecast.runOutDate,
                arrivalDate,
              })}
              tone={tone}
              hasArrival={arrivalDate !== null}
            />
            <Row isJustified isWrapping style={summary.status === 'short' && styles.reversed}>
              <AppText variant="footnote" tone={tone}>
                {arrivalDate && describeSlack(forecast.slackDays)}
              </AppText>
              <AppText variant="footnote" color="textSecondary">
                {describeRunOut(forecast.runOutDate, today, formatter)}
              </AppText>
            </Row>
          </Column>
        )}
      </Card>
    </Touchable>
  );
}

export default memo(ShelfRow);

const styles = StyleSheet.create({
  // In a shortage the bar ends at the arrival, so the run-out date goes first.
  reversed: { flexDirection: 'row-reverse' },
});
