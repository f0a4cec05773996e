import { findCard, upsertCard } from '../../db/cards.js';
import { getEntryPreconditions, insertEntry } from '../../db/entries.js';
import { ApiError, LimitError } from '../../errors.js';
import { LIMITS } from '../../limits.js';
import { clampToNow } from '../time.js';

function buildEntry(payload, deviceId, now) {
  return {
    id: payload.id,
    childId: payload.childId,
    sourceId: payload.sourceId,
    kind: payload.kind,
    titleSnapshot: payload.titleSnapshot,
    iconSnapshot: payload.iconSnapshot,
    points: payload.points,
    loggedAt: clampToNow(payload.loggedAt, now),
    utcOffsetMinutes: payload.utcOffsetMinutes,
    receivedAt: now,
    deviceId,
    status: 'today',
  };
}

function assertPreconditions(entry, preconditions, sender) {
  if (entry.kind === 'fee' && preconditions.feesNeedPin && sender.parentDenialCode) {
    throw new ApiError(sender.parentDenialCode);
  }
  if (preconditions.isDuplicate) throw new ApiError('duplicate_id');
  if (!preconditions.childExists) throw new ApiError('child_not_found');
  const expectedSign = entry.kind === 'deposit' ? 1 : -1;
  if (Math.sign(entry.points) !== expectedSign) throw new ApiError('points_mismatch');

  if (entry.sourceId === null) return;
  if (preconditions.savedPoints === null) throw new ApiError('card_not_found');
  // An offline device logs the value that it last saw, which need not be the current one.
  if (!preconditions.savedPoints.includes(entry.points)) throw new ApiError('points_mismatch');
}

/** A card that was deleted while its first tap was offline comes back archived. */
async function markCardUsed(transaction, cardId) {
  const card = await findCard(transaction, cardId);
  const archived = card.archived || card.deleted;
  await upsertCard(transaction, { ...card, isUsed: true, deleted: false, archived });
}

async function createEntry(transaction, entry, sender) {
  const preconditions = await getEntryPreconditions(transaction, entry);
  assertPreconditions(entry, preconditions, sender);
  if (transaction.family.unsettledEntryCount >= LIMITS.unsettledEntries) {
    throw new LimitError('unsettledEntries');
  }

  if (entry.sourceId && !preconditions.isCardUsed) await markCardUsed(transaction, entry.sourceId);
  await insertEntry(transaction, entry);
  transaction.family.unsettledEntryCount += 1;
}

/** Handles `entry.log`. */
export function logEntry(transaction, { payload }, sender) {
  const entry = {
    ...buildEntry(payload, sender.deviceId, transaction.now),
    mediaId: payload.mediaId,
    deviceCreatedAt: payload.loggedAt,
  };
  return createEntry(transaction, entry, sender);
}

/** Handles `entry.add`, whose `loggedAt` can be days before its creation. */
export function addEntry(transaction, { payload, createdAt }, sender) {
  const entry = {
    ...buildEntry(payload, sender.deviceId, transaction.now),
    note: payload.note || null,
    deviceCreatedAt: createdAt,
  };
  return createEntry(transaction, entry, sender);
}
