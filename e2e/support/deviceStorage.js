/** The preview keeps the device's secure values in localStorage and its files in IndexedDB. */
async function readStorage(page) {
  const { origins } = await page.context().storageState({ indexedDB: true });
  const secureValues = origins.flatMap(origin => origin.localStorage);
  const files = origins
    .flatMap(origin => origin.indexedDB)
    .flatMap(database => database.stores)
    .flatMap(store => store.records);
  return { secureValues, files };
}

/** Resolves with the key of every secure value and the name of every file on the device. */
export async function readStoredKeys(page) {
  const { secureValues, files } = await readStorage(page);
  return [...secureValues.map(item => item.name), ...files.map(record => record.key)];
}

/** Resolves with the ops in the device's queue file. */
export async function readSavedOps(page) {
  const { files } = await readStorage(page);
  const queueFile = files.find(record => record.key === 'queue.json');
  return queueFile ? JSON.parse(queueFile.value).ops : [];
}
