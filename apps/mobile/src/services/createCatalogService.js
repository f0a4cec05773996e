import { createRowSaver } from './sync/createRowSaver';

const SHARED_FIELD_NAMES = ['title', 'icon', 'archived', 'childIds'];

/**
 * Queued writes to cards and rewards. Saving also archives and restores.
 *
 * @param {object} dependencies Those of `createRowSaver`.
 */
export function createCatalogService(dependencies) {
  const { sync } = dependencies;

  return {
    saveCard: createRowSaver(dependencies, {
      opType: 'card.save',
      tableName: 'cards',
      fieldNames: [...SHARED_FIELD_NAMES, 'kind', 'points', 'dailyLimit', 'weekdays'],
    }),
    deleteCard: id => sync.enqueueOp('card.delete', { id }),
    reorderCards: orderedIds => sync.enqueueOp('card.reorder', { orderedIds }),

    saveReward: createRowSaver(dependencies, {
      opType: 'reward.save',
      tableName: 'rewards',
      fieldNames: [...SHARED_FIELD_NAMES, 'cost'],
    }),
    deleteReward: id => sync.enqueueOp('reward.delete', { id }),
    reorderRewards: orderedIds => sync.enqueueOp('reward.reorder', { orderedIds }),
  };
}
