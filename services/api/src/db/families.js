import { formatTimestamp } from './sql.js';

export const FAMILY_COLUMNS = `
  id, name, pin_salt AS "pinSalt", ${formatTimestamp('created_at')} AS "createdAt", balance,
  ${formatTimestamp('last_settled_at')} AS "lastSettledAt",
  recovery_code_hash IS NOT NULL AS "hasRecoveryCode"`;

const LOCKED_FAMILY_COLUMNS = `
  families.id, name, pin_verifier AS "pinVerifier", last_revision AS "lastRevision",
  unsettled_entry_count AS "unsettledEntryCount",
  families.recovery_code_hash AS "recoveryCodeHash"`;

/** @returns The same columns as `lockFamily`. */
export async function insertFamily(connection, { id, name, pinSalt, pinVerifier, createdAt }) {
  const [family] = await connection.query(
    `INSERT INTO families (id, name, pin_salt, pin_verifier, created_at)
     VALUES ($1, $2, $3, $4, $5) RETURNING ${LOCKED_FAMILY_COLUMNS}`,
    [id, name, pinSalt, pinVerifier, createdAt]
  );
  return family;
}

/** Waits for the family's other write transactions, then returns its current row. */
export async function lockFamily(connection, familyId) {
  const [family] = await connection.query(
    `SELECT ${LOCKED_FAMILY_COLUMNS} FROM families WHERE id = $1 FOR NO KEY UPDATE`,
    [familyId]
  );
  return family;
}

/**
 * `lockFamily`, plus `isDeviceRemoved`. The device row is locked too, because only locked rows
 * are read again after the wait.
 */
export async function lockFamilyOfDevice(connection, device) {
  const [family] = await connection.query(
    `SELECT ${LOCKED_FAMILY_COLUMNS}, removed AS "isDeviceRemoved"
     FROM families JOIN devices ON devices.family_id = families.id
     WHERE families.id = $1 AND devices.id = $2
     FOR NO KEY UPDATE OF families, devices`,
    [device.familyId, device.id]
  );
  return family;
}

/** Stores the counters that a transaction advanced in memory. */
export async function saveFamilyCounters(connection, family) {
  await connection.query(
    'UPDATE families SET last_revision = $2, unsettled_entry_count = $3 WHERE id = $1',
    [family.id, family.lastRevision, family.unsettledEntryCount]
  );
}

/** A null `lastSettledAt` keeps the stored one. */
export async function updateFamilyBalance(transaction, { balance, lastSettledAt }) {
  await transaction.query(
    `UPDATE families
     SET balance = $2, last_settled_at = coalesce($3, last_settled_at), revision = $4
     WHERE id = $1`,
    [transaction.familyId, balance, lastSettledAt, transaction.allocateRevision()]
  );
}

/** `usedRecoveryCodeHash` is set only when a recovery code authorized the new PIN. */
export async function updateFamilyPin(transaction, { pinSalt, pinVerifier, usedRecoveryCodeHash }) {
  await transaction.query(
    `UPDATE families
     SET pin_salt = $2, pin_verifier = $3, used_recovery_code_hash = $4, revision = $5
     WHERE id = $1`,
    [
      transaction.familyId,
      pinSalt,
      pinVerifier,
      usedRecoveryCodeHash,
      transaction.allocateRevision(),
    ]
  );
}

/** @param {string | null} recoveryCodeHash */
export async function updateRecoveryCodeHash(transaction, recoveryCodeHash) {
  await transaction.query(
    'UPDATE families SET recovery_code_hash = $2, revision = $3 WHERE id = $1',
    [transaction.familyId, recoveryCodeHash, transaction.allocateRevision()]
  );
}

/** @returns {Promise<string | undefined>} */
export async function findFamilyIdByRecoveryCode(connection, recoveryCodeHash) {
  const [family] = await connection.query('SELECT id FROM families WHERE recovery_code_hash = $1', [
    recoveryCodeHash,
  ]);
  return family?.id;
}

/** Cascades to every row of the family. */
export async function deleteFamilyRows(transaction) {
  await transaction.query('DELETE FROM families WHERE id = $1', [transaction.familyId]);
}

/**
 * Invalidates every cursor of every family.
 *
 * @returns {Promise<number>} The number of families.
 */
export async function rotateEpochs(connection) {
  const [{ count }] = await connection.query(
    `WITH rotated AS (UPDATE families SET epoch = gen_random_uuid() RETURNING id)
     SELECT count(*) FROM rotated`
  );
  return count;
}
