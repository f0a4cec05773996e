import { selectChildRewards } from './catalog';
import { selectSelectedChild } from './children';

/** The reward that the selected child saves for; null without one, or once it is not on offer. */
export function selectGoalReward(state) {
  const goalRewardId = selectSelectedChild(state)?.goalRewardId;
  return selectChildRewards(state).find(reward => reward.id === goalRewardId) ?? null;
}
