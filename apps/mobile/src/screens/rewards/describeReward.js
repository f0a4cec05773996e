import { formatCount, formatMissingPoints } from '../../utils/points';

export const COVERED_MESSAGE = 'Ready once today is settled';

/**
 * @param {{title: string, cost: number}} reward
 * @param {ReturnType<import('../../utils/rewards').getRewardStatus>} status
 * @returns {string} The screen-reader label of the reward's button.
 */
export function describeReward(reward, status) {
  const labelParts = [
    reward.title,
    formatCount(reward.cost, 'point'),
    status.isAffordable ? 'Redeem' : formatMissingPoints(status.missingPoints),
    status.isCoveredAfterSettlement && COVERED_MESSAGE,
  ];
  return labelParts.filter(Boolean).join(', ');
}
