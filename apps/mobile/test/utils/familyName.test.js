import { matchesFamilyName } from '../../src/utils/familyName';

test.each([
  ['  the  PARKERS ', 'The Parkers', true],
  ["O'Brien", 'O’Brien', true],
  ['Mu\u0308ller', 'Müller', true],
  ['Parkers', 'The Parkers', false],
  ['', 'Home', false],
])('matchesFamilyName("%s", "%s") returns %s', (text, familyName, expected) => {
  expect(matchesFamilyName(text, familyName)).toBe(expected);
});
