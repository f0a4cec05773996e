import { useEffect } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { useAppStore } from '../../../hooks/useAppStore';
import { useServices } from '../../../hooks/useServices';
import { ignoreAppError } from '../../../services/AppError';
import { selectOverLimitEntryIds } from '../../../store/selectors/dailyCounts';
import { selectUnsettledEntries } from '../../../store/selectors/entries';
import { getEntryMonth } from '../../../utils/dates';

/** An entry that missed a settlement can share its day with entries that are only in history. */
function selectRequiredMonths(state) {
  const { family, cards } = state.data;
  const entries = selectUnsettledEntries(state).filter(
    entry => cards[entry.sourceId]?.dailyLimit && entry.loggedAt < (family.lastSettledAt ?? '')
  );
  return [...new Set(entries.map(getEntryMonth))];
}

/** @returns {Set<string>} The ids of the entries beyond their card's daily limit. */
export function useOverLimitEntryIds() {
  const { history } = useServices();
  const months = useAppStore(useShallow(selectRequiredMonths));

  useEffect(() => {
    // An unreadable month only omits a flag, and sync downloads that month again.
    months.forEach(month => history.loadMonth(month).catch(ignoreAppError));
  }, [history, months]);

  return useAppStore(selectOverLimitEntryIds);
}
