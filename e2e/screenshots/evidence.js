import { pressButton, restartApp } from '../support/actions.js';
import { captureScreen } from '../support/captureScreen.js';
import {
  captureFixture,
  logWithEvidence,
  longPressCard,
  MEDIA_CONTENT_PATTERN,
  MEDIA_URL,
  openEntry,
  refuseRequests,
} from '../support/evidence.js';
import { expect, test } from '../support/fixtures.js';
import { getLogRows } from '../support/home.js';
import { goOffline } from '../support/network.js';

const CARDS = [
  { title: 'Tidy room', points: 10, icon: '🧸' },
  { title: 'Piano practice', points: 15, icon: '🎹' },
  { title: 'Make the bed', points: 5, icon: '🛏️' },
];

const waitForToastToEnd = page =>
  page.getByRole('button', { name: 'Undo' }).waitFor({ state: 'hidden' });
const goBack = page => pressButton(page, 'Back');

test('capture', async ({ seedFamily, openDevice }) => {
  const page = await openDevice({ family: await seedFamily({ cards: CARDS }) });
  await longPressCard(page, 'Tidy room');
  await captureScreen(page, 'capture-start');
  await captureFixture(page, 'photo');
  await captureScreen(page, 'capture-photo');
  await goBack(page);
  await longPressCard(page, 'Piano practice');
  await captureFixture(page, 'video');
  await restartApp(page);
  await expect(page.getByLabel('Video preview')).toHaveJSProperty('duration', 2);
  await captureScreen(page, 'capture-recovered-video');
});

test('recording', async ({ seedFamily, openDevice }) => {
  const page = await openDevice({
    family: await seedFamily({ cards: CARDS }),
    deniedPermissions: ['microphone'],
  });
  await longPressCard(page, 'Piano practice');
  await page.getByRole('radio', { name: 'Video' }).click();
  await pressButton(page, 'Record video');
  await pressButton(page, 'Start recording');
  await captureScreen(page, 'capture-recording');
});

test('camera denied', async ({ seedFamily, openDevice }) => {
  const family = await seedFamily({ cards: CARDS });
  const page = await openDevice({ family, deniedPermissions: ['camera'] });
  await longPressCard(page, 'Tidy room');
  await captureScreen(page, 'capture-denied');
});

test('viewing', async ({ seedFamily, openDevice }) => {
  const page = await openDevice({ family: await seedFamily({ cards: CARDS }) });
  await logWithEvidence(page, 'Piano practice', 'video');
  await logWithEvidence(page, 'Tidy room');
  await expect(page.getByLabel('Photo thumbnail')).toBeVisible();
  await waitForToastToEnd(page);
  await refuseRequests(page, MEDIA_CONTENT_PATTERN, { status: 500, code: 'internal_error' });
  await openEntry(page, 'Piano practice');
  await page.getByText("Couldn't open the video").waitFor();
  await captureScreen(page, 'detail-load-failed');
  await page.unroute(MEDIA_CONTENT_PATTERN);
  await pressButton(page, 'Try again');
  await captureScreen(page, 'detail-video');
  await goBack(page);
  await openEntry(page, 'Tidy room');
  await captureScreen(page, 'detail-photo');
  await pressButton(page, 'Open the full photo');
  await captureScreen(page, 'photo-viewer');
  await pressButton(page, 'Close');
  await refuseRequests(page, MEDIA_CONTENT_PATTERN, { status: 500, code: 'internal_error' });
  await pressButton(page, 'Open the full photo');
  await page.getByText("Couldn't open the photo").waitFor();
  await captureScreen(page, 'photo-viewer-failed');
});

test('uploading', async ({ seedFamily, openDevice }) => {
  const family = await seedFamily({ cards: CARDS });
  const page = await openDevice({ family });
  await logWithEvidence(page, 'Piano practice', 'video');
  await expect(page.getByLabel('Video thumbnail')).toBeVisible();
  await refuseRequests(page, MEDIA_URL, { status: 422, code: 'media_quota_exceeded' });
  await logWithEvidence(page, 'Make the bed');
  await expect(page.getByLabel('tap to retry')).toBeVisible();
  await page.unroute(MEDIA_URL);
  await page.route(MEDIA_CONTENT_PATTERN, () => {});
  await logWithEvidence(page, 'Tidy room');
  await waitForToastToEnd(page);
  await captureScreen(page, 'thumbnails', {
    prepareState: () => getLogRows(page).last().hover(),
  });
  await openEntry(page, 'Tidy room');
  await captureScreen(page, 'upload-running');
  await goBack(page);
  await openEntry(page, 'Make the bed');
  await captureScreen(page, 'upload-failed');

  const otherPage = await openDevice({ family, name: "Dad's phone" });
  await openEntry(otherPage, 'Tidy room');
  await captureScreen(otherPage, 'other-device-waiting');
  await goBack(otherPage);
  await openEntry(otherPage, 'Make the bed');
  await captureScreen(otherPage, 'other-device-failed');
});

test('offline', async ({ seedFamily, openDevice }) => {
  const family = await seedFamily({ cards: CARDS });
  await logWithEvidence(
    await openDevice({ family, name: "Dad's phone" }),
    'Piano practice',
    'video'
  );
  const page = await openDevice({ family });
  await expect(page.getByLabel('Video thumbnail')).toBeVisible();
  await goOffline(page);
  await page.getByText(/^Offline/).waitFor();
  await logWithEvidence(page, 'Tidy room');
  await waitForToastToEnd(page);
  await openEntry(page, 'Tidy room');
  await captureScreen(page, 'upload-offline');
  await goBack(page);
  await openEntry(page, 'Piano practice');
  await captureScreen(page, 'detail-offline');
});
