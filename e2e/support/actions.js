import { expect } from '@playwright/test';

import { LINK_EVENT_TYPE } from '../../apps/mobile/dev/adapters/links.js';
import { DEFAULT_PIN } from '../../apps/mobile/dev/seed/seedFamily.js';

/** Waits until the app shows its first screen. */
export async function waitForApp(page) {
  await expect(page.locator('#root')).not.toBeEmpty();
}

/** Kills the app and starts it again on the same storage. */
export async function restartApp(page) {
  await page.reload();
  await waitForApp(page);
}

/** Opens Home, Rewards, Statement or Settings. */
export async function openTab(page, tabName) {
  await page.getByRole('tab', { name: tabName }).click();
}

/** Presses the only button whose accessible name contains or matches `name`. */
export async function pressButton(page, name) {
  await page.getByRole('button', { name }).click();
}

/** Presses the digits of `pin` on the PIN keypad that is open. */
export async function enterPin(page, pin = DEFAULT_PIN) {
  for (const digit of pin) {
    await page.getByRole('button', { name: digit, exact: true }).last().click();
  }
}

/** Starts parent mode from Home's header. */
export async function unlockParentMode(page, pin = DEFAULT_PIN) {
  await page.getByRole('button', { name: 'Unlock parent mode' }).click();
  await enterPin(page, pin);
  await expect(page.getByText('Enter parent PIN')).toBeHidden();
}

/** Opens a link while the app is running. */
export async function openLink(page, url) {
  await page.evaluate(
    ([type, detail]) => window.dispatchEvent(new CustomEvent(type, { detail })),
    [LINK_EVENT_TYPE, url]
  );
}
