import { useCallback } from 'react';

import { REPEAT_TAP_WINDOW_MS } from '../../../config/gestures';
import { useCooldown } from '../../../hooks/useCooldown';
import { useServices } from '../../../hooks/useServices';
import { useToast } from '../../../hooks/useToast';

/** @returns {(entryId: string) => void} A stable function, which every row of the log shares. */
export function useUndoEntry() {
  const { entries } = useServices();
  const { showErrorToast } = useToast();
  // Undoing moves the next row's Undo button under the finger.
  const repeatTapWindow = useCooldown(REPEAT_TAP_WINDOW_MS);

  return useCallback(
    entryId => {
      if (repeatTapWindow.isActive()) return;
      repeatTapWindow.start();
      entries.undoEntry(entryId).catch(showErrorToast);
    },
    [entries, repeatTapWindow, showErrorToast]
  );
}
