const NO_BREAK_SPACE = '\u00a0';

/**
 * @param {string} text
 * @returns {string} `text` as one unit, which breaks only when it is wider than a whole line.
 */
export function preventWrapping(text) {
  return text.replaceAll(' ', NO_BREAK_SPACE);
}
