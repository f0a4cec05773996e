import { isCardScheduled } from './cardLimits';
import { addDays, getMonthOfDay } from './dates';

const MIN_STREAK_DAYS = 2;

/**
 * Counts each card's consecutive scheduled days, back from `lastDay`. A day outside the card's
 * weekdays neither counts nor ends a streak, and `today` cannot end one, since it is not over.
 *
 * @param {object} options
 * @param {{id: string, weekdays: number[]}[]} options.cards
 * @param {string} options.lastDay
 * @param {string} options.today
 * @param {(month: string) => Promise<import('./insights').HabitEntry[]>} options.readEntries
 *   Called once for each month that the longest streak reaches.
 * @returns {Promise<{card: object, dayCount: number}[]>} Longest first.
 */
export async function findStreaks({ cards, lastDay, today, readEntries }) {
  const streaks = cards.map(card => ({ card, dayCount: 0 }));
  const openStreaks = new Set(streaks);
  let day = lastDay;

  while (openStreaks.size > 0) {
    const month = getMonthOfDay(day);
    const entries = await readEntries(month);
    const loggedKeys = new Set(entries.map(entry => `${entry.day}/${entry.sourceId}`));

    for (; getMonthOfDay(day) === month; day = addDays(day, -1)) {
      const dueStreaks = [...openStreaks].filter(({ card }) => isCardScheduled(card, day));
      for (const streak of dueStreaks) {
        if (loggedKeys.has(`${day}/${streak.card.id}`)) {
          streak.dayCount += 1;
        } else if (day !== today) {
          openStreaks.delete(streak);
        }
      }
    }
  }

  return streaks
    .filter(streak => streak.dayCount >= MIN_STREAK_DAYS)
    .sort((first, second) => second.dayCount - first.dayCount);
}
