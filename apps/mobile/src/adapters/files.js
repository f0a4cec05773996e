import { Directory, File, Paths } from 'expo-file-system';

/** On iOS `text()` rejects invalid UTF-8, which a write that stops inside a character leaves. */
function readFileText(file) {
  return file.text().catch(async () => new TextDecoder().decode(await file.bytes()));
}

/**
 * Files are addressed by name, because the absolute path changes with an iOS app update. Neither
 * `writeText` nor `move`, which deletes its destination first, is atomic.
 *
 * @returns {object} Text files in a directory that the system never purges.
 */
export function createFilesAdapter() {
  const directory = new Directory(Paths.document, 'family');
  const getFile = fileName => new File(directory, fileName);

  return {
    async readText(fileName) {
      const file = getFile(fileName);
      return file.exists ? readFileText(file) : null;
    },

    async writeText(fileName, text) {
      directory.create({ idempotent: true });
      getFile(fileName).write(text);
    },

    async move(sourceName, destinationName) {
      await getFile(sourceName).move(getFile(destinationName), { overwrite: true });
    },

    async remove(fileName) {
      const file = getFile(fileName);
      if (file.exists) file.delete();
    },

    async list() {
      return directory.exists ? directory.list().map(file => file.name) : [];
    },
  };
}
