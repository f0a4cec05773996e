import { createSelector } from 'reselect';

import { sumPoints } from '../../utils/points';
import { compareStrings } from '../../utils/sorting';

/** Today's Log: every child's unsettled entries, newest first. */
export const selectUnsettledEntries = createSelector([state => state.data.entries], entries =>
  Object.values(entries)
    .filter(entry => entry.status === 'today')
    .sort((first, second) => compareStrings(first.loggedAt, second.loggedAt))
    // Reversing a stable sort puts the later arrival first among entries with the same `loggedAt`.
    .reverse()
);

/** The sum of the unsettled points of `childId`, or of every child when it is omitted. */
export const selectUnsettledNet = createSelector(
  [selectUnsettledEntries, (state, childId) => childId],
  (entries, childId) => sumPoints(entries.filter(entry => !childId || entry.childId === childId))
);

/**
 * @param {import('../createAppStore').AppState} state
 * @param {string} entryId
 * @param {string} [month] YYYY-MM. An older entry is found only once its month is loaded.
 * @returns {import('../tables').Schemas['Entry'] | null} Null when unknown or deleted.
 */
export function selectEntry(state, entryId, month) {
  const entry = state.data.entries[entryId] ?? state.loadedMonths[month]?.entries[entryId];
  return entry && entry.status !== 'deleted' ? entry : null;
}

/**
 * @param {import('../createAppStore').AppState} state
 * @param {import('../tables').Schemas['Entry'] | null} entry
 * @returns {import('../tables').Schemas['Media'] | null} Null until the server knows of the media.
 */
export function selectEntryMedia(state, entry) {
  if (!entry?.mediaId) return null;
  const sources = [state.data, ...Object.values(state.loadedMonths)];
  return sources.map(source => source.media[entry.mediaId]).find(Boolean) ?? null;
}
