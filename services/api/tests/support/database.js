import { randomBytes } from 'node:crypto';
import { createDatabase, pingDatabase } from '../../src/db/database.js';
import { createDatabaseIfMissing, migrateDatabase } from '../../src/db/schema.js';
import { waitUntil } from './waitUntil.js';

const SERVER_URL = process.env.DATABASE_URL || 'postgres://postgres:postgres@localhost:5432';

function getDatabaseUrl(name) {
  const url = new URL(SERVER_URL);
  url.pathname = `/${name}`;
  return url.href;
}

async function runServerCommand(text) {
  const server = createDatabase({ url: getDatabaseUrl('postgres'), poolSize: 1 });
  await server.query(text).finally(server.close);
}

/** Returns a handle to a database with an unused name, without creating it. */
export function reserveDatabase() {
  const name = `kudojar_api_test_${randomBytes(6).toString('hex')}`;
  const url = getDatabaseUrl(name);
  const inspectionUrl = new URL(url);
  inspectionUrl.searchParams.set('application_name', 'test');
  const database = createDatabase({ url: inspectionUrl.href, poolSize: 2 });

  /** Simulates an outage: open connections stay, and the test opens its own first. */
  async function allowConnections(isAllowed) {
    await pingDatabase(database);
    await runServerCommand(`ALTER DATABASE ${name} ALLOW_CONNECTIONS ${isAllowed}`);
  }

  async function drop() {
    await database.close();
    await runServerCommand(`DROP DATABASE ${name} WITH (FORCE)`);
  }
  return { ...database, url, allowConnections, drop };
}

/** Creates a database without tables. */
export async function createEmptyDatabase() {
  const database = reserveDatabase();
  await createDatabaseIfMissing(database.url);
  return database;
}

/** Creates a migrated database. */
export async function createTestDatabase() {
  const database = await createEmptyDatabase();
  await migrateDatabase(database.url);
  return database;
}

/** Returns the family's rows in every table of the schema, keyed by table name. */
export async function dumpFamily(database, familyId) {
  const tables = await database.query(
    "SELECT tablename FROM pg_tables WHERE schemaname = 'public' AND tablename NOT LIKE 'knex%'"
  );
  const selections = tables.map(({ tablename }) => {
    const column = tablename === 'families' ? 'id' : 'family_id';
    const rows = `SELECT to_jsonb(${tablename}) FROM ${tablename} WHERE ${column} = $1 ORDER BY 1`;
    return `ARRAY(${rows}) AS ${tablename}`;
  });
  const [dump] = await database.query(`SELECT ${selections.join(', ')}`, [familyId]);
  return dump;
}

/** `dumpFamily`, without what a refusal has to record: op results and wrong PINs. */
export async function dumpFamilyData(database, familyId) {
  const dump = await dumpFamily(database, familyId);
  const deviceFields = { last_processed_op_id: null, failed_pin_count: 0, pin_locked_until: null };
  return {
    ...dump,
    processed_ops: [],
    families: dump.families.map(family => ({ ...family, last_revision: null })),
    devices: dump.devices.map(device => ({ ...device, ...deviceFields })),
  };
}

/** Runs `callback` while holding the family's lock, which blocks the API's writes. */
export function withFamilyLock(database, familyId, callback) {
  return database.runTransaction(async connection => {
    await connection.query('SELECT FROM families WHERE id = $1 FOR UPDATE', [familyId]);
    return callback();
  });
}

/** Waits until `expectedCount` connections are blocked on a lock. */
export function waitForLockWaiters(database, expectedCount) {
  return waitUntil(async () => {
    const [{ count }] = await database.query(
      `SELECT count(*) FROM pg_stat_activity
       WHERE datname = current_database() AND wait_event_type = 'Lock'`
    );
    return count >= expectedCount;
  });
}

/** Ends the API's connections to this test database whose last query is LIKE `queryPattern`. */
export async function dropApiConnections(database, queryPattern = '%') {
  await database.query(
    `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
     WHERE datname = current_database() AND application_name = 'kudojar' AND query LIKE $1`,
    [queryPattern]
  );
}
