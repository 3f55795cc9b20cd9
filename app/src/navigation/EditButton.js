import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import AppText from '../components/AppText';
import Touchable from '../components/Touchable';
import { SPACING } from '../constants/theme';
import { useSummary } from '../hooks/useSummary';

// The navigation bar does not grow with the text size.
const MAX_FONT_SCALE = 1.3;

export default function EditButton({ deliveryId }) {
  const navigation = useNavigation();
  const summary = useSummary(deliveryId);

  if (!summary || summary.isReadOnly) return null;
  return (
    <Touchable
      onPress={() => navigation.navigate('DeliveryEditor', { deliveryId })}
      style={styles.button}
    >
      <AppText variant="bodyStrong" tone="brand" maxFontSizeMultiplier={MAX_FONT_SCALE}>
        Edit
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { justifyContent: 'center', paddingHorizontal: SPACING.compact },
});
