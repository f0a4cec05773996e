/** Copies shared text to the clipboard and downloads a shared file. */
export function createSharingAdapter() {
  let fileUrl = '';

  async function removeSharedFiles() {
    URL.revokeObjectURL(fileUrl);
  }

  async function shareFile({ fileName, bytes, mimeType }) {
    await removeSharedFiles();
    fileUrl = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
    const anchor = document.createElement('a');
    anchor.href = fileUrl;
    anchor.download = fileName;
    anchor.click();
  }

  return {
    shareText: message => navigator.clipboard.writeText(message),
    shareFile,
    removeSharedFiles,
  };
}
