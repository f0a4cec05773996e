import countBy from 'lodash/countBy';
import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';

import { getEntryDay, getIsoWeekday } from './dates';

/**
 * @param {{weekdays: number[]}} card An empty `weekdays` means every day.
 * @param {string} day
 * @returns {boolean}
 */
export function isCardScheduled({ weekdays }, day) {
  return weekdays.length === 0 || weekdays.includes(getIsoWeekday(day));
}

/**
 * @param {{dailyLimit: number | null}} card
 * @param {number} dailyCount One child's entries of `card` on one day.
 * @returns {boolean}
 */
export function hasReachedDailyLimit({ dailyLimit }, dailyCount) {
  return dailyLimit !== null && dailyCount >= dailyLimit;
}

/**
 * @param {{cardId: string, childId: string, day: string}} scope
 * @returns {string} A key of the result of `countDailyEntries`.
 */
export function getDailyCountKey({ cardId, childId, day }) {
  return `${cardId}:${childId}:${day}`;
}

function getEntryCountKey(entry) {
  return getDailyCountKey({
    cardId: entry.sourceId,
    childId: entry.childId,
    day: getEntryDay(entry),
  });
}

/**
 * @param {object[]} entries Settled and unsettled.
 * @returns {Record<string, number>} The entry count for each card, child and day.
 */
export function countDailyEntries(entries) {
  return countBy(entries, getEntryCountKey);
}

/**
 * Settled entries use up a limit first, so the excess is always among those still removable.
 *
 * @param {object[]} entries Settled and unsettled.
 * @param {Record<string, {dailyLimit: number | null}>} cards By id.
 * @returns {Set<string>} The ids of the entries beyond their card's daily limit.
 */
export function findOverLimitEntryIds(entries, cards) {
  const limitedEntries = entries.filter(entry => cards[entry.sourceId]?.dailyLimit);
  const sortedEntries = sortBy(limitedEntries, [entry => entry.status !== 'settled', 'loggedAt']);
  const excessEntries = Object.values(groupBy(sortedEntries, getEntryCountKey)).flatMap(group =>
    group.slice(cards[group[0].sourceId].dailyLimit)
  );
  return new Set(excessEntries.map(entry => entry.id));
}
