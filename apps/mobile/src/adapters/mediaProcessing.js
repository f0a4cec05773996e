import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { createVideoPlayer } from 'expo-video';

import { JPEG_QUALITY, PHOTO_LONG_EDGE_PX, THUMBNAIL_LONG_EDGE_PX } from '../config/media';
import { scaleToLongEdge } from '../utils/evidence';

const VIDEO_LOAD_TIMEOUT_MS = 10_000;

/**
 * @typedef {object} ProcessedCapture Its files are in the cache directory.
 * @property {string} contentUri
 * @property {string | null} thumbnailUri
 * @property {number | null} durationSec
 */

/** Decoding turns the pixels upright, and encoding drops the metadata, location included. */
async function saveScaledJpeg(source, maxLongEdge) {
  const context = ImageManipulator.manipulate(source);
  let uprightImage;
  let scaledImage;
  try {
    uprightImage = await context.renderAsync();
    scaledImage = await context.resize(scaleToLongEdge(uprightImage, maxLongEdge)).renderAsync();
    const file = await scaledImage.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    return file.uri;
  } finally {
    // A decoded photo holds tens of megabytes of native memory.
    [scaledImage, uprightImage, context].forEach(sharedObject => sharedObject?.release());
  }
}

// On iOS `replaceAsync` resolves before the player has its item, so the event is awaited.
function loadVideo(player, uri) {
  let timer;
  return new Promise((resolve, reject) => {
    timer = setTimeout(() => reject(new Error(`Loading ${uri} timed out.`)), VIDEO_LOAD_TIMEOUT_MS);
    player.addListener('sourceLoad', resolve);
    player.addListener('statusChange', ({ error }) => error && reject(error));
    player.replaceAsync({ uri }).catch(reject);
  }).finally(() => clearTimeout(timer));
}

/**
 * @param {string} uri A photo from the camera.
 * @returns {Promise<ProcessedCapture>}
 */
export async function processPhoto(uri) {
  const contentUri = await saveScaledJpeg(uri, PHOTO_LONG_EDGE_PX);
  const thumbnailUri = await saveScaledJpeg(contentUri, THUMBNAIL_LONG_EDGE_PX);
  return { contentUri, thumbnailUri, durationSec: null };
}

/**
 * @param {string} uri A video from the camera.
 * @returns {Promise<ProcessedCapture>} A video that cannot be decoded is kept without a thumbnail
 *   and a duration.
 */
export async function processVideo(uri) {
  const player = createVideoPlayer(null);
  let frame;
  try {
    const { duration } = await loadVideo(player, uri);
    // iOS takes the frame at exactly this time, and a recording's first frame can come after 0.
    [frame] = await player.generateThumbnailsAsync([duration / 2 || 0]);
    const thumbnailUri = await saveScaledJpeg(frame, THUMBNAIL_LONG_EDGE_PX);
    return { contentUri: uri, thumbnailUri, durationSec: Math.round(duration) || null };
  } catch {
    return { contentUri: uri, thumbnailUri: null, durationSec: null };
  } finally {
    frame?.release();
    player.release();
  }
}
