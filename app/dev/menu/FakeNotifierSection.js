import { useStore } from 'zustand';

import ChipGroup from '../../src/components/ChipGroup';
import Section from '../../src/components/Section';
import PendingNotificationList from './PendingNotificationList';

const PERMISSION_OPTIONS = [
  { value: 'undetermined', label: 'Undetermined' },
  { value: 'granted', label: 'Granted' },
  { value: 'denied', label: 'Denied' },
];

export default function FakeNotifierSection({ device: { notifier, appState }, onClose }) {
  const { permission, notifications } = useStore(notifier.store);

  function handlePermissionChange(newPermission) {
    notifier.setPermission(newPermission);
    appState.emitForeground();
  }

  function handleResponse(response) {
    onClose();
    notifier.emitResponse(response);
  }

  return (
    <>
      <Section title="Notification permission">
        <ChipGroup
          label="Notification permission"
          options={PERMISSION_OPTIONS}
          value={permission}
          onChange={handlePermissionChange}
        />
      </Section>
      <PendingNotificationList notifications={notifications} onResponse={handleResponse} />
    </>
  );
}
