import { formatTimestamp } from './sql.js';

export const REWARD_COLUMNS = `
  id, title, cost, icon, sort_order AS "sortOrder", archived, deleted, is_used AS "isUsed",
  ${formatTimestamp('updated_at')} AS "updatedAt", child_ids AS "childIds"`;

/** Finds a reward, or its tombstone. */
export async function findReward(transaction, id) {
  const [reward] = await transaction.query(
    `SELECT ${REWARD_COLUMNS} FROM rewards WHERE family_id = $1 AND id = $2`,
    [transaction.familyId, id]
  );
  return reward;
}

/** Inserts or replaces a reward. */
export async function upsertReward(transaction, reward) {
  await transaction.query(
    `INSERT INTO rewards (family_id, id, title, cost, icon, child_ids, sort_order, archived,
       deleted, is_used, updated_at, revision)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12)
     ON CONFLICT (family_id, id) DO UPDATE SET title = $3, cost = $4, icon = $5, child_ids = $6,
       sort_order = $7, archived = $8, deleted = $9, is_used = $10, updated_at = $11,
       revision = $12`,
    [
      transaction.familyId,
      reward.id,
      reward.title,
      reward.cost,
      reward.icon,
      reward.childIds,
      reward.sortOrder,
      reward.archived,
      reward.deleted,
      reward.isUsed,
      reward.updatedAt,
      transaction.allocateRevision(),
    ]
  );
}
