import Button from '../Button';
import ErrorBanner from '../ErrorBanner';
import Column from '../layout/Column';

/** The button of a `submission` from `useGuardedAction` or `useFormSubmit`, below its error. */
export default function SubmitButton({ submission, ...buttonProps }) {
  return (
    <Column gap="compact">
      <ErrorBanner message={submission.errorMessage} />
      <Button isLoading={submission.isRunning} onPress={submission.runAction} {...buttonProps} />
    </Column>
  );
}
