const FIRST_RETRY_DELAY_MS = 500;
const MAX_RETRY_DELAY_MS = 15_000;

/** The jitter keeps devices from reconnecting all at once after a server restart. */
function getRetryDelayMs(failureCount) {
  const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
  return delayMs * (0.5 + Math.random() / 2);
}

/**
 * Runs `task` on demand, one run at a time, and repeats it with backoff until it succeeds.
 *
 * @param {() => Promise<void>} task Reports its own errors; a rejection only causes a retry.
 */
export function createRetryingTask(task) {
  let isStarted = false;
  let isRunning = false;
  let isRunRequested = false;
  let failureCount = 0;
  let retryTimer;

  async function runTask() {
    isRunning = true;
    isRunRequested = false;
    try {
      await task();
      failureCount = 0;
    } catch {
      failureCount += 1;
    }
    isRunning = false;

    if (isRunRequested) {
      requestRun();
    } else if (isStarted && failureCount > 0) {
      retryTimer = setTimeout(requestRun, getRetryDelayMs(failureCount));
    }
  }

  /** Runs `task` now, or as soon as the current run ends. */
  function requestRun() {
    clearTimeout(retryTimer);
    isRunRequested = isStarted;
    if (isRunRequested && !isRunning) runTask();
  }

  /** Like `requestRun`, and resets the backoff. */
  function retryNow() {
    failureCount = 0;
    requestRun();
  }

  return {
    requestRun,
    retryNow,
    hasFailed: () => failureCount > 0,
    start() {
      isStarted = true;
      retryNow();
    },
    stop() {
      isStarted = false;
      clearTimeout(retryTimer);
    },
  };
}
