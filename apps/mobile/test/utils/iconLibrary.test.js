import glyphMap from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/Ionicons.json';

import { STARTER_PACKS } from '../../src/config/starterPacks';
import { CARD_EMOJI, CHILD_EMOJI, REWARD_EMOJI } from '../../src/config/suggestedEmoji';
import { BUILT_IN_SECTIONS, loadEmojiSections, searchIcons } from '../../src/utils/iconLibrary';
import { parseIconKey } from '../../src/utils/icons';

const getIcons = options => options.map(option => option.icon);

async function searchEmoji(query) {
  return getIcons(searchIcons(await loadEmojiSections(), query));
}

test.each([
  ['its label', 'alarm clock', '⏰'],
  ['words in any order, case and spacing', ' CLOCK  alarm ', '⏰'],
  ['the start of a word', 'brocc', '🥦'],
  ['a keyword', 'soccer', '⚽'],
  ['its label without accents', 'pinata', '🪅'],
  ['the emoji itself', '🦊', '🦊'],
  ['the emoji with a variation selector', '⚽\uFE0F', '⚽'],
])('finds an emoji by %s', async (_, query, expected) => {
  expect(await searchEmoji(query)).toContain(expected);
});

test('ranks a whole word above a longer word that starts with it', async () => {
  const icons = await searchEmoji('car');

  expect(icons.filter(icon => ['🚗', '🥕'].includes(icon))).toEqual(['🚗', '🥕']);
});

test('finds nothing when one word of the query matches nothing', async () => {
  expect(await searchEmoji('alarm xyzzy')).toEqual([]);
});

test('leaves out emoji that older phones cannot draw', async () => {
  expect(await searchEmoji('melting face')).toEqual([]);
});

test('suggests only emoji from the library', async () => {
  const libraryIcons = await searchEmoji('');
  const starterItems = STARTER_PACKS.flatMap(pack => [...pack.cards, ...pack.rewards]);

  const icons = getIcons([...CARD_EMOJI, ...REWARD_EMOJI, ...CHILD_EMOJI, ...starterItems]);

  expect(icons.filter(icon => !libraryIcons.includes(icon))).toEqual([]);
});

test('finds a built-in icon by a keyword', () => {
  expect(getIcons(searchIcons(BUILT_IN_SECTIONS, 'homework'))).toEqual(['icon:pencil']);
});

test('offers only built-in icons that Ionicons has', () => {
  const names = getIcons(BUILT_IN_SECTIONS.flatMap(section => section.options)).map(parseIconKey);

  expect(names.filter(name => !(name in glyphMap))).toEqual([]);
});
