import Ionicons from '@expo/vector-icons/Ionicons';
import { useTheme } from '../hooks/useTheme';

/** A decorative icon: the control or text beside it carries the meaning. */
export default function Icon({ name, size = 20, tone = 'neutral', color }) {
  const { tones } = useTheme();

  return <Ionicons aria-hidden name={name} size={size} color={color ?? tones[tone].text} />;
}
