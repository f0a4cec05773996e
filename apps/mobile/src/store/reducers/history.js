import { getEntryMonth, getMonthOfDay } from '../../utils/dates';
import { upsertRows } from '../tables';

/**
 * @typedef {import('../tables').Schemas} Schemas
 *
 * @typedef {object} MonthData
 * @property {Record<string, Schemas['Entry']>} entries The settled entries logged in the month.
 * @property {Record<string, Schemas['Settlement']>} settlements The settlements of `entries`, even
 *   those made in a later month.
 * @property {Record<string, Schemas['Media']>} media The media of `entries`.
 *
 * @typedef {Pick<Schemas['Changes'], 'entries' | 'settlements' | 'media'>} MonthChanges
 */

/** @returns {MonthData} */
export function createEmptyMonth() {
  return { entries: {}, settlements: {}, media: {} };
}

/**
 * @param {Schemas['Changes']} changes
 * @param {import('../tables').FamilyData} previousData The confirmed data before `changes`, which
 *   holds the media of the entries that `changes` settles.
 * @returns {Record<string, MonthChanges>} The rows that belong to history, by month (YYYY-MM).
 */
export function groupChangesByMonth(changes, previousData) {
  const settlements = upsertRows({}, changes.settlements);
  const changesByMonth = {};

  function addRow(month, tableName, row) {
    if (row) {
      changesByMonth[month] ??= { entries: [], settlements: [], media: [] };
      changesByMonth[month][tableName].push(row);
    }
  }

  const changedStatuses = new Map();
  for (const entry of changes.entries) {
    changedStatuses.set(entry.id, entry.status);
    if (entry.status === 'settled') {
      const month = getEntryMonth(entry);
      addRow(month, 'entries', entry);
      addRow(month, 'settlements', settlements[entry.settlementId]);
      addRow(month, 'media', previousData.media[entry.mediaId]);
    }
  }
  for (const media of changes.media) {
    // An entry in neither `changes` nor `previousData` has already moved to history.
    const entryStatus =
      changedStatuses.get(media.entryId) ??
      previousData.entries[media.entryId]?.status ??
      'settled';
    if (entryStatus === 'settled') addRow(getMonthOfDay(media.day), 'media', media);
  }
  return changesByMonth;
}

/**
 * @param {MonthData} monthData
 * @param {MonthChanges} changes Merging the same changes twice gives the same result.
 * @returns {MonthData}
 */
export function mergeMonthChanges(monthData, changes) {
  const entries = upsertRows(monthData.entries, changes.entries);
  const changedMedia = changes.media.filter(media => media.entryId in entries);
  return {
    ...monthData,
    entries,
    settlements: upsertRows(monthData.settlements, changes.settlements),
    media: upsertRows(monthData.media, changedMedia),
  };
}
