import { StyleSheet } from 'react-native';
import { getCategoryIcon } from '../../constants/categories';
import { getStatusAppearance } from '../../constants/statuses';
import AppText from '../AppText';
import Caption from '../Caption';
import IconTile from '../IconTile';
import Column from '../layout/Column';
import Row from '../layout/Row';
import Pill from '../Pill';
import RejectionFlag from '../sync/RejectionFlag';

// A longer name takes the whole line, and the status goes below it.
const MAX_SHORT_NAME_LENGTH = 20;

export default function DeliveryHeader({ summary, subtitle }) {
  const { delivery } = summary;

  return (
    <Row gap="compact">
      <IconTile icon={getCategoryIcon(delivery.category)} />
      <Row isWrapping gap="xs" style={styles.body}>
        <Column basis={delivery.name.length > MAX_SHORT_NAME_LENGTH ? 220 : 100}>
          <AppText variant="bodyStrong">{delivery.name}</AppText>
          <Caption>{subtitle}</Caption>
          <RejectionFlag rowId={delivery.id} />
        </Column>
        <Pill {...getStatusAppearance(summary)} />
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
});
