import { MAX_MEDIA_BYTES, MAX_VIDEO_DURATION_SECONDS } from '../../config/media';
import { AppError, ignoreAppError } from '../AppError';
import { runStorageTask } from '../storage/runStorageTask';

// A recorder that stops at the limit overshoots it by a few frames.
const DURATION_TOLERANCE_SECONDS = 1;

function assertWithinLimits({ type, sizeBytes, durationSec }) {
  if (durationSec > MAX_VIDEO_DURATION_SECONDS + DURATION_TOLERANCE_SECONDS) {
    throw new AppError('video_too_long');
  }
  if (sizeBytes > MAX_MEDIA_BYTES[type]) throw new AppError('media_too_large');
}

/**
 * The capture in progress. It is saved before the camera opens, because Android may kill the app
 * while the camera is in front.
 *
 * @param {object} dependencies The `store`, `platformAdapters` and `mediaState`.
 */
export function createCaptureDraft({ store, platformAdapters, mediaState }) {
  const { camera, crypto, mediaFiles } = platformAdapters;
  const { runExclusively, getDraft, setDraft } = mediaState;

  const getLoggedEntry = draft => store.getState().data.entries[draft.entryId];

  async function saveDraft(draft) {
    setDraft(draft);
    await mediaState.save();
  }

  async function attachCapture(capture) {
    const id = crypto.createUuid();
    const files = await runStorageTask(() => mediaFiles.importCapture(capture, id));
    const evidence = { id, type: capture.type, ...files };
    const previousDraft = getDraft();
    try {
      assertWithinLimits(evidence);
      // A recording can finish after its screen has closed the draft.
      await saveDraft(previousDraft && { ...previousDraft, evidence });
      return evidence;
    } catch (error) {
      setDraft(previousDraft);
      await mediaState.removeUnusedFiles();
      throw error;
    }
  }

  async function closeDraft() {
    const draft = getDraft();
    if (!draft) return;

    const { entryId, evidence } = draft;
    if (evidence && getLoggedEntry(draft)?.mediaId === evidence.id) {
      mediaState.addUpload({ ...evidence, entryId, errorCode: null, progress: null });
    }
    // After a failed write the draft is still on disk, and the next start closes it again.
    await saveDraft(null).catch(ignoreAppError);
  }

  async function closeLoggedDraft() {
    if (getDraft() && getLoggedEntry(getDraft())) await closeDraft();
  }

  async function recoverDraft() {
    await closeLoggedDraft();
    // A server restored from a backup may no longer have the card.
    if (!store.getState().data.cards[getDraft()?.cardId]) return null;

    // A capture that cannot be read leaves the draft as it was, to be retaken or skipped.
    const capture = await camera.getPendingCapture().catch(() => null);
    if (capture) await attachCapture(capture).catch(ignoreAppError);
    return getDraft();
  }

  return {
    /** @param {import('./createMediaState').Draft} draft */
    openDraft: draft => runExclusively(() => saveDraft(draft)),
    /** Resolves with the draft's new evidence. After a rejection the earlier evidence is kept. */
    attachCapture: capture => runExclusively(() => attachCapture(capture)),
    /** Queues the evidence if the entry was logged with it, and deletes it otherwise. */
    closeDraft: () => runExclusively(closeDraft).catch(ignoreAppError),
    closeLoggedDraft: () => runExclusively(closeLoggedDraft),
    /** Resolves with the draft that a kill interrupted before its entry was logged, or null. */
    recoverDraft: () => runExclusively(recoverDraft),
  };
}
