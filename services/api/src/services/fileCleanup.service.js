import { completeFileDeletion, listFileDeletions } from '../db/fileDeletions.js';

const CLEANUP_INTERVAL_MS = 10 * 60_000;

/**
 * Deletes the files that no row refers to. A deletion is recorded in the transaction that deletes
 * the rows, so one that fails or is interrupted is retried on the schedule.
 */
export function createFileCleanupService({ database, mediaStore, logger }) {
  function logFailure(error) {
    logger.error({ error }, 'file cleanup failed');
  }

  async function runDeletion(deletion) {
    if (deletion.mediaId) await mediaStore.deleteMediaFiles(deletion.familyId, deletion.mediaId);
    else await mediaStore.deleteFamilyFiles(deletion.familyId);
    await completeFileDeletion(database, deletion);
  }

  /** Never rejects: the write that recorded `deletions` has already committed. */
  async function deleteFiles(deletions) {
    for (const deletion of deletions) await runDeletion(deletion).catch(logFailure);
  }

  async function runCleanup() {
    await deleteFiles(await listFileDeletions(database));
    await mediaStore.deleteAbandonedUploads();
  }

  /** Runs a cleanup now and at every interval. Returns the function that stops the schedule. */
  function startSchedule() {
    let lastRun = runCleanup().catch(logFailure);
    const timer = setInterval(() => {
      lastRun = lastRun.then(runCleanup).catch(logFailure);
    }, CLEANUP_INTERVAL_MS);
    return () => {
      clearInterval(timer);
      return lastRun;
    };
  }

  return { deleteFiles, startSchedule };
}
