import { formatTimestamp } from './sql.js';

export const SETTLEMENT_COLUMNS = `
  id, sequence, ${formatTimestamp('settled_at')} AS "settledAt", day, net,
  entry_count AS "entryCount", balance_after AS "balanceAfter", device_id AS "deviceId"`;

/** Finds a settlement by id. */
export async function findSettlement(transaction, id) {
  const [settlement] = await transaction.query(
    `SELECT ${SETTLEMENT_COLUMNS} FROM settlements WHERE family_id = $1 AND id = $2`,
    [transaction.familyId, id]
  );
  return settlement;
}

/** Inserts a settlement with the family's next `sequence`, and returns its row. */
export async function insertSettlement(transaction, settlement) {
  const [row] = await transaction.query(
    `INSERT INTO settlements (family_id, id, device_id, settled_at, day, net, entry_count,
       balance_after, revision, sequence)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9,
       (SELECT coalesce(max(sequence), 0) + 1 FROM settlements WHERE family_id = $1))
     RETURNING ${SETTLEMENT_COLUMNS}`,
    [
      transaction.familyId,
      settlement.id,
      settlement.deviceId,
      settlement.settledAt,
      settlement.day,
      settlement.net,
      settlement.entryCount,
      settlement.balanceAfter,
      transaction.allocateRevision(),
    ]
  );
  return row;
}

/** Returns the net, the count and the range of revisions of the unsettled entries. */
export async function summarizeLog(transaction) {
  const [summary] = await transaction.query(
    `SELECT coalesce(sum(points), 0) AS net, count(*) AS "entryCount",
       min(revision) AS "minRevision", max(revision) AS "maxRevision"
     FROM entries WHERE family_id = $1 AND status = 'today'`,
    [transaction.familyId]
  );
  return summary;
}

/**
 * Settles the entries of `summarizeLog`. Their revisions move by one offset into a new range,
 * which keeps them distinct and in order without a join.
 */
export async function settleEntries(transaction, settlementId, { minRevision, maxRevision }) {
  const revisionOffset = transaction.allocateRevision(maxRevision - minRevision + 1) - minRevision;
  await transaction.query(
    `UPDATE entries SET status = 'settled', settlement_id = $2, revision = revision + $3
     WHERE family_id = $1 AND status = 'today'`,
    [transaction.familyId, settlementId, revisionOffset]
  );
}

/** @returns {Promise<number>} The child's balance, from the entries and not from the cache. */
export async function sumSettledPoints(transaction, childId) {
  const [{ balance }] = await transaction.query(
    `SELECT coalesce(sum(points), 0) AS balance
     FROM entries WHERE family_id = $1 AND child_id = $2 AND status = 'settled'`,
    [transaction.familyId, childId]
  );
  return balance;
}
