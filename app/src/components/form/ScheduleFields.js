import { useState } from 'react';
import { addCalendarDays, countDaysBetween } from '../../domain/calendar';
import DateField from './DateField';

/** The order date and the arrival date. The arrival follows the order date until the user sets it. */
export default function ScheduleFields({ form }) {
  const [isArrivalChosen, setIsArrivalChosen] = useState(false);

  function handleProcessDateChange(newProcessDate) {
    const { nextProcessDate, nextArrivalDate } = form.getValues();
    form.clearErrors('nextArrivalDate');
    if (isArrivalChosen) return;
    const transitDays = countDaysBetween(nextProcessDate, nextArrivalDate);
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
        onChange={handleProcessDateChange}
      />
      <DateField
        form={form}
        name="nextArrivalDate"
        label="Next arrival date"
        onChange={() => setIsArrivalChosen(true)}
      />
    </>
  );
}
