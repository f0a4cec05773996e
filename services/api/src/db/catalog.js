// Queries shared by cards and rewards. `table` is 'cards' or 'rewards'. Tombstones are left out.

/** @returns {Promise<{rowCount: number, nextSortOrder: number}>} */
export async function summarizeCatalog(transaction, table) {
  const [summary] = await transaction.query(
    `SELECT count(*) AS "rowCount", coalesce(max(sort_order) + 1, 0) AS "nextSortOrder"
     FROM ${table} WHERE family_id = $1 AND NOT deleted`,
    [transaction.familyId]
  );
  return summary;
}

/** @returns {Promise<Array<{id: string, sortOrder: number}>>} In ascending order. */
export function listSortOrders(transaction, table) {
  return transaction.query(
    `SELECT id, sort_order AS "sortOrder" FROM ${table}
     WHERE family_id = $1 AND NOT deleted ORDER BY sort_order, id`,
    [transaction.familyId]
  );
}

/** @param {Array<{id: string, sortOrder: number}>} rows */
export async function updateSortOrders(transaction, table, rows) {
  await transaction.query(
    `UPDATE ${table} SET sort_order = moved.sort_order, revision = $4 + moved.number - 1
     FROM unnest($2::uuid[], $3::integer[]) WITH ORDINALITY AS moved (id, sort_order, number)
     WHERE family_id = $1 AND ${table}.id = moved.id`,
    [
      transaction.familyId,
      rows.map(row => row.id),
      rows.map(row => row.sortOrder),
      transaction.allocateRevision(rows.length),
    ]
  );
}
