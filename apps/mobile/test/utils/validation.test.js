import { createNumberRules, createTextRules, parseWholeNumber } from '../../src/utils/validation';

describe('parseWholeNumber', () => {
  test.each(['15', ' 15', '15 ', '015', '+15', '１５'])('reads "%s" as 15', text => {
    expect(parseWholeNumber(text)).toBe(15);
  });

  test.each([
    ['Arabic', '١٠٩'],
    ['Persian', '۱۰۹'],
  ])('reads the digits of the %s number pad', (_, text) => {
    expect(parseWholeNumber(text)).toBe(109);
  });

  test.each(['1,500', '1.500', '1 500', "1'500"])('reads the grouped "%s" as 1500', text => {
    expect(parseWholeNumber(text)).toBe(1500);
  });

  test.each(['', '1.5', '1,5', '0.500', '-5', '1e2', '0x10', 'ten'])('rejects "%s"', text => {
    expect(parseWholeNumber(text)).toBeNull();
  });
});

describe('createNumberRules', () => {
  const { validate } = createNumberRules(999);

  test.each(['1', '999'])('accepts %s', text => {
    expect(validate(text)).toBe(true);
  });

  test.each(['', '1.5', '1,5', '0', '1000'])('answers "%s" with the allowed range', text => {
    expect(validate(text)).toBe('Enter a whole number from 1 to 999.');
  });
});

describe('createTextRules', () => {
  const { validate } = createTextRules({ maxLength: 3, requiredMessage: 'Enter a title.' });

  test('counts an emoji as one character', () => {
    expect(validate('🦊🐼🐸')).toBe(true);
  });

  test('names the limit when the text is too long', () => {
    expect(validate('abcd')).toBe('Use at most 3 characters.');
  });

  test('rejects required text that is only spaces', () => {
    expect(validate('  ')).toBe('Enter a title.');
  });

  test('accepts empty text without a requiredMessage', () => {
    expect(createTextRules({ maxLength: 3 }).validate('')).toBe(true);
  });
});
