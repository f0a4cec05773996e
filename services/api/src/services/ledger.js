import { randomUUID } from 'node:crypto';
import { listChildren, upsertChild } from '../db/children.js';
import { findEntry, insertEntry } from '../db/entries.js';
import { updateFamilyBalance } from '../db/families.js';
import { findSettlement, insertSettlement, sumSettledPoints } from '../db/settlements.js';
import { ApiError } from '../errors.js';
import { getLocalDay } from './time.js';

/** Rewrites each child's cached balance from the settled entries, and returns their sum. */
async function recomputeBalances(transaction) {
  let familyBalance = 0;
  for (const child of await listChildren(transaction)) {
    const balance = await sumSettledPoints(transaction, child.id);
    if (balance !== child.balance) await upsertChild(transaction, { ...child, balance });
    familyBalance += balance;
  }
  return familyBalance;
}

/**
 * Writes the settlement of entries that already refer to it, and the resulting balances.
 *
 * @param {{id: string, deviceId: string, day: string, net: number, entryCount: number}} settlement
 * @param {{lastSettledAt?: Date}} familyChanges
 */
export async function recordSettlement(transaction, settlement, { lastSettledAt = null } = {}) {
  const balanceAfter = await recomputeBalances(transaction);
  await updateFamilyBalance(transaction, { balance: balanceAfter, lastSettledAt });
  return insertSettlement(transaction, { ...settlement, settledAt: transaction.now, balanceAfter });
}

/** Appends an entry that is settled at once, in a settlement of its own. */
export async function appendSettledEntry(transaction, entry) {
  const { now } = transaction;
  const settlementId = randomUUID();
  await insertEntry(transaction, {
    ...entry,
    loggedAt: now,
    receivedAt: now,
    status: 'settled',
    settlementId,
  });
  const settlement = await recordSettlement(transaction, {
    id: settlementId,
    deviceId: entry.deviceId,
    day: getLocalDay(now, entry.utcOffsetMinutes),
    net: entry.points,
    entryCount: 1,
  });
  return { entry: await findEntry(transaction, entry.id), settlement };
}

/**
 * Finds what an earlier `appendSettledEntry` returned for `id`.
 *
 * @param {object} expectedFields Entry fields that a repeat of the same request has.
 * @throws {ApiError} `duplicate_id` when `id` belongs to a different entry.
 */
export async function findStoredResult(transaction, id, expectedFields) {
  const entry = await findEntry(transaction, id);
  if (!entry) return null;
  const isRepeat = Object.entries(expectedFields).every(([key, value]) => entry[key] === value);
  if (!isRepeat) throw new ApiError('duplicate_id');
  return { entry, settlement: await findSettlement(transaction, entry.settlementId) };
}
