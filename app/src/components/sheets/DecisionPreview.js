import { getStatusAppearance } from '../../constants/statuses';
import { computeForecast } from '../../domain/forecast';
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

/** The order date and the verdict of `delivery`, whose new dates are not saved yet. */
export default function DecisionPreview({ delivery }) {
  const { formatWeekdayDate } = useFormatter();
  const { bufferDays } = useSelector(selectUser);
  const today = useSelector(selectToday);
  const readings = useReadings(delivery.id);
  const forecast = computeForecast({ delivery, readings, bufferDays, today });
  const summary = { delivery, forecast, status: forecast?.status };

  return (
    <Card>
      <Row isWrapping>
        <Column basis={130}>
          <AppText variant="label">After this change</AppText>
          <Caption>Order date {formatWeekdayDate(delivery.nextProcessDate)}</Caption>
        </Column>
        <Pill {...getStatusAppearance(summary)} />
      </Row>
      <Verdict summary={summary} headingVariant="bodyStrong" />
    </Card>
  );
}
