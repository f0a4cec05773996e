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
