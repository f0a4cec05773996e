import { useCallback, useState } from 'react';

import { useRequireParentMode } from '../../../hooks/useRequireParentMode';
import { useServices } from '../../../hooks/useServices';
import { useToast } from '../../../hooks/useToast';
import { selectUnsettledEntries } from '../../../store/selectors/entries';
import { getErrorMessage } from '../../../utils/errorMessages';
import { createIconKey } from '../../../utils/icons';
import { SETTLEMENT_PIN_REASON } from './useSettlement';

const EMPTY_LOG_TOAST = {
  icon: createIconKey('checkmark-done'),
  message: getErrorMessage({ code: 'nothing_to_settle' }),
};

/**
 * @returns {{isOpen: boolean, openSettlement: () => void, closeSettlement: () => void}}
 *   `openSettlement` is stable, and asks for the PIN unless the log is empty.
 */
export function useSettlementLauncher() {
  const { store } = useServices();
  const { showToast, hideToast } = useToast();
  const requireParentMode = useRequireParentMode();
  const [isOpen, setIsOpen] = useState(false);

  const openSettlement = useCallback(() => {
    if (selectUnsettledEntries(store.getState()).length === 0) {
      showToast(EMPTY_LOG_TOAST);
      return;
    }
    // Undo must not stay on offer for an entry that is about to be settled.
    hideToast();
    requireParentMode(SETTLEMENT_PIN_REASON).then(setIsOpen);
  }, [hideToast, requireParentMode, showToast, store]);

  return { isOpen, openSettlement, closeSettlement: () => setIsOpen(false) };
}
