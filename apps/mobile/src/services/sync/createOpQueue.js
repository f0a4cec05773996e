import difference from 'lodash/difference';

import { createSerialRunner } from '../../utils/createSerialRunner';
import { ignoreAppError } from '../AppError';

const FILE_NAME = 'queue.json';

/**
 * @typedef {import('../api/schema').components['schemas']} Schemas
 * @typedef {Schemas['Op'] & {needsParentMode: boolean}} QueuedOp
 */

const createEmptyFile = deviceId => ({ deviceId, ops: [], rejectedOps: [] });

function createRejection(op, { opId, status, code, ...details }) {
  // An op made in parent mode is sent without a PIN hash only after the PIN has changed.
  const isPinChanged = op.needsParentMode && code === 'parent_mode_required';
  return { op, code: isPinChanged ? 'pin_changed' : code, details };
}

/**
 * The persisted queue of this device's ops, oldest first. An op is added, saved, sent, and removed
 * once it has a result and a saved pull covers it. Results are kept in memory only: after a restart
 * the ops are sent again, and the server repeats its answers.
 *
 * @param {object} dependencies
 * @param {ReturnType<import('../storage/createJsonFiles').createJsonFiles>} dependencies.jsonFiles
 */
export function createOpQueue({ jsonFiles }) {
  const runSerially = createSerialRunner();
  const resultsByOpId = new Map();
  let file = createEmptyFile(null);
  let unsavedOps = [];
  let nextSave = null;

  const findOpIndex = opId => file.ops.findIndex(op => op.opId === opId);

  function countAcknowledgedOps() {
    const index = file.ops.findIndex(op => !resultsByOpId.has(op.opId));
    return index === -1 ? file.ops.length : index;
  }

  async function saveNewOps() {
    nextSave = null;
    const newOpCount = unsavedOps.length;
    const updatedFile = { ...file, ops: file.ops.concat(unsavedOps) };
    try {
      await jsonFiles.write(FILE_NAME, updatedFile);
      file = updatedFile;
    } finally {
      // The ops are now either in `file` or withdrawn.
      unsavedOps = unsavedOps.slice(newOpCount);
    }
  }

  function getRejections(ops) {
    return ops
      .filter(op => resultsByOpId.get(op.opId).status === 'rejected')
      .map(op => createRejection(op, resultsByOpId.get(op.opId)));
  }

  async function removeFinishedOps(lastCoveredOpId) {
    const finishedCount = Math.min(countAcknowledgedOps(), findOpIndex(lastCoveredOpId) + 1);
    if (finishedCount === 0) return;
    const finishedOps = file.ops.slice(0, finishedCount);
    const updatedFile = {
      ...file,
      ops: file.ops.slice(finishedCount),
      rejectedOps: file.rejectedOps.concat(getRejections(finishedOps)),
    };
    await jsonFiles.write(FILE_NAME, updatedFile);
    file = updatedFile;
    finishedOps.forEach(op => resultsByOpId.delete(op.opId));
  }

  /** The notice closes even on a full disk; the next write then saves that. */
  async function removeRejectedOps(rejections) {
    file = { ...file, rejectedOps: difference(file.rejectedOps, rejections) };
    await jsonFiles.write(FILE_NAME, file).catch(ignoreAppError);
  }

  return {
    /** Ignores a file that another device wrote, which a restored phone backup can leave. */
    async load(deviceId) {
      const savedFile = await jsonFiles.read(FILE_NAME);
      file = savedFile?.deviceId === deviceId ? savedFile : createEmptyFile(deviceId);
      resultsByOpId.clear();
    },

    /**
     * Ops that are added during a write share the next one.
     *
     * @param {QueuedOp} op
     * @returns {Promise<void>} Resolves once `op` is on disk; on rejection `op` is withdrawn.
     */
    addOp(op) {
      unsavedOps.push(op);
      nextSave ??= runSerially(saveNewOps);
      return nextSave;
    },

    /** Every op after `opId`, saved or not; all of them when `opId` has left the queue. */
    getOpsAfter: opId => file.ops.slice(findOpIndex(opId) + 1).concat(unsavedOps),

    /** The one of `opIds` that is latest in the queue, or undefined when none is queued. */
    findLatestOpId: opIds => file.ops[Math.max(...opIds.map(findOpIndex))]?.opId,

    /** The saved ops that have no result yet. */
    getUnacknowledgedOps: () => file.ops.slice(countAcknowledgedOps()),
    getLastAcknowledgedOpId: () => file.ops[countAcknowledgedOps() - 1]?.opId,

    /** @param {Schemas['OpResult'][]} results */
    recordResults: results => results.forEach(result => resultsByOpId.set(result.opId, result)),
    clearResults: () => resultsByOpId.clear(),

    /** Removes the answered ops up to `lastCoveredOpId`, keeping the rejected ones for the user. */
    removeFinishedOps: lastCoveredOpId => runSerially(() => removeFinishedOps(lastCoveredOpId)),

    getRejectedOps: () => file.rejectedOps,
    removeRejectedOps: rejections => runSerially(() => removeRejectedOps(rejections)),

    waitUntilIdle: () => runSerially(() => {}),
  };
}
