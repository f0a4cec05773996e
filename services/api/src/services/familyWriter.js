import {
  insertFamily,
  lockFamily,
  lockFamilyOfDevice,
  saveFamilyCounters,
} from '../db/families.js';
import { insertFileDeletion } from '../db/fileDeletions.js';
import { ApiError } from '../errors.js';
import { assertStillMember } from './membership.js';

/**
 * @typedef {import('../db/database.js').Transaction} FamilyTransaction
 * @property {object} family The locked row. Changes to its two counters are saved at commit.
 * @property {Date} now Taken after the lock, so it follows the order of the family's writes.
 * @property {(mediaId: string | null) => Promise<void>} deleteFilesAfterCommit Null means every
 *   file of the family.
 */

function createTransaction(connection, family, now) {
  const transaction = {
    query: connection.query,
    familyId: family.id,
    family,
    now,
    hasChanges: false,
    fileDeletions: [],

    allocateRevision(count = 1) {
      const firstRevision = family.lastRevision + 1;
      family.lastRevision += count;
      transaction.hasChanges = true;
      return firstRevision;
    },

    async deleteFilesAfterCommit(mediaId) {
      transaction.fileDeletions.push(await insertFileDeletion(transaction, mediaId));
    },
  };
  return transaction;
}

/**
 * Runs every write. A transaction locks its family's row first, so the writes of a family are
 * serial and their revisions commit in order. `callback` receives a FamilyTransaction.
 */
export function createFamilyWriter({ database, notifier, fileCleanup, clock }) {
  async function runLocked(acquireFamily, callback) {
    let transaction;
    let result;
    await database.runTransaction(async connection => {
      const lockedFamily = await acquireFamily(connection);
      transaction = createTransaction(connection, lockedFamily, clock.now());
      result = await callback(transaction);
      if (transaction.hasChanges) await saveFamilyCounters(connection, lockedFamily);
    });
    const { family, hasChanges, fileDeletions } = transaction;
    if (hasChanges) notifier.publish(family.id, family.lastRevision);
    await fileCleanup.deleteFiles(fileDeletions);
    return result;
  }

  function writeAsDevice(device, callback) {
    return runLocked(async connection => {
      const family = await lockFamilyOfDevice(connection, device);
      assertStillMember(family);
      return family;
    }, callback);
  }

  /** For a caller that holds an invite or recovery code. `notFoundCode` is its error code. */
  function writeUnauthenticated({ familyId, notFoundCode }, callback) {
    return runLocked(async connection => {
      const family = await lockFamily(connection, familyId);
      if (!family) throw new ApiError(notFoundCode);
      return family;
    }, callback);
  }

  function writeNewFamily(family, callback) {
    const createdAt = clock.now();
    return runLocked(connection => insertFamily(connection, { ...family, createdAt }), callback);
  }

  return { writeAsDevice, writeUnauthenticated, writeNewFamily };
}
