import { getEntryDay } from '../../../src/utils/dates';
import { assertAllowed } from './apiError';
import { commitChanges } from './familyRecord';

function saveMedia(record, entry, fields) {
  const media = {
    id: entry.mediaId,
    entryId: entry.id,
    day: getEntryDay(entry),
    type: null,
    sizeBytes: null,
    durationSec: null,
    ...record.data.media[entry.mediaId],
  };
  if (media.uploadState !== 'uploaded') commitChanges(record, { media: [{ ...media, ...fields }] });
  return record.data.media[media.id];
}

export function failMedia(record, mediaId) {
  const entry = Object.values(record.data.entries).find(row => row.mediaId === mediaId);
  assertAllowed(entry, 404, 'media_not_found');
  saveMedia(record, entry, { uploadState: 'failed' });
}

function createMedia({ record, body }) {
  const entry = record.data.entries[body.entryId];
  assertAllowed(entry && entry.status !== 'deleted', 404, 'entry_not_found');
  assertAllowed(entry.mediaId === body.id, 404, 'media_not_found');
  return { media: saveMedia(record, entry, { ...body, uploadState: 'pending' }) };
}

function storeFile({ record, pathParameter, url, body }) {
  const media = record.data.media[pathParameter];
  assertAllowed(media, 404, 'media_not_found');
  record.mediaFiles.set(url, body);
  if (url.endsWith('/content')) {
    saveMedia(record, record.data.entries[media.entryId], { uploadState: 'uploaded' });
  }
}

function getFile({ record, url }) {
  assertAllowed(record.mediaFiles.has(url), 404, 'media_not_found');
  return record.mediaFiles.get(url);
}

export const mediaRoutes = {
  'POST /media': { access: 'device', handle: createMedia },
  'PUT /media/:id/:variant': { access: 'device', handle: storeFile },
  'GET /media/:id/:variant': { access: 'device', handle: getFile },
};
