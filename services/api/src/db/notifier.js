import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';

const CHANNEL = 'family_changes';
const RECONNECT_DELAY_MS = 500;

/** Tells waiting polls, in this process and in the others, that a family has a new revision. */
export async function startNotifier({ database, logger }) {
  const processId = randomUUID();
  const waiters = new EventEmitter().setMaxListeners(0);
  let client;
  let reconnectTimer;
  let isStopped = false;

  function wakeAllWaiters(hasChanged) {
    for (const familyId of waiters.eventNames()) waiters.emit(familyId, hasChanged);
  }

  function handleNotification({ payload }) {
    const [senderId, familyId] = payload.split(' ');
    if (senderId !== processId) waiters.emit(familyId, true);
  }

  function scheduleReconnect() {
    if (isStopped) return;
    reconnectTimer = setTimeout(reconnect, RECONNECT_DELAY_MS);
  }

  async function reconnect() {
    try {
      await startListening();
    } catch (error) {
      logger.warn({ error }, 'LISTEN failed');
      // The client's `end` event schedules the next attempt.
      await client.end();
    }
  }

  async function startListening() {
    client = database.createClient();
    client.on('notification', handleNotification).once('end', scheduleReconnect);
    await client.connect();
    await client.query(`LISTEN ${CHANNEL}`);
    // Notifications sent while there was no listener are lost.
    wakeAllWaiters(true);
  }

  /**
   * @returns {{hasChanged: Promise<boolean>, cancel: () => void}} `hasChanged` is false after
   *   `timeoutMs`, and at shutdown.
   */
  function subscribe(familyId, timeoutMs) {
    let finish;
    const hasChanged = new Promise(resolve => (finish = resolve));
    const timer = setTimeout(finish, isStopped ? 0 : timeoutMs, false);
    waiters.on(familyId, finish);

    function cancel() {
      clearTimeout(timer);
      waiters.off(familyId, finish);
    }
    return { hasChanged, cancel };
  }

  /**
   * Call after the commit: NOTIFY inside a transaction serialises all commits on a global lock.
   * A lost notification delays a device until its next poll.
   */
  function publish(familyId) {
    waiters.emit(familyId, true);
    database
      .query('SELECT pg_notify($1, $2)', [CHANNEL, `${processId} ${familyId}`])
      .catch(error => logger.warn({ error }, 'NOTIFY failed'));
  }

  async function stop() {
    isStopped = true;
    clearTimeout(reconnectTimer);
    wakeAllWaiters(false);
    await client.end();
  }

  await startListening();
  return { subscribe, publish, stop };
}
