import { createStore, del, get, keys, set } from 'idb-keyval';

/**
 * Keeps the files in IndexedDB, because a long history exceeds the localStorage quota.
 *
 * @param {string} deviceName
 */
export function createFilesAdapter(deviceName) {
  const store = createStore(`kudojar/${deviceName}/files`, 'files');

  return {
    readText: async fileName => (await get(fileName, store)) ?? null,
    writeText: (fileName, text) => set(fileName, text, store),

    async move(sourceName, destinationName) {
      const text = await get(sourceName, store);
      if (text === undefined) {
        throw new Error(`Cannot move "${sourceName}": the file does not exist.`);
      }
      await set(destinationName, text, store);
      await del(sourceName, store);
    },

    remove: fileName => del(fileName, store),
    list: () => keys(store),
  };
}
