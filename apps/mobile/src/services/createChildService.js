import { createRowSaver } from './sync/createRowSaver';

/**
 * Queued writes to children and their savings goals.
 *
 * @param {object} dependencies Those of `createRowSaver`.
 */
export function createChildService(dependencies) {
  const { sync } = dependencies;

  return {
    saveChild: createRowSaver(dependencies, {
      opType: 'child.save',
      tableName: 'children',
      fieldNames: ['name', 'icon', 'color', 'archived'],
    }),
    /** A `rewardId` of null clears the goal. */
    setGoal: (childId, rewardId) => sync.enqueueOp('goal.set', { childId, rewardId }),
  };
}
