import { randomUUID } from 'node:crypto';
import { setUpApi } from '../support/api.js';
import { createFamily, joinDevice } from '../support/families.js';
import { settleEntries } from '../support/ledger.js';
import { buildDeclaration, createUploadedPhoto, logEntryWithMedia } from '../support/media.js';
import { applyOp, pushOp } from '../support/ops.js';
import { pullRow } from '../support/sync.js';

const api = setUpApi();
let parent;
let entry;

beforeEach(async () => {
  parent = await createFamily(api);
  entry = await logEntryWithMedia(parent, {
    loggedAt: '2026-12-01T04:56:00.000Z',
    utcOffsetMinutes: -300,
  });
});

const declareMedia = (device, fields) => device.post('/media', buildDeclaration(entry, fields));

describe('declaring media', () => {
  test('syncs a pending row under the local date of the entry', async () => {
    const video = { type: 'video', sizeBytes: 9000, durationSec: 30 };

    await declareMedia(parent, video);

    expect(await pullRow(parent, 'media', entry.mediaId)).toEqual({
      ...video,
      id: entry.mediaId,
      entryId: entry.id,
      day: '2026-11-30',
      uploadState: 'pending',
    });
  });

  test('works after the entry is settled', async () => {
    await settleEntries(parent, [entry]);

    expect((await declareMedia(parent)).status).toBe(200);
  });

  test('turns failed back to pending', async () => {
    await applyOp(parent, 'media.fail', { id: entry.mediaId });

    expect((await declareMedia(parent)).body.media.uploadState).toBe('pending');
  });

  test('leaves uploaded media as it is', async () => {
    const media = await createUploadedPhoto(parent);

    const response = await parent.post('/media', { ...media, sizeBytes: 1 });

    expect(response.body.media).toEqual({ ...media, uploadState: 'uploaded' });
  });

  test('is refused for the entry of another device', async () => {
    expect((await declareMedia(await joinDevice(parent))).body.code).toBe('not_media_owner');
  });

  test('is refused for an id that the entry did not announce', async () => {
    expect((await declareMedia(parent, { id: randomUUID() })).body.code).toBe('media_not_found');
  });

  test('is refused for a deleted entry', async () => {
    await applyOp(parent, 'entry.delete', { id: entry.id });

    expect((await declareMedia(parent)).body.code).toBe('entry_not_found');
  });
});

describe('media.fail', () => {
  test('marks declared media as failed', async () => {
    await declareMedia(parent);

    await applyOp(parent, 'media.fail', { id: entry.mediaId });

    expect(await pullRow(parent, 'media', entry.mediaId)).toMatchObject({
      type: 'photo',
      uploadState: 'failed',
    });
  });

  test('creates a row without a type when nothing was declared', async () => {
    await applyOp(parent, 'media.fail', { id: entry.mediaId });

    expect(await pullRow(parent, 'media', entry.mediaId)).toMatchObject({
      type: null,
      sizeBytes: null,
      uploadState: 'failed',
    });
  });

  test('does not fail an upload whose reply was lost', async () => {
    const { id } = await createUploadedPhoto(parent);

    await applyOp(parent, 'media.fail', { id });

    expect((await pullRow(parent, 'media', id)).uploadState).toBe('uploaded');
  });

  test('creates no row for a deleted entry', async () => {
    await applyOp(parent, 'entry.delete', { id: entry.id });

    await applyOp(parent, 'media.fail', { id: entry.mediaId });

    expect(await pullRow(parent, 'media', entry.mediaId)).toBeUndefined();
  });

  test('is rejected from another device', async () => {
    const tablet = await joinDevice(parent);

    expect(await pushOp(tablet, 'media.fail', { id: entry.mediaId })).toBe('media_not_found');
  });
});
