import { useFormatter } from '../../hooks/useFormatter';
import { useSelector } from '../../hooks/useSelector';
import { useServices } from '../../hooks/useServices';
import { selectDeliveries } from '../../store/selectors';
import AppText from '../AppText';

const MAX_LARGE_TEXT_LENGTH = 9;

/** One line for each currency of `totals`, or a zero when there is none. */
export default function MoneyTotals({ totals, variant = 'figure', color }) {
  const { locale } = useServices().device;
  const { formatMoney } = useFormatter();
  const usedCurrency = useSelector((state) => selectDeliveries(state)[0]?.currency);
  const zeroTotal = { amount: 0, currency: usedCurrency ?? locale.currencyCode };
  const texts = (totals.length > 0 ? totals : [zeroTotal]).map(({ amount, currency }) =>
    formatMoney(amount, currency),
  );
  const fitsLargeText = texts.length === 1 && texts[0].length <= MAX_LARGE_TEXT_LENGTH;

  return texts.map((text) => (
    <AppText key={text} variant={fitsLargeText ? variant : 'subheading'} color={color}>
      {text}
    </AppText>
  ));
}
