import { ActivityIndicator, StyleSheet } from 'react-native';
import { SPACING } from '../constants/theme';
import AppText from './AppText';
import Caption from './Caption';
import Icon from './Icon';
import IconTile from './IconTile';
import Column from './layout/Column';
import Row from './layout/Row';
import Touchable from './Touchable';

/** A row of a `ListGroup`. `children` is shown at its end. With `onPress`, the row is a button. */
export default function ListRow({
  icon,
  tone,
  title,
  subtitle,
  flag,
  isLoading,
  onPress,
  children,
}) {
  const content = (
    <Row gap="compact" style={styles.row}>
      {icon && <IconTile icon={icon} tone={tone} />}
      <Row isWrapping style={styles.body}>
        <Column basis={110}>
          <AppText variant="bodyStrong">{title}</AppText>
          {subtitle && <Caption>{subtitle}</Caption>}
          {flag}
        </Column>
        {children}
      </Row>
      {isLoading && <ActivityIndicator />}
      {onPress && !isLoading && !children && <Icon name="chevron-forward" size={18} />}
    </Row>
  );

  if (!onPress) return content;
  return (
    <Touchable disabled={isLoading} onPress={() => onPress()}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.compact },
  body: { flex: 1 },
});
