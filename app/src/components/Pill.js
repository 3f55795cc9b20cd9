import { StyleSheet } from 'react-native';
import { RADIUS, SPACING } from '../constants/theme';
import { useTheme } from '../hooks/useTheme';
import AppText from './AppText';
import Icon from './Icon';
import Row from './layout/Row';

export default function Pill({ label, icon, tone }) {
  const { tones } = useTheme();

  return (
    <Row gap="xs" style={[styles.pill, { backgroundColor: tones[tone].tint }]}>
      {icon && <Icon name={icon} size={15} tone={tone} />}
      <AppText variant="label" tone={tone}>
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  pill: { paddingHorizontal: 10, paddingVertical: SPACING.xs, borderRadius: RADIUS.pill },
});
