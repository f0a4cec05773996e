import { randomUUID } from 'node:crypto';
import { createWriteStream } from 'node:fs';
import fs from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import { fileTypeFromFile } from 'file-type';

// Above the request timeout, so no process can still be writing the file.
const ABANDONED_UPLOAD_AGE_MS = 60 * 60_000;

/** A new or renamed entry survives a power failure only once its directory is flushed. */
async function flushDirectory(directory) {
  const handle = await fs.open(directory);
  await handle.sync().finally(() => handle.close());
}

/**
 * Keeps media at `<directory>/<familyId>/<mediaId>.content` and `.thumbnail`. An upload is written
 * under `<directory>/partial` and renamed when complete, so a partial file is never served.
 */
export async function openMediaStore(directory) {
  const partialDirectory = path.join(directory, 'partial');
  try {
    await fs.mkdir(partialDirectory, { recursive: true });
    await fs.access(partialDirectory, fs.constants.W_OK);
  } catch (cause) {
    throw new Error(`MEDIA_DIRECTORY ${directory} is not writable (${cause.code}).`, { cause });
  }

  /** @param {'content' | 'thumbnail'} part */
  function getFilePath(familyId, mediaId, part) {
    return path.join(directory, familyId, `${mediaId}.${part}`);
  }

  /**
   * Streams `chunks` to disk, then calls `handleFile({sizeBytes, contentType, moveTo})`. The file
   * is deleted unless the callback moves it.
   */
  async function receiveFile(chunks, handleFile) {
    const partialPath = path.join(partialDirectory, randomUUID());

    async function moveTo(filePath) {
      const familyDirectory = path.dirname(filePath);
      await fs.mkdir(familyDirectory, { recursive: true });
      await fs.rename(partialPath, filePath);
      await flushDirectory(familyDirectory);
      await flushDirectory(directory);
    }

    try {
      await pipeline(chunks, createWriteStream(partialPath, { flush: true, mode: 0o640 }));
      const { size } = await fs.stat(partialPath);
      const fileType = await fileTypeFromFile(partialPath);
      await handleFile({ sizeBytes: size, contentType: fileType?.mime, moveTo });
    } finally {
      await fs.rm(partialPath, { force: true });
    }
  }

  async function deleteMediaFiles(familyId, mediaId) {
    await fs.rm(getFilePath(familyId, mediaId, 'content'), { force: true });
    await fs.rm(getFilePath(familyId, mediaId, 'thumbnail'), { force: true });
  }

  function deleteFamilyFiles(familyId) {
    return fs.rm(path.join(directory, familyId), { recursive: true, force: true });
  }

  /** Deletes the partial files that a killed process left behind. */
  async function deleteAbandonedUploads() {
    for (const fileName of await fs.readdir(partialDirectory)) {
      const partialPath = path.join(partialDirectory, fileName);
      try {
        const { mtimeMs } = await fs.stat(partialPath);
        if (Date.now() - mtimeMs > ABANDONED_UPLOAD_AGE_MS) await fs.rm(partialPath);
      } catch (error) {
        // ENOENT: the upload finished after the directory was listed.
        if (error.code !== 'ENOENT') throw error;
      }
    }
  }

  return { getFilePath, receiveFile, deleteMediaFiles, deleteFamilyFiles, deleteAbandonedUploads };
}
