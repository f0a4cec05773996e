import { isSameText } from './text';

// iOS keyboards type curly quotes where Android keyboards type straight ones.
function normalizeQuotes(text) {
  return text.replace(/[‘’]/g, "'").replace(/[“”]/g, '"');
}

/**
 * @param {string} text Typed or pasted input.
 * @param {string} familyName
 * @returns {boolean} Whether they are equal apart from case, spacing and the style of quotes.
 */
export function matchesFamilyName(text, familyName) {
  return isSameText(normalizeQuotes(text), normalizeQuotes(familyName));
}
