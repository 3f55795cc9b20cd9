import { useState } from 'react';
import { View } from 'react-native';
import { PAID_FEATURES } from '../../constants/paidFeatures';
import { RADIUS, SPACING } from '../../constants/theme';
import { computePileUp } from '../../domain/pileUp';
import { useFormatter } from '../../hooks/useFormatter';
import { useSelector } from '../../hooks/useSelector';
import { createStyleHook } from '../../hooks/useTheme';
import { selectShelfSummaries } from '../../store/selectors';
import AppText from '../AppText';
import Button from '../Button';
import Caption from '../Caption';
import Card from '../Card';
import Column from '../layout/Column';
import Row from '../layout/Row';
import ListRow from '../ListRow';
import MoneyTotals from './MoneyTotals';

const INITIAL_SHARE_COUNT = 5;

function Share({ share: { delivery, dayCount, amount }, totalDayCount }) {
  const styles = useStyles();
  const { formatMoney, formatQuantity } = useFormatter();

  return (
    <Column accessible gap="xs">
      <Row isJustified isWrapping gap="xs">
        <AppText variant="label">{delivery.name}</AppText>
        <Caption>
          {formatQuantity(dayCount, 'days')} · {formatMoney(amount, delivery.currency)}
        </Caption>
      </Row>
      <View style={styles.track}>
        <View style={[styles.bar, { width: `${(100 * dayCount) / totalDayCount}%` }]} />
      </View>
    </Column>
  );
}

export default function PileUpCard() {
  const styles = useStyles();
  const { formatQuantity } = useFormatter();
  const { dayCount, totals, shares } = computePileUp(useSelector(selectShelfSummaries));
  const [visibleShareCount, setVisibleShareCount] = useState(INITIAL_SHARE_COUNT);

  return (
    <Card isPadded={false}>
      <ListRow {...PAID_FEATURES.pileUp} />
      <Column gap="compact" style={styles.body}>
        <Row isJustified isWrapping style={styles.totals}>
          <AppText variant="figure">{formatQuantity(dayCount, 'days')}</AppText>
          <Column>
            <MoneyTotals totals={totals} />
          </Column>
        </Row>
        {shares.slice(0, visibleShareCount).map((share) => (
          <Share key={share.delivery.id} share={share} totalDayCount={dayCount} />
        ))}
        {shares.length > visibleShareCount && (
          <Button
            isCompact
            variant="outline"
            label="Show more"
            onPress={() => setVisibleShareCount(2 * visibleShareCount)}
          />
        )}
      </Column>
    </Card>
  );
}

const useStyles = createStyleHook(({ tones }) => ({
  body: { paddingHorizontal: SPACING.md, paddingBottom: SPACING.md },
  totals: { alignItems: 'flex-start' },
  track: { borderRadius: RADIUS.pill, backgroundColor: tones.neutral.tint },
  bar: { height: 6, borderRadius: RADIUS.pill, backgroundColor: tones.brand.shape },
}));
