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
      transaction.takeRevision(),
    ]
  );
  return row;
}

/** @returns {Promise<{net: number, entryCount: number}>} */
export async function sumUnsettledEntries(transaction) {
  const [totals] = await transaction.query(
    `SELECT coalesce(sum(points), 0) AS net, count(*) AS "entryCount"
     FROM entries WHERE family_id = $1 AND status = 'today'`,
    [transaction.familyId]
  );
  return totals;
}

/** Settles every unsettled entry. There must be exactly `entryCount` of them. */
export async function settleEntries(transaction, { settlementId, entryCount }) {
  await transaction.query(
    `UPDATE entries SET status = 'settled', settlement_id = $2, revision = $3 + unsettled.number - 1
     FROM (
       SELECT id, row_number() OVER (ORDER BY revision) AS number
       FROM entries WHERE family_id = $1 AND status = 'today'
     ) AS unsettled
     WHERE family_id = $1 AND entries.id = unsettled.id`,
    [transaction.familyId, settlementId, transaction.takeRevision(entryCount)]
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
