import { getOpChanges } from './opReducers';

/**
 * Each table is copied at most once, so the time is linear in the number of ops.
 *
 * @param {import('../tables').FamilyData} data Not modified.
 * @param {import('../tables').Schemas['Op'][]} ops
 * @param {string} deviceId The device that created `ops`.
 * @returns {import('../tables').FamilyData} `data` as it will be once the server applies `ops`.
 */
export function replayOps(data, ops, deviceId) {
  const result = { ...data };

  function setRow(tableName, row) {
    if (result[tableName] === data[tableName]) result[tableName] = { ...data[tableName] };
    result[tableName][row.id] = row;
  }

  for (const op of ops) {
    for (const [tableName, rows] of Object.entries(getOpChanges(result, op, deviceId))) {
      rows.forEach(row => setRow(tableName, row));
    }
  }
  return result;
}
