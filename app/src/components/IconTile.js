import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../constants/theme';
import { useTheme } from '../hooks/useTheme';
import Icon from './Icon';

export default function IconTile({ icon, tone = 'brand' }) {
  const { tones } = useTheme();

  return (
    <View style={[styles.tile, { backgroundColor: tones[tone].tint }]}>
      <Icon name={icon} tone={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 40,
    height: 40,
    borderRadius: RADIUS.md,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
