import { StyleSheet } from 'react-native';
import { RADIUS, SPACING } from '../../constants/theme';
import { describePhase } from '../../domain/verdictText';
import { useFormatter } from '../../hooks/useFormatter';
import { useOpenLink } from '../../hooks/useOpenLink';
import { useTheme } from '../../hooks/useTheme';
import AppText from '../AppText';
import Button from '../Button';
import Icon from '../Icon';
import Column from '../layout/Column';
import Row from '../layout/Row';
import AdviceText from './AdviceText';

const PHASE_APPEARANCES = {
  upcoming: { icon: 'calendar-outline', tone: 'neutral' },
  decisionDue: { icon: 'alarm', tone: 'brand' },
  kept: { icon: 'checkmark-done', tone: 'neutral' },
  inTransit: { icon: 'paper-plane-outline', tone: 'neutral' },
  overdue: { icon: 'help-circle', tone: 'brand' },
  paused: { icon: 'pause-circle-outline', tone: 'neutral' },
};

/** A delivery's phase and what to do at the retailer. */
export default function NextStep({ summary }) {
  const { tones } = useTheme();
  const formatter = useFormatter();
  const { openUrl } = useOpenLink();
  const { icon, tone } = PHASE_APPEARANCES[summary.isResumeDue ? 'decisionDue' : summary.phase];
  const { retailerUrl } = summary.delivery;

  return (
    <Column gap="xs" style={[styles.panel, { backgroundColor: tones[tone].tint }]}>
      <Row>
        <Icon name={icon} size={18} tone={tone} />
        <AppText variant="label" tone={tone}>
          {describePhase(summary, formatter)}
        </AppText>
      </Row>
      <AdviceText summary={summary} />
      {retailerUrl && summary.needsDecision && (
        <Button
          isCompact
          role="link"
          variant="text"
          icon="open-outline"
          label="Open subscription page"
          onPress={() => openUrl(retailerUrl)}
          style={styles.link}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  panel: { padding: SPACING.compact, borderRadius: RADIUS.md },
  link: {
    alignSelf: 'flex-start',
    paddingHorizontal: 0,
    marginTop: -SPACING.sm,
    marginBottom: -SPACING.compact,
  },
});
