export const MEDIA_COLUMNS = `
  id, entry_id AS "entryId", day, type, size_bytes AS "sizeBytes", duration_sec AS "durationSec",
  upload_state AS "uploadState"`;

/** Finds a media row, as it syncs. */
export async function findMedia(transaction, id) {
  const [media] = await transaction.query(
    `SELECT ${MEDIA_COLUMNS} FROM media WHERE family_id = $1 AND id = $2`,
    [transaction.familyId, id]
  );
  return media;
}

/** Finds the owner and the stored files of declared media. */
export async function findMediaFiles(connection, familyId, id) {
  const [media] = await connection.query(
    `SELECT type, size_bytes AS "sizeBytes", content_type AS "contentType",
       upload_state = 'uploaded' AS "hasContent", upload_state = 'failed' AS "hasFailed",
       thumbnail_size_bytes IS NOT NULL AS "hasThumbnail",
       (SELECT device_id FROM entries WHERE family_id = $1 AND id = media.entry_id) AS "deviceId"
     FROM media WHERE family_id = $1 AND id = $2 AND type IS NOT NULL`,
    [familyId, id]
  );
  return media;
}

/** Sums the family's stored and pending bytes, except for the content of `excludedId`. */
export async function sumMediaBytes(transaction, excludedId) {
  const [{ byteCount }] = await transaction.query(
    `SELECT coalesce(sum(size_bytes) FILTER (WHERE upload_state <> 'failed' AND id <> $2), 0)
       + coalesce(sum(thumbnail_size_bytes), 0) AS "byteCount"
     FROM media WHERE family_id = $1`,
    [transaction.familyId, excludedId]
  );
  return byteCount;
}

/** Inserts or replaces pending or failed media, and returns its row. */
export async function upsertMedia(transaction, media) {
  const [row] = await transaction.query(
    `INSERT INTO media (family_id, id, entry_id, day, type, size_bytes, duration_sec, upload_state,
       revision)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9)
     ON CONFLICT (family_id, id) DO UPDATE
       SET type = $5, size_bytes = $6, duration_sec = $7, upload_state = $8, revision = $9
     RETURNING ${MEDIA_COLUMNS}`,
    [
      transaction.familyId,
      media.id,
      media.entryId,
      media.day,
      media.type,
      media.sizeBytes,
      media.durationSec,
      media.uploadState,
      transaction.allocateRevision(),
    ]
  );
  return row;
}

/** Records that the content file is in place. */
export async function markContentStored(transaction, id, { contentType }) {
  await transaction.query(
    `UPDATE media SET upload_state = 'uploaded', content_type = $3, revision = $4
     WHERE family_id = $1 AND id = $2`,
    [transaction.familyId, id, contentType, transaction.allocateRevision()]
  );
}

/** Records that the thumbnail file is in place. No synced field changes. */
export async function markThumbnailStored(transaction, id, { sizeBytes }) {
  await transaction.query(
    'UPDATE media SET thumbnail_size_bytes = $3 WHERE family_id = $1 AND id = $2',
    [transaction.familyId, id, sizeBytes]
  );
}

/** Deletes the row only. */
export async function deleteMedia(transaction, id) {
  await transaction.query('DELETE FROM media WHERE family_id = $1 AND id = $2', [
    transaction.familyId,
    id,
  ]);
}
