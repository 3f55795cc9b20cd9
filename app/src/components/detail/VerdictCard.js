import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme';
import Button from '../Button';
import Card from '../Card';
import DeliveryOverview from '../delivery/DeliveryOverview';
import NextStep from '../delivery/NextStep';
import SuggestedActions from '../delivery/SuggestedActions';
import Divider from '../Divider';
import Column from '../layout/Column';
import CalculationSteps from './CalculationSteps';

export default function VerdictCard({ summary }) {
  const [isExpanded, setIsExpanded] = useState(false);

  return (
    <Card isPadded={false}>
      <Column gap="compact" style={styles.section}>
        <DeliveryOverview summary={summary} headingVariant="heading" />
        <NextStep summary={summary} />
        <SuggestedActions summary={summary} />
      </Column>
      {summary.status && (
        <>
          <Divider />
          <Button
            variant="text"
            icon={isExpanded ? 'chevron-up' : 'chevron-down'}
            label={isExpanded ? 'Hide working' : 'Show working'}
            aria-expanded={isExpanded}
            onPress={() => setIsExpanded(!isExpanded)}
          />
          {isExpanded && (
            <Column gap="md" style={[styles.section, styles.steps]}>
              <CalculationSteps summary={summary} />
            </Column>
          )}
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  section: { padding: SPACING.md },
  steps: { paddingTop: 0 },
});
