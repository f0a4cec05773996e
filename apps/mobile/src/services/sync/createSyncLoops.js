import { createConnectionMonitor } from './createConnectionMonitor';
import { createRetryingTask } from './createRetryingTask';

const POLL_TIMEOUT_SECONDS = 3;

/**
 * Decides when to push and pull. It pushes whenever ops are waiting, and polls without a pause
 * while the app is in the foreground.
 *
 * @param {object} dependencies The `store`, `platformAdapters`, `pusher` and `puller`.
 */
export function createSyncLoops({ store, platformAdapters, pusher, puller }) {
  const { lifecycle, network } = platformAdapters;
  const pushTask = createRetryingTask(pushOps);
  const pollTask = createRetryingTask(pollChanges);
  const monitor = createConnectionMonitor({
    store,
    onReconnect: direction => (direction === 'pull' ? pushTask : pollTask).retryNow(),
  });
  // Stays aborted after `stop`, so that a late `pushOps` or `refresh` sends nothing.
  let sessionController = new AbortController();
  let pollController = null;
  let subscriptions = [];

  function pushOps() {
    return monitor.trackRequest('push', pusher.push({ signal: sessionController.signal }));
  }

  async function pullChanges(options) {
    await monitor.trackRequest('pull', puller.pull(options));
    // After `cursor_invalid` the whole queue has to be sent again. A failed task retries by itself.
    if (!pushTask.hasFailed()) pushTask.requestRun();
  }

  async function pollChanges() {
    if (!lifecycle.isForeground()) return;
    pollController = new AbortController();
    // After a failure, an immediate answer ends the offline state without a poll's wait.
    const timeoutSeconds = monitor.hasFailed('pull') ? 0 : POLL_TIMEOUT_SECONDS;
    try {
      await pullChanges({ timeoutSeconds, signal: pollController.signal });
    } catch (error) {
      if (error.code !== 'aborted') throw error;
    }
    pollTask.requestRun();
  }

  function refresh() {
    pollController?.abort();
    return pullChanges({ timeoutSeconds: 0, signal: sessionController.signal });
  }

  function retryNow() {
    // The current poll may be waiting on a connection that no longer exists.
    pollController?.abort();
    pushTask.retryNow();
    pollTask.retryNow();
  }

  function start() {
    sessionController = new AbortController();
    subscriptions = [lifecycle.subscribe(retryNow), network.subscribe(retryNow)];
    monitor.reset();
    pushTask.start();
    pollTask.start();
  }

  /** Resolves once no push or pull is running. */
  async function stop() {
    subscriptions.splice(0).forEach(unsubscribe => unsubscribe());
    pushTask.stop();
    pollTask.stop();
    sessionController.abort();
    pollController?.abort();
    await Promise.all([pusher.waitUntilIdle(), puller.reset()]);
  }

  return {
    start,
    stop,
    pushOps,
    refresh,
    retryNow,
    requestPush: pushTask.requestRun,
    addErrorListener: monitor.addErrorListener,
  };
}
