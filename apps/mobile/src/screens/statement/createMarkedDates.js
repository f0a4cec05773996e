import { addDays, formatDay, getMonthOfDay } from '../../utils/dates';
import { formatSignedPoints } from '../../utils/points';

const EMPTY_DAY = { kinds: [], net: 0 };

/**
 * @param {object} options
 * @param {string} options.month
 * @param {string} options.today
 * @param {string} options.selectedDay
 * @param {Record<string, import('../../utils/statement').DaySummary>} options.settledDays
 * @param {Record<string, import('../../utils/statement').DaySummary>} options.unsettledDays
 * @returns {Record<string, object>} The `marking` of `CalendarDay` for every day of `month`.
 */
export function createMarkedDates({ month, today, selectedDay, settledDays, unsettledDays }) {
  const markedDates = {};

  for (let day = `${month}-01`; getMonthOfDay(day) === month; day = addDays(day, 1)) {
    const { kinds, net } = settledDays[day] ?? EMPTY_DAY;
    const isUnsettled = day in unsettledDays;
    const labelParts = [
      day === today && 'Today',
      formatDay(day, today),
      kinds.length > 0 && `net ${formatSignedPoints(net)}`,
      ...kinds.map(kind => `${kind}s`),
      isUnsettled && 'not settled yet',
    ];

    markedDates[day] = {
      label: labelParts.filter(Boolean).join(', '),
      kinds,
      net,
      isUnsettled,
      isSelected: day === selectedDay,
      isToday: day === today,
      // An entry logged further east can be on a day that has not started on this device.
      isFuture: day > today && kinds.length === 0 && !isUnsettled,
    };
  }
  return markedDates;
}
