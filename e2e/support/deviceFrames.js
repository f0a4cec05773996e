import path from 'node:path';

import { OUTPUT_DIRECTORY } from '../../scripts/lib/paths.js';
import { VIEWPORTS } from './viewports.js';

// Longer than the longest animation.
const ANIMATION_DELAY_MS = 1500;

export const PHONE_FRAME = {
  viewport: VIEWPORTS.phone,
  insets: { top: 40, bottom: 16 },
  cornerRadius: 48,
};

export const TABLET_FRAME = {
  viewport: { width: 1200, height: 844 },
  insets: { top: 20, bottom: 12 },
  cornerRadius: 32,
};

/** Sets the `env(safe-area-inset-*)` values, which the app reads as it starts. */
export async function setSafeAreaInsets(page, insets) {
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
}

/** Resolves with a PNG of `page` after its animations, without a focus ring. */
export async function captureIdleScreen(page) {
  await page.waitForTimeout(ANIMATION_DELAY_MS);
  await page.evaluate(() => document.activeElement.blur());
  return page.screenshot();
}

/**
 * Saves `screenshots` side by side on a transparent background, as
 * output/screenshots/manual/<name>.png.
 *
 * @param {import('@playwright/test').Page} page A blank page to draw in.
 * @param {string} name
 * @param {object} frame `PHONE_FRAME` or `TABLET_FRAME`.
 * @param {Buffer[]} screenshots
 */
export async function saveFramedScreens(page, name, { viewport, cornerRadius }, screenshots) {
  const images = screenshots.map(
    screenshot => `<img src="data:image/png;base64,${screenshot.toString('base64')}">`
  );
  await page.setContent(`
    <style>
      main { display: flex; gap: 20px; width: max-content; }
      img {
        width: ${viewport.width}px;
        padding: 6px;
        border: 1px solid #7a6a5d;
        border-radius: ${cornerRadius}px;
        background: #45362b;
      }
    </style>
    <main>${images.join('')}</main>
  `);
  await page.getByRole('main').screenshot({
    path: path.join(OUTPUT_DIRECTORY, 'screenshots', 'manual', `${name}.png`),
    omitBackground: true,
  });
}
