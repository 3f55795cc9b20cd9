import { useForm } from 'react-hook-form';
import { addCalendarDays } from '../../domain/calendar';
import { useFormatter } from '../../hooks/useFormatter';
import { useSelector } from '../../hooks/useSelector';
import { useServices } from '../../hooks/useServices';
import { useSheetSubmit } from '../../hooks/useSheetSubmit';
import { selectToday } from '../../store/selectors';
import { endSentence } from '../../utils/formatter';
import DateField from '../form/DateField';
import SubmitButton from '../form/SubmitButton';
import BoxSheet from './BoxSheet';

export default function LateArrivalSheet({ summary: { delivery } }) {
  const { actions } = useServices();
  const formatter = useFormatter();
  const today = useSelector(selectToday);
  const form = useForm({ defaultValues: { newArrivalDate: addCalendarDays(today, 1) } });
  const submission = useSheetSubmit(form, (values) => ({
    undoRecord: actions.postponeArrival(delivery.id, values),
    message: endSentence(`Now expected on ${formatter.formatWeekdayDate(values.newArrivalDate)}`),
  }));

  return (
    <BoxSheet
      title="When do you expect it?"
      delivery={delivery}
      footer={<SubmitButton label="Save" submission={submission} />}
    >
      <DateField form={form} name="newArrivalDate" label="New arrival date" minimumDate={today} />
    </BoxSheet>
  );
}
