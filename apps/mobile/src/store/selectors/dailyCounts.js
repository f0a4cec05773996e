import { createSelector } from 'reselect';

import {
  countDailyEntries,
  findOverLimitEntryIds,
  getDailyCountKey,
  hasReachedDailyLimit,
} from '../../utils/cardLimits';
import { isItemForChild } from '../../utils/children';
import { addDays } from '../../utils/dates';
import { selectSelectableChildren } from './children';

const selectCorrectionIds = state => state.data.correctionIds;

function getCountedEntries(table, correctionIds) {
  return Object.values(table).filter(
    entry => entry.status !== 'deleted' && !correctionIds[entry.id]
  );
}

const selectDailyCounts = createSelector(
  [state => state.data.entries, selectCorrectionIds, (state, day) => day],
  (entries, correctionIds, day) => {
    // In every time zone `day` starts after this UTC date does, so older entries need no parsing.
    const earliestTime = addDays(day, -1);
    return countDailyEntries(
      getCountedEntries(entries, correctionIds).filter(entry => entry.loggedAt >= earliestTime)
    );
  }
);

/**
 * @param {import('../createAppStore').AppState} state
 * @param {{cardId: string, childId: string, day: string}} scope `day` must be today.
 * @returns {number} The entries from every device, settled or not, apart from reversed ones.
 */
export function selectDailyCount(state, scope) {
  return selectDailyCounts(state, scope.day)[getDailyCountKey(scope)] ?? 0;
}

/** The children for whom this device can still log `card` on `day`. Not memoized. */
export function selectEligibleChildren(state, card, day) {
  return selectSelectableChildren(state).filter(child => {
    const dailyCount = selectDailyCount(state, { cardId: card.id, childId: child.id, day });
    return isItemForChild(card, child.id) && !hasReachedDailyLimit(card, dailyCount);
  });
}

/** The ids of entries beyond a daily limit. Older settled entries count once their month loads. */
export const selectOverLimitEntryIds = createSelector(
  [
    state => state.data.entries,
    state => state.loadedMonths,
    state => state.data.cards,
    selectCorrectionIds,
  ],
  (recentEntries, loadedMonths, cards, correctionIds) => {
    const monthTables = Object.values(loadedMonths).map(month => month.entries);
    const entries = Object.assign({}, ...monthTables, recentEntries);
    return findOverLimitEntryIds(getCountedEntries(entries, correctionIds), cards);
  }
);
