import { isItemForChild } from './children';
import { getMissingPoints } from './points';

/**
 * @param {{cost: number}} reward
 * @param {{balance: number, unsettledNet: number}} savings
 * @returns {{missingPoints: number, isAffordable: boolean, isCoveredAfterSettlement: boolean}}
 *   `isCoveredAfterSettlement` is true only while `balance` alone is too low.
 */
export function getRewardStatus(reward, { balance, unsettledNet }) {
  const missingPoints = getMissingPoints(reward, balance);

  return {
    missingPoints,
    isAffordable: missingPoints === 0,
    isCoveredAfterSettlement: missingPoints > 0 && unsettledNet >= missingPoints,
  };
}

/**
 * @param {{archived: boolean, deleted: boolean, childIds: string[]}} reward
 * @param {string} childId
 * @returns {boolean}
 */
export function isRewardAvailable(reward, childId) {
  return !reward.archived && !reward.deleted && isItemForChild(reward, childId);
}

/**
 * @param {{deviceId: string, childId: string}} request
 * @param {{id: string, childId: string | null} | null} device
 * @returns {boolean} Whether `device` sent `request`, or is assigned to the child who asked.
 */
export function isOwnRequest(request, device) {
  return device?.id === request.deviceId || device?.childId === request.childId;
}
