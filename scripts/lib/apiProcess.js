import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { probePort, waitForUrl } from './network.js';
import { API_DIRECTORY } from './paths.js';

/**
 * Starts one API process on a migrated database, and waits until it is healthy.
 *
 * @param {Record<string, string>} apiEnvironment
 * @param {{port?: number, stdout?: 'inherit' | 'ignore'}} [options] Any free port by default.
 * @returns {Promise<{apiUrl: string, pid: number, stop: () => Promise<void>}>}
 */
export async function startApiProcess(apiEnvironment, { port = 0, stdout = 'inherit' } = {}) {
  const apiPort = await probePort(port);
  const apiUrl = `http://localhost:${apiPort}`;
  const apiProcess = spawn(process.execPath, ['src/index.js'], {
    cwd: API_DIRECTORY,
    env: { ...process.env, ...apiEnvironment, PORT: String(apiPort), PUBLIC_URL: apiUrl },
    stdio: ['ignore', stdout, 'inherit'],
  });
  const exitPromise = once(apiProcess, 'exit');
  const killProcess = () => apiProcess.kill();
  process.once('exit', killProcess);

  async function stop() {
    process.off('exit', killProcess);
    killProcess();
    await exitPromise;
  }

  await waitForUrl(`${apiUrl}/health`);
  return { apiUrl, pid: apiProcess.pid, stop };
}
