import { useMutation } from '@tanstack/react-query';
import { AccessibilityInfo } from 'react-native';

import { useRequireParentMode } from '../../../hooks/useRequireParentMode';
import { useServices } from '../../../hooks/useServices';
import { useReviewedLog } from './useReviewedLog';

export const SETTLEMENT_PIN_REASON = "to settle today's points";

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
  const { summary, newEntryCount, emptyLogCode, showNewEntries } = useReviewedLog();

  const removal = useMutation({
    mutationFn: entry => entries.deleteEntry(entry.id),
    onSuccess(_, entry) {
      AccessibilityInfo.announceForAccessibility(`${entry.titleSnapshot} removed`);
    },
  });
  const request = useMutation({
    mutationFn: ({ net, entryCount }) =>
      ledger.settle({ expectedNet: net, expectedEntryCount: entryCount }),
    onSuccess,
    onError(error) {
      if (error.code === 'log_changed') showNewEntries();
    },
  });

  async function confirmSettlement() {
    if (await requireParentMode(SETTLEMENT_PIN_REASON)) {
      removal.reset();
      request.mutate(summary);
    }
  }

  async function removeEntry(entry) {
    if (!request.isPending && (await requireParentMode('to remove this entry'))) {
      request.reset();
      removal.mutate(entry);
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
