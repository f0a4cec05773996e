import sortBy from 'lodash/sortBy';
import moment from 'moment';

const getMonthDistance = (firstMonth, secondMonth) =>
  Math.abs(moment.utc(firstMonth).diff(moment.utc(secondMonth), 'months'));

/**
 * Finds an entry whose month is unknown. A recent entry is in the store; for an older one, the
 * month files are read in order of their distance from `startMonth`.
 *
 * @param {object} services The `store` and the `history` service.
 * @param {string} entryId
 * @param {string} startMonth YYYY-MM. The month that most likely holds the entry.
 * @returns {Promise<import('./api/schema').components['schemas']['Entry'] | null>}
 */
export async function findSettledEntry({ store, history }, entryId, startMonth) {
  const { data, historyMonths } = store.getState();
  if (data.entries[entryId]) return data.entries[entryId];

  const orderedMonths = sortBy(historyMonths, month => getMonthDistance(month, startMonth));
  for (const month of orderedMonths) {
    const { entries } = await history.readMonth(month);
    if (entries[entryId]) return entries[entryId];
  }
  return null;
}
