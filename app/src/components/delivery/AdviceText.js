import { describeAdvice } from '../../domain/verdictText';
import { useFormatter } from '../../hooks/useFormatter';
import AppText from '../AppText';

/** The advice, with the date to enter at the retailer in bold. */
export default function AdviceText({ summary }) {
  const formatter = useFormatter();
  const { newProcessDate } = summary.advice;
  const text = describeAdvice(summary, formatter).join(' ');
  const dateText = newProcessDate && formatter.formatWeekdayDate(newProcessDate);
  const dateIndex = dateText ? text.indexOf(dateText) : -1;

  if (text === '') return null;
  if (dateIndex === -1) return <AppText variant="caption">{text}</AppText>;
  return (
    <AppText variant="caption">
      {text.slice(0, dateIndex)}
      <AppText variant="label">{dateText.replaceAll(' ', '\u00A0')}</AppText>
      {text.slice(dateIndex + dateText.length)}
    </AppText>
  );
}
