import { upsertChild } from '../db/children.js';
import { listPendingRequests, resolveRewardRequest } from '../db/rewardRequests.js';
import { findReward, upsertReward } from '../db/rewards.js';
import { sumSettledPoints } from '../db/settlements.js';
import { ApiError } from '../errors.js';
import { appendSettledEntry, findStoredResult } from './ledger.js';
import { requireChild, requirePendingRequest } from './lookups.js';

async function assertMatchingRequest(transaction, { requestId, childId, rewardId }) {
  const request = await requirePendingRequest(transaction, requestId);
  if (request.childId !== childId || request.rewardId !== rewardId) {
    throw new ApiError('request_not_found');
  }
}

async function requireUnchangedReward(transaction, { rewardId, childId, expectedCost }) {
  const reward = await findReward(transaction, rewardId);
  if (!reward) throw new ApiError('reward_not_found');
  const isForChild = reward.childIds.length === 0 || reward.childIds.includes(childId);
  if (reward.archived || reward.deleted || reward.cost !== expectedCost || !isForChild) {
    throw new ApiError('reward_changed');
  }
  return reward;
}

/** Marks the reward as used, and completes the child's goal and request for it. */
async function markRedeemed(transaction, child, reward) {
  if (!reward.isUsed) await upsertReward(transaction, { ...reward, isUsed: true });
  if (child.goalRewardId === reward.id) {
    await upsertChild(transaction, { ...child, goalRewardId: null });
  }
  const pendingRequests = await listPendingRequests(transaction, reward.id);
  const request = pendingRequests.find(({ childId }) => childId === child.id);
  if (request) {
    const resolution = { id: request.id, status: 'approved', resolvedAt: transaction.now };
    await resolveRewardRequest(transaction, resolution);
  }
}

/** Spends a child's settled points on a reward. */
export function createRedemptionsService({ pin }) {
  function redeemReward(device, redemption) {
    const { id, childId, rewardId, utcOffsetMinutes } = redemption;
    const identity = { kind: 'redemption', childId, sourceId: rewardId };

    return pin.writeWithPin(device, redemption.pinHash, async transaction => {
      const storedResult = await findStoredResult(transaction, id, identity);
      if (storedResult) return storedResult;

      const child = await requireChild(transaction, childId);
      if (redemption.requestId) await assertMatchingRequest(transaction, redemption);
      const reward = await requireUnchangedReward(transaction, redemption);
      const missingPoints = reward.cost - (await sumSettledPoints(transaction, childId));
      if (missingPoints > 0) throw new ApiError('insufficient_balance', { missingPoints });

      await markRedeemed(transaction, child, reward);
      return appendSettledEntry(transaction, {
        ...identity,
        id,
        deviceId: device.id,
        titleSnapshot: reward.title,
        iconSnapshot: reward.icon,
        points: -reward.cost,
        utcOffsetMinutes,
      });
    });
  }

  return { redeemReward };
}
