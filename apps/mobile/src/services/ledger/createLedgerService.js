import { getLocalDay, getUtcOffsetMinutes } from '../../utils/dates';
import { createIdempotentSender } from './createIdempotentSender';

// A parent who read "Needs connection" and tries again on reconnecting means the same redemption,
// even when a pull has delivered the first attempt a moment earlier.
const REDEMPTION_RETRY_WINDOW_MS = 2 * 60_000;

/**
 * The writes that change a balance. They need a connection, and resolve after the store shows the
 * outcome, unless the connection drops right after the reply.
 *
 * @param {object} dependencies Those of `createIdempotentSender`, the `api` and `parentMode`.
 */
export function createLedgerService(dependencies) {
  const { api, clock, parentMode } = dependencies;
  const sendOnce = createIdempotentSender(dependencies);

  return {
    /** Resolves with `{settlement}`. The arguments describe the log that the parent confirmed. */
    settle({ expectedNet, expectedEntryCount }) {
      const body = { day: getLocalDay(clock.now()), expectedNet, expectedEntryCount };
      return sendOnce({
        key: `settlement:${expectedNet}:${expectedEntryCount}`,
        sendRequest: id => parentMode.runAsParent(() => api.createSettlement({ id, ...body })),
      });
    },

    /** Resolves with `{entry, settlement}`. `pin` neither starts parent mode nor is cached. */
    redeem({ childId, reward, pin, requestId }) {
      const body = {
        childId,
        rewardId: reward.id,
        expectedCost: reward.cost,
        utcOffsetMinutes: getUtcOffsetMinutes(clock.now()),
        requestId: requestId ?? undefined,
      };
      return sendOnce({
        key: `redemption:${childId}:${reward.id}`,
        retryWindowMs: REDEMPTION_RETRY_WINDOW_MS,
        sendRequest: id =>
          parentMode.runWithPin(pin, ({ pinHash }) =>
            api.createRedemption({ id, pinHash, ...body })
          ),
      });
    },

    /** Reverses a settled entry. Resolves with the correction's `{entry, settlement}`. */
    correctEntry({ entryId, reason }) {
      const body = { entryId, reason, utcOffsetMinutes: getUtcOffsetMinutes(clock.now()) };
      return sendOnce({
        key: `correction:${entryId}`,
        sendRequest: id => parentMode.runAsParent(() => api.createCorrection({ id, ...body })),
      });
    },
  };
}
