import { View } from 'react-native';
import { RADIUS } from '../../constants/theme';
import { createStyleHook } from '../../hooks/useTheme';
import AppText from '../AppText';
import Column from '../layout/Column';
import Row from '../layout/Row';

const CONFIDENCE_LEVELS = ['assumed', 'rough', 'fair', 'good'];

export default function ConfidenceMeter({ confidence }) {
  const styles = useStyles();
  const levelIndex = CONFIDENCE_LEVELS.indexOf(confidence);

  return (
    <Column gap="xs">
      <Row gap="xs">
        {CONFIDENCE_LEVELS.map((level, index) => (
          <View key={level} style={[styles.segment, index <= levelIndex && styles.filledSegment]} />
        ))}
      </Row>
      <AppText variant="footnote" color="textSecondary">
        Confidence: {confidence}
      </AppText>
    </Column>
  );
}

const useStyles = createStyleHook(({ colors, tones }) => ({
  segment: { width: 22, height: 6, borderRadius: RADIUS.pill, backgroundColor: colors.border },
  filledSegment: { backgroundColor: tones.brand.shape },
}));
