import { AppError } from '../AppError';

/**
 * @template T
 * @param {() => Promise<T>} task Reads or writes the device's storage.
 * @returns {Promise<T>} The result of `task`. Any failure rejects with `storage_failed`.
 */
export async function runStorageTask(task) {
  try {
    return await task();
  } catch (cause) {
    throw new AppError('storage_failed', {}, { cause });
  }
}
