import fs from 'node:fs/promises';
import { jest } from '@jest/globals';
import { setUpApi } from '../support/api.js';
import { countOutcomes, runConcurrently } from '../support/client.js';
import { createFamily, joinDevice } from '../support/families.js';
import {
  buildFile,
  createPendingMedia,
  createUploadedPhoto,
  listStoredAndPartialFiles,
  startPartialUpload,
} from '../support/media.js';
import { startIdlePoll } from '../support/sync.js';

const api = setUpApi();
let parent;
let tablet;

beforeEach(async () => {
  parent = await createFamily(api);
  tablet = await joinDevice(parent);
});

afterEach(() => jest.restoreAllMocks());

/** Write streams do not use `FileHandle.sync`, so the flush of the file itself still succeeds. */
async function failDirectoryFlushes() {
  const handle = await fs.open(api.mediaDirectory);
  await handle.close();
  jest.spyOn(Object.getPrototypeOf(handle), 'sync').mockRejectedValue(new Error('EIO'));
}

describe('content', () => {
  test.each([
    ['photo', 'image/jpeg'],
    ['video', 'video/mp4'],
    ['video', 'video/quicktime'],
  ])('of a %s reaches another device as %s', async (type, contentType) => {
    const file = buildFile(contentType, 300_000);
    const media = await createPendingMedia(parent, { type, sizeBytes: file.length });

    await parent.put(`/media/${media.id}/content`, file, { 'Content-Type': contentType });

    const response = await tablet.get(`/media/${media.id}/content`);
    expect(response.headers['content-type']).toBe(contentType);
    expect(file.equals(response.body)).toBe(true);
  });

  test('syncs as uploaded once it is stored', async () => {
    const media = await createPendingMedia(parent);
    const poll = await startIdlePoll(tablet);

    await parent.put(`/media/${media.id}/content`, buildFile());

    expect((await poll.response).body.media).toEqual([{ ...media, uploadState: 'uploaded' }]);
  });

  test('is not acknowledged unless its directory entry is on disk', async () => {
    const media = await createPendingMedia(parent);
    await failDirectoryFlushes();

    const response = await parent.put(`/media/${media.id}/content`, buildFile());

    expect(response.body.code).toBe('internal_error');
  });

  test('is refused with a reason while most of it is still unsent', async () => {
    const media = await createPendingMedia(parent, { sizeBytes: 2000 });

    const response = await parent.put(
      `/media/${media.id}/content`,
      buildFile('image/jpeg', 20_000_000)
    );

    expect(response.body.code).toBe('media_size_mismatch');
  });

  test('is not served while it is arriving', async () => {
    const media = await createPendingMedia(parent);
    const upload = await startPartialUpload(parent, media, buildFile());

    const response = await tablet.get(`/media/${media.id}/content`);
    await upload.finish();

    expect(response.body.code).toBe('media_not_found');
  });

  test.each([1999, 2001])('of %i bytes is refused when 2,000 were declared', async sizeBytes => {
    const media = await createPendingMedia(parent, { sizeBytes: 2000 });

    const response = await parent.put(
      `/media/${media.id}/content`,
      buildFile('image/jpeg', sizeBytes)
    );

    expect(response.body.code).toBe('media_size_mismatch');
  });

  test.each([1000, 3000])('of %i bytes without Content-Length is refused too', async sizeBytes => {
    const media = await createPendingMedia(parent, { sizeBytes: 2000 });
    const upload = await startPartialUpload(parent, media, buildFile('image/jpeg', sizeBytes));

    expect((await upload.finish()).text).toContain('media_size_mismatch');
  });

  test('is stored once when retries overlap', async () => {
    const media = await createPendingMedia(parent);

    const responses = await runConcurrently(4, () =>
      parent.put(`/media/${media.id}/content`, buildFile())
    );

    expect(countOutcomes(responses)).toEqual({ ok: 4 });
    expect(await listStoredAndPartialFiles(parent)).toHaveLength(1);
  });

  test('is served by byte range', async () => {
    const file = buildFile();
    const media = await createUploadedPhoto(parent, file);

    const response = await tablet.get(`/media/${media.id}/content`, { Range: 'bytes=100-199' });

    expect([response.status, response.headers['content-range']]).toEqual([
      206,
      'bytes 100-199/2000',
    ]);
    expect(response.body).toEqual(file.subarray(100, 200));
  });

  test('refuses a range past its end', async () => {
    const media = await createUploadedPhoto(parent);

    const response = await tablet.get(`/media/${media.id}/content`, { Range: 'bytes=5000-' });

    expect([response.status, response.body.code]).toEqual([416, 'range_not_satisfiable']);
  });
});

describe.each(['content', 'thumbnail'])('the %s of a photo', part => {
  let path;

  beforeEach(async () => {
    path = `/media/${(await createPendingMedia(parent)).id}/${part}`;
  });

  test('keeps its first bytes when uploaded again', async () => {
    const file = buildFile();
    await parent.put(path, file);

    const response = await parent.put(path, buildFile());

    expect(response.status).toBe(204);
    expect((await tablet.get(path)).body).toEqual(file);
  });

  test.each(['text/html', 'video/mp4'])('cannot be %s labelled as JPEG', async contentType => {
    const response = await parent.put(path, buildFile(contentType), {
      'Content-Type': 'image/jpeg',
    });

    expect(response.body.code).toBe('unsupported_media_type');
  });

  test('cannot be written by another device', async () => {
    expect((await tablet.put(path, buildFile())).body.code).toBe('not_media_owner');
  });

  test('is kept out of HTTP caches', async () => {
    await parent.put(path, buildFile());

    expect((await tablet.get(path)).headers['cache-control']).toBe('no-store');
  });
});
