import { setUpApi } from '../support/api.js';
import { countOutcomes, runConcurrently } from '../support/client.js';
import { createFamily } from '../support/families.js';
import {
  buildDeclaration,
  buildFile,
  createPendingMedia,
  logEntryWithMedia,
} from '../support/media.js';
import { applyOp } from '../support/ops.js';

const MEBIBYTE = 1024 * 1024;
const QUOTA_BYTES = 60 * MEBIBYTE;
const LARGEST_VIDEO = { type: 'video', sizeBytes: 50 * MEBIBYTE };

const api = setUpApi({ MEDIA_QUOTA_BYTES: String(QUOTA_BYTES) });
let parent;

beforeEach(async () => {
  parent = await createFamily(api);
});

async function declareMedia(fields) {
  return parent.post('/media', buildDeclaration(await logEntryWithMedia(parent), fields));
}

test.each([
  { type: 'photo', limit: 'photoBytes', maximum: 10 * MEBIBYTE },
  { type: 'video', limit: 'videoBytes', maximum: 50 * MEBIBYTE },
])('refuses a $type over $maximum bytes before it is sent', async ({ type, limit, maximum }) => {
  const response = await declareMedia({ type, sizeBytes: maximum + 1 });

  expect(response.body).toMatchObject({ code: 'media_too_large', limit, maximum });
});

test('stores a video of exactly 50 MiB', async () => {
  const media = await createPendingMedia(parent, LARGEST_VIDEO);

  const response = await parent.put(
    `/media/${media.id}/content`,
    buildFile('video/mp4', media.sizeBytes)
  );

  expect(response.status).toBe(204);
});

test('refuses a thumbnail over 1 MiB', async () => {
  const media = await createPendingMedia(parent);

  const response = await parent.put(
    `/media/${media.id}/thumbnail`,
    buildFile('image/jpeg', MEBIBYTE + 1)
  );

  expect(response.body).toMatchObject({
    code: 'media_too_large',
    limit: 'thumbnailBytes',
    maximum: MEBIBYTE,
  });
});

test('names the quota when it is full', async () => {
  await declareMedia(LARGEST_VIDEO);

  expect((await declareMedia(LARGEST_VIDEO)).body).toMatchObject({
    code: 'media_quota_exceeded',
    limit: 'mediaQuotaBytes',
    maximum: QUOTA_BYTES,
  });
});

test('holds the quota under concurrent declarations', async () => {
  const responses = await runConcurrently(3, () => declareMedia(LARGEST_VIDEO));

  expect(countOutcomes(responses)).toEqual({ ok: 1, media_quota_exceeded: 2 });
});

test('counts a thumbnail toward the quota', async () => {
  await declareMedia(LARGEST_VIDEO);
  const media = await createPendingMedia(parent, { sizeBytes: 10 * MEBIBYTE });

  const response = await parent.put(`/media/${media.id}/thumbnail`, buildFile());

  expect(response.body.code).toBe('media_quota_exceeded');
});

test('counts the stored thumbnail of media that is declared again', async () => {
  const media = await createPendingMedia(parent, { sizeBytes: 10 * MEBIBYTE });
  await parent.put(`/media/${media.id}/thumbnail`, buildFile());
  await applyOp(parent, 'media.fail', { id: media.id });
  await declareMedia(LARGEST_VIDEO);

  const response = await parent.post('/media', media);

  expect(response.body.code).toBe('media_quota_exceeded');
});

test('frees the quota of an upload that has failed', async () => {
  const media = await createPendingMedia(parent, LARGEST_VIDEO);

  await applyOp(parent, 'media.fail', { id: media.id });

  expect((await declareMedia(LARGEST_VIDEO)).status).toBe(200);
});

test('stores no content for failed media, which has no quota reserved', async () => {
  const media = await createPendingMedia(parent);
  await applyOp(parent, 'media.fail', { id: media.id });

  const response = await parent.put(`/media/${media.id}/content`, buildFile());

  expect(response.body.code).toBe('media_not_found');
});

test('frees quota when an entry is deleted', async () => {
  const media = await createPendingMedia(parent, LARGEST_VIDEO);

  await applyOp(parent, 'entry.delete', { id: media.entryId });

  expect((await declareMedia(LARGEST_VIDEO)).status).toBe(200);
});
