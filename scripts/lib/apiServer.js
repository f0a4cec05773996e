import { execFileSync } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { rm } from 'node:fs/promises';
import path from 'node:path';

import { startApiProcess } from './apiProcess.js';
import { dropDatabase, getDatabaseUrl } from './database.js';
import { API_DIRECTORY, OUTPUT_DIRECTORY } from './paths.js';
import { requirePostgres, requireServerPackages } from './prerequisites.js';

/** Development and tests create families and send requests far faster than people do. */
export const RATE_LIMIT_MULTIPLIER = '1000';

/** @param {Record<string, string>} apiEnvironment Its DATABASE_URL is created when missing. */
export function migrateDatabase(apiEnvironment) {
  execFileSync(process.execPath, ['src/migrate.js'], {
    cwd: API_DIRECTORY,
    env: { ...process.env, ...apiEnvironment },
    stdio: 'inherit',
  });
}

/**
 * Starts the real API on a new database and media directory, both of which `stop` deletes.
 *
 * @param {object} [options]
 * @param {number} [options.port] Any free port by default.
 * @param {string} [options.corsOrigins]
 * @returns {Promise<{apiUrl: string, databaseUrl: string, stop: () => Promise<void>}>}
 */
export async function startTestApi({ port = 0, corsOrigins } = {}) {
  requireServerPackages();
  await requirePostgres();

  const databaseName = `kudojar_test_${randomBytes(6).toString('hex')}`;
  const apiEnvironment = {
    DATABASE_URL: getDatabaseUrl(databaseName),
    DATABASE_POOL_SIZE: '5',
    MEDIA_DIRECTORY: path.join(OUTPUT_DIRECTORY, 'media', databaseName),
    CORS_ORIGINS: corsOrigins,
    LOG_LEVEL: 'error',
    RATE_LIMIT_MULTIPLIER,
  };
  migrateDatabase(apiEnvironment);

  const apiProcess = await startApiProcess(apiEnvironment, { port });

  async function stop() {
    await apiProcess.stop();
    await dropDatabase(databaseName);
    await rm(apiEnvironment.MEDIA_DIRECTORY, { recursive: true, force: true });
  }

  return { apiUrl: apiProcess.apiUrl, databaseUrl: apiEnvironment.DATABASE_URL, stop };
}
