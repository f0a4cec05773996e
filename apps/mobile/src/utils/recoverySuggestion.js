const SUGGESTION_INTERVAL_MS = 7 * 24 * 60 * 60_000;

/**
 * @param {{hasRecoveryCode: boolean, lastSuggestedAt?: number, now: number}} options Times are
 *   epoch milliseconds.
 * @returns {boolean} True at most once a week, until the family has a recovery code.
 */
export function shouldSuggestRecoveryCode({ hasRecoveryCode, lastSuggestedAt = 0, now }) {
  return !hasRecoveryCode && now - lastSuggestedAt >= SUGGESTION_INTERVAL_MS;
}
