import { useAppStore } from '../../hooks/useAppStore';
import { useToday } from '../../hooks/useClock';
import { selectUnsettledDays } from '../../store/selectors/statement';
import { getMonthOfDay } from '../../utils/dates';

/**
 * An entry logged further east can be in a month that has not started on this device.
 *
 * @returns {{firstMonth: string, lastMonth: string}} The range that covers today and every entry.
 */
export function useMonthRange() {
  const today = useToday();
  const historyMonths = useAppStore(state => state.historyMonths);
  const unsettledDays = Object.keys(useAppStore(selectUnsettledDays));
  const months = [...historyMonths, ...[today, ...unsettledDays].map(getMonthOfDay)].sort();
  return { firstMonth: months[0], lastMonth: months.at(-1) };
}
