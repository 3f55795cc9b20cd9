import { useFormatter } from '../../hooks/useFormatter';
import AppText from '../AppText';
import Caption from '../Caption';
import Card from '../Card';
import DepletionChart from '../chart/DepletionChart';
import Column from '../layout/Column';
import Row from '../layout/Row';
import Section from '../Section';
import ConfidenceMeter from './ConfidenceMeter';

function describeRateSource({ rateSource, readingCount }, formatQuantity) {
  return {
    fitted: `From ${formatQuantity(readingCount, 'readings')}`,
    assumedDailyUse: 'From your saved daily use',
    packageInterval: 'One box per interval',
  }[rateSource];
}

export default function UsageCard({ summary }) {
  const { formatQuantity } = useFormatter();
  const { delivery, forecast } = summary;

  return (
    <Section title="Usage rate">
      <Card>
        <Row isWrapping>
          <Column basis={170}>
            <AppText variant="subheading">
              {formatQuantity(forecast.dailyRate, delivery.unitLabel)} a day
            </AppText>
            <Caption>{describeRateSource(forecast, formatQuantity)}</Caption>
          </Column>
          <ConfidenceMeter confidence={forecast.confidence} />
        </Row>
        <DepletionChart summary={summary} />
      </Card>
    </Section>
  );
}
