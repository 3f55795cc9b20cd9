import FormIntroduction from '../components/auth/FormIntroduction';
import Caption from '../components/Caption';
import PasswordField from '../components/form/PasswordField';
import SubmitButton from '../components/form/SubmitButton';
import ScrollScreen from '../components/layout/ScrollScreen';
import { passwordConfirmationSchema } from '../forms/accountForms';
import { useFormSubmit } from '../hooks/useFormSubmit';
import { useGuardedAction } from '../hooks/useGuardedAction';
import { useSchemaForm } from '../hooks/useSchemaForm';
import { useServices } from '../hooks/useServices';

/** Shown the first time that a code proves an address whose account already has a password. */
export default function PasswordConfirmationScreen({ route }) {
  const { email, code } = route.params;
  const { account } = useServices();
  const form = useSchemaForm(() => passwordConfirmationSchema, { defaultValues: { password: '' } });
  const confirmation = useFormSubmit(form, ({ password }) =>
    account.verifyCode({ email, code, password }),
  );
  const reset = useGuardedAction(() => account.verifyCode({ email, code, resetPassword: true }));

  return (
    <ScrollScreen footer={<SubmitButton label="Confirm password" submission={confirmation} />}>
      <FormIntroduction
        title="One more check"
        description="This account already has a password. Enter it once, so we know that it was you who set it."
      />
      <PasswordField form={form} returnKeyType="go" onSubmitEditing={confirmation.runAction} />
      <SubmitButton variant="outline" label="I don’t know it" submission={reset} />
      <Caption>
        If you don’t know it, the password is removed and every other device is signed out. Your
        deliveries stay.
      </Caption>
    </ScrollScreen>
  );
}
