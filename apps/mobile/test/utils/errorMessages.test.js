import { getErrorMessage } from '../../src/utils/errorMessages';

test.each([
  ['offline', 'Needs connection'],
  ['nothing_to_settle', 'Nothing to settle'],
  ['already_settled', 'Already settled'],
])('maps %s to "%s"', (code, expected) => {
  expect(getErrorMessage({ code })).toBe(expected);
});

test('names the points that a redemption is missing', () => {
  const error = { code: 'insufficient_balance', details: { missingPoints: 20 } };

  expect(getErrorMessage(error)).toBe('Needs 20 more points');
});

test.each([
  [4, 'Wrong PIN. 4 tries left.'],
  [1, 'Wrong PIN. 1 try left.'],
])('names the %d PIN attempts that are left', (attemptsLeft, expected) => {
  expect(getErrorMessage({ code: 'pin_incorrect', details: { attemptsLeft } })).toBe(expected);
});

test.each([
  ['an unknown code', { code: 'added_in_a_later_version' }],
  ['a programming error', new TypeError('card is undefined')],
])('shows no raw text for %s', (_, error) => {
  expect(getErrorMessage(error)).toBe('Something went wrong. Please try again.');
});
