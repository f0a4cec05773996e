import { CARD_COLUMNS } from './cards.js';
import { CHILD_COLUMNS } from './children.js';
import { DEVICE_COLUMNS } from './devices.js';
import { ENTRY_COLUMNS } from './entries.js';
import { FAMILY_COLUMNS } from './families.js';
import { MEDIA_COLUMNS } from './media.js';
import { REWARD_REQUEST_COLUMNS } from './rewardRequests.js';
import { REWARD_COLUMNS } from './rewards.js';
import { SETTLEMENT_COLUMNS } from './settlements.js';

const COLLECTIONS = [
  { key: 'children', table: 'children', columns: CHILD_COLUMNS },
  { key: 'devices', table: 'devices', columns: DEVICE_COLUMNS },
  { key: 'cards', table: 'cards', columns: CARD_COLUMNS },
  { key: 'rewards', table: 'rewards', columns: REWARD_COLUMNS },
  { key: 'entries', table: 'entries', columns: ENTRY_COLUMNS },
  { key: 'settlements', table: 'settlements', columns: SETTLEMENT_COLUMNS },
  { key: 'media', table: 'media', columns: MEDIA_COLUMNS },
  { key: 'rewardRequests', table: 'reward_requests', columns: REWARD_REQUEST_COLUMNS },
];

/** The `rowsJson` of a revision range without changes. */
export const EMPTY_ROWS_JSON = JSON.stringify({
  family: null,
  ...Object.fromEntries(COLLECTIONS.map(({ key }) => [key, []])),
});

const HEAD_COLUMNS = `
  epoch, last_revision AS "lastRevision", last_processed_op_id AS "lastProcessedOpId",
  removed AS "isDeviceRemoved"`;

const FROM_HEAD = `
  FROM families JOIN devices ON devices.family_id = families.id
  WHERE families.id = $1 AND devices.id = $2`;

const IN_RANGE = 'revision > $3 AND revision <= $4';

function selectCollection({ key, table, columns }) {
  return `ARRAY(
    SELECT changed FROM (
      SELECT ${columns} FROM ${table} WHERE family_id = $1 AND ${IN_RANGE} ORDER BY revision
    ) AS changed
  ) AS "${key}"`;
}

const SELECT_PAGE = `
  SELECT ${HEAD_COLUMNS}, (
    SELECT row_to_json(page)::text FROM (
      SELECT (
        SELECT changed FROM (
          SELECT ${FAMILY_COLUMNS} FROM families WHERE id = $1 AND ${IN_RANGE}
        ) AS changed
      ) AS family, ${COLLECTIONS.map(selectCollection).join(', ')}
    ) AS page
  ) AS "rowsJson"
  ${FROM_HEAD}`;

/** Reads the family's epoch and last revision, with the device's sync state. */
export async function findHead(connection, device) {
  const [head] = await connection.query(`SELECT ${HEAD_COLUMNS} ${FROM_HEAD}`, [
    device.familyId,
    device.id,
  ]);
  return head;
}

/**
 * `findHead`, plus `rowsJson`: the rows in a range of revisions, serialized by PostgreSQL. It is
 * one statement, so all of it comes from one snapshot, as in a REPEATABLE READ transaction.
 */
export async function findPage(connection, device, { afterRevision, throughRevision }) {
  const [page] = await connection.query(SELECT_PAGE, [
    device.familyId,
    device.id,
    afterRevision,
    throughRevision,
  ]);
  return page;
}
