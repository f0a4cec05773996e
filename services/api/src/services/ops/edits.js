import { clampToNow } from '../time.js';

/**
 * Merges an edit into a row. The last `updatedAt` wins, and a tie goes to the edit.
 *
 * @param {object} row The stored row, or the defaults of a new row, which have no `updatedAt`.
 * @param {{updatedAt: string}} payload
 * @param {string[]} editableFields A field that `payload` omits is unchanged.
 * @returns {object | null} The row to store, or null when the edit loses.
 */
export function mergeEdit(row, payload, editableFields, now) {
  if (row.updatedAt && Date.parse(payload.updatedAt) < Date.parse(row.updatedAt)) return null;
  const changes = Object.entries(payload).filter(([field]) => editableFields.includes(field));
  return { ...row, ...Object.fromEntries(changes), updatedAt: clampToNow(payload.updatedAt, now) };
}
