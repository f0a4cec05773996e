import { listChildren, upsertChild } from '../../db/children.js';
import { ApiError, LimitError } from '../../errors.js';
import { LIMITS } from '../../limits.js';
import { requireChild, requireReward } from '../lookups.js';
import { mergeEdit } from './edits.js';

const EDITABLE_FIELDS = ['name', 'icon', 'color', 'archived'];

function buildNewChild(id, childCount) {
  if (childCount >= LIMITS.children) throw new LimitError('children');
  return { id, balance: 0, goalRewardId: null, sortOrder: childCount };
}

/** Handles `child.save`. */
export async function saveChild(transaction, { payload }) {
  const children = await listChildren(transaction);
  const storedChild = children.find(({ id }) => id === payload.id);
  const child = storedChild ?? buildNewChild(payload.id, children.length);
  const editedChild = mergeEdit(child, payload, EDITABLE_FIELDS, transaction.now);
  if (!editedChild) return;

  const hasActiveSibling = children.some(({ id, archived }) => id !== child.id && !archived);
  if (editedChild.archived && !hasActiveSibling) throw new ApiError('last_child');
  await upsertChild(transaction, editedChild);
}

/** Handles `goal.set`. It keeps `updatedAt`, so it never overrides a parent's edit. */
export async function setGoal(transaction, { payload }) {
  const child = await requireChild(transaction, payload.childId);
  if (payload.rewardId) await requireReward(transaction, payload.rewardId);
  await upsertChild(transaction, { ...child, goalRewardId: payload.rewardId });
}
