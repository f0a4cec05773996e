import {
  countActiveDevices,
  deletePendingDevices,
  findDeviceAccess,
  findPendingDevice,
  markDeviceSeen,
  updateDevice,
} from '../db/devices.js';
import { updateRecoveryCodeHash } from '../db/families.js';
import { revokeInvite } from '../db/invites.js';
import { ApiError } from '../errors.js';
import { requireDevice } from './lookups.js';
import { assertDeviceCapacity } from './membership.js';
import { matchesSecretHash } from './secrets.js';
import { addSeconds } from './time.js';

// Each update wakes the family's polls, so updating on every call would make them loop.
const LAST_SEEN_INTERVAL_SECONDS = 5 * 60;
const UNUSED_CREDENTIALS_LIFETIME_SECONDS = 24 * 60 * 60;

async function activatePendingDevice(transaction, { createdAt, recoveryCodeHash }) {
  const hasExpired = addSeconds(createdAt, UNUSED_CREDENTIALS_LIFETIME_SECONDS) <= transaction.now;
  const hasStaleCode = recoveryCodeHash && recoveryCodeHash !== transaction.family.recoveryCodeHash;
  if (hasExpired || hasStaleCode) throw new ApiError('invalid_credentials');
  await assertDeviceCapacity(transaction);
  if (recoveryCodeHash) await updateRecoveryCodeHash(transaction, null);
}

async function recordActivity(transaction, deviceId) {
  const pendingDevice = await findPendingDevice(transaction, deviceId);
  if (pendingDevice) await activatePendingDevice(transaction, pendingDevice);
  await markDeviceSeen(transaction, deviceId, transaction.now);
}

/** Authenticates and removes devices. */
export function createDevicesService({ database, writer, clock }) {
  /** @returns The caller, which the other services take as their `device` parameter. */
  async function authenticateDevice(deviceId, deviceSecret) {
    const device = await findDeviceAccess(database, deviceId);
    if (!device || !matchesSecretHash(deviceSecret, device.secretHash)) {
      throw new ApiError('invalid_credentials');
    }
    if (device.removed) throw new ApiError('device_removed');

    const now = clock.now();
    const { lastSeenAt, parentModeUntil } = device;
    if (!lastSeenAt || addSeconds(lastSeenAt, LAST_SEEN_INTERVAL_SECONDS) <= now) {
      await writer.writeAsDevice(device, transaction => recordActivity(transaction, device.id));
    }
    return { ...device, isInParentMode: parentModeUntil !== null && now < parentModeUntil };
  }

  function removeDevice(device, targetId) {
    return writer.writeAsDevice(device, async transaction => {
      const target = await requireDevice(transaction, targetId);
      if (target.removed) return;
      if ((await countActiveDevices(transaction)) === 1) throw new ApiError('last_device');
      await updateDevice(transaction, { ...target, removed: true });
      // The removed device may know the invite, and may hold unused credentials from it.
      await revokeInvite(transaction);
      await deletePendingDevices(transaction);
    });
  }

  return { authenticateDevice, removeDevice };
}
