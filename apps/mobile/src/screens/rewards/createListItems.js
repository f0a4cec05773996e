import partition from 'lodash/partition';

import { getMissingPoints } from '../../utils/points';

function createSection({ title, hint, items }) {
  return items.length === 0 ? [] : [{ key: title, type: 'heading', title, hint }, ...items];
}

const createRequestItems = (type, requests) =>
  requests.map(request => ({ key: request.id, type, request }));

const createRewardItems = (type, rewards) =>
  rewards.map(reward => ({ key: reward.id, type, reward }));

/**
 * @param {{rewards: object[], goal: object | null, balance: number, pendingRequests: object[],
 *   answeredRequests: object[]}} options
 * @returns {{key: string, type: string}[]} Headings and their rows; each reward appears once.
 */
export function createListItems({ rewards, goal, balance, pendingRequests, answeredRequests }) {
  const isAffordable = reward => getMissingPoints(reward, balance) === 0;
  const otherRewards = rewards.filter(reward => reward.id !== goal?.id);
  const [affordableRewards, unaffordableRewards] = partition(otherRewards, isAffordable);

  return [
    { title: 'A parent answered', items: createRequestItems('answer', answeredRequests) },
    { title: 'Waiting for a parent', items: createRequestItems('request', pendingRequests) },
    {
      title: goal && isAffordable(goal) ? 'Goal reached' : 'Saving for',
      items: createRewardItems('goal', goal ? [goal] : []),
    },
    { title: 'Ready to redeem', items: createRewardItems('reward', affordableRewards) },
    {
      title: 'Keep saving',
      hint: goal ? undefined : 'Tap one to make it your goal',
      items: createRewardItems('reward', unaffordableRewards),
    },
  ].flatMap(createSection);
}
