import { useMutation } from '@tanstack/react-query';
import { useMemo, useState } from 'react';

import { useAppStore } from '../../../hooks/useAppStore';
import { useRequireParentMode } from '../../../hooks/useRequireParentMode';
import { useServices } from '../../../hooks/useServices';
import { selectAllChildren } from '../../../store/selectors/children';
import { selectUnsettledEntries } from '../../../store/selectors/entries';
import { selectFamily } from '../../../store/selectors/family';
import { summarizeSettlement } from '../../../utils/settlementReview';

export const SETTLEMENT_PIN_REASON = "to settle today's points";

const getEntryIds = entries => new Set(entries.map(entry => entry.id));

/**
 * An entry that arrives during the review is withheld until the parent asks to see it. Otherwise a
 * tap on another device, just before Settle is pressed, would be approved unseen.
 */
function useReviewedLog() {
  const entries = useAppStore(selectUnsettledEntries);
  const children = useAppStore(selectAllChildren);
  const [reviewedIds, setReviewedIds] = useState(() => getEntryIds(entries));
  const { store } = useServices();

  const summary = useMemo(() => {
    const reviewedEntries = entries.filter(entry => reviewedIds.has(entry.id));
    return summarizeSettlement(reviewedEntries, children);
  }, [children, entries, reviewedIds]);

  return {
    summary,
    newEntryCount: entries.length - summary.entryCount,
    showNewEntries: () => setReviewedIds(getEntryIds(selectUnsettledEntries(store.getState()))),
  };
}

/** The reason to show if the reviewed entries all leave the log. */
function useEmptyLogCode() {
  const lastSettledAt = useAppStore(state => selectFamily(state)?.lastSettledAt);
  const [initialLastSettledAt] = useState(lastSettledAt);
  return lastSettledAt === initialLastSettledAt ? 'nothing_to_settle' : 'already_settled';
}

function getStep(request, summary) {
  if (request.isSuccess) return 'success';
  return request.isPending || summary.entryCount > 0 ? 'review' : 'empty';
}

/**
 * The state of one settlement, from the review to its outcome.
 *
 * @param {{onSuccess: () => void}} options
 */
export function useSettlement({ onSuccess }) {
  const { ledger, entries } = useServices();
  const requireParentMode = useRequireParentMode();
  const { summary, newEntryCount, showNewEntries } = useReviewedLog();
  const emptyLogCode = useEmptyLogCode();

  const removal = useMutation({ mutationFn: entryId => entries.deleteEntry(entryId) });
  const request = useMutation({
    mutationFn: ({ net, entryCount }) =>
      ledger.settle({ expectedNet: net, expectedEntryCount: entryCount }),
    onSuccess,
    onError: error => error.code === 'log_changed' && showNewEntries(),
  });

  async function confirmSettlement() {
    if (await requireParentMode(SETTLEMENT_PIN_REASON)) {
      removal.reset();
      request.mutate(summary);
    }
  }

  async function removeEntry(entryId) {
    if (!request.isPending && (await requireParentMode('to remove this entry'))) {
      request.reset();
      removal.mutate(entryId);
    }
  }

  // The store empties the log before the request resolves, so the confirmed summary is kept.
  const isConfirmed = request.isPending || request.isSuccess;
  return {
    step: getStep(request, summary),
    summary: isConfirmed ? request.variables : summary,
    newEntryCount: isConfirmed ? 0 : newEntryCount,
    isPending: request.isPending,
    emptyLogCode,
    error: request.error ?? removal.error,
    confirmSettlement,
    removeEntry,
    showNewEntries,
  };
}
