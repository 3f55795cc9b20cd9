import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme';
import { useFormatter } from '../../hooks/useFormatter';
import AppText from '../AppText';
import Caption from '../Caption';
import Row from '../layout/Row';

export default function MonthHeader({ month, totals }) {
  const { formatMoney, formatMonth } = useFormatter();

  return (
    <Row isJustified isWrapping style={styles.header}>
      <AppText role="heading" variant="label" color="textSecondary">
        {formatMonth(month)}
      </AppText>
      <Caption>
        {totals.map(({ amount, currency }) => formatMoney(amount, currency)).join(' · ')}
      </Caption>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: SPACING.sm },
});
