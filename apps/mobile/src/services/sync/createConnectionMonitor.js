import { AppError } from '../AppError';

// After any other failure, changes are not getting through, which the user sees as "Offline".
const ONLINE_ERROR_CODES = [
  'device_removed',
  'invalid_credentials',
  'pin_locked',
  'storage_failed',
];

const isOfflineCode = code => code !== null && !ONLINE_ERROR_CODES.includes(code);

/**
 * Derives `isOffline` and `pullErrorCode` from the latest push and the latest pull.
 *
 * @param {object} dependencies
 * @param {import('zustand').StoreApi<object>} dependencies.store
 * @param {(direction: 'push' | 'pull') => void} dependencies.onReconnect Called when `direction`
 *   succeeds after being offline.
 */
export function createConnectionMonitor({ store, onReconnect }) {
  const errorListeners = new Set();
  let errorCodes = { push: null, pull: null };

  function publishStatus() {
    store.setState({
      isOffline: Object.values(errorCodes).some(isOfflineCode),
      pullErrorCode: errorCodes.pull,
    });
  }

  function setErrorCode(direction, code) {
    if (errorCodes[direction] !== code) {
      errorCodes[direction] = code;
      publishStatus();
    }
  }

  function recordFailure(direction, error) {
    if (!(error instanceof AppError)) {
      // eslint-disable-next-line no-console -- The loop retries, which would hide a defect.
      console.error(`Unexpected ${direction} failure`, error);
    } else if (error.code !== 'aborted') {
      errorListeners.forEach(listener => listener(error));
      setErrorCode(direction, error.code);
    }
  }

  return {
    /** Records the outcome of `request`, a push or a pull in progress, and passes it on. */
    async trackRequest(direction, request) {
      try {
        await request;
      } catch (error) {
        recordFailure(direction, error);
        throw error;
      }
      const wasOffline = isOfflineCode(errorCodes[direction]);
      setErrorCode(direction, null);
      if (wasOffline) onReconnect(direction);
    },

    hasFailed: direction => errorCodes[direction] !== null,
    addErrorListener: listener => errorListeners.add(listener),

    reset() {
      errorCodes = { push: null, pull: null };
      publishStatus();
    },
  };
}
