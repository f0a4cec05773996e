// Writes the icon picker's emoji library, to keep the unused fields of emojibase-data out of the
// bundle. Each emoji is a tuple of its characters, label and search keywords.
import { writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';

const require = createRequire(import.meta.url);
const allEmoji = require('emojibase-data/en-gb/data.json');
const { groups } = require('emojibase-data/en-gb/messages.json');

const OUTPUT_URL = new URL('../apps/mobile/src/config/emojiLibrary.json', import.meta.url);
// Every device of a family must draw the icon. Emoji 13 needs Android 11 or iOS 14.2.
const MAX_EMOJI_VERSION = 13;
// Skin tone and hair modifiers, which are not pictures on their own.
const MODIFIER_GROUP_KEY = 'component';
const EXCLUDED_LABELS = ['middle finger'];

function capitalizeText(text) {
  return text[0].toUpperCase() + text.slice(1);
}

function createTuple({ emoji, label, tags }) {
  const labelWords = label.toLowerCase().split(' ');
  return [emoji, label, tags.filter(tag => !labelWords.includes(tag)).join(' ')];
}

const supportedEmoji = allEmoji
  .filter(({ group, version }) => group !== undefined && version <= MAX_EMOJI_VERSION)
  .filter(({ label }) => !EXCLUDED_LABELS.includes(label))
  .sort((first, second) => first.order - second.order);

const sections = groups
  .filter(({ key }) => key !== MODIFIER_GROUP_KEY)
  .map(({ message, order }) => ({
    title: capitalizeText(message),
    emoji: supportedEmoji.filter(({ group }) => group === order).map(createTuple),
  }));

writeFileSync(OUTPUT_URL, `${JSON.stringify(sections)}\n`);
