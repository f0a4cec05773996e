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

    takeRevision(count = 1) {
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
 * serial and their revisions commit in order. `work` receives a FamilyTransaction.
 */
export function createFamilyWriter({ database, notifier, fileCleanup, clock }) {
  async function runLocked(acquireFamily, work) {
    let transaction;
    let result;
    await database.runTransaction(async connection => {
      const lockedFamily = await acquireFamily(connection);
      transaction = createTransaction(connection, lockedFamily, clock.now());
      result = await work(transaction);
      if (transaction.hasChanges) await saveFamilyCounters(connection, lockedFamily);
    });
    const { family, hasChanges, fileDeletions } = transaction;
    if (hasChanges) notifier.publish(family.id, family.lastRevision);
    await fileCleanup.deleteFiles(fileDeletions);
    return result;
  }

  function writeAsDevice(device, work) {
    return runLocked(async connection => {
      const family = await lockFamilyOfDevice(connection, device);
      assertStillMember(family);
      return family;
    }, work);
  }

  /** For a caller that holds an invite or recovery code. `notFoundCode` is its error code. */
  function writeUnauthenticated({ familyId, notFoundCode }, work) {
    return runLocked(async connection => {
      const family = await lockFamily(connection, familyId);
      if (!family) throw new ApiError(notFoundCode);
      return family;
    }, work);
  }

  function writeNewFamily(family, work) {
    const createdAt = clock.now();
    return runLocked(connection => insertFamily(connection, { ...family, createdAt }), work);
  }

  return { writeAsDevice, writeUnauthenticated, writeNewFamily };
}
