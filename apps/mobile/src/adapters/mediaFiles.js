import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';

import { processPhoto, processVideo } from './mediaProcessing';

// Where expo-camera, expo-image-manipulator and expo-image-picker write, under the cache directory.
const CAPTURE_DIRECTORY_NAMES = ['Camera', 'ImageManipulator', 'ImagePicker'];

function deleteIfExists(fileOrDirectory) {
  if (fileOrDirectory.exists) fileOrDirectory.delete();
}

async function clearCaches() {
  CAPTURE_DIRECTORY_NAMES.forEach(name => deleteIfExists(new Directory(Paths.cache, name)));
  await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
}

/**
 * Files are addressed by name, because the absolute path changes with an iOS app update.
 *
 * @returns {object} Photos and videos that await upload, in a directory that is never purged.
 */
export function createMediaFilesAdapter() {
  const directory = new Directory(Paths.document, 'media');
  const getFile = fileName => new File(directory, fileName);

  async function moveFromCache(uri, baseName) {
    const file = new File(uri);
    // iOS chooses a video's decoder by its extension.
    const fileName = `${baseName}${file.extension}`;
    directory.create({ idempotent: true });
    await file.move(getFile(fileName));
    return fileName;
  }

  async function importCapture({ type, uri }, mediaId) {
    const processCapture = type === 'video' ? processVideo : processPhoto;
    try {
      const { contentUri, thumbnailUri, durationSec } = await processCapture(uri);
      const content = await moveFromCache(contentUri, mediaId);
      const thumbnail = thumbnailUri && (await moveFromCache(thumbnailUri, `${mediaId}-thumbnail`));
      return { fileNames: { content, thumbnail }, sizeBytes: getFile(content).size, durationSec };
    } finally {
      // The camera's original photo may hold a location.
      deleteIfExists(new File(uri));
    }
  }

  return {
    importCapture,
    clearCaches,
    getUri: fileName => getFile(fileName).uri,
    list: async () => (directory.exists ? directory.list().map(file => file.name) : []),
    remove: async fileName => deleteIfExists(getFile(fileName)),

    /**
     * Streams the file from disk. Resolves with `{status, body}` for any HTTP status. On iOS the
     * transfer continues while the app is suspended, and waits for a lost connection to return.
     */
    upload: (fileName, { uri, headers, signal, onProgress }) =>
      getFile(fileName).upload(uri, {
        httpMethod: 'PUT',
        headers,
        signal,
        onProgress: ({ bytesSent }) => onProgress?.(bytesSent),
      }),
  };
}
