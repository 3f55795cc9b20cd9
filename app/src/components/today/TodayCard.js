import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme';
import Button from '../Button';
import Card from '../Card';
import DeliveryOverview from '../delivery/DeliveryOverview';
import NextStep from '../delivery/NextStep';
import SuggestedActions from '../delivery/SuggestedActions';
import { useDeliveryButtons } from '../delivery/useDeliveryButtons';
import Divider from '../Divider';
import Column from '../layout/Column';
import Touchable from '../Touchable';

function TodayCard({ summary }) {
  const navigation = useNavigation();
  const { recordLevel } = useDeliveryButtons(summary);
  const { delivery } = summary;

  return (
    <Card isPadded={false}>
      <Touchable
        accessibilityHint="Opens the delivery"
        onPress={() => navigation.navigate('DeliveryDetail', { deliveryId: delivery.id })}
        style={styles.overview}
      >
        <DeliveryOverview summary={summary} />
      </Touchable>
      <Column gap="sm" style={styles.actions}>
        <NextStep summary={summary} />
        <SuggestedActions summary={summary} />
      </Column>
      {!summary.isReadOnly && (
        <>
          <Divider />
          <Button
            variant="text"
            aria-label={`${recordLevel.label} for ${delivery.name}`}
            {...recordLevel}
          />
        </>
      )}
    </Card>
  );
}

export default memo(TodayCard);

const styles = StyleSheet.create({
  overview: { gap: SPACING.compact, padding: SPACING.md, paddingBottom: SPACING.compact },
  actions: { paddingHorizontal: SPACING.md, paddingBottom: SPACING.md },
});
