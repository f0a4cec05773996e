import { shallow } from 'zustand/vanilla/shallow';

/** A row's fields are primitives or arrays of primitives. */
function isRowEqual(previousRow, nextRow) {
  if (previousRow === nextRow) return true;
  if (!previousRow || !nextRow) return false;
  return Object.keys(nextRow).every(field => shallow(previousRow[field], nextRow[field]));
}

function reuseRow(previousRow, nextRow) {
  return isRowEqual(previousRow, nextRow) ? previousRow : nextRow;
}

function reuseTable(previousTable, nextTable) {
  if (previousTable === nextTable || !previousTable) return nextTable;
  const keys = Object.keys(nextTable);
  const table = {};
  for (const key of keys) {
    table[key] = reuseRow(previousTable[key], nextTable[key]);
  }
  // `shallow` would first copy both tables into Maps.
  const isUnchanged =
    keys.every(key => table[key] === previousTable[key]) &&
    keys.length === Object.keys(previousTable).length;
  return isUnchanged ? previousTable : table;
}

/**
 * A replay creates new objects for rows that have not changed, which would render them again.
 *
 * @param {import('../tables').FamilyData} previousData
 * @param {import('../tables').FamilyData} nextData
 * @returns {import('../tables').FamilyData} Equal to `nextData`; each unchanged row and table is
 *   the object from `previousData`.
 */
export function reuseUnchangedRows(previousData, nextData) {
  const { family, ...tables } = nextData;
  const data = { family: reuseRow(previousData.family, family) };
  for (const [tableName, table] of Object.entries(tables)) {
    data[tableName] = reuseTable(previousData[tableName], table);
  }
  return shallow(previousData, data) ? previousData : data;
}
