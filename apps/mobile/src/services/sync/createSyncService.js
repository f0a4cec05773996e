import { selectCurrentDevice } from '../../store/selectors/family';
import { AppError, ignoreAppError } from '../AppError';
import { createLocalState } from './createLocalState';
import { createOpQueue } from './createOpQueue';
import { createPuller } from './createPuller';
import { createPusher } from './createPusher';
import { createSyncLoops } from './createSyncLoops';
import { needsParentMode } from './needsParentMode';

/**
 * Keeps the store, the device's files and the server in agreement; see docs/architecture.md.
 *
 * @param {object} dependencies The `store`, `api`, `jsonFiles`, `platformAdapters`, `clock`,
 *   `pinCache` and `history` service.
 */
export function createSyncService(dependencies) {
  const { store, platformAdapters, clock } = dependencies;
  const queue = createOpQueue(dependencies);
  const localState = createLocalState({ ...dependencies, queue });
  const pusher = createPusher({ ...dependencies, queue, localState });
  const puller = createPuller({ ...dependencies, queue, localState });
  const loops = createSyncLoops({ ...dependencies, pusher, puller });
  let isStarted = false;

  return {
    /** Publishes the saved state of `deviceId`, then starts to push and pull. */
    async start(deviceId) {
      await localState.load(deviceId);
      isStarted = true;
      loops.start();
      localState.publish();
    },

    /** Resolves once sync will write no more files. */
    async stop() {
      isStarted = false;
      await loops.stop();
      await queue.waitUntilIdle();
    },

    /**
     * Updates the store synchronously.
     *
     * @param {import('../api/schema').components['schemas']['Op']['type']} type
     * @param {object} payload
     * @returns {Promise<void>} Resolves once the op is on disk. Rejects with `storage_failed` or
     *   `parent_mode_required`, and the op then has no effect.
     */
    async enqueueOp(type, payload) {
      if (!isStarted) throw new AppError('aborted');
      const state = store.getState();
      const op = {
        opId: platformAdapters.crypto.createUuid(),
        type,
        payload,
        createdAt: new Date(clock.now()).toISOString(),
        needsParentMode: needsParentMode({ type, payload }, selectCurrentDevice(state)),
      };
      // The cached PIN hash authorizes any queued op, so this check cannot be left to the server.
      if (op.needsParentMode && !state.isParentMode) throw new AppError('parent_mode_required');
      await localState.addOp(op);
      loops.requestPush();
    },

    /** Resolves once the server has answered every op enqueued so far. */
    async flush() {
      await queue.waitUntilIdle();
      await loops.pushOps();
    },

    /** Resolves once the store shows everything that the server committed before this call. */
    refresh: loops.refresh,
    /** `refresh` after a request whose result stands even when the pull fails. */
    refreshIfPossible: () => loops.refresh().catch(ignoreAppError),
    retryNow: loops.retryNow,
    dismissRejectedOps: localState.dismissRejectedOps,

    /** `listener(error)` is called for every failed push or pull. */
    addErrorListener: loops.addErrorListener,
    /** `listener(changes)` is awaited before the changes of a pull are applied. */
    addChangesListener: puller.addChangesListener,
  };
}
