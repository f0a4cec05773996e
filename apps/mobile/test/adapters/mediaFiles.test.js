import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { ImageManipulator } from 'expo-image-manipulator';
import { createVideoPlayer } from 'expo-video';
import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';

import { createMediaFilesAdapter } from '../../src/adapters/mediaFiles';

// Neither library has a mock of its native classes.
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-video', () => ({ createVideoPlayer: jest.fn() }));

const MEDIA_ID = 'media-id';
const mediaFiles = createMediaFilesAdapter();
const unreleasedObjects = new Set();

/** In these tests a file holds a JSON description of its picture. */
function writeCacheFile(directoryName, extension, description) {
  const file = new File(Paths.cache, directoryName, `${randomUUID()}${extension}`);
  file.create({ intermediates: true });
  file.write(JSON.stringify(description));
  return file.uri;
}

const readFile = uri => JSON.parse(new File(uri).textSync());
const readImportedFile = fileName => readFile(mediaFiles.getUri(fileName));
const emptyDirectory = directory => directory.list().forEach(child => child.delete());

function createSharedObject(members) {
  unreleasedObjects.add(members);
  return Object.assign(members, { release: () => unreleasedObjects.delete(members) });
}

function createManipulatorContext(source) {
  let { width, height } = typeof source === 'string' ? readFile(source) : source;
  const context = createSharedObject({
    resize(size) {
      ({ width, height } = size);
      return context;
    },
    async renderAsync() {
      const size = { width, height };
      const saveAsync = async options => ({
        uri: writeCacheFile('ImageManipulator', '.jpg', { ...size, ...options }),
      });
      return createSharedObject({ ...size, saveAsync });
    },
  });
  return context;
}

/** Like the iOS player, it loads only after `replaceAsync` has resolved. It has no frame at 0 s. */
function createPlayer(eventName = 'sourceLoad', payload = { duration: 30.04 }) {
  const player = createSharedObject(new EventEmitter());
  let isLoaded = false;
  player.generateThumbnailsAsync = async ([timeSeconds]) => {
    if (timeSeconds === 0) throw new Error('No frame at 0 s');
    return isLoaded ? [createSharedObject({ width: 720, height: 1280 })] : [];
  };
  player.replaceAsync = async () => {
    setTimeout(() => {
      isLoaded = true;
      player.emit(eventName, payload);
    });
  };
  return player;
}

async function importPhoto(description = { width: 3024, height: 4032 }) {
  const uri = writeCacheFile('ImagePicker', '.jpeg', description);
  return { uri, ...(await mediaFiles.importCapture({ type: 'photo', uri }, MEDIA_ID)) };
}

function importVideo() {
  const uri = writeCacheFile('ImagePicker', '.mov', 'frames');
  return mediaFiles.importCapture({ type: 'video', uri }, MEDIA_ID);
}

beforeEach(() => {
  [Paths.cache, Paths.document].forEach(emptyDirectory);
  unreleasedObjects.clear();
  ImageManipulator.manipulate.mockImplementation(createManipulatorContext);
  createVideoPlayer.mockImplementation(() => createPlayer());
});

describe('a photo', () => {
  test('is saved with a 1600 px long edge at JPEG quality 0.7', async () => {
    const { fileNames } = await importPhoto();

    const expected = { width: 1200, height: 1600, format: 'jpeg', compress: 0.7 };
    expect(readImportedFile(fileNames.content)).toEqual(expected);
  });

  test('is encoded again but not enlarged when it is small', async () => {
    const { fileNames } = await importPhoto({ width: 640, height: 480, location: 'Home' });

    const expected = { width: 640, height: 480, format: 'jpeg', compress: 0.7 };
    expect(readImportedFile(fileNames.content)).toEqual(expected);
  });

  test('gets a thumbnail', async () => {
    const { fileNames } = await importPhoto();

    expect(readImportedFile(fileNames.thumbnail)).toMatchObject({ width: 240, height: 320 });
  });

  test("leaves no copy of the camera's original", async () => {
    const { uri } = await importPhoto();

    expect(new File(uri).exists).toBe(false);
  });
});

describe('a video', () => {
  test('keeps its extension', async () => {
    const { fileNames } = await importVideo();

    expect(fileNames.content).toBe(`${MEDIA_ID}.mov`);
  });

  test('reports its size and whole seconds', async () => {
    const video = await importVideo();

    expect(video).toMatchObject({ sizeBytes: '"frames"'.length, durationSec: 30 });
  });

  test('gets a thumbnail', async () => {
    const { fileNames } = await importVideo();

    expect(readImportedFile(fileNames.thumbnail)).toMatchObject({ width: 180, height: 320 });
  });

  test('is kept without a thumbnail when the player cannot read it', async () => {
    const payload = { status: 'error', error: { message: 'No decoder' } };
    createVideoPlayer.mockReturnValueOnce(createPlayer('statusChange', payload));

    const { fileNames } = await importVideo();

    expect(fileNames).toEqual({ content: `${MEDIA_ID}.mov`, thumbnail: null });
  });
});

test.each([
  ['photo', importPhoto],
  ['video', importVideo],
])('importing a %s releases every native object', async (type, importCapture) => {
  await importCapture();

  expect(unreleasedObjects.size).toBe(0);
});

describe('an upload', () => {
  const target = {
    uri: 'https://kudojar.test/v1/media/1/content',
    headers: { 'X-Device-Id': 'a' },
  };
  const upload = jest.spyOn(File.prototype, 'upload');
  const getUploadedFile = () => upload.mock.contexts.at(-1);

  test("is a PUT with the device's headers", async () => {
    const { fileNames } = await importPhoto();

    await mediaFiles.upload(fileNames.content, target);

    const expectedOptions = { httpMethod: 'PUT', headers: target.headers };
    expect(upload).toHaveBeenLastCalledWith(target.uri, expect.objectContaining(expectedOptions));
  });

  test('reports the bytes sent', async () => {
    const { fileNames, sizeBytes } = await importPhoto();
    const onProgress = jest.fn();

    await mediaFiles.upload(fileNames.content, { ...target, onProgress });

    expect(onProgress).toHaveBeenLastCalledWith(sizeBytes);
  });

  test('finds its file after the cache is purged', async () => {
    const { fileNames } = await importVideo();
    emptyDirectory(Paths.cache);

    await mediaFiles.upload(fileNames.content, target);

    expect(readFile(getUploadedFile().uri)).toBe('frames');
  });

  test('finds its file after an app update has moved the document directory', async () => {
    const { fileNames } = await importVideo();
    const movedDirectory = new Directory(Paths.document, 'updated');
    movedDirectory.create();
    await new Directory(Paths.document, 'media').move(movedDirectory);
    jest.spyOn(Paths, 'document', 'get').mockReturnValueOnce(movedDirectory);

    await createMediaFilesAdapter().upload(fileNames.content, target);

    expect(readFile(getUploadedFile().uri)).toBe('frames');
  });
});

describe('clearing the caches', () => {
  const clearDiskCache = jest.spyOn(Image, 'clearDiskCache').mockResolvedValue(true);
  const clearMemoryCache = jest.spyOn(Image, 'clearMemoryCache').mockResolvedValue(true);

  test('removes downloaded pictures from disk and memory', async () => {
    await mediaFiles.clearCaches();

    expect(clearDiskCache).toHaveBeenCalled();
    expect(clearMemoryCache).toHaveBeenCalled();
  });

  test('removes a recording that was never imported', async () => {
    const uri = writeCacheFile('Camera', '.mp4', 'frames');

    await mediaFiles.clearCaches();

    expect(new File(uri).exists).toBe(false);
  });
});
