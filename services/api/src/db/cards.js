import { formatTimestamp } from './sql.js';

export const CARD_COLUMNS = `
  id, title, kind, points, icon, sort_order AS "sortOrder", archived, deleted,
  is_used AS "isUsed", ${formatTimestamp('updated_at')} AS "updatedAt", child_ids AS "childIds",
  daily_limit AS "dailyLimit", weekdays`;

/** Finds a card, or its tombstone. */
export async function findCard(transaction, id) {
  const [card] = await transaction.query(
    `SELECT ${CARD_COLUMNS} FROM cards WHERE family_id = $1 AND id = $2`,
    [transaction.familyId, id]
  );
  return card;
}

/** Inserts or replaces a card. */
export async function upsertCard(transaction, card) {
  await transaction.query(
    `INSERT INTO cards (family_id, id, title, kind, points, icon, child_ids, daily_limit, weekdays,
       sort_order, archived, deleted, is_used, updated_at, revision)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15)
     ON CONFLICT (family_id, id) DO UPDATE SET title = $3, kind = $4, points = $5, icon = $6,
       child_ids = $7, daily_limit = $8, weekdays = $9, sort_order = $10, archived = $11,
       deleted = $12, is_used = $13, updated_at = $14, revision = $15`,
    [
      transaction.familyId,
      card.id,
      card.title,
      card.kind,
      card.points,
      card.icon,
      card.childIds,
      card.dailyLimit,
      card.weekdays,
      card.sortOrder,
      card.archived,
      card.deleted,
      card.isUsed,
      card.updatedAt,
      transaction.allocateRevision(),
    ]
  );
}

/** Adds `signedPoints` to the values that an entry of this card may have. */
export async function addSavedPoints(transaction, id, signedPoints) {
  await transaction.query(
    `UPDATE cards SET saved_points = array_append(saved_points, $3)
     WHERE family_id = $1 AND id = $2 AND $3 <> ALL (saved_points)`,
    [transaction.familyId, id, signedPoints]
  );
}
