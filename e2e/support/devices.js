import { getStorageKey } from '../../apps/mobile/dev/adapters/secureStorage.js';
import { unlockParentMode, waitForApp } from './actions.js';
import { API_URL, PREVIEW_URL } from './environment.js';
import { trackApiRequests } from './network.js';

const ALLOWED_ORIGINS = [API_URL, PREVIEW_URL].map(url => new URL(url).origin);

function isAllowedUrl(url) {
  return url.startsWith('data:') || ALLOWED_ORIGINS.includes(new URL(url).origin);
}

// With credentials and no files, the app downloads the family, as it does after a reinstall.
async function createStorageState({ family, name, isCreator }) {
  const { credentials } = isCreator ? family : await family.joinDevice(name);
  const item = { name: getStorageKey(name, 'credentials'), value: JSON.stringify(credentials) };
  return { cookies: [], origins: [{ origin: PREVIEW_URL, localStorage: [item] }] };
}

function getDeviceUrl({ name, link, deniedPermissions }) {
  const query = new URLSearchParams({
    device: name,
    ...(link && { link }),
    ...(deniedPermissions && { deny: deniedPermissions.join() }),
  });
  return `${PREVIEW_URL}/?${query}`;
}

function recordFailures(context, failures) {
  context.on('weberror', webError => failures.push(`Uncaught error: ${webError.error().stack}`));
  context.on('request', request => {
    if (!isAllowedUrl(request.url())) failures.push(`Request to another host: ${request.url()}`);
  });
}

/**
 * Opens the app in a browser context of its own.
 *
 * @param {import('@playwright/test').Browser} browser
 * @param {string[]} failures Receives uncaught errors and requests to other hosts.
 * @param {object} [options] Other keys are context options, such as `viewport` or `timezoneId`.
 * @param {object} [options.family] From `seedFamily`. Without it the device is a fresh install.
 * @param {string} [options.name] The device's label.
 * @param {boolean} [options.isParentMode]
 * @param {boolean} [options.isCreator] Be the device that seeded `family`, not one that joins it.
 * @param {string} [options.link] The link that launches the app.
 * @param {string[]} [options.deniedPermissions] Any of camera, microphone and notifications.
 * @param {(page: object) => Promise<void>} [options.beforeLoad] Installs routes or a clock.
 * @returns {Promise<import('@playwright/test').Page>}
 */
export async function openDevice(browser, failures, options = {}) {
  const {
    family,
    name = 'Kitchen tablet',
    isParentMode,
    isCreator,
    link,
    deniedPermissions,
    beforeLoad,
    ...contextOptions
  } = options;
  const storageState = family && (await createStorageState({ family, name, isCreator }));
  const context = await browser.newContext({ ...contextOptions, storageState });
  recordFailures(context, failures);
  // Metro's sockets would reload the page whenever a source file changes.
  await context.routeWebSocket(`${PREVIEW_URL.replace('http', 'ws')}/**`, () => {});

  const page = await context.newPage();
  trackApiRequests(page);
  await beforeLoad?.(page);
  await page.goto(getDeviceUrl({ name, link, deniedPermissions }));
  await waitForApp(page);
  if (family) {
    await page.getByRole('tablist', { includeHidden: true }).first().waitFor({ state: 'attached' });
  }
  if (isParentMode) await unlockParentMode(page, family.pin);
  return page;
}
