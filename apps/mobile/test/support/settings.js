import { openTab, pressRow } from './actions';
import { createTestFamily } from './createTestFamily';
import { renderApp } from './renderApp';

/**
 * Renders the app in parent mode, on the screen behind the Settings row `title`.
 *
 * @param {string} title
 * @param {object} [familyOptions] Those of `createTestFamily`, whose result this returns.
 * @param {object} [window] That of `renderApp`.
 */
export async function renderSetting(title, familyOptions, window) {
  const family = await createTestFamily(familyOptions);
  await renderApp(family.device, window);
  await openTab('Settings');
  await pressRow(title);
  return family;
}
