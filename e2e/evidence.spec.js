import { openTab, pressButton, restartApp } from './support/actions.js';
import {
  captureFixture,
  logWithEvidence,
  longPressCard,
  MEDIA_CONTENT_PATTERN,
  MEDIA_URL,
  openEntry,
  refuseRequests,
} from './support/evidence.js';
import { expect, test } from './support/fixtures.js';
import { getLogRows } from './support/home.js';
import { goOffline, goOnline } from './support/network.js';

const TITLE = 'Tidy room';

let family;

test.beforeEach(async ({ seedFamily }) => {
  family = await seedFamily({ cards: [{ title: TITLE, points: 10 }] });
});

test('opens a photo upright on another device', async ({ openDevice }) => {
  const tablet = await openDevice({ family });
  const phone = await openDevice({ family, name: "Dad's phone" });

  await logWithEvidence(tablet, TITLE);
  await openEntry(phone, TITLE);

  const photo = phone.getByAltText(`Photo of ${TITLE}`);
  await expect(photo).toHaveJSProperty('naturalWidth', 1600);
  await expect(photo).toHaveJSProperty('naturalHeight', 1200);
});

test('opens a video on another device', async ({ openDevice }) => {
  const tablet = await openDevice({ family });
  const phone = await openDevice({ family, name: "Dad's phone" });

  await logWithEvidence(tablet, TITLE, 'video');
  await openEntry(phone, TITLE);

  await expect(phone.getByLabel(`Video of ${TITLE}`)).toHaveJSProperty('duration', 2);
});

test('lists a settled video by its thumbnail, without downloading it', async ({ openDevice }) => {
  const tablet = await openDevice({ family });
  await logWithEvidence(tablet, TITLE, 'video');
  await expect(tablet.getByLabel('Video thumbnail')).toBeVisible();
  await family.settleLog();
  const phone = await openDevice({ family, name: "Dad's phone" });
  const requestedUrls = [];
  phone.on('request', request => requestedUrls.push(request.url()));

  await openTab(phone, 'Statement');

  const thumbnail = phone.getByLabel('Video thumbnail').locator('img');
  await expect(thumbnail).toHaveJSProperty('naturalWidth', 320);
  expect(requestedUrls.filter(url => url.endsWith('/content'))).toEqual([]);
});

test('shows a waiting state on another device until the photo arrives', async ({ openDevice }) => {
  const tablet = await openDevice({ family });
  const phone = await openDevice({ family, name: "Dad's phone" });
  const pausedUpload = new Promise(resolve => tablet.route(MEDIA_CONTENT_PATTERN, resolve));
  await logWithEvidence(tablet, TITLE);
  await expect(phone.getByLabel('Photo on its way')).toBeVisible();

  await (await pausedUpload).fallback();

  await expect(phone.getByLabel('Photo thumbnail')).toBeVisible();
});

test('uploads a photo taken offline after a restart', async ({ openDevice }) => {
  const page = await openDevice({ family });
  await goOffline(page);
  // The banner moves the cards, which would make a long-press miss.
  await page.getByText(/^Offline/).waitFor();
  await logWithEvidence(page, TITLE);
  await restartApp(page);
  await expect(page.getByLabel('Photo waiting to upload')).toBeVisible();

  await goOnline(page);

  await expect(page.getByLabel('Photo thumbnail')).toBeVisible();
});

test('stores a photo once, with no failure, when the reply is lost', async ({ openDevice }) => {
  const page = await openDevice({ family });
  await page.route(MEDIA_CONTENT_PATTERN, async route => {
    await route.fetch();
    await route.abort('connectionreset');
  });

  await logWithEvidence(page, TITLE);

  await expect(page.getByLabel('Photo thumbnail')).toBeVisible();
  expect((await family.fetchState()).media).toMatchObject([{ uploadState: 'uploaded' }]);
});

test('retries a failed upload from its retry icon', async ({ openDevice }) => {
  const page = await openDevice({ family });
  await refuseRequests(page, MEDIA_URL, { status: 422, code: 'media_quota_exceeded' });
  await logWithEvidence(page, TITLE);
  const retryIcon = page.getByLabel('Photo not uploaded, tap to retry');
  await expect(retryIcon).toBeVisible();
  await page.unroute(MEDIA_URL);

  await retryIcon.click();

  await expect(page.getByLabel('Photo thumbnail')).toBeVisible();
});

test('recovers a photo after the app is killed, and logs it once', async ({ openDevice }) => {
  const page = await openDevice({ family });
  await longPressCard(page, TITLE);
  await captureFixture(page, 'photo');

  await restartApp(page);
  await pressButton(page, 'Use photo');

  await expect(page.getByLabel('Photo thumbnail')).toBeVisible();
  expect((await family.fetchState()).entries).toHaveLength(1);
});

test('logs without evidence when the camera is denied', async ({ openDevice }) => {
  const page = await openDevice({ family, deniedPermissions: ['camera'] });

  await longPressCard(page, TITLE);

  await expect(page.getByText('Camera access is off')).toBeVisible();
  await pressButton(page, 'Done');
  await expect(getLogRows(page, TITLE)).toHaveCount(1);
});

test('zooms into a photo', async ({ openDevice }) => {
  const page = await openDevice({ family });
  await logWithEvidence(page, TITLE);
  await expect(page.getByLabel('Photo thumbnail')).toBeVisible();
  await openEntry(page, TITLE);
  await pressButton(page, 'Open the full photo');
  const photo = page.getByAltText(`Full photo of ${TITLE}`);
  await expect(photo).toHaveJSProperty('naturalWidth', 1600);

  await pressButton(page, 'Zoom in');

  const getPhotoWidth = async () => (await photo.boundingBox())?.width;
  await expect.poll(getPhotoWidth).toBeCloseTo(page.viewportSize().width * 2);
});
