import { execFileSync, spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { rm } from 'node:fs/promises';
import path from 'node:path';

import { dropDatabase, getDatabaseUrl } from './database.js';
import { probePort, waitForUrl } from './network.js';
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

  const apiPort = await probePort(port);
  const apiUrl = `http://localhost:${apiPort}`;
  const databaseName = `kudojar_test_${randomBytes(6).toString('hex')}`;
  const apiEnvironment = {
    DATABASE_URL: getDatabaseUrl(databaseName),
    DATABASE_POOL_SIZE: '5',
    PORT: String(apiPort),
    PUBLIC_URL: apiUrl,
    MEDIA_DIRECTORY: path.join(OUTPUT_DIRECTORY, 'media', databaseName),
    CORS_ORIGINS: corsOrigins,
    LOG_LEVEL: 'error',
    RATE_LIMIT_MULTIPLIER,
  };
  migrateDatabase(apiEnvironment);

  const apiProcess = spawn(process.execPath, ['src/index.js'], {
    cwd: API_DIRECTORY,
    env: { ...process.env, ...apiEnvironment },
    stdio: ['ignore', 'inherit', 'inherit'],
  });
  const exitPromise = once(apiProcess, 'exit');
  process.once('exit', () => apiProcess.kill());

  async function stop() {
    apiProcess.kill();
    await exitPromise;
    await dropDatabase(databaseName);
    await rm(apiEnvironment.MEDIA_DIRECTORY, { recursive: true, force: true });
  }

  await waitForUrl(`${apiUrl}/health`);
  return { apiUrl, databaseUrl: apiEnvironment.DATABASE_URL, stop };
}
