import ButtonGroup from '../ButtonGroup';
import { listSuggestedActions } from './actionNames';
import ReadOnlyNotice from './ReadOnlyNotice';
import { useDeliveryButtons } from './useDeliveryButtons';

export default function SuggestedActions({ summary }) {
  const buttons = useDeliveryButtons(summary);
  const actionNames = listSuggestedActions(summary);

  if (summary.isReadOnly) return <ReadOnlyNotice />;
  if (actionNames.length === 0) return null;
  return <ButtonGroup buttons={actionNames.map((name) => buttons[name])} />;
}
