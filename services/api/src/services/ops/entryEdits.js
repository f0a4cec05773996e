import { findEntry, getDeviceCreatedAt, updateUnsettledEntry } from '../../db/entries.js';
import { deleteMedia } from '../../db/media.js';
import { ApiError } from '../../errors.js';
import { requireChild } from '../lookups.js';

const UNDO_WINDOW_MS = 5000;

function assertUnsettled(entry) {
  if (entry?.status === 'settled') throw new ApiError('entry_settled');
  if (entry?.status !== 'today') throw new ApiError('entry_not_found');
}

/** Both ends of the interval come from one clock: the sender's for its own entry, else ours. */
async function getEntryAgeMs(transaction, entry, op, sender) {
  if (entry.deviceId !== sender.deviceId) return transaction.now - new Date(entry.receivedAt);
  return new Date(op.createdAt) - (await getDeviceCreatedAt(transaction, entry.id));
}

async function markEntryDeleted(transaction, entry) {
  await updateUnsettledEntry(transaction, { ...entry, status: 'deleted' });
  transaction.family.unsettledEntryCount -= 1;
  if (entry.mediaId) {
    await deleteMedia(transaction, entry.mediaId);
    await transaction.deleteFilesAfterCommit(entry.mediaId);
  }
}

/** Handles `entry.undo`. */
export async function undoEntry(transaction, op, sender) {
  const entry = await findEntry(transaction, op.payload.id);
  if (entry?.status === 'deleted') return;
  assertUnsettled(entry);
  const ageMs = await getEntryAgeMs(transaction, entry, op, sender);
  // The age is negative when the device's clock was set back.
  if (Math.abs(ageMs) > UNDO_WINDOW_MS) throw new ApiError('undo_expired');
  await markEntryDeleted(transaction, entry);
}

/** Handles `entry.delete`. */
export async function deleteEntry(transaction, { payload }) {
  const entry = await findEntry(transaction, payload.id);
  if (entry?.status === 'deleted') return;
  assertUnsettled(entry);
  await markEntryDeleted(transaction, entry);
}

/** Handles `entry.annotate`. */
export async function annotateEntry(transaction, { payload }) {
  const entry = await findEntry(transaction, payload.id);
  assertUnsettled(entry);
  await updateUnsettledEntry(transaction, { ...entry, note: payload.note || null });
}

/** Handles `entry.move`. */
export async function moveEntry(transaction, { payload }) {
  const entry = await findEntry(transaction, payload.id);
  assertUnsettled(entry);
  await requireChild(transaction, payload.childId);
  await updateUnsettledEntry(transaction, { ...entry, childId: payload.childId });
}
