import fs from 'node:fs/promises';
import path from 'node:path';
import { setUpApi, startApi } from '../support/api.js';
import { createFamily } from '../support/families.js';
import {
  buildFile,
  createPendingMedia,
  createUploadedPhoto,
  listFiles,
  listStoredAndPartialFiles,
  startPartialUpload,
} from '../support/media.js';
import { applyOp } from '../support/ops.js';
import { pullState } from '../support/sync.js';
import { waitUntil } from '../support/waitUntil.js';

const api = setUpApi();
let parent;

beforeEach(async () => {
  parent = await createFamily(api);
});

/** A server runs a cleanup when it starts, and waits for it when it stops. */
async function runScheduledCleanup() {
  const otherApi = await startApi(api);
  await otherApi.stop();
}

test.each(['entry.undo', 'entry.delete'])('%s deletes the media row and files', async type => {
  const media = await createUploadedPhoto(parent);

  await applyOp(parent, type, { id: media.entryId });

  expect((await pullState(parent)).media).toEqual([]);
  expect(await listFiles(api, parent.familyId)).toEqual([]);
});

test('an upload leaves no file when its entry is undone during the transfer', async () => {
  const media = await createPendingMedia(parent);
  const upload = await startPartialUpload(parent, media, buildFile());
  await applyOp(parent, 'entry.undo', { id: media.entryId });

  const { status } = await upload.finish();

  expect(status).toBe(404);
  expect(await listStoredAndPartialFiles(parent)).toEqual([]);
});

test('an upload leaves no file when the device disconnects', async () => {
  const upload = await startPartialUpload(parent, await createPendingMedia(parent), buildFile());

  upload.abort();

  await waitUntil(async () => (await listFiles(api, 'partial')).length === 0);
  expect(await listFiles(api, parent.familyId)).toEqual([]);
});

test('the schedule deletes a partial file that is over an hour old', async () => {
  const filePath = path.join(api.mediaDirectory, 'partial', 'abandoned');
  const modifiedAt = new Date(Date.now() - 61 * 60_000);
  await fs.writeFile(filePath, buildFile());
  await fs.utimes(filePath, modifiedAt, modifiedAt);

  await runScheduledCleanup();

  expect(await listFiles(api, 'partial')).toEqual([]);
});

test('the schedule leaves the running upload of another process', async () => {
  const upload = await startPartialUpload(parent, await createPendingMedia(parent), buildFile());

  await runScheduledCleanup();

  expect((await upload.finish()).status).toBe(204);
});

test('the schedule retries a deletion that failed', async () => {
  const media = await createUploadedPhoto(parent);
  const contentPath = path.join(api.mediaDirectory, parent.familyId, `${media.id}.content`);
  // A directory at the path of the content makes the deletion fail before the thumbnail.
  await fs.rm(contentPath);
  await fs.mkdir(contentPath);
  await applyOp(parent, 'entry.delete', { id: media.entryId });
  await fs.rmdir(contentPath);
  await fs.writeFile(contentPath, buildFile());

  await runScheduledCleanup();

  expect(await listFiles(api, parent.familyId)).toEqual([]);
});
