import { createSelector } from 'reselect';

import { selectChildRewards } from './catalog';
import { selectSelectedChild } from './children';

/** The reward that the selected child saves for; null without one, or once it is not on offer. */
export function selectGoalReward(state) {
  const goalRewardId = selectSelectedChild(state)?.goalRewardId;
  return selectChildRewards(state).find(reward => reward.id === goalRewardId) ?? null;
}

const selectCheapestUnaffordableReward = createSelector(
  [selectChildRewards, state => selectSelectedChild(state)?.balance],
  (rewards, balance) =>
    rewards
      .filter(reward => reward.cost > balance)
      .sort((first, second) => first.cost - second.cost)[0] ?? null
);

/** The reward that the jar fills toward: the goal, else the cheapest unaffordable one, or null. */
export function selectSavingsTarget(state) {
  return selectGoalReward(state) ?? selectCheapestUnaffordableReward(state);
}
