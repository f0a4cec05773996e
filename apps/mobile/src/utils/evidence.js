const MEDIA_NAMES = { photo: 'Photo', video: 'Video' };

/**
 * @param {{width: number, height: number}} size
 * @param {number} maxLongEdge
 * @returns {{width: number, height: number}} `size` scaled down to `maxLongEdge`, never up.
 */
export function scaleToLongEdge({ width, height }, maxLongEdge) {
  const scale = Math.min(1, maxLongEdge / Math.max(width, height));
  return { width: Math.round(width * scale), height: Math.round(height * scale) };
}

/**
 * `queued`, `uploading` and `failed` describe a file on this device. `waiting` and `unavailable`
 * describe one that another device has not sent yet, or could not send.
 *
 * @param {import('../services/media/createMediaState').Upload | undefined} upload
 * @param {{uploadState: string} | null} media The server's row, if it has one.
 * @returns {'ready' | 'queued' | 'uploading' | 'failed' | 'waiting' | 'unavailable'}
 */
export function getEvidenceStatus(upload, media) {
  if (media?.uploadState === 'uploaded') return 'ready';
  if (!upload) return media?.uploadState === 'failed' ? 'unavailable' : 'waiting';
  if (upload.errorCode) return 'failed';
  return upload.progress === null ? 'queued' : 'uploading';
}

/**
 * @param {ReturnType<typeof getEvidenceStatus>} status
 * @returns {boolean} Whether the file is on this device or on the server.
 */
export function isEvidenceViewable(status) {
  return status !== 'waiting' && status !== 'unavailable';
}

/**
 * @param {'photo' | 'video' | null} type
 * @returns {string} The name that the user sees.
 */
export function getMediaName(type) {
  return MEDIA_NAMES[type] ?? 'Evidence';
}
