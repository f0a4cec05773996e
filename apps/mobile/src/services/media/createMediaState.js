import { createSerialRunner } from '../../utils/createSerialRunner';
import { ignoreAppError } from '../AppError';
import { runStorageTask } from '../storage/runStorageTask';

const FILE_NAME = 'media.json';

/**
 * @typedef {object} Evidence A photo or video in this device's media directory.
 * @property {string} id The entry's `mediaId`.
 * @property {'photo' | 'video'} type
 * @property {{content: string, thumbnail: string | null}} fileNames
 * @property {number} sizeBytes
 * @property {number | null} durationSec
 *
 * @typedef {object} Draft A capture in progress, whose entry may not be logged yet.
 * @property {string} entryId Chosen in advance, so that a recovered draft is logged at most once.
 * @property {string} cardId
 * @property {string} childId
 * @property {Evidence | null} evidence
 *
 * @typedef {Evidence & {entryId: string, errorCode: string | null, progress: number | null}} Upload
 *   `errorCode` is set after the final failure. `progress`, from 0 to 1, is null between transfers.
 */

/**
 * The draft and the store's `uploads`. They share one file, so evidence passes from the draft to
 * the upload queue in a single write.
 *
 * @param {object} dependencies The `store`, `jsonFiles` and `platformAdapters`.
 */
export function createMediaState({ store, jsonFiles, platformAdapters }) {
  const { mediaFiles } = platformAdapters;
  const runSerially = createSerialRunner();
  let draft = null;
  let isLoaded = false;

  const getUploads = () => Object.values(store.getState().uploads);

  function setUploads(uploads) {
    store.setState({ uploads: Object.fromEntries(uploads.map(upload => [upload.id, upload])) });
  }

  /** A file that cannot be deleted now is deleted by a later call. */
  function removeUnusedFiles() {
    const usedNames = [draft?.evidence, ...getUploads()]
      .filter(Boolean)
      .flatMap(evidence => Object.values(evidence.fileNames));
    return runStorageTask(async () => {
      const unusedNames = (await mediaFiles.list()).filter(name => !usedNames.includes(name));
      await Promise.all(unusedNames.map(name => mediaFiles.remove(name)));
    }).catch(ignoreAppError);
  }

  async function load() {
    const file = await jsonFiles.read(FILE_NAME);
    if (file) {
      draft = file.draft;
      setUploads(file.uploads.map(upload => ({ ...upload, progress: null })));
    }
    isLoaded = true;
    await removeUnusedFiles();
  }

  return {
    /** Runs `task` after the state has loaded and earlier tasks have ended. */
    runExclusively: task =>
      runSerially(async () => {
        if (!isLoaded) await load();
        return task();
      }),

    getDraft: () => draft,
    setDraft(value) {
      draft = value;
    },

    getUploads,
    addUpload: upload => setUploads([...getUploads(), upload]),
    updateUpload: (id, fields) =>
      setUploads(
        getUploads().map(upload => (upload.id === id ? { ...upload, ...fields } : upload))
      ),
    removeUpload: id => setUploads(getUploads().filter(upload => upload.id !== id)),

    removeUnusedFiles,

    /**
     * Writes the state and deletes the files that it no longer names. Call it inside
     * `runExclusively`, or it could delete the files of a capture that is being imported.
     */
    async save() {
      await jsonFiles.write(FILE_NAME, { draft, uploads: getUploads() });
      await removeUnusedFiles();
    },

    clear: () =>
      runSerially(async () => {
        draft = null;
        setUploads([]);
        await Promise.all([removeUnusedFiles(), mediaFiles.clearCaches()]);
      }),
  };
}
