import { shouldSuggestRecoveryCode } from '../../src/utils/recoverySuggestion';

const WEEK_MS = 7 * 24 * 60 * 60_000;
const now = Date.parse('2027-01-13T19:00:00Z');

test.each([
  ['suggests a code the first time', {}, true],
  ['suggests none within a week of the last time', { lastSuggestedAt: now - WEEK_MS + 1 }, false],
  ['suggests a code again after a week', { lastSuggestedAt: now - WEEK_MS }, true],
  ['suggests none once the family has a code', { hasRecoveryCode: true }, false],
])('%s', (_, options, expected) => {
  expect(shouldSuggestRecoveryCode({ hasRecoveryCode: false, now, ...options })).toBe(expected);
});
