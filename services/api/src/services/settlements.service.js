import { findSettlement, settleEntries, summarizeLog } from '../db/settlements.js';
import { ApiError } from '../errors.js';
import { recordSettlement } from './ledger.js';

/** Moves the unsettled log into the statement. */
export function createSettlementsService({ writer }) {
  function settleLog(device, { id, day, expectedNet, expectedEntryCount }) {
    return writer.writeAsDevice(device, async transaction => {
      const storedSettlement = await findSettlement(transaction, id);
      if (storedSettlement) return storedSettlement;

      const summary = await summarizeLog(transaction);
      const { net, entryCount } = summary;
      if (entryCount === 0) {
        throw new ApiError(expectedEntryCount > 0 ? 'already_settled' : 'nothing_to_settle');
      }
      if (net !== expectedNet || entryCount !== expectedEntryCount) {
        throw new ApiError('log_changed', { net, entryCount });
      }

      await settleEntries(transaction, id, summary);
      transaction.family.unsettledEntryCount = 0;
      const settlement = { id, deviceId: device.id, day, net, entryCount };
      return recordSettlement(transaction, settlement, { lastSettledAt: transaction.now });
    });
  }

  return { settleLog };
}
