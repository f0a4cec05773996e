import { createSerialRunner } from '../../utils/createSerialRunner';
import { runStorageTask } from './runStorageTask';

/**
 * One JSON value in secure storage. Calls run in order and reject with `storage_failed`; `read`
 * resolves with null only when the value is known to be absent.
 *
 * @param {object} secureStorage The platform's `secureStorage` adapter.
 * @param {string} key
 */
export function createSecureValue(secureStorage, key) {
  const runSerially = createSerialRunner();
  const runTask = task => runSerially(() => runStorageTask(task));

  return {
    read: () => runTask(async () => JSON.parse(await secureStorage.getItem(key))),
    write: value => runTask(() => secureStorage.setItem(key, JSON.stringify(value))),
    remove: () => runTask(() => secureStorage.removeItem(key)),
  };
}
