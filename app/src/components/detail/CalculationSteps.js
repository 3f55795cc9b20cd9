import { StyleSheet } from 'react-native';
import { listCalculationSteps } from '../../domain/calculationSteps';
import { useFormatter } from '../../hooks/useFormatter';
import { useSelector } from '../../hooks/useSelector';
import { selectToday, selectUser } from '../../store/selectors';
import AppText from '../AppText';
import Column from '../layout/Column';
import Row from '../layout/Row';

export default function CalculationSteps({ summary: { delivery, forecast } }) {
  const formatter = useFormatter();
  const { bufferDays } = useSelector(selectUser);
  const today = useSelector(selectToday);
  const sections = listCalculationSteps({ delivery, forecast, bufferDays, today, formatter });

  return sections.map(({ title, rows }) => (
    <Column key={title} gap="sm">
      <AppText role="heading" variant="label" tone="brand">
        {title}
      </AppText>
      {rows.map(({ label, value, formula }) => (
        <Column accessible key={label}>
          <Row isJustified style={styles.row}>
            <AppText variant="caption">{label}</AppText>
            <AppText variant="label" style={styles.value}>
              {value}
            </AppText>
          </Row>
          {formula && (
            <AppText variant="footnote" color="textSecondary">
              {formula}
            </AppText>
          )}
        </Column>
      ))}
    </Column>
  ));
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start' },
  value: { textAlign: 'right', fontVariant: ['tabular-nums'] },
});
