import { PERMISSION_GRANTED } from './permissions';

/**
 * @param {'photo' | 'video'} [type]
 * @param {{sizeBytes?: number, durationSec?: number}} [fields] What importing it will report.
 * @returns {object} A capture, as the camera adapter returns it.
 */
export function buildCapture(type = 'photo', fields = {}) {
  return { type, uri: `cache://${type}`, ...fields };
}

function createMediaFilesAdapter({ storedFiles, httpAdapter, assertRunning }) {
  return {
    async importCapture({ uri, sizeBytes = uri.length, durationSec = null }, mediaId) {
      assertRunning();
      const fileNames = { content: mediaId, thumbnail: `${mediaId}-thumbnail` };
      Object.values(fileNames).forEach(fileName => storedFiles.set(fileName, Buffer.from(uri)));
      return { fileNames, sizeBytes, durationSec };
    },

    async upload(fileName, { uri, headers, signal, onProgress }) {
      const bytes = storedFiles.get(fileName);
      onProgress?.(bytes.length / 2);
      const url = uri.slice(uri.indexOf('/media/'));
      const { status, data } = await new Promise((resolve, reject) => {
        signal.addEventListener('abort', () => reject(new Error('The upload was aborted')));
        httpAdapter({ method: 'put', url, headers, data: bytes }).then(resolve, reject);
      });
      return { status, body: typeof data === 'string' ? data : JSON.stringify(data) };
    },

    async remove(fileName) {
      assertRunning();
      storedFiles.delete(fileName);
    },

    list: async () => [...storedFiles.keys()],
    getUri: fileName => `documents://${fileName}`,
    clearCaches: jest.fn(async () => {}),
  };
}

/**
 * @param {object} dependencies
 * @param {Map<string, Buffer>} dependencies.storedFiles The media directory; it outlives a process.
 * @param {import('axios').AxiosAdapter} dependencies.httpAdapter Carries the uploads.
 * @param {() => void} dependencies.assertRunning Throws once the process has been killed.
 * @returns {object} The `camera`, `mediaFiles` and `videoPlayer` adapters for tests.
 */
export function createMemoryMediaAdapters(dependencies) {
  return {
    camera: {
      requestPermission: jest.fn(async () => PERMISSION_GRANTED),
      requestMicrophonePermission: jest.fn(async () => PERMISSION_GRANTED),
      launchCamera: jest.fn(async type => buildCapture(type)),
      getPendingCapture: jest.fn(async () => null),
      RecorderView: null,
    },
    mediaFiles: createMediaFilesAdapter(dependencies),
    videoPlayer: { PlayerView: jest.fn(() => null) },
  };
}
