import { useActionFeedback } from '../../hooks/useActionFeedback';
import { useGuardedAction } from '../../hooks/useGuardedAction';
import ListRow from '../ListRow';

/** A row that runs an asynchronous `action`, shows its progress and reports its failure. */
export default function ActionRow({ action, ...rowProps }) {
  const { runWithErrorReport } = useActionFeedback();
  const { runAction, isRunning } = useGuardedAction(() => runWithErrorReport(action));

  return <ListRow {...rowProps} isLoading={isRunning} onPress={runAction} />;
}
