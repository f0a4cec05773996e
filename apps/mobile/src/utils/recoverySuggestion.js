import { DAYS_PER_WEEK, MS_PER_DAY } from './dates';

const SUGGESTION_INTERVAL_MS = DAYS_PER_WEEK * MS_PER_DAY;

/**
 * @param {{hasRecoveryCode: boolean, lastSuggestedAt?: number, now: number}} options Times are
 *   epoch milliseconds.
 * @returns {boolean} True at most once a week, until the family has a recovery code.
 */
export function shouldSuggestRecoveryCode({ hasRecoveryCode, lastSuggestedAt = 0, now }) {
  return !hasRecoveryCode && now - lastSuggestedAt >= SUGGESTION_INTERVAL_MS;
}
