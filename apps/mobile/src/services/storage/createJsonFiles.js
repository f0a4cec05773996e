import { createSerialRunner } from '../../utils/createSerialRunner';
import { AppError } from '../AppError';
import { runStorageTask } from './runStorageTask';

const FORMAT_VERSION = 1;

const getTemporaryName = fileName => `${fileName}.tmp`;

/** Returns null for a missing file, and for a truncated one, which is never valid JSON. */
function parseFile(text) {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

/**
 * Versioned JSON files that survive a kill at any step of a write. A write fills a temporary file
 * and then moves it over the destination, so one of the two is always complete. Calls run one at a
 * time, in order, and reject with `storage_failed`.
 *
 * @param {object} files The platform's `files` adapter.
 */
export function createJsonFiles(files) {
  const runSerially = createSerialRunner();
  const runTask = task => runSerially(() => runStorageTask(task));
  // The files whose temporary file is known not to be their only complete copy.
  const recoveredNames = new Set();
  let isWritable = true;

  async function readAndRecover(fileName) {
    let content = parseFile(await files.readText(fileName));
    if (!content) {
      // `move` deletes its destination first, so an interrupted one leaves only the temporary file.
      content = parseFile(await files.readText(getTemporaryName(fileName)));
      if (content) await files.move(getTemporaryName(fileName), fileName);
    }
    recoveredNames.add(fileName);
    return content;
  }

  async function readFile(fileName) {
    const content = await readAndRecover(fileName);
    if (!content) return null;
    const { formatVersion, ...value } = content;
    if (formatVersion !== FORMAT_VERSION) {
      throw new Error(`${fileName} has formatVersion ${formatVersion}; expected ${FORMAT_VERSION}`);
    }
    return value;
  }

  async function writeFile(fileName, value) {
    if (!recoveredNames.has(fileName)) await readAndRecover(fileName);
    const text = JSON.stringify({ formatVersion: FORMAT_VERSION, ...value });
    await files.writeText(getTemporaryName(fileName), text);
    recoveredNames.delete(fileName);
    await files.move(getTemporaryName(fileName), fileName);
    recoveredNames.add(fileName);
  }

  async function removeFiles(fileNames) {
    for (const fileName of fileNames) {
      await files.remove(fileName);
    }
  }

  return {
    /** Resolves with the stored object, or null when the file is missing or damaged. */
    read: fileName => runTask(() => readFile(fileName)),
    /** `value` is an object that the caller does not modify afterwards. */
    async write(fileName, value) {
      if (!isWritable) throw new AppError('aborted');
      await runTask(() => writeFile(fileName, value));
    },
    /** While false, `write` rejects with `aborted`. */
    setWritable(value) {
      isWritable = value;
    },
    remove: fileName => runTask(() => removeFiles([getTemporaryName(fileName), fileName])),
    isEmpty: () => runTask(async () => (await files.list()).length === 0),
    removeAll: () => runTask(async () => removeFiles(await files.list())),
  };
}
