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
    for (const familyId of waiters.eventNames()) waiters.emit(familyId, hasChanged, Infinity);
  }

  function handleNotification({ payload }) {
    const [senderId, familyId, revision] = payload.split(' ');
    if (senderId !== processId) waiters.emit(familyId, true, Number(revision));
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
   * @param {number} afterRevision A notification from another process can arrive after its commit
   *   was read, so those up to this revision are ignored.
   * @returns {{hasChanged: Promise<boolean>, cancel: () => void}} `hasChanged` is false after
   *   `timeoutMs`, and at shutdown.
   */
  function subscribe(familyId, afterRevision, timeoutMs) {
    let finish;
    const hasChanged = new Promise(resolve => (finish = resolve));
    const timer = setTimeout(finish, isStopped ? 0 : timeoutMs, false);
    waiters.on(familyId, handleEvent);

    function handleEvent(isChange, revision) {
      if (revision > afterRevision) finish(isChange);
    }

    function cancel() {
      clearTimeout(timer);
      waiters.off(familyId, handleEvent);
    }
    return { hasChanged, cancel };
  }

  /**
   * Call after the commit: NOTIFY inside a transaction serialises all commits on a global lock.
   * A lost notification delays a device until its next poll.
   */
  function publish(familyId, revision) {
    waiters.emit(familyId, true, revision);
    database
      .query('SELECT pg_notify($1, $2)', [CHANNEL, `${processId} ${familyId} ${revision}`])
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
