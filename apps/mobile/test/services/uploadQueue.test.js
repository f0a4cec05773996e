import { MAX_UPLOAD_ATTEMPTS } from '../../src/services/media/createUploadQueue';
import { buildCapture } from '../support/createMemoryMediaAdapters';
import { settleLog } from '../support/createTestFamily';
import {
  createFamilyWithCard,
  logWithEvidence,
  logWithFailedUpload,
  waitForEmptyUploadQueue,
} from '../support/evidence';

// Longer than the backoff of every attempt together.
const ALL_RETRIES_MS = 10 * 60_000;
const SERVER_ERROR = { status: 500, data: { code: 'internal_error', message: 'Write failed' } };

let family;
let device;

beforeEach(async () => {
  jest.useFakeTimers();
  family = await createFamilyWithCard();
  device = family.device;
});

afterAll(() => jest.useRealTimers());

const getServerMedia = () => Object.values(family.server.getFamilyData().media);
const countRequests = route => device.network.getRequests(route).length;
const stallRequests = route => device.network.intercept(route, () => new Promise(() => {}));
const runRetries = () => jest.advanceTimersByTimeAsync(ALL_RETRIES_MS);
const flushPromises = () => jest.advanceTimersByTimeAsync(0);

describe('an upload', () => {
  test('stores the video with its size and duration', async () => {
    await logWithEvidence(family, buildCapture('video', { sizeBytes: 900, durationSec: 12 }));

    await waitForEmptyUploadQueue(device);

    expect(getServerMedia()).toMatchObject([
      { type: 'video', sizeBytes: 900, durationSec: 12, uploadState: 'uploaded' },
    ]);
  });

  test('sends the thumbnail before the content', async () => {
    const { mediaId } = await logWithEvidence(family);

    await waitForEmptyUploadQueue(device);

    expect(device.network.getRequests('PUT /media').map(request => request.route)).toEqual([
      `PUT /media/${mediaId}/thumbnail`,
      `PUT /media/${mediaId}/content`,
    ]);
  });

  test('does not start before its entry is applied', async () => {
    device.network.failNextRequest('POST /ops', { status: 429, code: 'pin_locked' });

    await logWithEvidence(family);
    await flushPromises();

    expect(device.getState()).toMatchObject({
      isOffline: false,
      pendingOps: [{ type: 'entry.log' }],
    });
    expect(countRequests('POST /media')).toBe(0);
  });

  test('does not block later taps', async () => {
    stallRequests('PUT /media');
    await logWithEvidence(family);
    await flushPromises();

    const entryId = await family.logCard();
    await flushPromises();

    expect(family.server.getFamilyData().entries).toHaveProperty(entryId);
  });

  test('publishes its progress', async () => {
    const progressValues = [];
    device.services.store.subscribe(({ uploads }) => {
      progressValues.push(...Object.values(uploads).map(upload => upload.progress));
    });

    await logWithEvidence(family);
    await waitForEmptyUploadQueue(device);

    expect(progressValues).toContain(0.5);
  });

  test('continues after a restart', async () => {
    device.setOffline(true);
    await logWithEvidence(family);
    await device.restart();

    device.setOffline(false);
    await waitForEmptyUploadQueue(device);

    expect(getServerMedia()).toMatchObject([{ uploadState: 'uploaded' }]);
  });

  test('is not sent twice when its reply is lost', async () => {
    device.setOffline(true);
    const { mediaId } = await logWithEvidence(family);
    device.network.dropNextReply(`PUT /media/${mediaId}/content`);

    device.setOffline(false);
    await waitForEmptyUploadQueue(device);

    expect(countRequests(`PUT /media/${mediaId}/content`)).toBe(1);
    expect(getServerMedia()).toMatchObject([{ uploadState: 'uploaded' }]);
  });

  test('succeeds on a retry after a server error', async () => {
    device.network.failNextRequest('PUT /media');
    await logWithEvidence(family);

    await runRetries();

    expect(getServerMedia()).toMatchObject([{ uploadState: 'uploaded' }]);
  });

  test('waits before a retry, also when other taps are logged', async () => {
    device.network.intercept('PUT /media', () => SERVER_ERROR);
    await logWithEvidence(family);
    await flushPromises();

    await family.logCard();
    await flushPromises();

    expect(countRequests('PUT /media')).toBe(1);
  });

  test('uses up no attempt behind a captive portal', async () => {
    device.network.intercept('POST /media', () => ({ status: 403, data: '<html></html>' }));
    const { mediaId } = await logWithEvidence(family);

    await runRetries();

    expect(countRequests('POST /media')).toBeGreaterThan(MAX_UPLOAD_ATTEMPTS);
    expect(device.getState().uploads[mediaId].errorCode).toBeNull();
  });

  test('uses up no attempt when the connection drops during the transfer', async () => {
    device.network.interceptOnce('PUT /media', () => {
      device.setOffline(true);
      throw new Error('Connection lost');
    });
    await logWithEvidence(family);
    await runRetries();

    device.setOffline(false);
    await waitForEmptyUploadQueue(device);

    expect(getServerMedia()).toMatchObject([{ uploadState: 'uploaded' }]);
  });

  test('is not blocked by an earlier one that keeps failing', async () => {
    device.setOffline(true);
    const first = await logWithEvidence(family);
    await logWithEvidence(family);
    device.network.intercept(`PUT /media/${first.mediaId}`, () => SERVER_ERROR);

    device.setOffline(false);
    await jest.advanceTimersByTimeAsync(1000);

    expect(Object.keys(device.getState().uploads)).toEqual([first.mediaId]);
  });
});

describe('the final failure', () => {
  test.each([
    ['server errors', SERVER_ERROR],
    ["a proxy's refusals", { status: 413, data: '<html>Too large</html>' }],
  ])('follows the last attempt after %s', async (description, response) => {
    device.network.intercept('PUT /media', () => response);
    const { mediaId } = await logWithEvidence(family);

    await runRetries();

    expect(countRequests('PUT /media')).toBe(MAX_UPLOAD_ATTEMPTS);
    expect(device.getState().uploads[mediaId].errorCode).toBe('upload_failed');
  });

  test('comes at once when a retry cannot help', async () => {
    device.network.failNextRequest('PUT /media', { status: 415, code: 'unsupported_media_type' });
    const { mediaId } = await logWithEvidence(family);

    await runRetries();

    expect(device.getState().uploads[mediaId].errorCode).toBe('unsupported_media_type');
  });

  test('is reported to the server', async () => {
    await logWithFailedUpload(family);

    expect(getServerMedia()).toMatchObject([{ uploadState: 'failed' }]);
  });

  test('leaves the entry valid', async () => {
    await logWithFailedUpload(family);

    const { settlement } = await settleLog(device);

    expect(settlement.net).toBe(10);
  });

  test('is remembered after a restart', async () => {
    const { mediaId } = await logWithFailedUpload(family);
    await flushPromises();

    await device.restart();
    await runRetries();

    expect(device.getState().uploads[mediaId].errorCode).toBe('media_quota_exceeded');
  });

  test('can be retried manually, also after the settlement', async () => {
    const { mediaId } = await logWithFailedUpload(family);
    await settleLog(device);

    await device.services.media.retryUpload(mediaId);
    await waitForEmptyUploadQueue(device);

    expect(getServerMedia()).toMatchObject([{ uploadState: 'uploaded' }]);
  });
});
