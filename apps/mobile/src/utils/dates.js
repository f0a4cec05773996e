import moment from 'moment';

// A "day" is a local date in DAY_FORMAT and a "month" is in MONTH_FORMAT. Both sort as strings.
export const DAY_FORMAT = 'YYYY-MM-DD';
export const MONTH_FORMAT = 'YYYY-MM';

export const MS_PER_DAY = 86_400_000;
export const MS_PER_MINUTE = 60_000;
export const DAYS_PER_WEEK = 7;
const ISO_SUNDAY = 7;

// The functions that run for every entry, card or day use `Date`: moment parses far more slowly.
const formatUtcDay = date => date.toISOString().slice(0, DAY_FORMAT.length);

/**
 * @param {{loggedAt: string, utcOffsetMinutes: number}} entry
 * @returns {Date} A date whose UTC fields are the wall-clock time where `entry` was logged.
 */
export function getEntryWallClock({ loggedAt, utcOffsetMinutes }) {
  return new Date(Date.parse(loggedAt) + utcOffsetMinutes * MS_PER_MINUTE);
}

/**
 * @param {{loggedAt: string, utcOffsetMinutes: number}} entry
 * @returns {string} The day where `entry` was logged, whatever this device's time zone.
 */
export function getEntryDay(entry) {
  return formatUtcDay(getEntryWallClock(entry));
}

/**
 * @param {string} day
 * @returns {string} The month that contains `day`.
 */
export function getMonthOfDay(day) {
  return day.slice(0, MONTH_FORMAT.length);
}

/**
 * @param {{loggedAt: string, utcOffsetMinutes: number}} entry
 * @returns {string} The month where `entry` was logged.
 */
export function getEntryMonth(entry) {
  return getMonthOfDay(getEntryDay(entry));
}

/**
 * @param {number} timestamp Epoch milliseconds.
 * @returns {string} The day of `timestamp` in this device's time zone.
 */
export function getLocalDay(timestamp) {
  return moment(timestamp).format(DAY_FORMAT);
}

/**
 * @param {number} timestamp Epoch milliseconds.
 * @returns {number} This device's offset from UTC at `timestamp`: -240 for New York in summer.
 */
export function getUtcOffsetMinutes(timestamp) {
  // Negation would give -0 in UTC.
  return 0 - new Date(timestamp).getTimezoneOffset();
}

/**
 * @param {string} day
 * @param {number} dayCount Negative for an earlier day.
 * @returns {string}
 */
export function addDays(day, dayCount) {
  return formatUtcDay(new Date(Date.parse(day) + dayCount * MS_PER_DAY));
}

/**
 * @param {string} day
 * @returns {number} 1 for Monday to 7 for Sunday.
 */
export function getIsoWeekday(day) {
  return new Date(day).getUTCDay() || ISO_SUNDAY;
}

/**
 * @param {{loggedAt: string, utcOffsetMinutes: number}} entry
 * @param {string} timeFormat A moment format, from `useLocaleSettings`.
 * @returns {string} The time where `entry` was logged.
 */
export function formatEntryTime(entry, timeFormat) {
  return moment.utc(getEntryWallClock(entry)).format(timeFormat);
}

/**
 * @param {string} day
 * @param {string} today
 * @returns {string} For example "Wednesday, 13 January", with the year if it is not `today`'s.
 */
export function formatDay(day, today) {
  const date = moment.utc(day);
  return date.format(date.isSame(moment.utc(today), 'year') ? 'dddd, D MMMM' : 'dddd, D MMMM YYYY');
}

/**
 * @param {string} day
 * @param {string} today
 * @returns {string} "Today", "Yesterday" or the result of `formatDay`.
 */
export function formatRelativeDay(day, today) {
  if (day === today) return 'Today';
  if (day === addDays(today, -1)) return 'Yesterday';
  return formatDay(day, today);
}
