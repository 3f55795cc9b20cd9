import { getStatusAppearance } from '../../constants/statuses';
import { describeSlack, describeVerdict } from '../../domain/verdictText';
import AppText from '../AppText';
import Column from '../layout/Column';
import Timeline from '../timeline/Timeline';

/** A delivery's verdict and slack, above its timeline. */
export default function Verdict({ summary, headingVariant = 'subheading' }) {
  const { delivery, forecast, phase } = summary;
  const { tone } = getStatusAppearance(summary);

  if (!forecast) return null;
  if (phase === 'paused') {
    return <Timeline runOutDate={forecast.runOutDate} arrivalDate={null} tone={tone} />;
  }

  return (
    <Column gap="sm">
      <Column>
        <AppText variant={headingVariant}>{describeVerdict(forecast)}</AppText>
        <AppText variant="label" tone={tone}>
          {describeSlack(forecast.slackDays)}
        </AppText>
      </Column>
      <Timeline
        runOutDate={forecast.runOutDate}
        arrivalDate={delivery.nextArrivalDate}
        tone={tone}
      />
    </Column>
  );
}
