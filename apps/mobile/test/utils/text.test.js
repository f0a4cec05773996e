import { getTextLength, isSameText, normalizeText } from '../../src/utils/text';

test.each([
  ['surrounding spaces', '  Tidy room '],
  ['repeated spaces', 'Tidy   room'],
  ['a line break', 'Tidy\r\nroom'],
  ['a non-breaking space', 'Tidy\u00A0room'],
  ['a zero-width space', 'Ti\u200Bdy room'],
  ['a NUL character', 'Tidy room\u0000'],
])('normalizes text with %s', (_, text) => {
  expect(normalizeText(text)).toBe('Tidy room');
});

test('composes a letter and its accent', () => {
  expect(normalizeText('Zoe\u0308')).toBe('Zo\u00EB');
});

test('keeps the joiners of an emoji sequence', () => {
  expect(normalizeText('👨‍👩‍👧')).toBe('👨‍👩‍👧');
});

test.each([
  [' Mia ', 3],
  ['🦊', 1],
  ['   ', 0],
])('measures "%s" as %d code points', (text, expected) => {
  expect(getTextLength(text)).toBe(expected);
});

test.each([
  [' tidy  ROOM', true],
  ['Tidy rooms', false],
])('compares "%s" with "Tidy room" as %s', (text, expected) => {
  expect(isSameText(text, 'Tidy room')).toBe(expected);
});
