import { createSelector } from 'reselect';

import { getTotals, summarizeDays } from '../../utils/statement';
import { selectSelectedChildId } from './children';
import { selectUnsettledEntries } from './entries';

const filterByChild = (entries, childId) => entries.filter(entry => entry.childId === childId);

/** Whether any child has a settled entry. */
export const selectHasHistory = state => state.historyMonths.length > 0;

/** The selected child's `totals` and `days` in `month`; empty until that month is loaded. */
export const selectMonthStatement = createSelector(
  [(state, month) => state.loadedMonths[month]?.entries, selectSelectedChildId],
  (entriesById = {}, childId) => {
    const entries = filterByChild(Object.values(entriesById), childId);
    return { totals: getTotals(entries), days: summarizeDays(entries) };
  }
);

/** The selected child's days that wait for settlement. */
export const selectUnsettledDays = createSelector(
  [selectUnsettledEntries, selectSelectedChildId],
  (entries, childId) => summarizeDays(filterByChild(entries, childId))
);

/** The sum of the unsettled fees of `childId`: 0 or negative. */
export const selectUnsettledFees = createSelector(
  [selectUnsettledEntries, (state, childId) => childId],
  (entries, childId) => getTotals(filterByChild(entries, childId)).fee
);
