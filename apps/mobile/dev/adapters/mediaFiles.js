import axios from 'axios';
import { createStore, del, entries, get, set } from 'idb-keyval';

import { processCapture } from './mediaProcessing';

/**
 * Keeps the files in IndexedDB, so that they survive a reload.
 *
 * @param {string} deviceName
 */
export function createMediaFilesAdapter(deviceName) {
  const store = createStore(`kudojar/${deviceName}/media`, 'media');
  const urisByName = new Map();
  const addUri = (fileName, blob) => urisByName.set(fileName, URL.createObjectURL(blob));
  const initialLoad = entries(store).then(files => files.forEach(file => addUri(...file)));

  async function saveFile(fileName, blob) {
    await set(fileName, blob, store);
    addUri(fileName, blob);
    return fileName;
  }

  return {
    async importCapture(capture, mediaId) {
      const { content, thumbnail, durationSec } = await processCapture(capture);
      const fileNames = {
        content: await saveFile(mediaId, content),
        thumbnail: thumbnail && (await saveFile(`${mediaId}-thumbnail`, thumbnail)),
      };
      return { fileNames, sizeBytes: content.size, durationSec };
    },

    async list() {
      await initialLoad;
      return [...urisByName.keys()];
    },

    async remove(fileName) {
      await del(fileName, store);
      urisByName.delete(fileName);
    },

    async upload(fileName, { uri, headers, signal, onProgress }) {
      const { status, data } = await axios.put(uri, await get(fileName, store), {
        headers,
        signal,
        responseType: 'text',
        validateStatus: () => true,
        onUploadProgress: ({ loaded }) => onProgress?.(loaded),
      });
      return { status, body: data };
    },

    getUri: fileName => urisByName.get(fileName),
    // A page cannot clear the browser's HTTP cache.
    clearCaches: async () => {},
  };
}
