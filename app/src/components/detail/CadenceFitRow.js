import { StyleSheet } from 'react-native';
import { PAID_FEATURES } from '../../constants/paidFeatures';
import { SPACING } from '../../constants/theme';
import { computeCadenceFit } from '../../domain/cadenceFit';
import { describeInterval } from '../../domain/verdictText';
import { useActionFeedback } from '../../hooks/useActionFeedback';
import { useFormatter } from '../../hooks/useFormatter';
import { useServices } from '../../hooks/useServices';
import { formatCount } from '../../utils/formatter';
import AppText from '../AppText';
import Button from '../Button';
import Column from '../layout/Column';
import ListRow from '../ListRow';

function describeCostChange(monthlyCostChange, currency, { formatMoney }) {
  if (monthlyCostChange === 0) return 'the same';
  const amount = formatMoney(Math.abs(monthlyCostChange), currency);
  return `${amount} ${monthlyCostChange > 0 ? 'more' : 'less'} a month`;
}

export default function CadenceFitRow({ summary: { delivery, forecast } }) {
  const { actions } = useServices();
  const { runWithUndo } = useActionFeedback();
  const formatter = useFormatter();
  const { missingReadingCount, intervalDays, canAdopt, monthlyCostChange } = computeCadenceFit({
    delivery,
    forecast,
  });

  if (missingReadingCount !== undefined) {
    const subtitle = `Needs ${formatCount(missingReadingCount, 'more reading')}, on different days`;
    return <ListRow {...PAID_FEATURES.cadenceFit} subtitle={subtitle} />;
  }

  const fittedInterval = describeInterval({ intervalDays });
  const costText = describeCostChange(monthlyCostChange, delivery.currency, formatter);

  function adoptInterval() {
    return runWithUndo(`Now ${fittedInterval}.`, () =>
      actions.adoptInterval(delivery.id, { intervalDays }),
    );
  }

  return (
    <>
      <ListRow
        {...PAID_FEATURES.cadenceFit}
        subtitle={`One box lasts you ${formatCount(intervalDays, 'day')}`}
      />
      {canAdopt && (
        <Column gap="sm" style={styles.suggestion}>
          <AppText variant="caption">
            A box {fittedInterval}, instead of {describeInterval(delivery)}, would cost {costText}.
            Change it at the retailer first.
          </AppText>
          <Button
            isCompact
            variant="outline"
            label={`I changed it to ${fittedInterval}`}
            onPress={adoptInterval}
          />
        </Column>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  suggestion: { paddingHorizontal: SPACING.md, paddingBottom: SPACING.md },
});
