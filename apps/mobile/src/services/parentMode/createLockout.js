import { AppError, ignoreAppError } from '../AppError';
import { createSecureValue } from '../storage/createSecureValue';
import { createCountdown } from './createCountdown';

// These match the server's rules, so that the lockout is the same offline.
const ATTEMPTS_PER_LOCK = 5;
const LONG_LOCK_FAILURE_COUNT = 20;
const SHORT_LOCK_MS = 60_000;
const LONG_LOCK_MS = 15 * 60_000;

/**
 * Counts wrong PINs in a row, online and offline alike, and keeps the count across restarts.
 *
 * @param {object} dependencies The `store`, `platformAdapters` and `clock`.
 */
export function createLockout({ store, platformAdapters, clock }) {
  const savedLockout = createSecureValue(platformAdapters.secureStorage, 'lockout');
  const countdown = createCountdown({ clock, onEnd: handleLockEnd });
  let failureCount = 0;

  const getAttemptsLeft = () => ATTEMPTS_PER_LOCK - (failureCount % ATTEMPTS_PER_LOCK);

  function saveLockout(lockMs = 0) {
    return savedLockout.write({ failureCount, lockMs, lockedUntil: clock.now() + lockMs });
  }

  function startLock(durationMs) {
    countdown.start(durationMs);
    store.setState({ isPinLocked: true });
  }

  function stopLock() {
    countdown.stop();
    store.setState({ isPinLocked: false });
  }

  function handleLockEnd() {
    stopLock();
    saveLockout().catch(ignoreAppError);
  }

  function createLockedError() {
    const retryAfterSeconds = Math.ceil(countdown.getRemainingMs() / 1000);
    return new AppError('pin_locked', { retryAfterSeconds });
  }

  return {
    getRemainingMs: countdown.getRemainingMs,
    stop: countdown.stop,

    async load() {
      const record = await savedLockout.read();
      failureCount = record?.failureCount ?? 0;
      // A clock that was set back must not lock for longer than the lock's own duration.
      const remainingMs = record ? Math.min(record.lockedUntil - clock.now(), record.lockMs) : 0;
      if (remainingMs > 0) startLock(remainingMs);
    },

    assertUnlocked() {
      if (countdown.getRemainingMs() > 0) throw createLockedError();
    },

    /**
     * The failure is saved before it is reported, so that killing the app gains no attempt.
     *
     * @param {{attemptsLeft?: number, retryAfterSeconds?: number}} serverDetails The server's own
     *   count, which wins when it is stricter. Empty for a PIN that was checked offline.
     * @returns {Promise<AppError>} The `pin_incorrect` or `pin_locked` error to report.
     */
    async recordFailure({ attemptsLeft: serverAttemptsLeft = Infinity, retryAfterSeconds }) {
      const attemptsLeft = retryAfterSeconds
        ? 0
        : Math.min(getAttemptsLeft() - 1, serverAttemptsLeft);
      failureCount += getAttemptsLeft() - attemptsLeft;
      if (attemptsLeft > 0) {
        await saveLockout();
        return new AppError('pin_incorrect', { attemptsLeft });
      }
      const localLockMs = failureCount >= LONG_LOCK_FAILURE_COUNT ? LONG_LOCK_MS : SHORT_LOCK_MS;
      const lockMs = retryAfterSeconds ? retryAfterSeconds * 1000 : localLockMs;
      startLock(lockMs);
      await saveLockout(lockMs);
      return createLockedError();
    },

    async clear() {
      failureCount = 0;
      stopLock();
      await savedLockout.remove().catch(ignoreAppError);
    },
  };
}
