/** Resolves with the key of every secure value and the name of every file on the device. */
export async function readStoredKeys(page) {
  const { origins } = await page.context().storageState({ indexedDB: true });
  const secureValues = origins.flatMap(origin => origin.localStorage);
  const files = origins
    .flatMap(origin => origin.indexedDB)
    .flatMap(database => database.stores)
    .flatMap(store => store.records);
  return [...secureValues.map(item => item.name), ...files.map(record => record.key)];
}
