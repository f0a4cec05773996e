import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { runMaintenanceQuery } from '../../../../scripts/lib/database';
import { probePort, waitForUrl } from '../../../../scripts/lib/network';
import { connectToRealApi } from '../support/connectToRealApi';

const ENTRY_POINT = path.join(__dirname, '../../../../services/api/src/index.js');

/** A further API process on the `integration` project's database, for a test to interrupt. */
export async function startInterruptibleApi() {
  const port = await probePort(0);
  const apiUrl = `http://localhost:${port}`;
  const applicationName = `kudojar_${port}`;
  const databaseUrl = new URL(process.env.TEST_DATABASE_URL);
  databaseUrl.searchParams.set('application_name', applicationName);
  const env = {
    DATABASE_URL: databaseUrl.href,
    DATABASE_POOL_SIZE: '3',
    MEDIA_DIRECTORY: await mkdtemp(path.join(tmpdir(), 'kudojar-media-')),
    PORT: String(port),
    LOG_LEVEL: 'silent',
  };
  let apiProcess;
  let exitPromise;

  async function start() {
    apiProcess = spawn(process.execPath, [ENTRY_POINT], { env, stdio: 'inherit' });
    exitPromise = once(apiProcess, 'exit');
    await waitForUrl(`${apiUrl}/health`);
  }

  async function kill() {
    apiProcess.kill('SIGKILL');
    await exitPromise;
  }

  async function stop() {
    await kill();
    await rm(env.MEDIA_DIRECTORY, { recursive: true });
  }

  function dropDatabaseConnections() {
    return runMaintenanceQuery(
      `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
       WHERE application_name = '${applicationName}'`
    );
  }

  await start();
  return { ...connectToRealApi(), apiUrl, start, kill, stop, dropDatabaseConnections };
}
