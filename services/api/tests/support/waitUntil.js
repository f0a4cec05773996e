import { setTimeout as sleep } from 'node:timers/promises';

const TIMEOUT_MS = 60_000;
const INTERVAL_MS = 20;

/** Resolves to the first truthy result of `condition`. */
export async function waitUntil(condition) {
  const deadline = Date.now() + TIMEOUT_MS;
  while (Date.now() < deadline) {
    const result = await condition();
    if (result) return result;
    await sleep(INTERVAL_MS);
  }
  throw new Error(`condition was still false after ${TIMEOUT_MS} ms: ${condition}`);
}
