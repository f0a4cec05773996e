const FILE_DELETION_COLUMNS = 'id, family_id AS "familyId", media_id AS "mediaId"';

/** @param {string | null} mediaId Null for every file of the family. */
export async function insertFileDeletion(transaction, mediaId) {
  const [deletion] = await transaction.query(
    `INSERT INTO file_deletions (family_id, media_id) VALUES ($1, $2)
     RETURNING ${FILE_DELETION_COLUMNS}`,
    [transaction.familyId, mediaId]
  );
  return deletion;
}

/** Lists the unfinished deletions of all families. */
export function listFileDeletions(connection) {
  return connection.query(`SELECT ${FILE_DELETION_COLUMNS} FROM file_deletions`);
}

/** Call once the files are gone. */
export async function completeFileDeletion(connection, { familyId, id }) {
  await connection.query('DELETE FROM file_deletions WHERE family_id = $1 AND id = $2', [
    familyId,
    id,
  ]);
}
