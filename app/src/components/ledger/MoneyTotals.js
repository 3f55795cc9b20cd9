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

  return (totals.length > 0 ? totals : [zeroTotal]).map(({ amount, currency }) => {
    const text = formatMoney(amount, currency);
    return (
      <AppText
        key={currency}
        variant={text.length > MAX_LARGE_TEXT_LENGTH ? 'subheading' : variant}
        color={color}
      >
        {text}
      </AppText>
    );
  });
}
