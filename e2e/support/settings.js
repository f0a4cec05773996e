import { openTab } from './actions.js';

/** A list row's label is its title, then its details after a comma. */
export function getRow(page, title, role = 'button') {
  return page.getByRole(role, { name: new RegExp(`^${title}(,|$)`) });
}

/** Opens the screen behind a row of the Settings tab. The device must be in parent mode. */
export async function openSetting(page, title) {
  await openTab(page, 'Settings');
  await getRow(page, title).click();
}

/** Presses the header's back button. */
export async function goBack(page) {
  await page.getByRole('button', { name: 'Back', exact: true }).click();
}
