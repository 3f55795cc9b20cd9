import { RADIUS, SPACING } from '../../constants/theme';
import { useFormatter } from '../../hooks/useFormatter';
import { createStyleHook } from '../../hooks/useTheme';
import AppText from '../AppText';
import Caption from '../Caption';
import Icon from '../Icon';
import Row from '../layout/Row';
import Touchable from '../Touchable';

const PLAN_NAMES = { month: 'Monthly', year: 'Yearly' };

export default function PlanOption({ plan, isSelected, onSelect }) {
  const styles = useStyles();
  const { formatMoney } = useFormatter();

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onSelect}
      style={[styles.option, isSelected && styles.selectedOption]}
    >
      <Row isJustified>
        <AppText variant="label">{PLAN_NAMES[plan.period]}</AppText>
        <Icon
          name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
          tone={isSelected ? 'brand' : 'neutral'}
        />
      </Row>
      <AppText variant="subheading">
        {formatMoney(plan.price, plan.currency)}
        <Caption> a&nbsp;{plan.period}</Caption>
      </AppText>
      {plan.trialText && (
        <AppText variant="footnote" tone="brand">
          {plan.trialText}
        </AppText>
      )}
      <AppText variant="footnote" color="textSecondary">
        Renews automatically
      </AppText>
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors, tones }) => ({
  option: {
    flexGrow: 1,
    gap: SPACING.xs,
    padding: SPACING.compact,
    borderWidth: 2,
    borderRadius: RADIUS.md,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selectedOption: { borderColor: tones.brand.shape, backgroundColor: tones.brand.tint },
}));
