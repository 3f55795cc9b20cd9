import { getStatusAppearance } from '../../constants/statuses';
import { computeForecast } from '../../domain/forecast';
import { shiftSchedule } from '../../domain/schedule';
import { useFormatter } from '../../hooks/useFormatter';
import { useReadings } from '../../hooks/useReadings';
import { useSelector } from '../../hooks/useSelector';
import { selectToday, selectUser } from '../../store/selectors';
import AppText from '../AppText';
import Caption from '../Caption';
import Card from '../Card';
import Verdict from '../delivery/Verdict';
import Column from '../layout/Column';
import Row from '../layout/Row';
import Pill from '../Pill';

/** The order date and the verdict that `delivery` would have with `newArrivalDate`. */
export default function DecisionPreview({ delivery, newArrivalDate }) {
  const { formatWeekdayDate } = useFormatter();
  const { bufferDays } = useSelector(selectUser);
  const today = useSelector(selectToday);
  const readings = useReadings(delivery.id);
  const shiftedDelivery = { ...delivery, ...shiftSchedule(delivery, newArrivalDate) };
  const forecast = computeForecast({ delivery: shiftedDelivery, readings, bufferDays, today });
  const summary = { delivery: shiftedDelivery, forecast, status: forecast?.status };

  return (
    <Card>
      <Row isWrapping>
        <Column basis={130}>
          <AppText variant="label">After this change</AppText>
          <Caption>Order date {formatWeekdayDate(shiftedDelivery.nextProcessDate)}</Caption>
        </Column>
        <Pill {...getStatusAppearance(summary)} />
      </Row>
      <Verdict summary={summary} headingVariant="bodyStrong" />
    </Card>
  );
}
