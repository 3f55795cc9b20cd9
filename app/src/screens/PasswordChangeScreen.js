import { useFormState } from 'react-hook-form';
import Caption from '../components/Caption';
import PasswordField from '../components/form/PasswordField';
import SubmitButton from '../components/form/SubmitButton';
import ScrollScreen from '../components/layout/ScrollScreen';
import { passwordChangeSchema } from '../forms/accountForms';
import { useDiscardConfirmation } from '../hooks/useDiscardConfirmation';
import { useFormSubmit } from '../hooks/useFormSubmit';
import { useOverlays } from '../hooks/useOverlays';
import { useSchemaForm } from '../hooks/useSchemaForm';
import { useSelector } from '../hooks/useSelector';
import { useServices } from '../hooks/useServices';
import { selectUser } from '../store/selectors';

export default function PasswordChangeScreen({ navigation }) {
  const { account } = useServices();
  const { showSnackbar } = useOverlays();
  const { hasPassword } = useSelector(selectUser);
  const form = useSchemaForm(() => passwordChangeSchema, {
    defaultValues: { currentPassword: '', password: '' },
  });
  const disableConfirmation = useDiscardConfirmation(
    useFormState({ control: form.control }).isDirty,
  );
  const submission = useFormSubmit(form, async (passwords) => {
    await account.changePassword(passwords);
    showSnackbar({ message: 'Password saved.' });
    disableConfirmation();
    // The user may have left during the request.
    if (navigation.isFocused()) navigation.goBack();
  });

  return (
    <ScrollScreen footer={<SubmitButton label="Save password" submission={submission} />}>
      {hasPassword && (
        <PasswordField
          form={form}
          name="currentPassword"
          nextFieldName="password"
          label="Current password"
          hint="Leave it empty if you just signed in with a code."
        />
      )}
      <PasswordField
        isNew
        form={form}
        label="New password"
        onSubmitEditing={submission.runAction}
      />
      <Caption>Saving signs you out on your other devices.</Caption>
    </ScrollScreen>
  );
}
