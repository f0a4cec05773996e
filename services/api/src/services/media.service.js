import { findMedia, findMediaFiles, upsertMedia } from '../db/media.js';
import { ApiError, LimitError } from '../errors.js';
import { LIMITS } from '../limits.js';
import { requireEntry } from './lookups.js';
import { assertWithinQuota } from './mediaQuota.js';
import { getLocalDay } from './time.js';

const SIZE_LIMIT_BY_TYPE = { photo: 'photoBytes', video: 'videoBytes' };

function assertAllowedSize({ type, sizeBytes }) {
  const sizeLimit = SIZE_LIMIT_BY_TYPE[type];
  if (sizeBytes > LIMITS[sizeLimit]) throw new LimitError(sizeLimit, { code: 'media_too_large' });
}

/** Declares media, and finds its files for the devices of its family. */
export function createMediaService({ database, writer, mediaStore, quotaBytes }) {
  /** Reserves `sizeBytes` of the quota, so that concurrent uploads cannot exceed it. */
  function createMedia(device, declaration) {
    return writer.writeAsDevice(device, async transaction => {
      const entry = await requireEntry(transaction, declaration.entryId);
      if (entry.deviceId !== device.id) throw new ApiError('not_media_owner');
      if (entry.mediaId !== declaration.id) throw new ApiError('media_not_found');
      const media = await findMedia(transaction, declaration.id);
      if (media?.uploadState === 'uploaded') return media;

      assertAllowedSize(declaration);
      await assertWithinQuota(transaction, declaration, quotaBytes);
      const day = getLocalDay(entry.loggedAt, entry.utcOffsetMinutes);
      return upsertMedia(transaction, { ...declaration, day, uploadState: 'pending' });
    });
  }

  async function locateContent({ familyId }, mediaId) {
    const media = await findMediaFiles(database, familyId, mediaId);
    if (!media?.hasContent) throw new ApiError('media_not_found');
    const filePath = mediaStore.getFilePath(familyId, mediaId, 'content');
    return { filePath, contentType: media.contentType };
  }

  async function locateThumbnail({ familyId }, mediaId) {
    const media = await findMediaFiles(database, familyId, mediaId);
    if (!media?.hasThumbnail) throw new ApiError('media_not_found');
    const filePath = mediaStore.getFilePath(familyId, mediaId, 'thumbnail');
    return { filePath, contentType: 'image/jpeg' };
  }

  return { createMedia, locateContent, locateThumbnail };
}
