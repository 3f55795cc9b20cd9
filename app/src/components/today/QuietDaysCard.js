import { useFormatter } from '../../hooks/useFormatter';
import { useSelector } from '../../hooks/useSelector';
import { selectUser } from '../../store/selectors';
import AppText from '../AppText';
import HeroCard from '../HeroCard';
import Column from '../layout/Column';
import Row from '../layout/Row';

function describeDecisions(decisionCount) {
  if (decisionCount === 0) return 'Nothing needs a decision';
  if (decisionCount === 1) return '1 delivery needs a decision';
  return `${decisionCount} deliveries need a decision`;
}

export default function QuietDaysCard({ decisionCount }) {
  const { formatNumber } = useFormatter();
  const { quietDaysCount } = useSelector(selectUser);

  return (
    <HeroCard>
      <Row gap="compact" isWrapping>
        <AppText variant="display" color="onFill">
          {formatNumber(quietDaysCount)}
        </AppText>
        <Column basis={140}>
          <AppText variant="bodyStrong" color="onFill">
            {quietDaysCount === 1 ? 'Quiet Day' : 'Quiet Days'}
          </AppText>
          <AppText variant="caption" color="onFill">
            when nothing needed attention
          </AppText>
        </Column>
      </Row>
      <AppText variant="bodyStrong" color="onFill">
        {describeDecisions(decisionCount)}
      </AppText>
    </HeroCard>
  );
}
