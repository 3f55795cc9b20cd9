import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme';
import { toCalendarDate } from '../../domain/calendar';
import { useActionFeedback } from '../../hooks/useActionFeedback';
import { useFormatter } from '../../hooks/useFormatter';
import { useServices } from '../../hooks/useServices';
import { formatCount } from '../../utils/formatter';
import AppText from '../AppText';
import Card from '../Card';
import IconButton from '../IconButton';
import Row from '../layout/Row';
import ListRow from '../ListRow';
import RejectionFlag from '../sync/RejectionFlag';
import { ENTRY_APPEARANCES } from './entryAppearances';

const DELETE_DIALOG = {
  title: 'Delete this entry?',
  message: 'It is removed from your totals. The delivery’s dates do not change.',
  confirmLabel: 'Delete',
};

export default function LedgerEntryRow({ entry }) {
  const { actions } = useServices();
  const { runAfterConfirmation } = useActionFeedback();
  const { formatDate, formatMoney } = useFormatter();
  const { label, icon, tone } = ENTRY_APPEARANCES[entry.kind];
  const description = entry.daysDeferred
    ? `${label} ${formatCount(entry.daysDeferred, 'day')}`
    : label;

  return (
    <Card isPadded={false}>
      <ListRow
        icon={icon}
        tone={tone}
        title={entry.deliveryName}
        subtitle={`${description} · ${formatDate(toCalendarDate(entry.createdAt))}`}
        flag={<RejectionFlag rowId={entry.id} />}
      >
        <Row gap="none" style={styles.trailing}>
          <AppText variant="bodyStrong">{formatMoney(entry.valueSaved, entry.currency)}</AppText>
          <IconButton
            icon="trash-outline"
            label={`Delete entry for ${entry.deliveryName}`}
            onPress={() =>
              runAfterConfirmation(DELETE_DIALOG, () => actions.deleteLedgerEntry(entry.id))
            }
          />
        </Row>
      </ListRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  trailing: { marginLeft: 'auto', marginRight: -SPACING.compact },
});
