import { NO_CHANGES, reorderRows, saveRow, updateRow } from './rows';

const NEW_REWARD = { deleted: false, isUsed: false, childIds: [] };
const NEW_CARD = { ...NEW_REWARD, dailyLimit: null, weekdays: [] };

function deleteCard(data, { id }) {
  return data.cards[id]?.isUsed ? NO_CHANGES : updateRow(data, 'cards', id, { deleted: true });
}

function deleteReward(data, { id }, { createdAt }) {
  if (data.rewards[id]?.isUsed) return NO_CHANGES;
  return {
    ...updateRow(data, 'rewards', id, { deleted: true }),
    children: Object.values(data.children)
      .filter(child => child.goalRewardId === id)
      .map(child => ({ ...child, goalRewardId: null })),
    rewardRequests: Object.values(data.rewardRequests)
      .filter(request => request.rewardId === id && request.status === 'pending')
      .map(request => ({ ...request, status: 'declined', resolvedAt: createdAt })),
  };
}

export const CATALOG_REDUCERS = {
  'card.save': (data, card) => saveRow(data, 'cards', card, NEW_CARD),
  'card.delete': deleteCard,
  'card.reorder': (data, { orderedIds }) => reorderRows(data, 'cards', orderedIds),
  'reward.save': (data, reward) => saveRow(data, 'rewards', reward, NEW_REWARD),
  'reward.delete': deleteReward,
  'reward.reorder': (data, { orderedIds }) => reorderRows(data, 'rewards', orderedIds),
};
