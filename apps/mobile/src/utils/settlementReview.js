import groupBy from 'lodash/groupBy';
import partition from 'lodash/partition';

import { isBackdated } from './backdating';
import { getEntryDay } from './dates';
import { formatNumber, sumPoints } from './points';

// Longer than a brief loss of signal, or the usual error of a device's clock.
const LATE_ARRIVAL_DELAY_MS = 10 * 60_000;

/**
 * @param {{loggedAt: string, receivedAt: string | null}} entry `receivedAt` is null until sent.
 * @returns {boolean} Whether the server received `entry` long after it was logged.
 */
export function isLateArrival({ loggedAt, receivedAt }) {
  return Date.parse(receivedAt ?? loggedAt) - Date.parse(loggedAt) > LATE_ARRIVAL_DELAY_MS;
}

/**
 * @param {object[]} entries
 * @returns {{day: string, entries: object[]}[]} Newest day first; entries keep their order.
 */
export function groupEntriesByDay(entries) {
  const entriesByDay = groupBy(entries, getEntryDay);
  const days = Object.keys(entriesByDay).sort().reverse();
  return days.map(day => ({ day, entries: entriesByDay[day] }));
}

/**
 * An entry with evidence or a note stays on its own, so that the parent sees either.
 *
 * @param {object[]} entries One child's entries of one day.
 * @returns {Record<string, object[]>} Identical entries, under a key that survives a removal.
 */
export function groupRepeatedEntries(entries) {
  return groupBy(entries, ({ id, sourceId, points, titleSnapshot, mediaId, note }) =>
    mediaId || note ? id : `${sourceId}:${points}:${titleSnapshot}`
  );
}

/**
 * @param {object[]} entries A group from `groupRepeatedEntries`.
 * @param {Set<string>} overLimitEntryIds
 * @returns {string[]} What the parent should check, with a count if it applies only to some.
 */
export function getReviewFlags(entries, overLimitEntryIds) {
  const [backdatedEntries, tappedEntries] = partition(entries, isBackdated);
  const flags = [
    { label: 'Added afterwards', count: backdatedEntries.length },
    { label: 'Arrived late', count: tappedEntries.filter(isLateArrival).length },
    {
      label: 'Over daily limit',
      count: entries.filter(entry => overLimitEntryIds.has(entry.id)).length,
    },
  ];
  return flags
    .filter(({ count }) => count > 0)
    .map(({ label, count }) =>
      count === entries.length ? label : `${formatNumber(count)} ${label.toLowerCase()}`
    );
}

/**
 * @param {object[]} entries The unsettled entries that the parent sees.
 * @param {object[]} children Every child, archived ones included, in display order.
 * @returns {{net: number, entryCount: number, childSummaries: {child: object, entries: object[],
 *   net: number}[]}} Children without entries are left out.
 */
export function summarizeSettlement(entries, children) {
  const entriesByChildId = groupBy(entries, 'childId');
  const childSummaries = children
    .filter(child => child.id in entriesByChildId)
    .map(child => ({
      child,
      entries: entriesByChildId[child.id],
      net: sumPoints(entriesByChildId[child.id]),
    }));
  return { net: sumPoints(entries), entryCount: entries.length, childSummaries };
}

/**
 * @param {{child: {balance: number}, net: number}} childSummary
 * @returns {string} For example "Balance 145 → 165".
 */
export function formatBalanceChange({ child, net }) {
  return `Balance ${formatNumber(child.balance)} → ${formatNumber(child.balance + net)}`;
}
