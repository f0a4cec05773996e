import { randomBytes, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import fs from 'node:fs/promises';
import http from 'node:http';
import path from 'node:path';
import { text } from 'node:stream/consumers';
import { getSuccessBody } from './client.js';
import { createCard, tapCard } from './ops.js';
import { waitUntil } from './waitUntil.js';

const FILE_HEADERS = {
  'image/jpeg': '\xff\xd8\xff\xe0',
  'video/mp4': '\0\0\0\x18ftypmp42',
  'video/quicktime': '\0\0\0\x14ftypqt  ',
  'text/html': '<!doctype html>',
};

/** Returns random bytes after the signature of `contentType`. */
export function buildFile(contentType = 'image/jpeg', sizeBytes = 2000) {
  const file = randomBytes(sizeBytes);
  file.write(FILE_HEADERS[contentType], 'latin1');
  return file;
}

/** Logs an entry that announces media. */
export async function logEntryWithMedia(parent, fields) {
  return tapCard(parent, await createCard(parent), { mediaId: randomUUID(), ...fields });
}

export function buildDeclaration(entry, fields) {
  return {
    id: entry.mediaId,
    entryId: entry.id,
    type: 'photo',
    sizeBytes: 2000,
    durationSec: null,
    ...fields,
  };
}

/** Returns the pending media row of a new entry. */
export async function createPendingMedia(parent, fields) {
  const declaration = buildDeclaration(await logEntryWithMedia(parent), fields);
  return (await getSuccessBody(parent.post('/media', declaration))).media;
}

/** Returns the media row of a new entry, after uploading `file` as its thumbnail and content. */
export async function createUploadedPhoto(parent, file = buildFile()) {
  const media = await createPendingMedia(parent, { sizeBytes: file.length });
  await getSuccessBody(parent.put(`/media/${media.id}/thumbnail`, file));
  await getSuccessBody(parent.put(`/media/${media.id}/content`, file));
  return media;
}

/** Lists the files in one subdirectory of the media directory: a family's id, or 'partial'. */
export async function listFiles(api, directoryName) {
  const directory = path.join(api.mediaDirectory, directoryName);
  return existsSync(directory) ? (await fs.readdir(directory)).sort() : [];
}

/** Lists the stored files of the device's family, and the partial uploads of every family. */
export async function listStoredAndPartialFiles({ api, familyId }) {
  return [...(await listFiles(api, familyId)), ...(await listFiles(api, 'partial'))];
}

/** Sends half of `file` in chunked encoding, and waits until the server is writing it. */
export async function startPartialUpload(device, media, file) {
  const request = http.request(`${device.api.url}/v1/media/${media.id}/content`, {
    method: 'PUT',
    headers: { ...device.credentials, 'Content-Type': 'image/jpeg' },
  });
  const result = once(request, 'response').then(
    async ([response]) => ({ status: response.statusCode, text: await text(response) }),
    error => ({ error })
  );
  request.write(file.subarray(0, file.length / 2));
  await waitUntil(async () => (await listFiles(device.api, 'partial')).length > 0);

  function finish() {
    request.end(file.subarray(file.length / 2));
    return result;
  }
  return { finish, abort: () => request.destroy() };
}
