import { createSelector } from 'reselect';

const selectPendingRowIds = createSelector(
  [state => state.pendingOps],
  pendingOps => new Set(pendingOps.map(op => op.payload.id))
);

/**
 * An upload waits until the server has answered every op about its entry or its media. The ops are
 * read only when there is an upload, and then once for each change of `pendingOps`.
 *
 * @param {import('../../store/createAppStore').AppState} state
 * @returns {import('./createMediaState').Upload[]}
 */
export function selectSendableUploads(state) {
  if (state.isOffline) return [];

  const hasPendingOp = rowId => selectPendingRowIds(state).has(rowId);
  return Object.values(state.uploads).filter(
    ({ id, entryId, errorCode }) => !errorCode && !hasPendingOp(entryId) && !hasPendingOp(id)
  );
}
