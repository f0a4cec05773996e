import { File } from 'expo-file-system';
import nativeSharing from 'expo-sharing/build/SharingNativeModule';
import { Share } from 'react-native';

import { createSharingAdapter } from '../../src/adapters/sharing';

const WORKBOOK = {
  fileName: 'statement-2027-01-09.xlsx',
  bytes: new Uint8Array([0x50, 0x4b, 0x00, 0xff]),
  mimeType: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
};

const sharing = createSharingAdapter();

async function shareWorkbook(overrides) {
  await sharing.shareFile({ ...WORKBOOK, ...overrides });
  const [fileUri, options] = nativeSharing.shareAsync.mock.lastCall;
  return { file: new File(fileUri), options };
}

test('gives the share sheet a file with the requested name', async () => {
  const { file } = await shareWorkbook();

  expect(file.name).toBe(WORKBOOK.fileName);
});

test('gives the share sheet the exact bytes', async () => {
  const { file } = await shareWorkbook();

  expect(await file.bytes()).toEqual(WORKBOOK.bytes);
});

test('gives the share sheet the MIME type', async () => {
  const { options } = await shareWorkbook();

  expect(options.mimeType).toBe(WORKBOOK.mimeType);
});

test('deletes the previous file when another is shared', async () => {
  const { file: previousFile } = await shareWorkbook();

  await shareWorkbook({ fileName: 'statement-2027-01-10.xlsx' });

  expect(previousFile.exists).toBe(false);
});

test('deletes the shared file on request', async () => {
  const { file } = await shareWorkbook();

  await sharing.removeSharedFiles();

  expect(file.exists).toBe(false);
});

test('shares a link as a message, which both platforms accept', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction });

  await sharing.shareText('https://kudojar.example/join/abc');

  expect(share).toHaveBeenCalledWith({ message: 'https://kudojar.example/join/abc' });
});
