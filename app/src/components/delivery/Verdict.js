import { getStatusAppearance } from '../../constants/statuses';
import { describeSettledBox, describeSlack, describeVerdict } from '../../domain/verdictText';
import { useSelector } from '../../hooks/useSelector';
import { selectToday } from '../../store/selectors';
import AppText from '../AppText';
import Caption from '../Caption';
import Column from '../layout/Column';
import Timeline from '../timeline/Timeline';

/** A delivery's verdict and slack, above its timeline. */
export default function Verdict({ summary, headingVariant = 'subheading' }) {
  const { delivery, forecast, phase } = summary;
  const today = useSelector(selectToday);
  const { tone } = getStatusAppearance(summary);

  if (!forecast) return null;
  if (phase === 'paused') {
    return <Timeline runOutDate={forecast.runOutDate} arrivalDate={null} tone={tone} />;
  }

  const settledHeadline = describeSettledBox(summary, today);
  return (
    <Column gap="sm">
      <Column>
        <AppText variant={headingVariant}>{settledHeadline ?? describeVerdict(forecast)}</AppText>
        {settledHeadline && <Caption>Verdict: {describeVerdict(forecast).toLowerCase()}</Caption>}
        {phase !== 'overdue' && (
          <AppText variant="label" tone={tone}>
            {describeSlack(forecast.slackDays)}
          </AppText>
        )}
      </Column>
      <Timeline
        runOutDate={forecast.runOutDate}
        arrivalDate={delivery.nextArrivalDate}
        tone={tone}
      />
    </Column>
  );
}
