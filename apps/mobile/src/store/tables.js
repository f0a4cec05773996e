/** @typedef {import('../services/api/schema').components['schemas']} Schemas */

/**
 * The family's current state. Every member but `family` is a table: an object keyed by id.
 *
 * @typedef {object} FamilyData
 * @property {Schemas['Family'] | null} family Null until the first download has finished.
 * @property {Record<string, Schemas['Child']>} children
 * @property {Record<string, Schemas['Device']>} devices
 * @property {Record<string, Schemas['Card']>} cards
 * @property {Record<string, Schemas['Reward']>} rewards
 * @property {Record<string, Schemas['Entry']>} entries Unsettled and recently settled entries.
 * @property {Record<string, Schemas['Media']>} media The media of `entries`.
 * @property {Record<string, Schemas['RewardRequest']>} rewardRequests Pending and recent ones.
 * @property {Record<string, string>} correctionIds Every correction's id, by `correctedEntryId`.
 */

/** @returns {FamilyData} */
export function createEmptyData() {
  return {
    family: null,
    children: {},
    devices: {},
    cards: {},
    rewards: {},
    entries: {},
    media: {},
    rewardRequests: {},
    correctionIds: {},
  };
}

/**
 * @param {Record<string, object>} table
 * @param {object[]} rows
 * @returns {Record<string, object>} A copy with `rows` added or replaced; `table` if there are none.
 */
export function upsertRows(table, rows) {
  if (rows.length === 0) return table;
  const updatedTable = { ...table };
  for (const row of rows) {
    updatedTable[row.id] = row;
  }
  return updatedTable;
}

/**
 * @param {Record<string, object>} table
 * @param {(row: object) => boolean} predicate
 * @returns {Record<string, object>} The rows that match `predicate`; `table` if all of them do.
 */
export function filterRows(table, predicate) {
  const rows = Object.values(table);
  const matchingRows = rows.filter(predicate);
  return matchingRows.length === rows.length ? table : upsertRows({}, matchingRows);
}
