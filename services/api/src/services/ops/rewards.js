import { listChildren, upsertChild } from '../../db/children.js';
import { listPendingRequests, resolveRewardRequest } from '../../db/rewardRequests.js';
import { findReward, upsertReward } from '../../db/rewards.js';
import { deleteCatalogRow, reorderCatalog, saveCatalogRow } from './catalog.js';

const REWARDS = {
  table: 'rewards',
  findRow: findReward,
  upsertRow: upsertReward,
  editableFields: ['title', 'cost', 'icon', 'archived', 'childIds'],
  defaults: { childIds: [] },
  errorCodes: { notFound: 'reward_not_found', deleted: 'reward_deleted', inUse: 'reward_in_use' },
};

/** Handles `reward.save`. */
export function saveReward(transaction, { payload }) {
  return saveCatalogRow(transaction, REWARDS, payload);
}

/** Handles `reward.delete`, which also ends the goals and requests for the reward. */
export async function deleteReward(transaction, { payload }) {
  await deleteCatalogRow(transaction, REWARDS, payload.id);

  const children = await listChildren(transaction);
  for (const child of children.filter(({ goalRewardId }) => goalRewardId === payload.id)) {
    await upsertChild(transaction, { ...child, goalRewardId: null });
  }
  for (const { id } of await listPendingRequests(transaction, payload.id)) {
    const resolution = { id, status: 'declined', resolvedAt: transaction.now };
    await resolveRewardRequest(transaction, resolution);
  }
}

/** Handles `reward.reorder`. */
export function reorderRewards(transaction, { payload }) {
  return reorderCatalog(transaction, REWARDS, payload.orderedIds);
}
