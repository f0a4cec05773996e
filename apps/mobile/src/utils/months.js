import moment from 'moment';

import { DAY_FORMAT, MONTH_FORMAT } from './dates';

/**
 * @param {string} month
 * @param {number} monthCount Negative for an earlier month.
 * @returns {string}
 */
export function addMonths(month, monthCount) {
  return moment.utc(month).add(monthCount, 'months').format(MONTH_FORMAT);
}

/**
 * @param {string} firstMonth
 * @param {string} lastMonth
 * @returns {string[]} Every month from `firstMonth` to `lastMonth`, both included.
 */
export function listMonths(firstMonth, lastMonth) {
  const monthCount = moment.utc(lastMonth).diff(moment.utc(firstMonth), 'months') + 1;
  return Array.from({ length: monthCount }, (_, index) => addMonths(firstMonth, index));
}

/**
 * @param {string} month
 * @returns {string}
 */
export function getLastDayOfMonth(month) {
  return moment.utc(month).endOf('month').format(DAY_FORMAT);
}

/**
 * @param {string} month
 * @param {string} [format] A moment format.
 * @returns {string} By default, for example "January 2027".
 */
export function formatMonth(month, format = 'MMMM YYYY') {
  return moment.utc(month).format(format);
}
