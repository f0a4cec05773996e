import { Directory, File, Paths } from 'expo-file-system';
import * as Sharing from 'expo-sharing';
import { Share } from 'react-native';

/** @returns {object} The system share sheet, for text and for a file. */
export function createSharingAdapter() {
  const directory = new Directory(Paths.cache, 'shared');

  async function removeSharedFiles() {
    if (directory.exists) directory.delete();
  }

  // expo-sharing shares only files.
  async function shareText(message) {
    await Share.share({ message });
  }

  // The receiving app may read the file after `shareAsync` resolves, so it is kept until the next
  // call.
  async function shareFile({ fileName, bytes, mimeType }) {
    await removeSharedFiles();
    directory.create({ idempotent: true });
    const file = new File(directory, fileName);
    file.write(bytes);
    await Sharing.shareAsync(file.uri, { mimeType, dialogTitle: fileName });
  }

  return { shareText, shareFile, removeSharedFiles };
}
