import { fileURLToPath } from 'node:url';

import { expect } from '@playwright/test';

import { pressButton } from './actions.js';
import { API_URL } from './environment.js';
import { getCardTile, getLogRows } from './home.js';

const FIXTURE_PATHS = {
  photo: fileURLToPath(new URL('../fixtures/photo.jpg', import.meta.url)),
  video: fileURLToPath(new URL('../fixtures/video.mp4', import.meta.url)),
};
const CAPTURE_BUTTON_NAMES = {
  photo: ['Take photo'],
  video: ['Record video', 'Start recording', 'Stop recording'],
};

export const MEDIA_URL = `${API_URL}/v1/media`;
export const MEDIA_CONTENT_PATTERN = `${MEDIA_URL}/*/content`;

/** Holds the card `title` until Evidence capture opens. */
export async function longPressCard(page, title) {
  await getCardTile(page, title).hover();
  await page.mouse.down();
  await expect(page.getByRole('heading', { name: 'Add evidence' })).toBeVisible();
  await page.mouse.up();
}

/**
 * Captures the fixture of `type` and waits for its preview. The video lasts 2 seconds. The photo is
 * 2000 × 1500, stored on its side with an EXIF orientation, and has an EXIF location.
 */
export async function captureFixture(page, type) {
  page.once('filechooser', fileChooser => fileChooser.setFiles(FIXTURE_PATHS[type]));
  await page.getByRole('radio', { name: type }).click();
  for (const name of CAPTURE_BUTTON_NAMES[type]) {
    await pressButton(page, name);
  }
  await expect(page.getByRole('button', { name: `Use ${type}` })).toBeEnabled();
}

/** Logs the card `title` with a photo or video, and returns to Home. */
export async function logWithEvidence(page, title, type = 'photo') {
  await longPressCard(page, title);
  await captureFixture(page, type);
  await pressButton(page, `Use ${type}`);
  await expect(getCardTile(page, title)).toBeVisible();
}

/** Opens Entry detail from the first row of `title`, in Today's Log or the Statement. */
export async function openEntry(page, title) {
  await getLogRows(page, title).first().click();
  await expect(page.getByRole('heading', { name: title })).toBeVisible();
}

/** Answers requests to `urlPattern` with a Kudojar error. */
export function refuseRequests(page, urlPattern, { status, code }) {
  return page.route(urlPattern, route => route.fulfill({ status, json: { code, message: code } }));
}
