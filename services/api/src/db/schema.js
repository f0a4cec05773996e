import { readdir } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import pg from 'pg';
import { createDatabase, pingDatabase } from './database.js';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));
const UNDEFINED_DATABASE = '3D000';
const UNDEFINED_TABLE = '42P01';

async function withDatabase(url, callback) {
  const database = createDatabase({ url, poolSize: 1 });
  await callback(database).finally(database.close);
}

/** Creates the database of `databaseUrl`, through the server's `postgres` database. */
export async function createDatabaseIfMissing(databaseUrl) {
  try {
    await withDatabase(databaseUrl, pingDatabase);
  } catch (error) {
    if (error.code !== UNDEFINED_DATABASE) throw error;
    const url = new URL(databaseUrl);
    const name = pg.escapeIdentifier(decodeURIComponent(url.pathname.slice(1)));
    url.pathname = '/postgres';
    // The length constraints count code points, which needs UTF-8 whatever the server's default.
    await withDatabase(url.href, database =>
      database.query(`CREATE DATABASE ${name} ENCODING 'UTF8' TEMPLATE template0`)
    );
  }
}

/** @returns {Promise<string[]>} The names of the migrations that ran. */
export async function migrateDatabase(databaseUrl) {
  // Imported here so that the API process, which never migrates, does not load it.
  const { default: createKnex } = await import('knex');
  const knex = createKnex({ client: 'pg', connection: databaseUrl, pool: { min: 0, max: 2 } });
  try {
    const [, migrationNames] = await knex.migrate.latest({ directory: MIGRATIONS_DIRECTORY });
    return migrationNames;
  } finally {
    await knex.destroy();
  }
}

/** @throws {Error} When a migration has not run. */
export async function assertMigrated(connection) {
  const rows = await connection.query('SELECT name FROM knex_migrations').catch(error => {
    if (error.code !== UNDEFINED_TABLE && error.code !== UNDEFINED_DATABASE) throw error;
    return [];
  });
  const appliedNames = rows.map(row => row.name);
  const fileNames = await readdir(MIGRATIONS_DIRECTORY);
  const pendingName = fileNames.find(name => name.endsWith('.js') && !appliedNames.includes(name));
  if (pendingName) throw new Error(`Migration ${pendingName} is pending; run "npm run migrate".`);
}
