import { RECOVERY_CODE_LENGTH } from '../config/limits';

const GROUP_PATTERN = /.{4}/g;
const FORMATTED_CODE_PATTERN = /\b[0-9A-Z]{4}(?:-[0-9A-Z]{4}){5,}\b/;
// The screen numbers the groups "1." to "6.", and a handwritten copy may include the numbers.
const GROUP_NUMBER_PATTERN = /(^|\s)[1-6][.)]\s*(?=[0-9A-Z]{4}\b)/g;
const SEPARATOR_PATTERN = /[\s.,_"'“”‘’\u200B-\u2015-]/g;
const INVALID_CHARACTER_PATTERN = /[^0-9A-HJKMNP-TV-Z]/u;

/** Crockford base32 has no O, I or L: each is read as the digit that it resembles. */
function normalizeRecoveryCode(text) {
  const upperCaseText = text.normalize('NFKC').toUpperCase();
  const code = upperCaseText.match(FORMATTED_CODE_PATTERN)?.[0] ?? upperCaseText;
  return code
    .replace(GROUP_NUMBER_PATTERN, '')
    .replace(SEPARATOR_PATTERN, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');
}

/**
 * @param {string} text Typed or pasted input.
 * @returns {true | string} A react-hook-form result: true, or the message for the field.
 */
export function validateRecoveryCode(text) {
  const code = normalizeRecoveryCode(text);
  if (code === '') return 'Enter your recovery code.';
  const invalidCharacter = code.match(INVALID_CHARACTER_PATTERN)?.[0];
  if (invalidCharacter) {
    return `A recovery code never has “${invalidCharacter}” in it. Check that character.`;
  }
  return (
    code.length === RECOVERY_CODE_LENGTH ||
    `A recovery code has ${RECOVERY_CODE_LENGTH} characters. This one has ${code.length}.`
  );
}

/**
 * @param {string} text Typed or pasted input, in any case and with any spacing.
 * @returns {string | null} The canonical form that the API takes, or null when `text` is invalid.
 */
export function parseRecoveryCode(text) {
  return validateRecoveryCode(text) === true ? normalizeRecoveryCode(text) : null;
}

/**
 * @param {string} code A canonical recovery code.
 * @returns {string[]} Groups of four characters.
 */
export function splitRecoveryCode(code) {
  return code.match(GROUP_PATTERN);
}
