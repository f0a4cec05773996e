import { MAX_CARD_POINTS } from '../config/limits';
import { formatNumber } from './points';
import { getTextLength } from './text';

// Plain digits, or groups of three after one separator: "1,500", "1.500", "1 500" or "1'500".
const WHOLE_NUMBER_PATTERN = /^\+?\s*(\d+|[1-9]\d{0,2}([,.\s'’]\d{3})+)$/;
// Arabic and Persian keyboards type their own digits. Both ranges start at a multiple of 16.
const ARABIC_INDIC_DIGIT_PATTERN = /[\u0660-\u0669\u06F0-\u06F9]/g;
// A hyphen, the minus sign that the app writes, or the en dash that a keyboard may substitute.
const LEADING_MINUS_PATTERN = /^\s*[-−–]/;

function normalizeDigits(text) {
  return text
    .normalize('NFKC')
    .replace(ARABIC_INDIC_DIGIT_PATTERN, digit => String(digit.charCodeAt(0) % 16));
}

/**
 * @param {string} text Typed or pasted input.
 * @returns {number | null} null when `text` is not an unsigned whole number.
 */
export function parseWholeNumber(text) {
  const normalizedText = normalizeDigits(text).trim();
  if (!WHOLE_NUMBER_PATTERN.test(normalizedText)) return null;
  return Number(normalizedText.replace(/\D/g, ''));
}

/**
 * @param {number} maximum
 * @returns {object} react-hook-form rules for a whole number from 1 to `maximum`.
 */
export function createNumberRules(maximum) {
  return {
    validate(text) {
      const value = parseWholeNumber(text);
      const isValid = value !== null && value >= 1 && value <= maximum;
      return isValid || `Enter a whole number from 1 to ${formatNumber(maximum)}.`;
    },
  };
}

/**
 * @param {string} text The points of a deposit or a fee, with or without a sign.
 * @returns {number | null} The absolute value; null when `text` is not a whole number.
 */
export function parsePoints(text) {
  return parseWholeNumber(text.replace(LEADING_MINUS_PATTERN, ''));
}

/** react-hook-form rules for points, which may have a minus when the form's `kind` is 'fee'. */
export const POINTS_RULES = {
  validate(text, { kind }) {
    if (kind === 'deposit' && LEADING_MINUS_PATTERN.test(text)) {
      return 'A deposit adds points. Remove the minus, or choose Fee.';
    }
    return createNumberRules(MAX_CARD_POINTS).validate(text.replace(LEADING_MINUS_PATTERN, ''));
  },
};

/**
 * @param {{maxLength: number, requiredMessage?: string}} options Without `requiredMessage` the
 *   text is optional.
 * @returns {object} react-hook-form rules for a line of text.
 */
export function createTextRules({ maxLength, requiredMessage }) {
  return {
    validate(text) {
      const length = getTextLength(text);
      if (length === 0) return requiredMessage ?? true;
      return length <= maxLength || `Use at most ${maxLength} characters.`;
    },
  };
}
