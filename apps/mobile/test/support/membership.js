import { act, screen } from '@testing-library/react-native';

import { startTestDevice } from './createTestDevice';
import { createTestFamily } from './createTestFamily';
import { fillField, renderApp } from './renderApp';

/**
 * Creates the family "The Parkers" with an `invite`, and a fresh install on the same server.
 *
 * @param {object} [options] Those of `createTestFamily`.
 * @returns {Promise<{parentDevice: object, newDevice: object, invite: object}>}
 */
export async function createInvitedDevice(options = {}) {
  const { device, server } = await createTestFamily({ name: 'The Parkers', ...options });
  return {
    parentDevice: device,
    newDevice: await startTestDevice({ server, clock: options.clock, label: 'New phone' }),
    invite: await device.services.invites.createInvite(),
  };
}

/** Opens `url` on a device whose app is running. */
export const openLink = (device, url) => act(async () => device.platformAdapters.links.emit(url));

/** Resolves once the rendered app has noticed that it is offline, or online again. */
export function setOffline(device, isOffline) {
  return act(async () => {
    device.setOffline(isOffline);
    await device.waitForState(state => state.isOffline === isOffline);
  });
}

/** Kills the rendered app and renders it again on the same storage. */
export async function restartApp(device) {
  screen.unmount();
  await device.restart();
  await renderApp(device);
}

/** Types `pin` into the field `label` and into its confirmation. */
export async function fillNewPin(pin, label = 'New PIN') {
  await fillField(label, pin);
  await fillField('Repeat PIN', pin);
}
