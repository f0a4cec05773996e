import pg from 'pg';

const DEFAULT_SERVER_URL = 'postgres://postgres:postgres@localhost:5432';
const CONNECTION_TIMEOUT_MS = 5000;

const getConfiguredUrl = () => new URL(process.env.DATABASE_URL || DEFAULT_SERVER_URL);

/**
 * @param {string} databaseName
 * @returns {string} That database's URL on the server in DATABASE_URL, else on the default server.
 */
export function getDatabaseUrl(databaseName) {
  const url = getConfiguredUrl();
  url.pathname = `/${databaseName}`;
  return url.href;
}

/** @returns {string} The URL of the database that DATABASE_URL names, else of kudojar_dev. */
export function getDevelopmentDatabaseUrl() {
  return getDatabaseUrl(getConfiguredUrl().pathname.slice(1) || 'kudojar_dev');
}

/** @param {string} statement SQL to run in the server's `postgres` maintenance database. */
export async function runMaintenanceQuery(statement) {
  const client = new pg.Client({
    connectionString: getDatabaseUrl('postgres'),
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  await client.connect();
  try {
    await client.query(statement);
  } finally {
    await client.end();
  }
}

/** @param {string} databaseName */
export function dropDatabase(databaseName) {
  return runMaintenanceQuery(
    `DROP DATABASE IF EXISTS ${pg.escapeIdentifier(databaseName)} WITH (FORCE)`
  );
}
