import { useFormatter } from '../../hooks/useFormatter';
import { roundForDisplay } from '../../utils/roundForDisplay';
import DeliveryHeader from './DeliveryHeader';
import Verdict from './Verdict';

/** The top of a Today card and of Delivery detail. */
export default function DeliveryOverview({ summary, headingVariant }) {
  const { formatQuantity } = useFormatter();
  const { delivery, forecast } = summary;

  function describeLevel() {
    if (!forecast) return 'Level unknown';
    if (forecast.estimatedRemaining === 0) return 'Probably none left';
    return `About ${formatQuantity(roundForDisplay(forecast.estimatedRemaining), delivery.unitLabel)} left`;
  }

  return (
    <>
      <DeliveryHeader summary={summary} subtitle={describeLevel()} />
      <Verdict summary={summary} headingVariant={headingVariant} />
    </>
  );
}
