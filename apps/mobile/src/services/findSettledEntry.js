/**
 * Finds an entry whose month is unknown, newest month first, and loads the month that holds it.
 *
 * @param {object} services The `store` and the `history` service.
 * @param {string} entryId
 * @returns {Promise<import('./api/schema').components['schemas']['Entry'] | null>}
 */
export async function findSettledEntry({ store, history }, entryId) {
  for (const month of [...store.getState().historyMonths].reverse()) {
    const { entries } = await history.readMonth(month);
    if (entries[entryId]) {
      await history.loadMonth(month);
      return entries[entryId];
    }
  }
  return null;
}
