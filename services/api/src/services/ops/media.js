import { findEntryOfMedia } from '../../db/entries.js';
import { findMedia, upsertMedia } from '../../db/media.js';
import { ApiError } from '../../errors.js';
import { getLocalDay } from '../time.js';

/** Handles `media.fail`, which can arrive before the media is declared or after it is stored. */
export async function failMedia(transaction, { payload }, sender) {
  const entry = await findEntryOfMedia(transaction, payload.id);
  if (entry?.deviceId !== sender.deviceId) throw new ApiError('media_not_found');
  const media = await findMedia(transaction, payload.id);
  if (entry.status === 'deleted' || media?.uploadState === 'uploaded') return;

  await upsertMedia(transaction, {
    ...media,
    id: payload.id,
    entryId: entry.id,
    day: getLocalDay(entry.loggedAt, entry.utcOffsetMinutes),
    uploadState: 'failed',
  });
}
