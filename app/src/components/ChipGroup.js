import { RADIUS, SPACING } from '../constants/theme';
import { createStyleHook } from '../hooks/useTheme';
import AppText from './AppText';
import Icon from './Icon';
import Row from './layout/Row';
import Touchable from './Touchable';

/** A single choice among `options`: `[{ value, label, icon? }]`. */
export default function ChipGroup({ label, options, value, onChange }) {
  const styles = useStyles();

  return (
    <Row isWrapping role="radiogroup" aria-label={label}>
      {options.map((option) => {
        const isSelected = option.value === value;
        const tone = isSelected ? 'brand' : 'neutral';
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.chip, option.icon && styles.iconChip, isSelected && styles.selectedChip]}
          >
            {option.icon && <Icon name={option.icon} size={22} tone={tone} />}
            <AppText variant={option.icon ? 'footnote' : 'label'} tone={tone}>
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = createStyleHook(({ tones }) => ({
  chip: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    maxWidth: '100%',
    paddingHorizontal: SPACING.compact,
    borderRadius: RADIUS.pill,
    borderWidth: 2,
    borderColor: tones.neutral.tint,
    backgroundColor: tones.neutral.tint,
  },
  iconChip: {
    minWidth: '28%',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.md,
  },
  selectedChip: { borderColor: tones.brand.shape, backgroundColor: tones.brand.tint },
}));
