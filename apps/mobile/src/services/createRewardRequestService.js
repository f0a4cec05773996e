/**
 * Queued writes to reward requests. Approving one is a redemption; see the ledger service.
 *
 * @param {object} dependencies The `platformAdapters` and the `sync` service.
 */
export function createRewardRequestService({ platformAdapters, sync }) {
  return {
    /** Resolves with the request's id. */
    async createRequest({ childId, rewardId }) {
      const id = platformAdapters.crypto.createUuid();
      await sync.enqueueOp('request.create', { id, childId, rewardId });
      return id;
    },
    cancelRequest: id => sync.enqueueOp('request.cancel', { id }),
    declineRequest: id => sync.enqueueOp('request.decline', { id }),
  };
}
