import { useNavigation } from '@react-navigation/native';
import { useFormatter } from '../../hooks/useFormatter';
import { useOverlays } from '../../hooks/useOverlays';
import { useSelector } from '../../hooks/useSelector';
import { useServices } from '../../hooks/useServices';
import { selectPendingChangeCount, selectRejections, selectUser } from '../../store/selectors';
import ListGroup from '../ListGroup';
import ListRow from '../ListRow';
import ActionRow from './ActionRow';

const DELETE_DIALOG = {
  title: 'Delete your account?',
  message:
    'Your deliveries, readings and ledger are deleted for good, on every device. A Tideover Pro subscription goes on until you cancel it in the store.',
  confirmLabel: 'Delete for good',
};

function createSignOutDialog(unsyncedCount, formatQuantity) {
  if (unsyncedCount === 0) {
    return {
      title: 'Sign out?',
      message: 'Reminders stop on this phone. Your data stays in your account.',
      confirmLabel: 'Yes, sign out',
    };
  }
  return {
    title: 'Sign out and lose changes?',
    message: `This phone has ${formatQuantity(unsyncedCount, 'unsynced changes')}, which will be lost. To keep everything, wait until Tideover has synced.`,
    confirmLabel: 'Sign out anyway',
  };
}

export default function AccountSection() {
  const navigation = useNavigation();
  const { account } = useServices();
  const { requestConfirmation } = useOverlays();
  const { formatQuantity } = useFormatter();
  const { email, hasPassword } = useSelector(selectUser);
  const unsyncedCount = useSelector(
    (state) => selectPendingChangeCount(state) + selectRejections(state).length,
  );

  async function signOut() {
    const dialogContent = createSignOutDialog(unsyncedCount, formatQuantity);
    if (await requestConfirmation(dialogContent)) await account.signOut();
  }

  async function deleteAccount() {
    if (await requestConfirmation(DELETE_DIALOG)) await account.deleteAccount();
  }

  return (
    <ListGroup title="Account">
      <ListRow icon="person" tone="neutral" title="Signed in as" subtitle={email} />
      <ListRow
        icon="key"
        tone="neutral"
        title={hasPassword ? 'Change password' : 'Set a password'}
        onPress={() => navigation.navigate('PasswordChange')}
      />
      <ActionRow icon="log-out" tone="neutral" title="Sign out" action={signOut} />
      <ActionRow icon="trash" tone="danger" title="Delete account" action={deleteAccount} />
    </ListGroup>
  );
}
