import { createSerialRunner } from '../../utils/createSerialRunner';
import { AppError, ignoreAppError } from '../AppError';

const MAX_BATCH_OP_COUNT = 200;
// At up to 3 bytes for each UTF-16 code unit, this stays below the server's limit of 1 MB.
const MAX_BATCH_JSON_LENGTH = 300_000;

function getNextBatch(ops) {
  let jsonLength = 0;
  return ops.slice(0, MAX_BATCH_OP_COUNT).filter((op, index) => {
    jsonLength += JSON.stringify(op).length;
    return index === 0 || jsonLength <= MAX_BATCH_JSON_LENGTH;
  });
}

/**
 * Sends the queued ops to the server in order, one batch at a time.
 *
 * @param {object} dependencies The `api`, op `queue`, `localState` and `pinCache`.
 */
export function createPusher({ api, queue, localState, pinCache }) {
  const runSerially = createSerialRunner();

  async function pushBatch(batch, signal) {
    const ops = batch.map(({ opId, type, payload, createdAt }) => ({
      opId,
      type,
      payload,
      createdAt,
    }));
    // The hash authorizes parent ops that arrive after parent mode has ended on the server.
    const pinHash = batch.some(op => op.needsParentMode) ? pinCache.getPinHash() : undefined;

    const { results } = await api.pushOps({ ops, pinHash }, { signal });
    if (!ops.every((op, index) => results?.[index]?.opId === op.opId)) {
      throw new AppError('offline');
    }
    queue.recordResults(results);
    // On a full disk the ops stay queued, and the next pull tries to remove them again.
    await localState.removeFinishedOps().catch(ignoreAppError);
  }

  async function pushOps(signal) {
    let ops = queue.getUnacknowledgedOps();
    while (ops.length > 0) {
      await pushBatch(getNextBatch(ops), signal);
      ops = queue.getUnacknowledgedOps();
    }
  }

  return {
    /** Resolves once the server has answered every saved op. */
    push: ({ signal }) => runSerially(() => pushOps(signal)),
    waitUntilIdle: () => runSerially(() => {}),
  };
}
