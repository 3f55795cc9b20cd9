import { useAnnouncement } from '../../hooks/useAnnouncement';
import AppText from '../AppText';

export default function FieldError({ message, style }) {
  useAnnouncement(message);

  return (
    <AppText role="alert" variant="caption" tone="danger" style={style}>
      {message}
    </AppText>
  );
}
