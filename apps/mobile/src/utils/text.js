// eslint-disable-next-line no-control-regex -- Pasted text can hold control characters.
const WHITESPACE_PATTERN = /[\s\u0000-\u001F\u007F]+/g;
const ZERO_WIDTH_SPACE_PATTERN = /\u200B/g;

/**
 * @param {string} text Typed or pasted input.
 * @returns {string} `text` as one trimmed line with single spaces.
 */
export function normalizeText(text) {
  return text
    .normalize('NFC')
    .replace(ZERO_WIDTH_SPACE_PATTERN, '')
    .replace(WHITESPACE_PATTERN, ' ')
    .trim();
}

/**
 * @param {string} text Typed or pasted input.
 * @returns {number} The code points that the server counts once `text` is normalized.
 */
export function getTextLength(text) {
  return Array.from(normalizeText(text)).length;
}

/**
 * @param {string} first
 * @param {string} second
 * @returns {boolean} Whether the two are equal apart from case and spacing.
 */
export function isSameText(first, second) {
  return normalizeText(first).toLowerCase() === normalizeText(second).toLowerCase();
}
