import { formatTimestamp } from './sql.js';

export const CHILD_COLUMNS = `
  id, name, icon, color, balance, goal_reward_id AS "goalRewardId", sort_order AS "sortOrder",
  archived, ${formatTimestamp('updated_at')} AS "updatedAt"`;

/** Lists every child, archived ones included. */
export function listChildren(transaction) {
  return transaction.query(
    `SELECT ${CHILD_COLUMNS} FROM children WHERE family_id = $1 ORDER BY sort_order`,
    [transaction.familyId]
  );
}

/** Inserts or replaces a child. */
export async function upsertChild(transaction, child) {
  await transaction.query(
    `INSERT INTO children (family_id, id, name, icon, color, balance, goal_reward_id, sort_order,
       archived, updated_at, revision)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11)
     ON CONFLICT (family_id, id) DO UPDATE SET name = $3, icon = $4, color = $5, balance = $6,
       goal_reward_id = $7, sort_order = $8, archived = $9, updated_at = $10, revision = $11`,
    [
      transaction.familyId,
      child.id,
      child.name,
      child.icon,
      child.color,
      child.balance,
      child.goalRewardId,
      child.sortOrder,
      child.archived,
      child.updatedAt,
      transaction.allocateRevision(),
    ]
  );
}
