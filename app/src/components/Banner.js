import { StyleSheet } from 'react-native';
import { RADIUS, SPACING } from '../constants/theme';
import { useTheme } from '../hooks/useTheme';
import AppText from './AppText';
import Icon from './Icon';
import Column from './layout/Column';
import Row from './layout/Row';
import Touchable from './Touchable';

/** A tinted notice. With `onAction`, the whole banner is a button that ends in `actionLabel`. */
export default function Banner({ tone, icon, message, actionLabel, onAction }) {
  const { tones } = useTheme();
  const defaultIcon = tone === 'info' ? 'information-circle' : 'alert-circle';

  const content = (
    <Row gap="compact" style={[styles.banner, { backgroundColor: tones[tone].tint }]}>
      <Icon name={icon ?? defaultIcon} tone={tone} />
      <Column basis={0} gap="xs">
        <AppText variant="caption" tone={tone}>
          {message}
        </AppText>
        {onAction && (
          <AppText variant="label" tone={tone}>
            {actionLabel}
          </AppText>
        )}
      </Column>
      {onAction && <Icon name="chevron-forward" size={18} tone={tone} />}
    </Row>
  );

  return onAction ? <Touchable onPress={() => onAction()}>{content}</Touchable> : content;
}

const styles = StyleSheet.create({
  banner: { padding: SPACING.compact, borderRadius: RADIUS.md },
});
