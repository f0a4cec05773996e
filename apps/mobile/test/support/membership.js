import { startTestDevice } from './createTestDevice';
import { createTestFamily } from './createTestFamily';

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
