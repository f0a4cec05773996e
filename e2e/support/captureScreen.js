import path from 'node:path';

import { test } from '@playwright/test';

import { OUTPUT_DIRECTORY } from '../../scripts/lib/paths.js';
import { VIEWPORTS } from './viewports.js';

// Longer than the longest transition.
const ANIMATION_DELAY_MS = 400;

const variantPattern = new RegExp(process.env.SCREENSHOT_VARIANTS ?? '');

const VARIANTS = Object.entries(VIEWPORTS)
  .flatMap(([viewportName, viewport]) =>
    ['light', 'dark'].map(colorScheme => ({
      name: `${viewportName}-${colorScheme}`,
      viewport,
      colorScheme,
    }))
  )
  .filter(variant => variantPattern.test(variant.name));

async function waitForPaint(page) {
  await page.evaluate(() => document.fonts.ready);
  await page.waitForTimeout(ANIMATION_DELAY_MS);
}

/**
 * Saves the page's current state at every size and in both themes, as
 * output/screenshots/<scene file>/<stateName>.<size>-<theme>.png.
 *
 * @param {import('@playwright/test').Page} page
 * @param {string} stateName
 * @param {object} [options]
 * @param {() => Promise<void>} [options.prepareState] Runs before each picture, for a state that
 *   does not last, such as a toast or a scroll position.
 */
export async function captureScreen(page, stateName, { prepareState } = {}) {
  const directory = path.join(OUTPUT_DIRECTORY, 'screenshots', path.parse(test.info().file).name);
  const initialViewport = page.viewportSize();

  for (const { name, viewport, colorScheme } of VARIANTS) {
    await page.setViewportSize(viewport);
    await page.emulateMedia({ colorScheme });
    await prepareState?.();
    await waitForPaint(page);
    await page.screenshot({ path: path.join(directory, `${stateName}.${name}.png`) });
  }

  await page.setViewportSize(initialViewport);
  await page.emulateMedia({ colorScheme: 'light' });
}
