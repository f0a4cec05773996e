import { JPEG_QUALITY, PHOTO_LONG_EDGE_PX, THUMBNAIL_LONG_EDGE_PX } from '../../src/config/media';
import { scaleToLongEdge } from '../../src/utils/evidence';

async function createScaledJpeg(source, maxLongEdge) {
  const bitmap = await createImageBitmap(source);
  const { width, height } = scaleToLongEdge(bitmap, maxLongEdge);
  const canvas = new OffscreenCanvas(width, height);
  canvas.getContext('2d').drawImage(bitmap, 0, 0, width, height);
  return canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY });
}

function loadFirstFrame(uri) {
  return new Promise((resolve, reject) => {
    const video = document.createElement('video');
    video.onloadeddata = () => {
      video.currentTime = 0;
    };
    video.onseeked = () => resolve(video);
    video.onerror = () => reject(video.error);
    video.src = uri;
  });
}

/**
 * @param {{type: 'photo' | 'video', uri: string}} capture
 * @returns {Promise<{content: Blob, thumbnail: Blob | null, durationSec: number | null}>}
 */
export async function processCapture({ type, uri }) {
  const original = await (await fetch(uri)).blob();
  if (type === 'photo') {
    const content = await createScaledJpeg(original, PHOTO_LONG_EDGE_PX);
    const thumbnail = await createScaledJpeg(content, THUMBNAIL_LONG_EDGE_PX);
    return { content, thumbnail, durationSec: null };
  }
  try {
    const video = await loadFirstFrame(uri);
    const thumbnail = await createScaledJpeg(video, THUMBNAIL_LONG_EDGE_PX);
    return { content: original, thumbnail, durationSec: Math.round(video.duration) || null };
  } catch {
    return { content: original, thumbnail: null, durationSec: null };
  }
}
