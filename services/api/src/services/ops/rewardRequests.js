import {
  findRewardRequest,
  insertRewardRequest,
  listPendingRequests,
  resolveRewardRequest,
} from '../../db/rewardRequests.js';
import { ApiError } from '../../errors.js';
import { requireChild, requirePendingRequest, requireReward } from '../lookups.js';
import { clampToNow } from '../time.js';

async function closeRequest(transaction, id, status) {
  await requirePendingRequest(transaction, id);
  await resolveRewardRequest(transaction, { id, status, resolvedAt: transaction.now });
}

/** Handles `request.create`. */
export async function createRequest(transaction, { payload, createdAt }, { deviceId }) {
  const { id, childId, rewardId } = payload;
  if (await findRewardRequest(transaction, id)) throw new ApiError('duplicate_id');
  await requireChild(transaction, childId);
  await requireReward(transaction, rewardId);
  const pendingRequests = await listPendingRequests(transaction, rewardId);
  if (pendingRequests.some(request => request.childId === childId)) {
    throw new ApiError('request_exists');
  }

  const requestedAt = clampToNow(createdAt, transaction.now);
  await insertRewardRequest(transaction, { id, childId, rewardId, deviceId, requestedAt });
}

/** Handles `request.cancel`. */
export function cancelRequest(transaction, { payload }) {
  return closeRequest(transaction, payload.id, 'cancelled');
}

/** Handles `request.decline`. */
export function declineRequest(transaction, { payload }) {
  return closeRequest(transaction, payload.id, 'declined');
}
