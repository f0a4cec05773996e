import moment from 'moment';

import { DAYS_PER_WEEK } from './dates';

// A weekday is an ISO number: 1 for Monday to 7 for Sunday.
export const SCHOOL_WEEKDAYS = [1, 2, 3, 4, 5];

// U+2060, the word joiner, prevents a line break after the dash.
const SCHEDULE_NAMES = { '': 'Every day', '1,2,3,4,5': 'Mon–\u2060Fri', '6,7': 'Weekends' };

/**
 * @param {number} firstWeekdayIndex 0 for Sunday, from `useLocaleSettings`.
 * @returns {number[]} The seven weekdays in the order of the device's calendar.
 */
export function getOrderedWeekdays(firstWeekdayIndex) {
  return Array.from(
    { length: DAYS_PER_WEEK },
    (_, offset) => (firstWeekdayIndex + offset) % DAYS_PER_WEEK || DAYS_PER_WEEK
  );
}

/**
 * @param {number[]} weekdays
 * @returns {number[]} Ascending, or empty for all seven, which is how a card stores "every day".
 */
export function normalizeWeekdays(weekdays) {
  return weekdays.length === DAYS_PER_WEEK ? [] : [...weekdays].sort();
}

/**
 * @param {number} weekday
 * @param {'dd' | 'ddd' | 'dddd'} format
 * @returns {string} For example "Mo", "Mon" or "Monday".
 */
export function formatWeekday(weekday, format) {
  return moment.utc(0).isoWeekday(weekday).format(format);
}

/**
 * @param {number[]} weekdays
 * @returns {string} For example "Weekends" or "Mon, Thu".
 */
export function formatWeekdays(weekdays) {
  const sortedWeekdays = normalizeWeekdays(weekdays);
  return (
    SCHEDULE_NAMES[sortedWeekdays.join()] ??
    sortedWeekdays.map(weekday => formatWeekday(weekday, 'ddd')).join(', ')
  );
}
