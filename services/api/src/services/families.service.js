import { randomUUID } from 'node:crypto';
import { upsertChild } from '../db/children.js';
import { countActiveDevices, markDeviceSeen } from '../db/devices.js';
import { deleteFamilyRows } from '../db/families.js';
import { ApiError } from '../errors.js';
import { issueCredentials } from './membership.js';
import { grantParentMode } from './parentMode.js';

const FIRST_CHILD = {
  name: '',
  icon: '🦊',
  color: 'peach',
  balance: 0,
  goalRewardId: null,
  sortOrder: 0,
  archived: false,
};

function normalizeName(name) {
  return name.toLowerCase().normalize('NFC');
}

/** Creates and deletes families. */
export function createFamiliesService({ writer, pinHasher }) {
  async function createFamily({ name, pinHash, pinSalt, deviceLabel }) {
    const pinVerifier = await pinHasher.createVerifier(pinHash);
    const family = { id: randomUUID(), name, pinSalt, pinVerifier };
    return writer.writeNewFamily(family, async transaction => {
      const { now } = transaction;
      await upsertChild(transaction, { ...FIRST_CHILD, id: randomUUID(), updatedAt: now });
      const credentials = await issueCredentials(transaction, { label: deviceLabel });
      await markDeviceSeen(transaction, credentials.deviceId, now);
      await grantParentMode(transaction, credentials.deviceId);
      return credentials;
    });
  }

  function deleteFamily(device, familyName) {
    return writer.writeAsDevice(device, async transaction => {
      if (normalizeName(familyName) !== normalizeName(transaction.family.name)) {
        throw new ApiError('family_name_mismatch');
      }
      if ((await countActiveDevices(transaction)) > 1) throw new ApiError('not_last_device');
      await deleteFamilyRows(transaction);
      await transaction.deleteFilesAfterCommit(null);
      // Wakes the waiting polls, which then find that their device is gone.
      transaction.allocateRevision();
    });
  }

  return { createFamily, deleteFamily };
}
