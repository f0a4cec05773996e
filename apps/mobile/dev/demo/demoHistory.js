import { createHash } from 'node:crypto';

import moment from 'moment';

import { DEMO_CARDS, DEMO_CHILDREN } from './demoCatalog.js';

// The youngest child started later than her siblings.
const HISTORY_DAY_COUNTS = { Maya: 90, Leo: 90, Ava: 35 };

// A card is logged at most once in each of its hours.
const CARD_HOURS = {
  'Wake up on time': [6],
  'Brush teeth': [7, 19],
  'Get dressed by myself': [7],
  'Feed the dog': [7],
  'Homework done': [16],
  'Read for 20 minutes': [19],
  'Late to bed': [21],
};
const DEFAULT_CARD_HOURS = [17];

// A fraction in [0, 1) that depends only on `keys`, so the balances are always about the same.
function getRandomFraction(...keys) {
  return createHash('sha256').update(keys.join()).digest().readUInt32BE() / 2 ** 32;
}

function isCardAvailable({ childNames, weekdays }, childName, date) {
  return (
    (childNames?.includes(childName) ?? true) && (weekdays?.includes(date.isoWeekday()) ?? true)
  );
}

function buildChildEntries(childName, date, daysAgo) {
  const cards = DEMO_CARDS.filter(card => isCardAvailable(card, childName, date));
  return cards.flatMap(({ title, frequency }) =>
    (CARD_HOURS[title] ?? DEFAULT_CARD_HOURS)
      .filter(hour => getRandomFraction(childName, title, daysAgo, hour) < frequency)
      .map(hour => {
        const minute = Math.floor(
          60 * getRandomFraction('minute', childName, title, daysAgo, hour)
        );
        return {
          child: childName,
          card: title,
          loggedAt: date.clone().set({ hour, minute }).valueOf(),
        };
      })
  );
}

/** @returns {{date: Date, entries: object[]}[]} Each day up to yesterday, oldest first. */
export function buildDemoHistory() {
  const days = [];
  for (let daysAgo = Math.max(...Object.values(HISTORY_DAY_COUNTS)); daysAgo > 0; daysAgo -= 1) {
    const date = moment().subtract(daysAgo, 'days').startOf('day');
    const entries = DEMO_CHILDREN.filter(child => daysAgo <= HISTORY_DAY_COUNTS[child.name])
      .flatMap(child => buildChildEntries(child.name, date, daysAgo))
      .sort((first, second) => first.loggedAt - second.loggedAt);
    days.push({ date: date.toDate(), entries });
  }
  return days;
}
