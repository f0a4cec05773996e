import { updateFamilyPin } from '../db/families.js';
import { clearParentModes, updateParentMode } from '../db/parentMode.js';
import { addSeconds } from './time.js';

const PARENT_MODE_SECONDS = 5 * 60;

/** @returns {Promise<{expiresInSeconds: number}>} */
export async function grantParentMode(transaction, deviceId) {
  await updateParentMode(transaction, deviceId, addSeconds(transaction.now, PARENT_MODE_SECONDS));
  return { expiresInSeconds: PARENT_MODE_SECONDS };
}

/** Stores a new PIN. Afterwards only `deviceId` is in parent mode. */
export async function replacePin(transaction, deviceId, newPin) {
  await updateFamilyPin(transaction, newPin);
  await clearParentModes(transaction);
  return grantParentMode(transaction, deviceId);
}
