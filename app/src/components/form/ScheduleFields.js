import { useState } from 'react';
import { addCalendarDays, countDaysBetween } from '../../domain/calendar';
import { useSelector } from '../../hooks/useSelector';
import { selectToday } from '../../store/selectors';
import DateField from './DateField';

const SUGGESTED_DAYS_TO_ORDER = 7;
const SUGGESTED_TRANSIT_DAYS = 3;

/** The order date and the arrival date. The arrival follows the order date until the user sets it. */
export default function ScheduleFields({ form }) {
  const today = useSelector(selectToday);
  const [isArrivalChosen, setIsArrivalChosen] = useState(false);
  const suggestedProcessDate = addCalendarDays(today, SUGGESTED_DAYS_TO_ORDER);

  function handleProcessDateChange(newProcessDate) {
    const { nextProcessDate, nextArrivalDate } = form.getValues();
    form.clearErrors('nextArrivalDate');
    if (isArrivalChosen) return;
    const transitDays = nextProcessDate
      ? countDaysBetween(nextProcessDate, nextArrivalDate)
      : SUGGESTED_TRANSIT_DAYS;
    form.setValue('nextArrivalDate', addCalendarDays(newProcessDate, transitDays), {
      shouldDirty: true,
    });
  }

  return (
    <>
      <DateField
        form={form}
        name="nextProcessDate"
        label="Next order date"
        hint="The day the retailer processes your next box."
        suggestedDate={suggestedProcessDate}
        onChange={handleProcessDateChange}
      />
      <DateField
        form={form}
        name="nextArrivalDate"
        label="Next arrival date"
        suggestedDate={addCalendarDays(suggestedProcessDate, SUGGESTED_TRANSIT_DAYS)}
        onChange={() => setIsArrivalChosen(true)}
      />
    </>
  );
}
