import { insertOutcomes, listOutcomes } from '../db/processedOps.js';
import { ApiError, LimitError } from '../errors.js';
import { LIMITS } from '../limits.js';
import { applyOp, mayNeedParentMode } from './ops/index.js';

function toResult(opId, rejection) {
  return rejection ? { opId, status: 'rejected', ...rejection } : { opId, status: 'applied' };
}

/** @returns {Promise<{code: string} | null>} The rejection, or null when the op was applied. */
async function attemptOp(transaction, op, sender) {
  try {
    await applyOp(transaction, op, sender);
    return null;
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    return { code: error.code, ...error.details };
  }
}

async function processOps(transaction, ops, sender) {
  const opIds = ops.map(op => op.opId);
  const earlierOutcomes = await listOutcomes(transaction, opIds);
  const rejectionByOpId = new Map(earlierOutcomes.map(({ opId, rejection }) => [opId, rejection]));

  const newOutcomes = [];
  for (const op of ops) {
    if (rejectionByOpId.has(op.opId)) continue;
    const rejection = await attemptOp(transaction, op, sender);
    rejectionByOpId.set(op.opId, rejection);
    newOutcomes.push({ opId: op.opId, rejection });
  }

  if (newOutcomes.length > 0) {
    await insertOutcomes(transaction, sender.deviceId, newOutcomes);
    // The sender's poll has to report the new lastProcessedOpId even when no row changed.
    if (!transaction.hasChanges) transaction.allocateRevision();
  }
  return opIds.map(opId => toResult(opId, rejectionByOpId.get(opId)));
}

/** Applies the ops that devices queue. */
export function createOpsService({ writer, pin }) {
  /** @returns {Promise<string | null>} The code that rejects this batch's parent ops, if any. */
  async function getParentDenialCode(device, { ops, pinHash }) {
    if (device.isInParentMode) return null;
    if (!pinHash || !ops.some(mayNeedParentMode)) return 'parent_mode_required';
    return (await pin.isPinCorrect(device, pinHash)) ? null : 'pin_changed';
  }

  async function applyBatch(device, batch) {
    if (batch.ops.length > LIMITS.opsPerBatch) throw new LimitError('opsPerBatch');
    const parentDenialCode = await getParentDenialCode(device, batch);
    const sender = { deviceId: device.id, parentDenialCode };
    return writer.writeAsDevice(device, transaction => processOps(transaction, batch.ops, sender));
  }

  return { applyBatch };
}
