import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { test } from '@playwright/test';

import { OUTPUT_DIRECTORY } from '../../scripts/lib/paths.js';
import { setFontScale } from './fontScale.js';
import { VIEWPORTS } from './viewports.js';

// Longer than the longest transition.
const ANIMATION_DELAY_MS = 400;

const APPEARANCES = {
  light: { colorScheme: 'light', fontScale: 1 },
  dark: { colorScheme: 'dark', fontScale: 1 },
  large: { colorScheme: 'light', fontScale: 2 },
};

// Neighbours differ in one setting where possible, because each change renders the whole app.
const ALL_VARIANTS = [
  ['phone', 'light'],
  ['phone', 'large'],
  ['small', 'large'],
  ['small', 'light'],
  ['tablet', 'light'],
  ['landscape', 'light'],
  ['landscape', 'dark'],
  ['tablet', 'dark'],
  ['small', 'dark'],
  ['phone', 'dark'],
].map(([size, appearance]) => ({
  name: `${size}-${appearance}`,
  viewport: VIEWPORTS[size],
  ...APPEARANCES[appearance],
}));

const [DEFAULT_VARIANT] = ALL_VARIANTS;
const variantPattern = new RegExp(process.env.SCREENSHOT_VARIANTS ?? '');
const variants = ALL_VARIANTS.filter(variant => variantPattern.test(variant.name));

async function applyVariant(page, { viewport, colorScheme, fontScale }, previousVariant) {
  await page.setViewportSize(viewport);
  await page.emulateMedia({ colorScheme });
  if (fontScale !== previousVariant.fontScale) await setFontScale(page, fontScale);
}

async function waitForPaint(page) {
  await page.evaluate(async delayMs => {
    await document.fonts.ready;
    await new Promise(requestAnimationFrame);
    await new Promise(resolve => setTimeout(resolve, delayMs));
    await new Promise(resolve => requestIdleCallback(resolve, { timeout: delayMs }));
  }, ANIMATION_DELAY_MS);
}

/**
 * Saves the page's current state as output/screenshots/<scene file>/<stateName>.<variant>.png: at
 * every size in both themes, and on the phones with text at 200% (`large`).
 *
 * @param {import('@playwright/test').Page} page At the default viewport, in the light theme.
 * @param {string} stateName
 * @param {object} [options]
 * @param {() => Promise<void>} [options.prepareState] Runs before each picture, for a state that
 *   does not last, such as a toast or a scroll position.
 */
export async function captureScreen(page, stateName, { prepareState } = {}) {
  const directory = path.join(OUTPUT_DIRECTORY, 'screenshots', path.parse(test.info().file).name);
  await mkdir(directory, { recursive: true });
  // Unlike `page.screenshot`, the DevTools protocol offers the fast PNG encoder.
  const session = await page.context().newCDPSession(page);
  let previousVariant = DEFAULT_VARIANT;

  for (const variant of variants) {
    await applyVariant(page, variant, previousVariant);
    previousVariant = variant;
    await waitForPaint(page);
    if (prepareState) {
      await prepareState();
      await waitForPaint(page);
    }
    const { data } = await session.send('Page.captureScreenshot', { optimizeForSpeed: true });
    await writeFile(path.join(directory, `${stateName}.${variant.name}.png`), data, 'base64');
  }

  await applyVariant(page, DEFAULT_VARIANT, previousVariant);
}
