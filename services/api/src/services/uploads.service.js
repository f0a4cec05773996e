import { findMediaFiles, markContentStored, markThumbnailStored } from '../db/media.js';
import { ApiError, LimitError } from '../errors.js';
import { LIMITS } from '../limits.js';
import { assertWithinQuota } from './mediaQuota.js';

const CONTENT_TYPES = { photo: ['image/jpeg'], video: ['video/mp4', 'video/quicktime'] };

const CONTENT = {
  name: 'content',
  markStored: markContentStored,
  createSizeError: () => new ApiError('media_size_mismatch'),
  getRules: media => ({
    isStored: media.hasContent,
    minBytes: media.sizeBytes,
    maxBytes: media.sizeBytes,
    contentTypes: CONTENT_TYPES[media.type],
  }),
};

const THUMBNAIL = {
  name: 'thumbnail',
  markStored: markThumbnailStored,
  createSizeError: () => new LimitError('thumbnailBytes', { code: 'media_too_large' }),
  getRules: media => ({
    isStored: media.hasThumbnail,
    minBytes: 0,
    maxBytes: LIMITS.thumbnailBytes,
    contentTypes: CONTENT_TYPES.photo,
  }),
};

function assertSize(part, rules, sizeBytes) {
  if (sizeBytes < rules.minBytes || sizeBytes > rules.maxBytes) throw part.createSizeError();
}

async function* limitSize(part, rules, chunks) {
  let sizeBytes = 0;
  for await (const chunk of chunks) {
    sizeBytes += chunk.length;
    if (sizeBytes > rules.maxBytes) throw part.createSizeError();
    yield chunk;
  }
}

/** Stores each part of a photo or video once, in constant memory. */
export function createUploadsService({ database, writer, mediaStore, quotaBytes }) {
  /** @param {{chunks: AsyncIterable<Buffer>, contentLength: number | null}} body */
  async function storePart(part, device, mediaId, body) {
    async function loadRules(connection) {
      const media = await findMediaFiles(connection, device.familyId, mediaId);
      // Failed media has no quota reserved until it is declared again.
      if (!media || media.hasFailed) throw new ApiError('media_not_found');
      if (media.deviceId !== device.id) throw new ApiError('not_media_owner');
      return { ...part.getRules(media), declaredBytes: media.sizeBytes };
    }

    // The entry may have been deleted, or a retry may have finished, during the transfer.
    async function commitFile(transaction, file) {
      const rules = await loadRules(transaction);
      if (rules.isStored) return;
      assertSize(part, rules, file.sizeBytes);
      if (!rules.contentTypes.includes(file.contentType)) {
        throw new ApiError('unsupported_media_type');
      }
      // The declaration reserved quota for the content only.
      if (part === THUMBNAIL) {
        const sizeBytes = rules.declaredBytes + file.sizeBytes;
        await assertWithinQuota(transaction, { id: mediaId, sizeBytes }, quotaBytes);
      }
      await file.moveTo(mediaStore.getFilePath(device.familyId, mediaId, part.name));
      await part.markStored(transaction, mediaId, file);
    }

    const initialRules = await loadRules(database);
    if (initialRules.isStored) return;
    if (body.contentLength !== null) assertSize(part, initialRules, body.contentLength);
    await mediaStore.receiveFile(limitSize(part, initialRules, body.chunks), file =>
      writer.writeAsDevice(device, transaction => commitFile(transaction, file))
    );
  }

  return {
    storeContent: (device, mediaId, body) => storePart(CONTENT, device, mediaId, body),
    storeThumbnail: (device, mediaId, body) => storePart(THUMBNAIL, device, mediaId, body),
  };
}
