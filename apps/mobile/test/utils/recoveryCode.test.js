import {
  parseRecoveryCode,
  splitRecoveryCode,
  validateRecoveryCode,
} from '../../src/utils/recoveryCode';

const CODE = '7K2M9QXD4TRB8HWN3FZC01G1';

describe('parseRecoveryCode', () => {
  test.each([
    ['hyphens', '7K2M-9QXD-4TRB-8HWN-3FZC-01G1'],
    ['lower case and spaces', ' 7k2m 9qxd 4trb\n8hwn 3fzc 01g1 '],
    ['typographic dashes and a full stop', '7K2M–9QXD–4TRB—8HWN‑3FZC–01G1.'],
    ['O, I and L in place of digits', '7K2M 9QXD 4TRB 8HWN 3FZC OIGl'],
    ['full-width characters', '７Ｋ２Ｍ9QXD4TRB8HWN3FZC01G1'],
    ['numbered groups', '1. 7K2M 2. 9QXD 3.4TRB\n4) 8HWN 5. 3FZC 6. 01G1'],
    ['a note around it', 'Kudojar code: 7K2M-9QXD-4TRB-8HWN-3FZC-01G1 (keep safe)'],
  ])('reads a code with %s', (_, text) => {
    expect(parseRecoveryCode(text)).toBe(CODE);
  });

  test('returns null for an invalid code', () => {
    expect(parseRecoveryCode('7K2M')).toBeNull();
  });
});

describe('validateRecoveryCode', () => {
  test.each([
    [' ', 'Enter your recovery code.'],
    [CODE.slice(1), 'A recovery code has 24 characters. This one has 23.'],
    ['7K2M-9QXD-4TRB-8HWN-3FZC-01G1-AAAA', 'A recovery code has 24 characters. This one has 28.'],
    [`u${CODE.slice(1)}`, 'A recovery code never has “U” in it. Check that character.'],
  ])('names what is wrong with "%s"', (text, expected) => {
    expect(validateRecoveryCode(text)).toBe(expected);
  });
});

test('splitRecoveryCode returns groups of four', () => {
  expect(splitRecoveryCode(CODE)).toEqual(['7K2M', '9QXD', '4TRB', '8HWN', '3FZC', '01G1']);
});
