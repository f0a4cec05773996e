import { createTestFamily } from './createTestFamily';
import { openTab, pressByRole, renderApp } from './renderApp';

/** A list row's label is its title, then its details after a comma. */
export const pressRow = (title, role = 'button') => pressByRole(role, new RegExp(`^${title}(,|$)`));

/**
 * Renders the app in parent mode, on the screen behind the Settings row `title`.
 *
 * @param {string} title
 * @param {object} [familyOptions] Those of `createTestFamily`, whose result this returns.
 */
export async function renderSetting(title, familyOptions) {
  const family = await createTestFamily(familyOptions);
  await renderApp(family.device);
  await openTab('Settings');
  await pressRow(title);
  return family;
}
