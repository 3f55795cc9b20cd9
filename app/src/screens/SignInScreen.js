import BrandHeader from '../components/auth/BrandHeader';
import Banner from '../components/Banner';
import Button from '../components/Button';
import Divider from '../components/Divider';
import EmailField from '../components/form/EmailField';
import PasswordField from '../components/form/PasswordField';
import SubmitButton from '../components/form/SubmitButton';
import Column from '../components/layout/Column';
import ScrollScreen from '../components/layout/ScrollScreen';
import { signInSchema } from '../forms/accountForms';
import { useFormSubmit } from '../hooks/useFormSubmit';
import { useSchemaForm } from '../hooks/useSchemaForm';
import { useSelector } from '../hooks/useSelector';
import { useServices } from '../hooks/useServices';
import { selectExpiredSessionEmail } from '../store/selectors';

export default function SignInScreen({ navigation }) {
  const { account } = useServices();
  const expiredSessionEmail = useSelector(selectExpiredSessionEmail);
  const form = useSchemaForm(() => signInSchema, {
    defaultValues: { email: expiredSessionEmail ?? '', password: '' },
  });
  const submission = useFormSubmit(form, (credentials) => account.signIn(credentials));

  function navigateWithEmail(screenName) {
    navigation.navigate(screenName, { email: form.getValues('email') });
  }

  return (
    <ScrollScreen>
      <BrandHeader />
      {expiredSessionEmail && (
        <Banner
          tone="info"
          message="You were signed out. Sign in again, and any changes waiting on this phone will sync."
        />
      )}
      <EmailField form={form} nextFieldName="password" />
      <PasswordField form={form} returnKeyType="go" onSubmitEditing={submission.runAction} />
      <Column gap="xs">
        <SubmitButton label="Sign in" submission={submission} />
        <Button
          isCompact
          variant="text"
          label="No password? Email me a code"
          onPress={() => navigateWithEmail('CodeRequest')}
        />
        <Divider />
      </Column>
      <Button
        variant="outline"
        label="Create an account"
        onPress={() => navigateWithEmail('SignUp')}
      />
    </ScrollScreen>
  );
}
