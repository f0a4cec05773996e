import { updateParentMode } from '../db/parentMode.js';
import { ApiError } from '../errors.js';
import { ATTEMPTS_PER_LOCK, getLockError, recordPinAttempt } from './lockout.js';
import { grantParentMode, replacePin } from './parentMode.js';

/** Verifies PINs, under one lockout for each device. */
export function createPinService({ writer, pinHasher, clock }) {
  /** @throws {ApiError} `pin_incorrect` or `pin_locked`, after the attempt has committed. */
  async function verifyPin(device, pinHash) {
    const lockError = getLockError(device.pinLockedUntil, clock.now());
    if (lockError) throw lockError;
    // scrypt runs before the transaction, so that it holds neither a connection nor the lock.
    const isCorrect = await pinHasher.matchesVerifier(pinHash, device.pinVerifier);
    const error = await writer.writeAsDevice(device, transaction =>
      recordPinAttempt(transaction, device.id, isCorrect)
    );
    if (error) throw error;
  }

  /** `verifyPin` for callers with their own answer to a wrong PIN. Still throws `pin_locked`. */
  async function isPinCorrect(device, pinHash) {
    try {
      await verifyPin(device, pinHash);
      return true;
    } catch (error) {
      if (error.code !== 'pin_incorrect') throw error;
      return false;
    }
  }

  /** Verifies the PIN, then runs `callback` unless another request has since changed the PIN. */
  async function writeWithPin(device, pinHash, callback) {
    await verifyPin(device, pinHash);
    return writer.writeAsDevice(device, transaction => {
      if (transaction.family.pinVerifier !== device.pinVerifier) {
        throw new ApiError('pin_incorrect', { attemptsLeft: ATTEMPTS_PER_LOCK });
      }
      return callback(transaction);
    });
  }

  function startParentMode(device, pinHash) {
    return writeWithPin(device, pinHash, transaction => grantParentMode(transaction, device.id));
  }

  function endParentMode(device) {
    return writer.writeAsDevice(device, transaction =>
      updateParentMode(transaction, device.id, null)
    );
  }

  async function changePin(device, { currentPinHash, pinHash, pinSalt }) {
    const isRepeat = pinSalt === device.pinSalt;
    if (isRepeat) return verifyPin(device, pinHash);

    const pinVerifier = await pinHasher.createVerifier(pinHash);
    await writeWithPin(device, currentPinHash, transaction =>
      replacePin(transaction, device.id, { pinSalt, pinVerifier })
    );
  }

  return { isPinCorrect, writeWithPin, startParentMode, endParentMode, changePin };
}
