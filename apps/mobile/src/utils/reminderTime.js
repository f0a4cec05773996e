import moment from 'moment';

/** @typedef {{hour: number, minute: number}} TimeOfDay */

/**
 * @param {TimeOfDay} time
 * @param {number} minuteCount Negative for an earlier time.
 * @returns {TimeOfDay} Wraps around midnight.
 */
export function addMinutes({ hour, minute }, minuteCount) {
  const result = moment.utc({ hour, minute }).add(minuteCount, 'minutes');
  return { hour: result.hour(), minute: result.minute() };
}

/**
 * @param {TimeOfDay} time
 * @param {string} timeFormat A moment format, from `useLocaleSettings`.
 * @returns {string}
 */
export function formatTimeOfDay({ hour, minute }, timeFormat) {
  return moment.utc({ hour, minute }).format(timeFormat);
}
