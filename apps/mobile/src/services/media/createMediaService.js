import { ignoreAppError } from '../AppError';
import { createCaptureDraft } from './createCaptureDraft';
import { createMediaState } from './createMediaState';
import { createUploadQueue } from './createUploadQueue';

/**
 * Takes a photo or video from the camera to the server. Uploads run while the device is in a family.
 *
 * @param {object} dependencies The `store`, `api`, `jsonFiles`, `platformAdapters`, and the `sync`
 *   and `session` services.
 */
export function createMediaService(dependencies) {
  const { store, sync, session } = dependencies;
  const mediaState = createMediaState(dependencies);
  const uploadQueue = createUploadQueue({ ...dependencies, mediaState });
  const { closeLoggedDraft, ...captureDraft } = createCaptureDraft({ ...dependencies, mediaState });

  store.subscribe(({ status }, previousState) => {
    if (status === 'ready' && previousState.status !== 'ready') {
      uploadQueue.start();
      closeLoggedDraft().catch(ignoreAppError);
    }
  });
  sync.addChangesListener(uploadQueue.removeDeletedUploads);
  session.addStopListener(uploadQueue.stop);
  session.addWipeListener(() => {
    uploadQueue.stop();
    return mediaState.clear();
  });

  return { ...captureDraft, retryUpload: uploadQueue.retryUpload };
}
