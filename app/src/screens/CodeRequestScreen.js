import { Keyboard } from 'react-native';
import FormIntroduction from '../components/auth/FormIntroduction';
import EmailField from '../components/form/EmailField';
import SubmitButton from '../components/form/SubmitButton';
import ScrollScreen from '../components/layout/ScrollScreen';
import { codeRequestSchema } from '../forms/accountForms';
import { useGuardedAction } from '../hooks/useGuardedAction';
import { useSchemaForm } from '../hooks/useSchemaForm';
import { useServices } from '../hooks/useServices';

export default function CodeRequestScreen({ navigation, route }) {
  const { account } = useServices();
  const form = useSchemaForm(() => codeRequestSchema, { defaultValues: route.params });
  const submission = useGuardedAction(
    form.handleSubmit(async ({ email }) => {
      // The next screen's KeyboardAvoidingView does not detect a keyboard that is already open.
      Keyboard.dismiss();
      await account.requestCode({ email });
      navigation.navigate('CodeEntry', { email });
    }),
  );

  return (
    <ScrollScreen footer={<SubmitButton label="Send code" submission={submission} />}>
      <FormIntroduction
        title="Sign in with a code"
        description="We’ll email you a 6-digit code. If you forgot your password, you can set a new one in Settings afterwards."
      />
      <EmailField form={form} returnKeyType="send" onSubmitEditing={submission.runAction} />
    </ScrollScreen>
  );
}
