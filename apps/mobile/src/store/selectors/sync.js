/** The number of this device's changes that the server has not confirmed. */
export const selectWaitingChangeCount = state => state.pendingOps.length;
