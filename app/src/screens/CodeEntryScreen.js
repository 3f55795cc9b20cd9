import FormIntroduction from '../components/auth/FormIntroduction';
import SubmitButton from '../components/form/SubmitButton';
import TextField from '../components/form/TextField';
import ScrollScreen from '../components/layout/ScrollScreen';
import { codeEntrySchema } from '../forms/accountForms';
import { useCountdown } from '../hooks/useCountdown';
import { useGuardedAction } from '../hooks/useGuardedAction';
import { useSchemaForm } from '../hooks/useSchemaForm';
import { useServices } from '../hooks/useServices';

const RESEND_DELAY_SECONDS = 30;

export default function CodeEntryScreen({ navigation, route }) {
  const { email } = route.params;
  const { account } = useServices();
  const { remainingSeconds, restartCountdown } = useCountdown(RESEND_DELAY_SECONDS);
  const form = useSchemaForm(() => codeEntrySchema, { defaultValues: { code: '' } });

  async function verifyCode({ code }) {
    try {
      await account.verifyCode({ email, code });
    } catch (error) {
      if (error.code !== 'password_confirmation_required') throw error;
      navigation.navigate('PasswordConfirmation', { email, code });
    }
  }

  const submission = useGuardedAction(form.handleSubmit(verifyCode));
  const resend = useGuardedAction(async () => {
    await account.requestCode({ email });
    restartCountdown();
  });

  return (
    <ScrollScreen footer={<SubmitButton label="Continue" submission={submission} />}>
      <FormIntroduction
        title="Check your email"
        description={`We sent a code to ${email}. It works for 10 minutes.`}
      />
      <TextField
        autoFocus
        form={form}
        name="code"
        label="6-digit code"
        inputMode="numeric"
        autoComplete="one-time-code"
        onSubmitEditing={submission.runAction}
      />
      <SubmitButton
        isCompact
        variant="text"
        label={
          remainingSeconds > 0 ? `Send a new code in ${remainingSeconds} s` : 'Send a new code'
        }
        disabled={remainingSeconds > 0}
        submission={resend}
      />
    </ScrollScreen>
  );
}
