import { useMemo, useState } from 'react';

import { useAppStore } from '../../../hooks/useAppStore';
import { useServices } from '../../../hooks/useServices';
import { selectAllChildren } from '../../../store/selectors/children';
import { selectUnsettledEntries } from '../../../store/selectors/entries';
import { selectFamily } from '../../../store/selectors/family';
import { summarizeSettlement } from '../../../utils/settlementReview';

const getEntryIds = entries => new Set(entries.map(entry => entry.id));

/**
 * An entry that arrives during the review is withheld until the parent asks to see it. Otherwise a
 * tap on another device, just before Settle is pressed, would be approved unseen.
 *
 * @returns {{summary: object, newEntryCount: number, emptyLogCode: string,
 *   showNewEntries: () => void}} `emptyLogCode` is the error code to show if every reviewed entry
 *   leaves the log.
 */
export function useReviewedLog() {
  const { store } = useServices();
  const entries = useAppStore(selectUnsettledEntries);
  const children = useAppStore(selectAllChildren);
  const lastSettledAt = useAppStore(state => selectFamily(state)?.lastSettledAt);
  const [initialLastSettledAt] = useState(lastSettledAt);
  const [reviewedIds, setReviewedIds] = useState(() => getEntryIds(entries));

  const summary = useMemo(() => {
    const reviewedEntries = entries.filter(entry => reviewedIds.has(entry.id));
    return summarizeSettlement(reviewedEntries, children);
  }, [children, entries, reviewedIds]);

  return {
    summary,
    newEntryCount: entries.length - summary.entryCount,
    emptyLogCode: lastSettledAt === initialLastSettledAt ? 'nothing_to_settle' : 'already_settled',
    showNewEntries: () => setReviewedIds(getEntryIds(selectUnsettledEntries(store.getState()))),
  };
}
