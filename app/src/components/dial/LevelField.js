import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useWindowDimensions, View } from 'react-native';
import { TEXT_STYLES } from '../../constants/theme';
import { computeLevelScale } from '../../domain/levelScale';
import { toInputText } from '../../forms/numberFields';
import { useFormatter } from '../../hooks/useFormatter';
import { useServices } from '../../hooks/useServices';
import { createStyleHook } from '../../hooks/useTheme';
import { inflectUnit } from '../../utils/formatter';
import { parseDecimal } from '../../utils/parseDecimal';
import AppText from '../AppText';
import Caption from '../Caption';
import OverstockWarning from '../delivery/OverstockWarning';
import FieldError from '../form/FieldError';
import LevelDial from './LevelDial';

// Reserved, so that the sheet does not resize under the finger when the warning appears.
const MESSAGE_HEIGHT = 64;
// The same for every font: with selectTextOnFocus, Android selects the typed text on a resize.
const INPUT_HEIGHT = 60;

function getInputFont(characterCount) {
  if (characterCount <= 4) return TEXT_STYLES.display;
  return characterCount <= 6 ? TEXT_STYLES.figure : TEXT_STYLES.bodyStrong;
}

/** The `remaining` field of `form`, set by dragging, by stepping or by typing. */
export default function LevelField({ form, delivery, initialLevel, hint }) {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const { locale, SheetTextInput } = useServices().device;
  const { formatNumber, formatQuantity } = useFormatter();
  const { field, fieldState } = useController({ control: form.control, name: 'remaining' });
  const { packageQty, unitLabel } = delivery;
  const [scale] = useState(() =>
    computeLevelScale({ packageQty, estimatedRemaining: initialLevel }),
  );
  const level = parseDecimal(field.value, locale.decimalSeparator) || 0;
  const { fontFamily, fontSize, fontVariant } = getInputFont(field.value.length);

  function renderMessage() {
    if (fieldState.error) {
      return <FieldError message={fieldState.error.message} style={styles.centered} />;
    }
    if (level > packageQty) {
      return <OverstockWarning packageQty={packageQty} unitLabel={unitLabel} />;
    }
    return <Caption style={styles.centered}>{hint}</Caption>;
  }

  return (
    <View>
      <LevelDial
        value={level}
        valueText={formatQuantity(level, unitLabel)}
        scale={scale}
        packageQty={packageQty}
        onChange={(value) => field.onChange(toInputText(value, locale.decimalSeparator))}
      >
        <SheetTextInput
          aria-label="Amount left"
          value={field.value}
          onChangeText={field.onChange}
          inputMode="decimal"
          returnKeyType="done"
          selectTextOnFocus
          maxFontSizeMultiplier={1}
          style={[styles.input, { fontFamily, fontSize, fontVariant }]}
        />
        <AppText variant="label" maxFontSizeMultiplier={1.2} style={styles.centered}>
          {inflectUnit(formatNumber(level), unitLabel)} left
        </AppText>
      </LevelDial>
      <View style={[styles.message, { minHeight: MESSAGE_HEIGHT * fontScale }]}>
        {renderMessage()}
      </View>
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  input: { height: INPUT_HEIGHT, padding: 0, textAlign: 'center', color: colors.text },
  centered: { textAlign: 'center' },
  message: { justifyContent: 'center' },
}));
