import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme';
import { computeMonthlyCommitment, summarizeLedger } from '../../domain/ledger';
import { useFormatter } from '../../hooks/useFormatter';
import { useSelector } from '../../hooks/useSelector';
import { selectDeliveries } from '../../store/selectors';
import AppText from '../AppText';
import Caption from '../Caption';
import Card from '../Card';
import HeroCard from '../HeroCard';
import Icon from '../Icon';
import Column from '../layout/Column';
import Row from '../layout/Row';
import { ENTRY_APPEARANCES } from './entryAppearances';
import MoneyTotals from './MoneyTotals';

function TotalCard({ kind, totals, caption }) {
  const { label, icon, tone } = ENTRY_APPEARANCES[kind];

  return (
    <Card accessible role="summary" style={styles.totalCard}>
      <Row gap="xs">
        <Icon name={icon} size={16} tone={tone} />
        <AppText variant="label" tone={tone}>
          {label}
        </AppText>
      </Row>
      <MoneyTotals totals={totals} />
      <Caption>{caption}</Caption>
    </Card>
  );
}

/** The monthly commitment, and the totals of `entries` over all time. */
export default function LedgerSummary({ entries }) {
  const { formatQuantity } = useFormatter();
  const deliveries = useSelector(selectDeliveries);
  const activeDeliveryCount = deliveries.filter((delivery) => !delivery.pausedAt).length;
  const { skipCount, skipTotals, deferralCount, deferredDayCount, deferralTotals } =
    summarizeLedger(entries);

  return (
    <>
      <HeroCard>
        <Column>
          <AppText variant="label" color="onFill">
            Monthly commitment
          </AppText>
          <MoneyTotals
            totals={computeMonthlyCommitment(deliveries)}
            variant="display"
            color="onFill"
          />
        </Column>
        <AppText variant="bodyStrong" color="onFill">
          {formatQuantity(activeDeliveryCount, 'active deliveries')}
        </AppText>
      </HeroCard>
      <Row isWrapping gap="compact" style={styles.totals}>
        <TotalCard kind="skip" totals={skipTotals} caption={formatQuantity(skipCount, 'boxes')} />
        <TotalCard
          kind="defer"
          totals={deferralTotals}
          caption={`${formatQuantity(deferralCount, 'times')}, ${formatQuantity(deferredDayCount, 'days')}`}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  totals: { alignItems: 'stretch' },
  totalCard: { flexGrow: 1, minWidth: '47%', maxWidth: '100%', gap: SPACING.xs },
});
