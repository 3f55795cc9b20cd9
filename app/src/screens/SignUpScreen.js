import FormIntroduction from '../components/auth/FormIntroduction';
import EmailField from '../components/form/EmailField';
import PasswordField from '../components/form/PasswordField';
import SubmitButton from '../components/form/SubmitButton';
import ScrollScreen from '../components/layout/ScrollScreen';
import LegalLinks from '../components/LegalLinks';
import { LIMITS } from '../constants/limits';
import { signUpSchema } from '../forms/accountForms';
import { useFormSubmit } from '../hooks/useFormSubmit';
import { useSchemaForm } from '../hooks/useSchemaForm';
import { useServices } from '../hooks/useServices';

export default function SignUpScreen({ route }) {
  const { account } = useServices();
  const form = useSchemaForm(() => signUpSchema, {
    defaultValues: { email: route.params.email, password: '' },
  });
  const submission = useFormSubmit(form, (credentials) => account.signUp(credentials));

  return (
    <ScrollScreen footer={<SubmitButton label="Sign up" submission={submission} />}>
      <FormIntroduction
        title="Create your account"
        description={`Free for up to ${LIMITS.freeDeliveryCount} deliveries. Tideover never connects to a retailer or a bank. By signing up you accept the terms of use.`}
      />
      <EmailField form={form} nextFieldName="password" />
      <PasswordField isNew form={form} returnKeyType="go" onSubmitEditing={submission.runAction} />
      <LegalLinks />
    </ScrollScreen>
  );
}
