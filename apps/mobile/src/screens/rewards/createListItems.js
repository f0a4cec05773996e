import { getMissingPoints } from '../../utils/points';

function createSection({ title, hint, type, rows }) {
  if (rows.length === 0) return [];
  return [
    { key: title, type: 'heading', title, hint },
    ...rows.map(row => ({ key: row.id, type, row })),
  ];
}

/**
 * @param {{rewards: object[], goal: object | null, balance: number, pendingRequests: object[],
 *   answeredRequests: object[]}} options
 * @returns {{key: string, type: string}[]} Headings and their rows; each reward appears once.
 */
export function createListItems({ rewards, goal, balance, pendingRequests, answeredRequests }) {
  const isAffordable = reward => getMissingPoints(reward, balance) === 0;
  const otherRewards = rewards.filter(reward => reward.id !== goal?.id);

  return [
    { title: 'A parent answered', type: 'answer', rows: answeredRequests },
    { title: 'Waiting for a parent', type: 'request', rows: pendingRequests },
    {
      title: goal && isAffordable(goal) ? 'Goal reached' : 'Saving for',
      type: 'goal',
      rows: goal ? [goal] : [],
    },
    { title: 'Ready to redeem', type: 'reward', rows: otherRewards.filter(isAffordable) },
    {
      title: 'Keep saving',
      hint: goal ? undefined : 'Tap one to make it your goal',
      type: 'reward',
      rows: otherRewards.filter(reward => !isAffordable(reward)),
    },
  ].flatMap(createSection);
}
