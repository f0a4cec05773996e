import { randomUUID } from 'node:crypto';
import { getSuccessBody } from './client.js';
import { PIN } from './families.js';
import { addEntry } from './ops.js';

/** Builds the request of a parent who saw `entries` in the log. */
export function buildSettlement(entries, fields) {
  return {
    id: randomUUID(),
    day: '2026-12-01',
    expectedNet: entries.reduce((net, entry) => net + entry.points, 0),
    expectedEntryCount: entries.length,
    ...fields,
  };
}

export function buildRedemption(device, reward, fields) {
  return {
    id: randomUUID(),
    childId: device.childId,
    rewardId: reward.id,
    expectedCost: reward.cost,
    utcOffsetMinutes: 0,
    pinHash: PIN.pinHash,
    ...fields,
  };
}

export function buildCorrection(entry, fields) {
  return {
    id: randomUUID(),
    entryId: entry.id,
    reason: 'Tapped by mistake',
    utcOffsetMinutes: 0,
    ...fields,
  };
}

export function settleEntries(parent, entries, fields) {
  return parent.post('/settlements', buildSettlement(entries, fields));
}

export function redeemReward(device, reward, fields) {
  return device.post('/redemptions', buildRedemption(device, reward, fields));
}

export function correctEntry(parent, entry, fields) {
  return parent.post('/corrections', buildCorrection(entry, fields));
}

/** Adds one-off points to an empty log, and settles them. */
export async function addSettledEntry(parent, fields) {
  const entry = await addEntry(parent, fields);
  await getSuccessBody(settleEntries(parent, [entry]));
  return entry;
}

/** Inserts `count` unsettled entries of 1 point with SQL, for volumes too large to tap. */
export async function insertUnsettledEntries(device, count) {
  await device.api.database.query(
    `WITH family AS (
       UPDATE families SET unsettled_entry_count = unsettled_entry_count + $4::integer,
         last_revision = last_revision + $4
       WHERE id = $1 RETURNING last_revision
     )
     INSERT INTO entries (family_id, id, child_id, device_id, kind, title_snapshot, icon_snapshot,
       points, logged_at, utc_offset_minutes, received_at, device_created_at, status, revision)
     SELECT $1, gen_random_uuid(), $2, $3, 'deposit', 'Be kind', '💛', 1, $5, 0, $5, $5, 'today',
       revision
     FROM family, generate_series(last_revision - $4 + 1, last_revision) AS revision`,
    [device.familyId, device.childId, device.deviceId, count, device.api.clock.now()]
  );
}
