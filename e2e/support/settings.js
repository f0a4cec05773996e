import { openTab } from './actions.js';
import { getRow } from './locators.js';

/** Opens the screen behind a row of the Settings tab. The device must be in parent mode. */
export async function openSetting(page, title) {
  await openTab(page, 'Settings');
  await getRow(page, title).click();
}

/** Presses the header's back button. */
export async function goBack(page) {
  await page.getByRole('button', { name: 'Back', exact: true }).click();
}
