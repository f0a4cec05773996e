import { getLockout, updateLockout } from '../db/parentMode.js';
import { ApiError } from '../errors.js';
import { addSeconds } from './time.js';

export const ATTEMPTS_PER_LOCK = 5;
const SHORT_LOCK_SECONDS = 60;
// At five tries a minute, every birthday would be tried in 75 minutes.
const LONG_LOCK_FAILURE_COUNT = 20;
const LONG_LOCK_SECONDS = 15 * 60;

/** @returns {ApiError | null} `pin_locked` until `pinLockedUntil`. */
export function getLockError(pinLockedUntil, now) {
  if (pinLockedUntil === null || pinLockedUntil <= now) return null;
  const retryAfterSeconds = Math.ceil((pinLockedUntil - now) / 1000);
  return new ApiError('pin_locked', { retryAfterSeconds });
}

/** Resets the device's count of wrong PINs, and ends its lock. */
export function clearLockout(transaction, deviceId) {
  return updateLockout(transaction, deviceId, { failedPinCount: 0, pinLockedUntil: null });
}

function getLockExpiry(failedPinCount, now) {
  if (failedPinCount % ATTEMPTS_PER_LOCK !== 0) return null;
  const isLongLock = failedPinCount >= LONG_LOCK_FAILURE_COUNT;
  return addSeconds(now, isLongLock ? LONG_LOCK_SECONDS : SHORT_LOCK_SECONDS);
}

/**
 * Counts one PIN attempt. During a lock the answer is the same for a right and a wrong PIN, so
 * concurrent attempts reveal no more than serial ones.
 *
 * @returns {Promise<ApiError | null>} The refusal. Throwing it would roll the count back.
 */
export async function recordPinAttempt(transaction, deviceId, isCorrect) {
  const { now } = transaction;
  const lockout = await getLockout(transaction, deviceId);
  const lockError = getLockError(lockout.pinLockedUntil, now);
  if (lockError) return lockError;
  if (isCorrect) {
    await clearLockout(transaction, deviceId);
    return null;
  }

  const failedPinCount = lockout.failedPinCount + 1;
  const pinLockedUntil = getLockExpiry(failedPinCount, now);
  await updateLockout(transaction, deviceId, { failedPinCount, pinLockedUntil });
  const attemptsLeft = ATTEMPTS_PER_LOCK - (failedPinCount % ATTEMPTS_PER_LOCK);
  return getLockError(pinLockedUntil, now) ?? new ApiError('pin_incorrect', { attemptsLeft });
}
