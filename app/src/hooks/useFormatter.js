import { lruMemoize } from 'reselect';
import { selectToday } from '../store/selectors';
import { createFormatter } from '../utils/formatter';
import { useSelector } from './useSelector';
import { useServices } from './useServices';

// Intl formatters are slow to construct, so all components share one set.
const getFormatter = lruMemoize((languageTag, today) => createFormatter({ languageTag, today }));

export function useFormatter() {
  return getFormatter(useServices().device.locale.languageTag, useSelector(selectToday));
}
