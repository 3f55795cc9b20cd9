import { LIMITS } from '../../constants/limits';
import { PAID_FEATURES } from '../../constants/paidFeatures';
import { useActionFeedback } from '../../hooks/useActionFeedback';
import { useSelector } from '../../hooks/useSelector';
import { useServices } from '../../hooks/useServices';
import { selectIsPaid, selectUser } from '../../store/selectors';
import { formatCount } from '../../utils/formatter';
import ListGroup from '../ListGroup';
import ListRow from '../ListRow';
import LockedFeature from '../paywall/LockedFeature';
import Stepper from '../Stepper';
import Toggle from '../Toggle';
import LeadDaysRow from './LeadDaysRow';

export default function PreferencesSection() {
  const { actions } = useServices();
  const { runWithErrorReport } = useActionFeedback();
  const user = useSelector(selectUser);
  const isPaid = useSelector(selectIsPaid);

  function updateSettings(settings) {
    runWithErrorReport(() => actions.updateSettings(settings));
  }

  return (
    <ListGroup title="Verdicts and reminders">
      <ListRow
        icon="shield-checkmark"
        title="Safety buffer"
        subtitle={`${formatCount(user.bufferDays, 'day')} to spare when a box arrives`}
      >
        <Stepper
          name="safety buffer"
          value={user.bufferDays}
          maximum={LIMITS.maxBufferDays}
          onChange={(bufferDays) => updateSettings({ bufferDays })}
        />
      </ListRow>
      <LeadDaysRow
        leadDays={user.defaultLeadDays}
        onChange={(defaultLeadDays) => updateSettings({ defaultLeadDays })}
      />
      {isPaid ? (
        <ListRow {...PAID_FEATURES.weeklyDigest}>
          <Toggle
            label={PAID_FEATURES.weeklyDigest.title}
            value={user.digestEnabled}
            onChange={(digestEnabled) => updateSettings({ digestEnabled })}
          />
        </ListRow>
      ) : (
        <LockedFeature name="weeklyDigest" />
      )}
    </ListGroup>
  );
}
