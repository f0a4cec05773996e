import sortBy from 'lodash/sortBy';

/**
 * Compares by code unit, which orders ISO 8601 UTC timestamps chronologically.
 *
 * @param {string} first
 * @param {string} second
 * @returns {number} A comparator result for `Array.prototype.sort`.
 */
export function compareStrings(first, second) {
  if (first === second) return 0;
  return first < second ? -1 : 1;
}

/**
 * @param {Record<string, {id: string, sortOrder: number}>} table
 * @returns {object[]} The rows by `sortOrder`; the id breaks a tie, so that all devices agree.
 */
export function getSortedRows(table) {
  return sortBy(Object.values(table), ['sortOrder', 'id']);
}
