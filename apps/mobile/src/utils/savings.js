import minBy from 'lodash/minBy';

import { formatNumber, getMissingPoints } from './points';

// Without a reward to save for, the jar fills toward the next multiple of this many points.
const DEFAULT_CAPACITY_STEP = 100;

/**
 * @param {{balance: number, goalRewardId: string | null}} child
 * @param {object[]} rewards The active rewards that apply to `child`.
 * @returns {object | null} The goal, else the cheapest unaffordable reward.
 */
export function getSavingsTarget({ balance, goalRewardId }, rewards) {
  const goal = rewards.find(reward => reward.id === goalRewardId);
  const unaffordableRewards = rewards.filter(reward => reward.cost > balance);
  return goal ?? minBy(unaffordableRewards, 'cost') ?? null;
}

/**
 * @param {{balance: number, goalRewardId: string | null}} child
 * @param {object[]} rewards The active rewards that apply to `child`.
 * @returns {number} The points that fill the jar; always positive.
 */
export function getJarCapacity(child, rewards) {
  if (rewards.length > 0) return getSavingsTarget(child, rewards)?.cost ?? child.balance;
  return Math.max(1, Math.ceil(child.balance / DEFAULT_CAPACITY_STEP)) * DEFAULT_CAPACITY_STEP;
}

/**
 * @param {{balance: number, goalRewardId: string | null}} child
 * @param {object[]} rewards The active rewards that apply to `child`.
 * @returns {{message: string, target?: object}} The balance's caption and the reward it names.
 */
export function describeSavings(child, rewards) {
  if (child.balance < 0) return { message: 'Good habits will fill it up again' };
  if (rewards.length === 0) return { message: 'Every good habit fills the jar' };
  const target = getSavingsTarget(child, rewards);
  if (!target) return { message: 'Enough for any reward!' };
  const missingPoints = getMissingPoints(target, child.balance);
  if (missingPoints === 0) return { target, message: `Enough for ${target.title}!` };
  return { target, message: `${formatNumber(missingPoints)} more for ${target.title}` };
}
