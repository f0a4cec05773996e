import { findCorrection } from '../db/entries.js';
import { ApiError } from '../errors.js';
import { appendSettledEntry, findStoredResult } from './ledger.js';
import { requireEntry } from './lookups.js';

/** Reverses a settled entry by appending its opposite. The original never changes. */
export function createCorrectionsService({ writer }) {
  function correctEntry(device, { id, entryId, reason, utcOffsetMinutes }) {
    const identity = { kind: 'correction', correctedEntryId: entryId };

    return writer.writeAsDevice(device, async transaction => {
      const storedResult = await findStoredResult(transaction, id, identity);
      if (storedResult) return storedResult;

      const original = await requireEntry(transaction, entryId);
      if (original.status !== 'settled') throw new ApiError('entry_not_settled');
      if (original.kind === 'correction') throw new ApiError('entry_not_correctable');
      if (await findCorrection(transaction, entryId)) throw new ApiError('already_corrected');

      return appendSettledEntry(transaction, {
        ...identity,
        id,
        childId: original.childId,
        deviceId: device.id,
        titleSnapshot: original.titleSnapshot,
        iconSnapshot: original.iconSnapshot,
        points: -original.points,
        note: reason,
        utcOffsetMinutes,
      });
    });
  }

  return { correctEntry };
}
