import {
  createFamilyWithCard,
  logWithEvidence,
  logWithFailedUpload,
  waitForEmptyUploadQueue,
} from '../support/evidence';

let family;
let device;

beforeEach(async () => {
  jest.useFakeTimers();
  family = await createFamilyWithCard();
  device = family.device;
});

afterAll(() => jest.useRealTimers());

const flushPromises = () => jest.advanceTimersByTimeAsync(0);

describe('the local files', () => {
  test('are deleted after the upload', async () => {
    await logWithEvidence(family);

    await waitForEmptyUploadQueue(device);

    expect(device.storedMediaFiles.size).toBe(0);
  });

  test('are deleted unsent when the entry is undone offline', async () => {
    device.setOffline(true);
    const { entryId } = await logWithEvidence(family);
    await device.services.entries.undoEntry(entryId);

    device.setOffline(false);
    await waitForEmptyUploadQueue(device);

    expect(device.network.getRequests('PUT /media')).toEqual([]);
    expect(device.storedMediaFiles.size).toBe(0);
  });

  test('are deleted when the entry is deleted during the transfer', async () => {
    device.network.intercept('PUT /media', () => new Promise(() => {}));
    const { entryId } = await logWithEvidence(family);
    await flushPromises();

    await device.services.entries.deleteEntry(entryId);
    await waitForEmptyUploadQueue(device);

    expect(device.storedMediaFiles.size).toBe(0);
  });

  test('are deleted when the entry of a failed upload is deleted', async () => {
    const { entryId } = await logWithFailedUpload(family);

    await device.services.entries.deleteEntry(entryId);
    await waitForEmptyUploadQueue(device);

    expect(device.storedMediaFiles.size).toBe(0);
  });

  test('are deleted unsent when the server does not have the entry', async () => {
    device.network.failNextRequest('POST /media', { status: 404, code: 'entry_not_found' });

    await logWithEvidence(family);
    await waitForEmptyUploadQueue(device);

    expect(family.server.getFamilyData().media).toEqual({});
    expect(device.storedMediaFiles.size).toBe(0);
  });

  test('are deleted by a wipe', async () => {
    await logWithFailedUpload(family);

    await device.services.session.startOver();

    expect(device.storedMediaFiles.size).toBe(0);
  });

  test('are removed from the caches by a wipe', async () => {
    const { clearCaches } = device.platformAdapters.mediaFiles;
    clearCaches.mockClear();

    await device.services.session.startOver();

    expect(clearCaches).toHaveBeenCalledTimes(1);
  });

  test('are deleted at start-up when nothing refers to them', async () => {
    device.storedMediaFiles.set('orphan.jpg', Buffer.from('bytes'));

    await device.restart();
    await flushPromises();

    expect(device.storedMediaFiles.size).toBe(0);
  });
});
