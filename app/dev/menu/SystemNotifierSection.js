import { useEffect, useState } from 'react';

import Button from '../../src/components/Button';
import Section from '../../src/components/Section';
import PendingNotificationList from './PendingNotificationList';

/** On a phone the notifications are real, and only the system settings change the permission. */
export default function SystemNotifierSection({ device: { notifier, links } }) {
  const [notifications, setNotifications] = useState([]);

  useEffect(() => {
    notifier.listPending().then(setNotifications);
  }, [notifier]);

  return (
    <>
      <Section title="Notification permission">
        <Button label="Open system settings" variant="neutral" onPress={links.openSystemSettings} />
      </Section>
      <PendingNotificationList notifications={notifications} />
    </>
  );
}
