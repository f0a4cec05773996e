import { findPage } from '../src/db/changes.js';
import { findEntry, getEntryPreconditions } from '../src/db/entries.js';
import { setUpApi } from './support/api.js';
import { createFamily } from './support/families.js';
import { insertUnsettledEntries } from './support/ledger.js';

const UNUSED_ID = '00000000-0000-4000-8000-000000000000';
const UNUSED_REVISIONS = { afterRevision: 1_000_000, throughRevision: 1_002_000 };

/** The queries of a tap, an Undo and a pull. None of them matches an entry. */
async function runLookups(connection, { familyId, deviceId }) {
  const transaction = { ...connection, familyId };
  await getEntryPreconditions(transaction, { id: UNUSED_ID, deviceId });
  await findEntry(transaction, UNUSED_ID);
  await findPage(connection, { familyId, id: deviceId }, UNUSED_REVISIONS);
}

async function countEntriesRead(connection) {
  const [{ count }] = await connection.query(
    `SELECT seq_tup_read + idx_tup_fetch AS count FROM pg_stat_xact_user_tables
     WHERE relname = 'entries'`
  );
  return count;
}

describe.each([
  ['without statistics', 'SELECT'],
  ['with the statistics of a single entry', 'VACUUM ANALYZE'],
])('plans made %s', (_, statisticsStatement) => {
  const api = setUpApi();

  test('read no unrelated entry once the family has grown', async () => {
    const device = await createFamily(api);
    await insertUnsettledEntries(device, 1);
    await api.database.query(statisticsStatement);

    const readCount = await api.database.runTransaction(async connection => {
      await runLookups(connection, device);
      await insertUnsettledEntries(device, 500);
      const countBefore = await countEntriesRead(connection);
      await runLookups(connection, device);
      return (await countEntriesRead(connection)) - countBefore;
    });

    expect(readCount).toBe(0);
  });
});
