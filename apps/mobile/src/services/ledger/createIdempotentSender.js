import { ignoreAppError } from '../AppError';
import { createRequestIds } from './createRequestIds';

// These refusals mean that the user acted on outdated state.
const OUTDATED_STATE_CODES = [
  'log_changed',
  'already_settled',
  'reward_changed',
  'insufficient_balance',
  'request_resolved',
  'already_corrected',
];

/**
 * @typedef {object} LedgerRequest
 * @property {string} key Names what is requested. Concurrent calls with one key share a request.
 * @property {(id: string) => Promise<object>} sendRequest
 * @property {number} [retryWindowMs] How long the same key still counts as a retry after a pull
 *   has shown that a request reported as failed was applied.
 */

/**
 * @param {object} dependencies Those of `createRequestIds`, the `store` and the `sync` service.
 * @returns {(request: LedgerRequest) => Promise<object>} Sends a request that the server applies
 *   at most once however often it is retried, and resolves with its outcome.
 */
export function createIdempotentSender(dependencies) {
  const { store, sync } = dependencies;
  const requestIds = createRequestIds(dependencies);
  const runningRequests = new Map();

  sync.addChangesListener(requestIds.recordOutcomes);

  /** When only the reply was lost, a pull shows the outcome and the user sees no failure. */
  async function recoverOutcome(id, error) {
    if (error.code !== 'offline') {
      if (OUTDATED_STATE_CODES.includes(error.code)) await sync.refreshIfPossible();
      throw error;
    }
    if (!store.getState().isOffline) await sync.refreshIfPossible();
    const outcome = await requestIds.getOutcome(id);
    if (!outcome) throw error;
    return outcome;
  }

  async function sendWithId({ key, sendRequest, retryWindowMs = 0 }) {
    await sync.flush();
    const id = await requestIds.acquireId(key, retryWindowMs);
    let outcome;
    try {
      outcome = await sendRequest(id);
      await sync.refreshIfPossible();
    } catch (error) {
      outcome = await recoverOutcome(id, error);
    }
    await requestIds.releaseId(id).catch(ignoreAppError);
    return outcome;
  }

  return function sendOnce(request) {
    if (!runningRequests.has(request.key)) {
      const outcome = sendWithId(request).finally(() => runningRequests.delete(request.key));
      runningRequests.set(request.key, outcome);
    }
    return runningRequests.get(request.key);
  };
}
