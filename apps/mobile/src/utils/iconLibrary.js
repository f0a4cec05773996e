import { BUILT_IN_ICONS } from '../config/builtInIcons';
import { createIconKey } from './icons';

/**
 * @typedef {{icon: string, label: string, labelWords: string[], keywords: string[]}} IconOption
 * @typedef {{title: string, options: IconOption[]}} IconSection
 */

// Accents, and the variation selector that some keyboards append to an emoji.
const IGNORED_MARK_PATTERN = /[\u0300-\u036F]|\uFE0F/g;
const WORD_SEPARATOR_PATTERN = /[\s\-:,.'’“”()]+/;

function splitWords(text) {
  return text
    .normalize('NFD')
    .replace(IGNORED_MARK_PATTERN, '')
    .toLowerCase()
    .split(WORD_SEPARATOR_PATTERN)
    .filter(Boolean);
}

function createOption(icon, label, keywordText) {
  return { icon, label, labelWords: splitWords(label), keywords: splitWords(keywordText) };
}

/** @type {IconSection[]} */
export const BUILT_IN_SECTIONS = Object.entries(BUILT_IN_ICONS).map(([title, icons]) => ({
  title,
  options: Object.entries(icons).map(([name, keywordText]) =>
    createOption(createIconKey(name), name.replace(/-/g, ' '), keywordText)
  ),
}));

/** @returns {Promise<IconSection[]>} The emoji library, which is not evaluated at start-up. */
export async function loadEmojiSections() {
  const { default: sections } = await import('../config/emojiLibrary.json');

  return sections.map(({ title, emoji }) => ({
    title,
    // The emoji is one of its own keywords, so that typing it finds it.
    options: emoji.map(([icon, label, tags]) => createOption(icon, label, `${icon} ${tags}`)),
  }));
}

/** @returns {number} 0 without a match. Whole words outrank prefixes, and labels keywords. */
function getWordScore({ labelWords, keywords }, queryWord) {
  const hasPrefix = word => word.startsWith(queryWord);
  if (labelWords.includes(queryWord)) return 4;
  if (keywords.includes(queryWord)) return 3;
  if (labelWords.some(hasPrefix)) return 2;
  return keywords.some(hasPrefix) ? 1 : 0;
}

/**
 * @param {IconSection[]} sections
 * @param {string} query
 * @returns {IconOption[]} The options that match every word of `query`, best match first.
 */
export function searchIcons(sections, query) {
  const queryWords = splitWords(query);

  return sections
    .flatMap(section => section.options)
    .map(option => ({
      option,
      score: queryWords.reduce((product, word) => product * getWordScore(option, word), 1),
    }))
    .filter(({ score }) => score > 0)
    .sort((first, second) => second.score - first.score)
    .map(({ option }) => option);
}
