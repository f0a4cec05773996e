/**
 * @param {string} column A `timestamptz` column.
 * @returns {string} SQL for the column as an ISO 8601 UTC string with milliseconds.
 */
export function formatTimestamp(column) {
  return `to_char(${column} AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}
