import { LIMITS } from '../../constants/limits';
import { formatCount } from '../../utils/formatter';
import ListRow from '../ListRow';
import Stepper from '../Stepper';

export default function LeadDaysRow({ leadDays, onChange }) {
  const subtitle =
    leadDays === 0 ? 'On the order date' : `${formatCount(leadDays, 'day')} before the order date`;

  return (
    <ListRow icon="alarm" title="Reminder" subtitle={subtitle}>
      <Stepper
        name="reminder lead"
        value={leadDays}
        maximum={LIMITS.maxLeadDays}
        onChange={onChange}
      />
    </ListRow>
  );
}
