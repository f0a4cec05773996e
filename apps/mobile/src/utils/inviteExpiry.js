import { INVITE_LIFETIME_MS } from '../config/limits';
import { MS_PER_MINUTE } from './dates';

/**
 * The server returns only usable invites. When this device's clock puts `expiresAt` outside the
 * possible range, the clock is wrong and the full lifetime is assumed.
 *
 * @param {{expiresAt: string, receivedAt: number}} invite `receivedAt` is by this device's clock.
 * @param {number} now Epoch milliseconds.
 * @returns {number} Whole minutes, rounded up; 0 once `invite` has expired.
 */
export function getRemainingMinutes({ expiresAt, receivedAt }, now) {
  const reportedMs = Date.parse(expiresAt) - receivedAt;
  const isPossible = reportedMs > 0 && reportedMs <= INVITE_LIFETIME_MS;
  const remainingMs = (isPossible ? reportedMs : INVITE_LIFETIME_MS) - (now - receivedAt);
  return Math.max(0, Math.ceil(remainingMs / MS_PER_MINUTE));
}
