import { randomUUID } from 'node:crypto';
import { countActiveDevices, insertPendingDevice } from '../db/devices.js';
import { ApiError, LimitError } from '../errors.js';
import { LIMITS } from '../limits.js';
import { generateDeviceSecret, hashSecret } from './secrets.js';

/**
 * A device can be removed, or its family deleted, while its request waits.
 *
 * @param {{isDeviceRemoved: boolean} | undefined} row The family joined with the device.
 */
export function assertStillMember(row) {
  if (!row) throw new ApiError('invalid_credentials');
  if (row.isDeviceRemoved) throw new ApiError('device_removed');
}

/** @throws {LimitError} When the family cannot take another device. */
export async function assertDeviceCapacity(transaction) {
  if ((await countActiveDevices(transaction)) >= LIMITS.devices) throw new LimitError('devices');
}

/**
 * Creates a pending device, which becomes a member at its first authenticated call.
 *
 * @param {{label: string, recoveryCodeHash?: string}} device
 */
export async function issueCredentials(transaction, { label, recoveryCodeHash }) {
  await assertDeviceCapacity(transaction);
  const deviceId = randomUUID();
  const deviceSecret = generateDeviceSecret();
  await insertPendingDevice(transaction, {
    id: deviceId,
    label,
    secretHash: hashSecret(deviceSecret),
    recoveryCodeHash,
    createdAt: transaction.now,
  });
  return { familyId: transaction.familyId, deviceId, deviceSecret };
}
