import { useEffect, useReducer } from 'react';

import { useServices } from '../../../hooks/useServices';

/**
 * @param {string} entryId
 * @returns {boolean} True during the undo window of an entry that arrived from another device.
 */
export function useCanUndo(entryId) {
  const { arrivals } = useServices();
  const [, requestRender] = useReducer(renderCount => renderCount + 1, 0);
  const remainingMs = arrivals.getRemainingUndoMs(entryId);

  // `useClockValue` would keep an interval running for every row of the log.
  useEffect(() => {
    if (remainingMs === 0) return undefined;
    const timer = setTimeout(requestRender, remainingMs);
    return () => clearTimeout(timer);
  });

  return remainingMs > 0;
}
