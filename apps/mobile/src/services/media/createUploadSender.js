import { createResponseError } from '../api/createHttpClient';
import { AppError } from '../AppError';

const NO_CONTENT_STATUS = 204;

/** Returns null for a body that is not the server's, such as a proxy's HTML page. */
function parseBody(body) {
  try {
    return JSON.parse(body);
  } catch {
    return null;
  }
}

/**
 * @param {object} dependencies The `api` and `platformAdapters`.
 * @returns {(upload: import('./createMediaState').Upload, options: {signal: AbortSignal,
 *   onProgress: (sentBytes: number) => void}) => Promise<void>} Makes one attempt, which is safe
 *   to repeat. It rejects with `upload_failed`, and the transfer's error code as `details.reason`,
 *   when the transfer failed although the server is reachable.
 */
export function createUploadSender({ api, platformAdapters }) {
  const { mediaFiles } = platformAdapters;

  /** Resolves with the server's `uploadState`. */
  async function declareMedia({ id, entryId, type, sizeBytes, durationSec }) {
    const { media } = await api.createMedia({ id, entryId, type, sizeBytes, durationSec });
    return media.uploadState;
  }

  async function putFile({ id, fileNames }, variant, options) {
    const { uri, headers } = api.getMediaSource(id, variant);
    const { status, body } = await mediaFiles.upload(fileNames[variant], {
      uri,
      // The server reads the real type from the bytes.
      headers: { ...headers, 'Content-Type': 'application/octet-stream' },
      ...options,
    });
    if (status !== NO_CONTENT_STATUS) throw createResponseError({ status, data: parseBody(body) });
  }

  return async function sendUpload(upload, { signal, onProgress }) {
    if ((await declareMedia(upload)) === 'uploaded') return;

    try {
      if (upload.fileNames.thumbnail) await putFile(upload, 'thumbnail', { signal });
      await putFile(upload, 'content', { signal, onProgress });
    } catch (cause) {
      if (signal.aborted) throw new AppError('aborted');
      // Asking again tells a lost reply and a lost connection apart from a failed transfer.
      if ((await declareMedia(upload)) !== 'uploaded') {
        throw new AppError('upload_failed', { reason: cause.code }, { cause });
      }
    }
  };
}
