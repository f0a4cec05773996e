import { ignoreAppError } from '../AppError';
import { createRetryingTask } from '../sync/createRetryingTask';
import { createUploadSender } from './createUploadSender';
import { selectSendableUploads } from './selectSendableUploads';

export const MAX_UPLOAD_ATTEMPTS = 8;

// These describe the connection or the device rather than the upload, so they use up no attempt.
const UNCOUNTED_CODES = [
  'offline',
  'aborted',
  'rate_limited',
  'service_unavailable',
  'invalid_credentials',
  'device_removed',
];
const PERMANENT_CODES = ['media_too_large', 'media_quota_exceeded', 'unsupported_media_type'];

/**
 * Sends the store's `uploads` one at a time, independently of the op queue.
 *
 * @param {object} dependencies The `store`, `api`, `platformAdapters`, `sync` and `mediaState`.
 */
export function createUploadQueue(dependencies) {
  const { store, sync, mediaState } = dependencies;
  const sendUpload = createUploadSender(dependencies);
  const task = createRetryingTask(sendNextUpload);
  const failureCounts = new Map();
  let sendableCount = 0;
  let transfer = null;
  let unsubscribe = null;

  const getFailureCount = upload => failureCounts.get(upload.id) ?? 0;

  // A change that cannot be saved still holds in memory, and every step is safe to repeat.
  function saveChange(applyChange) {
    return mediaState
      .runExclusively(() => {
        applyChange();
        return mediaState.save();
      })
      .catch(ignoreAppError);
  }

  function removeUpload(id) {
    if (transfer?.id === id) transfer.controller.abort();
    failureCounts.delete(id);
    return saveChange(() => mediaState.removeUpload(id));
  }

  function setErrorCode(id, errorCode) {
    failureCounts.delete(id);
    return saveChange(() => mediaState.updateUpload(id, { errorCode }));
  }

  /** Throws `error` again when the upload should be retried. */
  async function handleFailure(upload, error) {
    if (error.code === 'entry_not_found') return removeUpload(upload.id);
    if (UNCOUNTED_CODES.includes(error.code)) throw error;

    const reason = error.details?.reason ?? error.code;
    const isPermanent = PERMANENT_CODES.includes(reason);
    failureCounts.set(upload.id, getFailureCount(upload) + 1);
    if (!isPermanent && getFailureCount(upload) < MAX_UPLOAD_ATTEMPTS) throw error;

    await sync.enqueueOp('media.fail', { id: upload.id });
    return setErrorCode(upload.id, isPermanent ? reason : 'upload_failed');
  }

  async function sendNextUpload() {
    // An upload that keeps failing goes behind the others.
    const [upload] = selectSendableUploads(store.getState()).sort(
      (first, second) => getFailureCount(first) - getFailureCount(second)
    );
    if (!upload) return;

    transfer = { id: upload.id, controller: new AbortController() };
    const { signal } = transfer.controller;
    const setProgress = progress => mediaState.updateUpload(upload.id, { progress });
    try {
      const onProgress = sentBytes => setProgress(sentBytes / upload.sizeBytes);
      await sendUpload(upload, { signal, onProgress });
      // Screens show the local files until the store has the uploaded row.
      await sync.refresh();
      await removeUpload(upload.id);
    } catch (error) {
      setProgress(null);
      if (!signal.aborted) await handleFailure(upload, error);
    }
    task.requestRun();
  }

  function handleStoreChange(state) {
    const previousCount = sendableCount;
    sendableCount = selectSendableUploads(state).length;
    if (sendableCount > previousCount) task.retryNow();
  }

  return {
    start() {
      sendableCount = selectSendableUploads(store.getState()).length;
      unsubscribe = store.subscribe(handleStoreChange);
      task.start();
    },

    stop() {
      unsubscribe?.();
      task.stop();
      transfer?.controller.abort();
    },

    /** Gives a failed upload a new set of attempts. */
    retryUpload: id => setErrorCode(id, null),

    /** Removes the uploads of the entries that a pull reports as undone or deleted. */
    async removeDeletedUploads({ entries }) {
      const { deviceId } = store.getState();
      const removals = entries
        .filter(entry => entry.status === 'deleted' && entry.mediaId && entry.deviceId === deviceId)
        .map(entry => removeUpload(entry.mediaId));
      await Promise.all(removals);
    },
  };
}
