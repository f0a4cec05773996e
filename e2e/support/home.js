import { expect } from '@playwright/test';

import { pressButton } from './actions.js';

// Longer than a test runs, so that the page's clock can always advance to the real time.
const CLOCK_LAG_MS = 4 * 60_000;
const POINTS_PATTERN = String.raw`[+−][\d,]+`;

/** The tile of the card `title`, whatever today's count is. */
export function getCardTile(page, title) {
  return page.getByRole('button', {
    name: new RegExp(`^${title}, ${POINTS_PATTERN}(, .*today.*)?$`),
  });
}

/** The rows of Today's Log, or only those of the card `title`. */
export function getLogRows(page, title = '.+') {
  const name = new RegExp(String.raw`^${title}, ${POINTS_PATTERN}, .*\d:\d\d`);
  return page.getByRole('button', { name });
}

/** The settled balance in Home's panel. */
export function getBalance(page) {
  return page.getByLabel(/^(Balance|.+'s jar): /);
}

/** The position of `target` relative to `origin` on `axis`, which is 'x' or 'y'. */
export async function measureOffset(origin, target, axis) {
  const [originBox, targetBox] = await Promise.all([origin.boundingBox(), target.boundingBox()]);
  return targetBox[axis] - originBox[axis];
}

/** A `beforeLoad` option of `openDevice`, for `pauseClock`. */
export function installPausableClock(page) {
  return page.clock.install({ time: Date.now() - CLOCK_LAG_MS });
}

/** Stops the page's timers, so that a toast cannot expire on a slow machine. */
export function pauseClock(page) {
  return page.clock.pauseAt(Date.now());
}

/** Needs `installPausableClock`. */
export async function tapCardThenToastButton(page, cardTitle, buttonName) {
  await pauseClock(page);
  await getCardTile(page, cardTitle).click();
  const button = page.getByRole('button', { name: buttonName });
  await button.waitFor();
  // The toast ignores taps as it appears.
  await page.clock.fastForward(1000);
  await button.click();
  await page.clock.resume();
}

function getSettlementSheet(page) {
  return page.getByRole('group', { name: 'Balance Settlement' });
}

/** Opens the settlement sheet on a device that is in parent mode. */
export async function openSettlementSheet(page) {
  await pressButton(page, 'Balance Settlement');
  await expect(page.getByText("Settle today's log?")).toBeVisible();
  return getSettlementSheet(page);
}

/** Confirms the open settlement sheet and closes its success state. */
export async function confirmSettlement(page) {
  const sheet = getSettlementSheet(page);
  await sheet.getByRole('button', { name: /^Settle / }).click();
  await expect(sheet.getByText('All settled')).toBeVisible();
  await sheet.getByRole('button', { name: 'Done' }).click();
  await expect(sheet).toBeHidden();
}
