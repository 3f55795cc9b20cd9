import { toCalendarDate } from '../../domain/calendar';
import { getReadingUnit } from '../../domain/unit';
import { useFormatter } from '../../hooks/useFormatter';
import { useOverlays } from '../../hooks/useOverlays';
import ListRow from '../ListRow';
import ReadingCorrectionSheet from '../sheets/ReadingCorrectionSheet';
import RejectionFlag from '../sync/RejectionFlag';

export default function ReadingRow({ summary: { delivery, isReadOnly }, reading }) {
  const { openSheet } = useOverlays();
  const { formatQuantity, formatTime, formatWeekdayDate } = useFormatter();

  const unitLabel = getReadingUnit(delivery, reading);
  const details = [
    `${formatWeekdayDate(toCalendarDate(reading.takenAt))}, ${formatTime(reading.takenAt)}`,
    reading.confirmedEstimate && 'confirmed estimate',
    reading.takenAt < delivery.restockAt && 'before the last refill',
  ];

  function openCorrection() {
    openSheet(<ReadingCorrectionSheet delivery={{ ...delivery, unitLabel }} reading={reading} />);
  }

  return (
    <ListRow
      title={formatQuantity(reading.remaining, unitLabel)}
      subtitle={details.filter(Boolean).join(' · ')}
      flag={<RejectionFlag rowId={reading.id} />}
      onPress={isReadOnly ? undefined : openCorrection}
    />
  );
}
