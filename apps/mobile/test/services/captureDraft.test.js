import { MAX_MEDIA_BYTES } from '../../src/config/media';
import { buildCapture } from '../support/createMemoryMediaAdapters';
import {
  captureEvidence,
  createFamilyWithCard,
  openDraft,
  waitForEmptyUploadQueue,
} from '../support/evidence';

let family;
let device;

beforeEach(async () => {
  family = await createFamilyWithCard();
  device = family.device;
});

describe('a capture', () => {
  test('is deleted when its screen closes without logging', async () => {
    await captureEvidence(family);

    await device.services.media.closeDraft();

    expect(device.storedMediaFiles.size).toBe(0);
  });

  test('is deleted when the entry is logged without it', async () => {
    const { entryId } = await captureEvidence(family);
    await family.logCard(device, { entryId });

    await device.services.media.closeDraft();

    expect(device.storedMediaFiles.size).toBe(0);
  });

  test('is replaced by a retake', async () => {
    await captureEvidence(family);

    const retake = await device.services.media.attachCapture(buildCapture());

    expect([...device.storedMediaFiles.keys()]).toEqual(Object.values(retake.fileNames));
  });

  test('is deleted when it finishes after its screen has closed', async () => {
    await openDraft(family);
    await device.services.media.closeDraft();

    await device.services.media.attachCapture(buildCapture('video'));

    expect(device.storedMediaFiles.size).toBe(0);
  });

  test('is accepted when the recorder stopped at its limits', async () => {
    const capture = buildCapture('video', { durationSec: 31, sizeBytes: MAX_MEDIA_BYTES.video });

    await expect(captureEvidence(family, capture)).resolves.toHaveProperty('mediaId');
  });

  test.each([
    ['video_too_long', { durationSec: 32 }],
    ['media_too_large', { sizeBytes: MAX_MEDIA_BYTES.video + 1 }],
  ])('is refused and deleted with %s', async (code, fields) => {
    const result = captureEvidence(family, buildCapture('video', fields));

    await expect(result).rejects.toMatchObject({ code });
    expect(device.storedMediaFiles.size).toBe(0);
  });

  test('can still be used after a retake fails on a full disk', async () => {
    const ids = await captureEvidence(family);
    device.storage.setDiskFull(true);
    await expect(device.services.media.attachCapture(buildCapture())).rejects.toThrow();
    device.storage.setDiskFull(false);

    await family.logCard(device, ids);
    await device.services.media.closeDraft();
    await waitForEmptyUploadQueue(device);

    expect(family.server.getFamilyData().media[ids.mediaId].uploadState).toBe('uploaded');
  });
});

describe('after the app is killed', () => {
  test('the photo that the camera finished meanwhile is recovered', async () => {
    const entryId = await openDraft(family);
    await device.restart();
    device.platformAdapters.camera.getPendingCapture.mockResolvedValueOnce(buildCapture());

    const draft = await device.services.media.recoverDraft();

    expect(draft).toMatchObject({ entryId, evidence: { type: 'photo' } });
  });

  test('a draft whose photo was lost is recovered without evidence', async () => {
    const entryId = await openDraft(family);
    await device.restart();

    const draft = await device.services.media.recoverDraft();

    expect(draft).toMatchObject({ entryId, evidence: null });
  });

  test('a photo that was in preview is recovered', async () => {
    const { mediaId } = await captureEvidence(family);
    await device.restart();

    const { evidence } = await device.services.media.recoverDraft();

    expect(evidence.id).toBe(mediaId);
    expect(device.storedMediaFiles.has(evidence.fileNames.content)).toBe(true);
  });

  test('a draft whose entry was already logged is not offered again', async () => {
    await family.logCard(device, await captureEvidence(family));

    await device.restart();

    expect(await device.services.media.recoverDraft()).toBeNull();
  });

  test('the photo of an entry that was just logged is uploaded', async () => {
    const ids = await captureEvidence(family);
    await family.logCard(device, ids);

    await device.restart();
    await waitForEmptyUploadQueue(device);

    expect(family.server.getFamilyData().media[ids.mediaId].uploadState).toBe('uploaded');
  });
});
