import orderBy from 'lodash/orderBy';

import {
  addDays,
  DAYS_PER_WEEK,
  getEntryDay,
  getIsoWeekday,
  getMonthOfDay,
  MONTH_FORMAT,
} from './dates';
import { addMonths, getLastDayOfMonth } from './months';
import { compareByLoggedTime, getTotals } from './statement';

/** @typedef {import('./statement').Entry & {day: string}} HabitEntry */

const WEEK_COUNT = 6;
const MAX_RANKED_COUNT = 5;
const HABIT_KINDS = ['deposit', 'fee'];

const filterByDays = (entries, firstDay, lastDay) =>
  entries.filter(({ day }) => day >= firstDay && day <= lastDay);

/**
 * @param {import('./statement').Entry[]} entries
 * @param {{childId: string, correctionIds: object}} options `correctionIds` is the store's.
 * @returns {HabitEntry[]} The child's deposits and fees that no correction has reversed.
 */
export function getHabitEntries(entries, { childId, correctionIds }) {
  return entries
    .filter(entry => entry.childId === childId && HABIT_KINDS.includes(entry.kind))
    .filter(entry => !correctionIds[entry.id])
    .map(entry => ({ ...entry, day: getEntryDay(entry) }));
}

/**
 * @param {HabitEntry[]} entries
 * @param {{lastDay: string, firstWeekdayIndex: number}} options `firstWeekdayIndex` 0 is Sunday.
 * @returns {({firstDay: string} & import('./statement').Totals)[]} Whole weeks, oldest first,
 *   ending with the one that contains `lastDay`.
 */
export function getWeeklyTotals(entries, { lastDay, firstWeekdayIndex }) {
  const dayIndex = (getIsoWeekday(lastDay) - firstWeekdayIndex + DAYS_PER_WEEK) % DAYS_PER_WEEK;

  return Array.from({ length: WEEK_COUNT }, (_, index) => {
    const firstDay = addDays(lastDay, -dayIndex - (WEEK_COUNT - 1 - index) * DAYS_PER_WEEK);
    const weekEntries = filterByDays(entries, firstDay, addDays(firstDay, DAYS_PER_WEEK - 1));
    return { firstDay, ...getTotals(weekEntries) };
  });
}

/** A card counts as one across renames, under its latest title. One-off points count by title. */
function countBySource(entries) {
  const sources = new Map();
  for (const entry of [...entries].sort(compareByLoggedTime)) {
    const key = entry.sourceId ?? entry.titleSnapshot;
    const count = (sources.get(key)?.count ?? 0) + 1;
    sources.set(key, { key, title: entry.titleSnapshot, icon: entry.iconSnapshot, count });
  }
  return sources;
}

/**
 * An unfinished month is compared with the same days of the month before, so that its first week
 * does not read as a decline.
 *
 * @param {HabitEntry[]} entries
 * @param {{kind: 'deposit' | 'fee', lastDay: string}} options Counts `lastDay`'s month up to it.
 * @returns {{key: string, title: string, icon: string, count: number,
 *   previousCount: number | null}[]} Most frequent first. A source seen only in the month before
 *   has a `count` of 0. `previousCount` is null when that month has no entry of either kind.
 */
export function getMostFrequent(entries, { kind, lastDay }) {
  const month = getMonthOfDay(lastDay);
  const previousMonth = addMonths(month, -1);
  const previousLastDay =
    lastDay === getLastDayOfMonth(month)
      ? getLastDayOfMonth(previousMonth)
      : previousMonth + lastDay.slice(MONTH_FORMAT.length);

  const hasPreviousEntries = entries.some(({ day }) => getMonthOfDay(day) === previousMonth);
  const kindEntries = entries.filter(entry => entry.kind === kind);
  const currentSources = countBySource(filterByDays(kindEntries, `${month}-01`, lastDay));
  const previousSources = countBySource(
    filterByDays(kindEntries, `${previousMonth}-01`, previousLastDay)
  );

  const sources = [...new Map([...previousSources, ...currentSources]).values()].map(source => ({
    ...source,
    count: currentSources.get(source.key)?.count ?? 0,
    previousCount: hasPreviousEntries ? (previousSources.get(source.key)?.count ?? 0) : null,
  }));
  return orderBy(sources, ['count', 'previousCount'], ['desc', 'desc']).slice(0, MAX_RANKED_COUNT);
}
