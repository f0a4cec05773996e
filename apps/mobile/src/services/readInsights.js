import { selectChildCards } from '../store/selectors/catalog';
import { selectSelectedChild } from '../store/selectors/children';
import { selectUnsettledEntries } from '../store/selectors/entries';
import { getMonthOfDay } from '../utils/dates';
import { getHabitEntries, getMostFrequent, getWeeklyTotals } from '../utils/insights';
import { addMonths, getLastDayOfMonth, listMonths } from '../utils/months';
import { findStreaks } from '../utils/streaks';

/**
 * Computes the selected child's insights from the device's own history files.
 *
 * @param {object} services The `store` and `history`.
 * @param {{month: string, today: string, firstWeekdayIndex: number}} options
 * @returns {Promise<{weeks: object[], deposits: object[], fees: object[], streaks: object[]}>}
 */
export async function readInsights({ store, history }, { month, today, firstWeekdayIndex }) {
  const state = store.getState();
  const filter = {
    childId: selectSelectedChild(state).id,
    correctionIds: state.data.correctionIds,
  };
  const lastDay = month === getMonthOfDay(today) ? today : getLastDayOfMonth(month);
  const entriesByMonth = {};

  async function readSettledEntries(entryMonth) {
    if (!entriesByMonth[entryMonth]) {
      const { entries } = await history.readMonth(entryMonth);
      entriesByMonth[entryMonth] = getHabitEntries(Object.values(entries), filter);
    }
    return entriesByMonth[entryMonth];
  }

  // The chart's first week can start two months back, and its last can end in the next month.
  const months = listMonths(addMonths(month, -2), addMonths(month, 1));
  const entries = (await Promise.all(months.map(readSettledEntries))).flat();

  // Streaks also count unsettled entries: a parent who settles late must not end one.
  const unsettledEntries = getHabitEntries(selectUnsettledEntries(state), filter);
  const streaks = await findStreaks({
    cards: selectChildCards(state).filter(card => card.kind === 'deposit'),
    lastDay,
    today,
    readEntries: async entryMonth => unsettledEntries.concat(await readSettledEntries(entryMonth)),
  });

  return {
    weeks: getWeeklyTotals(entries, { lastDay, firstWeekdayIndex }),
    deposits: getMostFrequent(entries, { kind: 'deposit', lastDay }),
    fees: getMostFrequent(entries, { kind: 'fee', lastDay }),
    streaks,
  };
}
