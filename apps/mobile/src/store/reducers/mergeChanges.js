import moment from 'moment';

import { filterRows, upsertRows } from '../tables';

// Two days cover "today" in every time zone, which the cards' daily counts need.
const SETTLED_ENTRY_RETENTION_DAYS = 2;
const RESOLVED_REQUEST_RETENTION_DAYS = 7;

/** Counts back from the last settlement, a server time, so a wrong device clock has no effect. */
function getRetentionStart(family, retentionDays) {
  return moment
    .utc(family.lastSettledAt ?? 0)
    .subtract(retentionDays, 'days')
    .toISOString();
}

/**
 * Rows that belong to history are left out, so the result does not grow with the family's age.
 *
 * @param {import('../tables').FamilyData} data
 * @param {import('../tables').Schemas['Changes']} changes
 * @returns {import('../tables').FamilyData}
 */
export function mergeChanges(data, changes) {
  const family = changes.family ?? data.family;
  const entryRetentionStart = getRetentionStart(family, SETTLED_ENTRY_RETENTION_DAYS);
  const requestRetentionStart = getRetentionStart(family, RESOLVED_REQUEST_RETENTION_DAYS);

  const isCurrentEntry = ({ status, loggedAt }) =>
    status === 'today' || (status === 'settled' && loggedAt >= entryRetentionStart);
  // A full download holds all of history, which must not pass through one table.
  const changedEntries = changes.entries.filter(
    entry => isCurrentEntry(entry) || entry.id in data.entries
  );
  const entries = filterRows(upsertRows(data.entries, changedEntries), isCurrentEntry);
  const rewardRequests = filterRows(
    upsertRows(data.rewardRequests, changes.rewardRequests),
    ({ status, resolvedAt }) => status === 'pending' || resolvedAt >= requestRetentionStart
  );
  const newCorrectionIds = changes.entries
    .filter(entry => entry.correctedEntryId)
    .map(entry => [entry.correctedEntryId, entry.id]);

  return {
    ...data,
    family,
    children: upsertRows(data.children, changes.children),
    devices: upsertRows(data.devices, changes.devices),
    cards: upsertRows(data.cards, changes.cards),
    rewards: upsertRows(data.rewards, changes.rewards),
    entries,
    media: filterRows(upsertRows(data.media, changes.media), media => media.entryId in entries),
    rewardRequests,
    correctionIds: { ...data.correctionIds, ...Object.fromEntries(newCorrectionIds) },
  };
}
