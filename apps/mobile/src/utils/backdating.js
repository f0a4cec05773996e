import moment from 'moment';

import { getEntryWallClock } from './dates';

// An entry for an earlier day has no known time. Noon exists on every day, also when the clocks
// change, and a tap practically never falls on that exact millisecond.
const BACKDATED_TIME = 'T12:00:00.000';

/**
 * @param {string} day
 * @returns {number} The `loggedAt` of an entry that a parent adds for `day`, in epoch milliseconds.
 */
export function getBackdatedTimestamp(day) {
  return moment(day + BACKDATED_TIME).valueOf();
}

/**
 * @param {{loggedAt: string, utcOffsetMinutes: number}} entry
 * @returns {boolean} Whether `loggedAt` came from `getBackdatedTimestamp`, in any time zone.
 */
export function isBackdated(entry) {
  return getEntryWallClock(entry).toISOString().includes(BACKDATED_TIME);
}
