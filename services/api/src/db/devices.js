import { formatTimestamp } from './sql.js';

export const DEVICE_COLUMNS = `
  id, label, ${formatTimestamp('joined_at')} AS "joinedAt",
  ${formatTimestamp('last_seen_at')} AS "lastSeenAt", removed, child_id AS "childId",
  fees_need_pin AS "feesNeedPin"`;

/** Returns all that authentication and authorization need, in one round trip. */
export async function findDeviceAccess(connection, deviceId) {
  const [device] = await connection.query(
    `SELECT devices.id, family_id AS "familyId", secret_hash AS "secretHash", removed,
       last_seen_at AS "lastSeenAt", parent_mode_until AS "parentModeUntil",
       pin_locked_until AS "pinLockedUntil", pin_salt AS "pinSalt", pin_verifier AS "pinVerifier",
       used_recovery_code_hash AS "usedRecoveryCodeHash"
     FROM devices JOIN families ON families.id = devices.family_id
     WHERE devices.id = $1`,
    [deviceId]
  );
  return device;
}

/** Finds a member, active or removed. A pending device is not a member. */
export async function findDevice(transaction, id) {
  const [device] = await transaction.query(
    `SELECT ${DEVICE_COLUMNS} FROM devices
     WHERE family_id = $1 AND id = $2 AND joined_at IS NOT NULL`,
    [transaction.familyId, id]
  );
  return device;
}

/** Finds a device that has credentials and has not used them yet. */
export async function findPendingDevice(transaction, id) {
  const [device] = await transaction.query(
    `SELECT created_at AS "createdAt", recovery_code_hash AS "recoveryCodeHash" FROM devices
     WHERE family_id = $1 AND id = $2 AND joined_at IS NULL`,
    [transaction.familyId, id]
  );
  return device;
}

/** @returns {Promise<number>} */
export async function countActiveDevices(transaction) {
  const [{ count }] = await transaction.query(
    'SELECT count(*) FROM devices WHERE family_id = $1 AND joined_at IS NOT NULL AND NOT removed',
    [transaction.familyId]
  );
  return count;
}

/** The row takes no revision, and so does not sync, until `markDeviceSeen`. */
export async function insertPendingDevice(transaction, device) {
  const { id, label, secretHash, recoveryCodeHash, createdAt } = device;
  await transaction.query(
    `INSERT INTO devices (family_id, id, label, secret_hash, recovery_code_hash, created_at)
     VALUES ($1, $2, $3, $4, $5, $6)`,
    [transaction.familyId, id, label, secretHash, recoveryCodeHash, createdAt]
  );
}

/** Sets `lastSeenAt`, and makes a pending device a member. */
export async function markDeviceSeen(transaction, id, seenAt) {
  await transaction.query(
    `UPDATE devices
     SET last_seen_at = $3, joined_at = coalesce(joined_at, $3), recovery_code_hash = NULL,
       revision = $4
     WHERE family_id = $1 AND id = $2`,
    [transaction.familyId, id, seenAt, transaction.allocateRevision()]
  );
}

/** Stores the fields that a parent can change. */
export async function updateDevice(transaction, { id, label, childId, feesNeedPin, removed }) {
  await transaction.query(
    `UPDATE devices SET label = $3, child_id = $4, fees_need_pin = $5, removed = $6, revision = $7
     WHERE family_id = $1 AND id = $2`,
    [transaction.familyId, id, label, childId, feesNeedPin, removed, transaction.allocateRevision()]
  );
}

/** Voids the credentials that were issued and never used. */
export async function deletePendingDevices(transaction) {
  await transaction.query('DELETE FROM devices WHERE family_id = $1 AND joined_at IS NULL', [
    transaction.familyId,
  ]);
}
