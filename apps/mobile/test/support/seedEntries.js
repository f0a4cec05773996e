import { randomUUID } from 'node:crypto';

import moment from 'moment';

import { settleLog } from './createTestFamily';

/**
 * Adds unsettled entries at chosen times.
 *
 * @param {object} family From `createTestFamily`; its first device must be in parent mode.
 * @param {object[]} entries Each has `time` (ISO 8601 with the offset where it was logged), and
 *   optionally signed `points`, `title`, `child` and `card`.
 * @returns {Promise<string[]>} The entries' ids.
 */
export async function seedEntries({ device, child: firstChild }, entries) {
  const payloads = entries.map(({ time, points = 10, title = 'Tidy room', child, card }) => ({
    id: randomUUID(),
    childId: (child ?? firstChild).id,
    sourceId: card?.id ?? null,
    kind: points < 0 ? 'fee' : 'deposit',
    titleSnapshot: card?.title ?? title,
    iconSnapshot: '⭐',
    points,
    loggedAt: moment(time).toISOString(),
    utcOffsetMinutes: moment.parseZone(time).utcOffset(),
  }));
  await Promise.all(payloads.map(payload => device.services.sync.enqueueOp('entry.add', payload)));
  await device.syncNow();
  return payloads.map(payload => payload.id);
}

/** Like `seedEntries`, followed by one settlement. */
export async function seedSettlement(family, entries) {
  const entryIds = await seedEntries(family, entries);
  await settleLog(family.device);
  return entryIds;
}
