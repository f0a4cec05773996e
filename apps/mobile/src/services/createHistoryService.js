import mapValues from 'lodash/mapValues';

import { createEmptyMonth, mergeMonthChanges } from '../store/reducers/history';
import { createSerialRunner } from '../utils/createSerialRunner';
import { AppError } from './AppError';

const getFileName = month => `history-${month}.json`;

/**
 * Settled history: one file for each month (YYYY-MM), read on demand. The store's `historyMonths`
 * lists the valid files; any other month file is left over from an interrupted pull and is ignored.
 *
 * @param {object} dependencies The `store` and `jsonFiles`.
 */
export function createHistoryService({ store, jsonFiles }) {
  const runSerially = createSerialRunner();
  let isCorrupted = false;

  async function readMonth(month) {
    const { historyMonths, loadedMonths } = store.getState();
    if (loadedMonths[month]) return loadedMonths[month];
    if (!historyMonths.includes(month)) return createEmptyMonth();
    const monthData = await jsonFiles.read(getFileName(month));
    if (!monthData) {
      isCorrupted = true;
      throw new AppError('storage_failed', { month });
    }
    return monthData;
  }

  async function loadMonth(month) {
    const monthData = await readMonth(month);
    const { loadedMonths } = store.getState();
    if (!loadedMonths[month]) {
      store.setState({ loadedMonths: { ...loadedMonths, [month]: monthData } });
    }
    return monthData;
  }

  /** Resolves with the data of each month that it wrote. */
  async function writeMonths(changesByMonth, getPreviousData) {
    const writtenMonths = {};
    for (const [month, changes] of Object.entries(changesByMonth)) {
      const monthData = mergeMonthChanges(await getPreviousData(month), changes);
      if (Object.keys(monthData.entries).length > 0) {
        await jsonFiles.write(getFileName(month), monthData);
        writtenMonths[month] = monthData;
      }
    }
    return writtenMonths;
  }

  function publishMonths(months, getMonthData) {
    const loadedMonths = mapValues(store.getState().loadedMonths, (_, month) =>
      getMonthData(month)
    );
    store.setState({ historyMonths: [...new Set(months)].sort(), loadedMonths });
  }

  async function updateMonths(changesByMonth) {
    const writtenMonths = await writeMonths(changesByMonth, readMonth);
    if (Object.keys(writtenMonths).length > 0) {
      const { historyMonths, loadedMonths } = store.getState();
      const months = [...historyMonths, ...Object.keys(writtenMonths)];
      publishMonths(months, month => writtenMonths[month] ?? loadedMonths[month]);
    }
  }

  async function replaceMonths(changesByMonth) {
    const writtenMonths = await writeMonths(changesByMonth, createEmptyMonth);
    const obsoleteMonths = store.getState().historyMonths.filter(month => !writtenMonths[month]);
    await Promise.all(obsoleteMonths.map(month => jsonFiles.remove(getFileName(month))));
    isCorrupted = false;
    publishMonths(Object.keys(writtenMonths), month => writtenMonths[month] ?? createEmptyMonth());
  }

  return {
    /** Puts the month in the store's `loadedMonths`, where every pull keeps it current. */
    loadMonth: month => runSerially(() => loadMonth(month)),
    /** Resolves with the month's data without keeping it in memory. */
    readMonth: month => runSerially(() => readMonth(month)),

    updateMonths: changesByMonth => runSerially(() => updateMonths(changesByMonth)),
    replaceMonths: changesByMonth => runSerially(() => replaceMonths(changesByMonth)),
    /** Whether a month file was found missing or corrupted, which a full download repairs. */
    isCorrupted: () => isCorrupted,
  };
}
