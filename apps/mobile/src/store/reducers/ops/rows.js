import { getSortedRows } from '../../../utils/sorting';

export const NO_CHANGES = {};

/** Sets `fields` on a row, if it exists. */
export function updateRow(data, tableName, id, fields) {
  const row = data[tableName][id];
  return row ? { [tableName]: [{ ...row, ...fields }] } : NO_CHANGES;
}

function getNextSortOrder(table) {
  return Object.values(table).reduce((next, row) => Math.max(next, row.sortOrder + 1), 0);
}

/** Appends a row with `defaults`, or edits one. The last `updatedAt` wins. */
export function saveRow(data, tableName, fields, defaults) {
  const row = data[tableName][fields.id];
  if (!row) {
    const sortOrder = getNextSortOrder(data[tableName]);
    return { [tableName]: [{ ...defaults, sortOrder, ...fields }] };
  }
  if (row.deleted || fields.updatedAt < row.updatedAt) return NO_CHANGES;
  return updateRow(data, tableName, fields.id, fields);
}

/** The rows in `orderedIds` come first; the others follow in their current order. */
export function reorderRows(data, tableName, orderedIds) {
  const table = data[tableName];
  const listedRows = orderedIds.map(id => table[id]).filter(Boolean);
  const orderedRows = [...new Set([...listedRows, ...getSortedRows(table)])];
  const movedRows = orderedRows.flatMap((row, sortOrder) =>
    row.sortOrder === sortOrder ? [] : [{ ...row, sortOrder }]
  );
  return { [tableName]: movedRows };
}
