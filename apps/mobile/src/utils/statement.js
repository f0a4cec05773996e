import groupBy from 'lodash/groupBy';
import mapValues from 'lodash/mapValues';

import { ENTRY_KIND_NAMES } from '../config/entryKinds';
import { getEntryDay, getMonthOfDay } from './dates';
import { sumPoints } from './points';
import { compareStrings } from './sorting';

/**
 * @typedef {import('../services/api/schema').components['schemas']['Entry']} Entry
 * @typedef {{entries: Entry[], kinds: string[], net: number}} DaySummary `entries` is newest first.
 * @typedef {Record<Entry['kind'] | 'net', number>} Totals
 */

const ENTRY_KINDS = Object.keys(ENTRY_KIND_NAMES);

/**
 * @param {Entry} first
 * @param {Entry} second
 * @returns {number} Orders oldest first; the id breaks a tie, so that all devices agree.
 */
export function compareByLoggedTime(first, second) {
  return compareStrings(first.loggedAt, second.loggedAt) || compareStrings(first.id, second.id);
}

/**
 * @param {Entry[]} entries
 * @returns {Record<string, DaySummary>} Keyed by the day where each entry was logged.
 */
export function summarizeDays(entries) {
  return mapValues(groupBy(entries, getEntryDay), summarizeDay);
}

function summarizeDay(entries) {
  return {
    entries: entries.sort(compareByLoggedTime).reverse(),
    kinds: ENTRY_KINDS.filter(kind => entries.some(entry => entry.kind === kind)),
    net: sumPoints(entries),
  };
}

/**
 * @param {Entry[]} entries
 * @returns {Totals} The signed points of each kind, and their sum.
 */
export function getTotals(entries) {
  const kindTotals = ENTRY_KINDS.map(kind => [
    kind,
    sumPoints(entries.filter(entry => entry.kind === kind)),
  ]);
  return { ...Object.fromEntries(kindTotals), net: sumPoints(entries) };
}

/**
 * @param {{month: string, settledDays: string[], today: string}} options
 * @returns {string} The latest of `settledDays`, else `today`, else the first day of `month`.
 */
export function getDefaultDay({ month, settledDays, today }) {
  const fallbackDay = getMonthOfDay(today) === month ? today : `${month}-01`;
  return [...settledDays].sort().at(-1) ?? fallbackDay;
}
