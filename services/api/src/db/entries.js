import { formatTimestamp } from './sql.js';

export const ENTRY_COLUMNS = `
  id, child_id AS "childId", kind, source_id AS "sourceId", title_snapshot AS "titleSnapshot",
  icon_snapshot AS "iconSnapshot", points, ${formatTimestamp('logged_at')} AS "loggedAt",
  utc_offset_minutes AS "utcOffsetMinutes", ${formatTimestamp('received_at')} AS "receivedAt",
  device_id AS "deviceId", status, settlement_id AS "settlementId", media_id AS "mediaId", note,
  corrected_entry_id AS "correctedEntryId"`;

async function findEntryByColumn(transaction, column, value) {
  const [entry] = await transaction.query(
    `SELECT ${ENTRY_COLUMNS} FROM entries WHERE family_id = $1 AND ${column} = $2`,
    [transaction.familyId, value]
  );
  return entry;
}

/** Finds an entry in any status. */
export function findEntry(transaction, id) {
  return findEntryByColumn(transaction, 'id', id);
}

/** Finds the entry that was logged with `mediaId`. */
export function findEntryOfMedia(transaction, mediaId) {
  return findEntryByColumn(transaction, 'media_id', mediaId);
}

/** Finds the entry that reverses `correctedEntryId`. */
export function findCorrection(transaction, correctedEntryId) {
  return findEntryByColumn(transaction, 'corrected_entry_id', correctedEntryId);
}

/** @returns {Promise<Date>} When the entry was created, on the clock of its own device. */
export async function getDeviceCreatedAt(transaction, id) {
  const [{ createdAt }] = await transaction.query(
    'SELECT device_created_at AS "createdAt" FROM entries WHERE family_id = $1 AND id = $2',
    [transaction.familyId, id]
  );
  return createdAt;
}

/**
 * Reads all that a new deposit or fee is checked against, in one round trip. `savedPoints` and
 * `isCardUsed` are null when `sourceId` is not a card.
 */
export async function getEntryPreconditions(transaction, entry) {
  const [preconditions] = await transaction.query(
    `SELECT
       EXISTS (SELECT FROM entries WHERE family_id = $1 AND id = $2)
         OR EXISTS (SELECT FROM entries WHERE family_id = $1 AND media_id = $3) AS "isDuplicate",
       EXISTS (SELECT FROM children WHERE family_id = $1 AND id = $4) AS "childExists",
       saved_points AS "savedPoints", is_used AS "isCardUsed", fees_need_pin AS "feesNeedPin"
     FROM devices LEFT JOIN cards ON cards.family_id = $1 AND cards.id = $5
     WHERE devices.family_id = $1 AND devices.id = $6`,
    [transaction.familyId, entry.id, entry.mediaId, entry.childId, entry.sourceId, entry.deviceId]
  );
  return preconditions;
}

/** An omitted nullable field is stored as null. */
export async function insertEntry(transaction, entry) {
  await transaction.query(
    `INSERT INTO entries (family_id, id, child_id, device_id, kind, source_id, title_snapshot,
       icon_snapshot, points, note, logged_at, utc_offset_minutes, received_at, device_created_at,
       status, settlement_id, media_id, corrected_entry_id, revision)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15, $16, $17, $18, $19)`,
    [
      transaction.familyId,
      entry.id,
      entry.childId,
      entry.deviceId,
      entry.kind,
      entry.sourceId,
      entry.titleSnapshot,
      entry.iconSnapshot,
      entry.points,
      entry.note,
      entry.loggedAt,
      entry.utcOffsetMinutes,
      entry.receivedAt,
      entry.deviceCreatedAt,
      entry.status,
      entry.settlementId,
      entry.mediaId,
      entry.correctedEntryId,
      transaction.allocateRevision(),
    ]
  );
}

/** Stores the fields of an unsettled entry that can change. */
export async function updateUnsettledEntry(transaction, { id, childId, note, status }) {
  await transaction.query(
    `UPDATE entries SET child_id = $3, note = $4, status = $5, revision = $6
     WHERE family_id = $1 AND id = $2`,
    [transaction.familyId, id, childId, note, status, transaction.allocateRevision()]
  );
}
