import moment from 'moment';

import { getEntryDay, getEntryWallClock } from './dates';

// An entry for an earlier day has no known time, so it gets exactly noon, which exists on every
// day, also when the clocks change. No field of the entry marks it otherwise.
const BACKDATED_TIME = '12:00:00.000';

function getReceivedDay({ receivedAt, utcOffsetMinutes }) {
  return receivedAt && getEntryDay({ loggedAt: receivedAt, utcOffsetMinutes });
}

/**
 * @param {string} day
 * @returns {number} The `loggedAt` of an entry that a parent adds for `day`, in epoch milliseconds.
 */
export function getBackdatedTimestamp(day) {
  return moment(`${day}T${BACKDATED_TIME}`).valueOf();
}

/**
 * Use it for labels only: a tap on that millisecond also matches unless it is sent that day.
 *
 * @param {{loggedAt: string, receivedAt: string | null, utcOffsetMinutes: number}} entry
 * @returns {boolean} Whether `loggedAt` came from `getBackdatedTimestamp`, in any time zone.
 */
export function isBackdated(entry) {
  const hasBackdatedTime = getEntryWallClock(entry).toISOString().includes(BACKDATED_TIME);
  return hasBackdatedTime && getReceivedDay(entry) !== getEntryDay(entry);
}
