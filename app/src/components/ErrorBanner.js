import { useAnnouncement } from '../hooks/useAnnouncement';
import Banner from './Banner';

export default function ErrorBanner({ message }) {
  useAnnouncement(message);

  return message ? <Banner tone="danger" message={message} /> : null;
}
