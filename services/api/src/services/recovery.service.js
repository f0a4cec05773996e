import { findFamilyIdByRecoveryCode, updateRecoveryCodeHash } from '../db/families.js';
import { ApiError } from '../errors.js';
import { clearLockout } from './lockout.js';
import { issueCredentials } from './membership.js';
import { replacePin } from './parentMode.js';
import { generateRecoveryCode, hashSecret } from './secrets.js';

function assertCurrentCode(transaction, recoveryCodeHash) {
  if (transaction.family.recoveryCodeHash !== recoveryCodeHash) {
    throw new ApiError('recovery_code_invalid');
  }
}

/** Creates and redeems the single-use code that replaces a forgotten PIN or a lost device. */
export function createRecoveryService({ database, writer, pin, pinHasher }) {
  function createRecoveryCode(device, pinHash) {
    return pin.writeWithPin(device, pinHash, async transaction => {
      const recoveryCode = generateRecoveryCode();
      await updateRecoveryCodeHash(transaction, hashSecret(recoveryCode));
      return recoveryCode;
    });
  }

  /** A used code proves nothing, so a repeated request has to carry the PIN that it set. */
  function repeatPinRecovery(device, pinHash) {
    return pin.startParentMode(device, pinHash).catch(error => {
      throw error.code === 'pin_incorrect' ? new ApiError('recovery_code_invalid') : error;
    });
  }

  async function recoverPin(device, { recoveryCode, pinHash, pinSalt }) {
    const recoveryCodeHash = hashSecret(recoveryCode);
    const isRepeat = recoveryCodeHash === device.usedRecoveryCodeHash && pinSalt === device.pinSalt;
    if (isRepeat) return repeatPinRecovery(device, pinHash);

    const pinVerifier = await pinHasher.createVerifier(pinHash);
    return writer.writeAsDevice(device, async transaction => {
      assertCurrentCode(transaction, recoveryCodeHash);
      await updateRecoveryCodeHash(transaction, null);
      await clearLockout(transaction, device.id);
      const newPin = { pinSalt, pinVerifier, usedRecoveryCodeHash: recoveryCodeHash };
      return replacePin(transaction, device.id, newPin);
    });
  }

  /** The code stays valid until the new device's first call, so a lost reply can be retried. */
  async function recoverFamily({ recoveryCode, deviceLabel: label, pinHash, pinSalt }) {
    const recoveryCodeHash = hashSecret(recoveryCode);
    const familyId = await findFamilyIdByRecoveryCode(database, recoveryCodeHash);
    if (!familyId) throw new ApiError('recovery_code_invalid');

    const pinVerifier = await pinHasher.createVerifier(pinHash);
    const target = { familyId, notFoundCode: 'recovery_code_invalid' };
    return writer.writeUnauthenticated(target, async transaction => {
      assertCurrentCode(transaction, recoveryCodeHash);
      const credentials = await issueCredentials(transaction, { label, recoveryCodeHash });
      await replacePin(transaction, credentials.deviceId, { pinSalt, pinVerifier });
      return credentials;
    });
  }

  return { createRecoveryCode, recoverPin, recoverFamily };
}
