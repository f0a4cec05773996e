import { ignoreAppError } from './AppError';

const FILE_NAME = 'preferences.json';

/**
 * Settings of this device that do not sync.
 *
 * @param {object} dependencies The `store` and `jsonFiles`.
 */
export function createPreferencesService({ store, jsonFiles }) {
  return {
    async load() {
      store.setState({ preferences: (await jsonFiles.read(FILE_NAME)) ?? {} });
    },

    /**
     * Updates the store synchronously. When the write fails, the preference holds until the app is
     * closed or a later update saves it.
     *
     * @param {Record<string, unknown>} patch
     */
    async update(patch) {
      const preferences = { ...store.getState().preferences, ...patch };
      store.setState({ preferences });
      await jsonFiles.write(FILE_NAME, preferences).catch(ignoreAppError);
    },
  };
}
