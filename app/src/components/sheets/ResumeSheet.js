import { z } from 'zod';
import { suggestResumeDates } from '../../domain/schedule';
import { createScheduleShape } from '../../forms/scheduleFields';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useSelector } from '../../hooks/useSelector';
import { useServices } from '../../hooks/useServices';
import { useSheetSubmit } from '../../hooks/useSheetSubmit';
import { selectToday, selectUser } from '../../store/selectors';
import ScheduleFields from '../form/ScheduleFields';
import SubmitButton from '../form/SubmitButton';
import Sheet from '../overlays/Sheet';

export default function ResumeSheet({ summary: { delivery, forecast } }) {
  const { actions } = useServices();
  const { bufferDays } = useSelector(selectUser);
  const today = useSelector(selectToday);
  const form = useSchemaForm((values) => z.object(createScheduleShape(values)), {
    defaultValues: suggestResumeDates({ delivery, forecast, bufferDays, today }),
  });
  const submission = useSheetSubmit(form, (dates) => ({
    undoRecord: actions.resumeDelivery(delivery.id, dates),
    message: `Resumed ${delivery.name}.`,
  }));

  return (
    <Sheet
      title="When is the next box?"
      subtitle={delivery.name}
      footer={<SubmitButton label="Resume" submission={submission} />}
    >
      <ScheduleFields form={form} />
    </Sheet>
  );
}
