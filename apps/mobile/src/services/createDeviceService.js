/**
 * Manages the family's devices. Removing one needs a connection; the other writes are queued.
 *
 * @param {object} dependencies The `api`, and the `sync` and `parentMode` services.
 */
export function createDeviceService({ api, sync, parentMode }) {
  return {
    renameDevice: (id, label) => sync.enqueueOp('device.rename', { id, label }),
    configureDevice: (id, { childId, feesNeedPin }) =>
      sync.enqueueOp('device.configure', { id, childId, feesNeedPin }),

    async removeDevice(id) {
      await parentMode.runAsParent(() => api.removeDevice(id));
      await sync.refreshIfPossible();
    },
  };
}
