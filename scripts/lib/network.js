import { once } from 'node:events';
import net from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';

const POLL_INTERVAL_MS = 200;
const STARTUP_TIMEOUT_MS = 120_000;

/**
 * Binds a port and releases it. Rejects when the port is in use.
 *
 * @param {number} port 0 selects any free port.
 * @returns {Promise<number>} The port that was bound.
 */
export async function probePort(port) {
  const server = net.createServer().listen(port);
  await once(server, 'listening');
  const boundPort = server.address().port;
  await once(server.close(), 'close');
  return boundPort;
}

/** @param {string} url Requested until it answers with a 2xx status. */
export async function waitForUrl(url) {
  const signal = AbortSignal.timeout(STARTUP_TIMEOUT_MS);
  while (!signal.aborted) {
    const response = await fetch(url, { signal }).catch(() => null);
    if (response?.ok) return;
    await sleep(POLL_INTERVAL_MS);
  }
  throw new Error(`${url} did not answer within ${STARTUP_TIMEOUT_MS} ms.`);
}
