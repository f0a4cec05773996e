import { ApiError } from '../../errors.js';
import { getSchemaValidator } from '../../openapi.js';
import { deleteCard, reorderCards, saveCard } from './cards.js';
import { saveChild, setGoal } from './children.js';
import { configureDevice, renameDevice } from './devices.js';
import { addEntry, logEntry } from './entryCreation.js';
import { annotateEntry, deleteEntry, moveEntry, undoEntry } from './entryEdits.js';
import { failMedia } from './media.js';
import { cancelRequest, createRequest, declineRequest } from './rewardRequests.js';
import { deleteReward, reorderRewards, saveReward } from './rewards.js';

// A handler takes (transaction, op, sender). The ops of a batch share one transaction with no
// savepoints, so a handler finishes all of its checks before its first write.
const DEVICE_HANDLERS = new Map([
  ['entry.log', logEntry],
  ['entry.undo', undoEntry],
  ['media.fail', failMedia],
  ['goal.set', setGoal],
  ['request.create', createRequest],
  ['request.cancel', cancelRequest],
]);

const PARENT_HANDLERS = new Map([
  ['entry.add', addEntry],
  ['entry.delete', deleteEntry],
  ['entry.annotate', annotateEntry],
  ['entry.move', moveEntry],
  ['card.save', saveCard],
  ['card.delete', deleteCard],
  ['card.reorder', reorderCards],
  ['reward.save', saveReward],
  ['reward.delete', deleteReward],
  ['reward.reorder', reorderRewards],
  ['child.save', saveChild],
  ['device.rename', renameDevice],
  ['device.configure', configureDevice],
  ['request.decline', declineRequest],
]);

const isValidOp = getSchemaValidator('#/components/schemas/Op');

/** True for a parent op, and for a fee, which needs parent mode on some devices. */
export function mayNeedParentMode(op) {
  return PARENT_HANDLERS.has(op.type) || op.payload?.kind === 'fee';
}

/**
 * @param {{deviceId: string, parentDenialCode: string | null}} sender
 * @throws {ApiError} When the op is rejected, in which case it has written nothing.
 */
export async function applyOp(transaction, op, sender) {
  const handler = DEVICE_HANDLERS.get(op.type) ?? PARENT_HANDLERS.get(op.type);
  if (!handler) throw new ApiError('unknown_op');
  if (!isValidOp(op)) throw new ApiError('invalid_op');
  if (PARENT_HANDLERS.has(op.type) && sender.parentDenialCode) {
    throw new ApiError(sender.parentDenialCode);
  }
  await handler(transaction, op, sender);
}
