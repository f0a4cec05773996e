import { randomUUID } from 'node:crypto';

import { selectAllCards, selectAllRewards } from '../../src/store/selectors/catalog';
import { selectAllChildren } from '../../src/store/selectors/children';
import { selectUnsettledEntries } from '../../src/store/selectors/entries';
import { settleLog, TEST_PIN } from '../support/createTestFamily';
import { buildCard, buildChild } from '../support/rowFactories';

/**
 * An action receives the `device` and its `services`, the `journal`, a random `amount`, and
 * `selectRandom(selector)`, which chooses one of the rows that the device shows, if there is any.
 */

const selectPendingRequests = ({ data }) =>
  Object.values(data.rewardRequests).filter(request => request.status === 'pending');
const selectSettledEntries = ({ data }) =>
  Object.values(data.entries).filter(entry => entry.status === 'settled');

function withParentMode(action) {
  return async context => {
    if (!context.device.getState().isParentMode) await context.services.parentMode.unlock(TEST_PIN);
    await action(context);
  };
}

function withRow(selector, action) {
  return async context => {
    const row = context.selectRandom(selector);
    if (row) await action(context, row);
  };
}

async function tapCard({ device, services, journal, selectRandom }, card) {
  const tap = { entryId: randomUUID(), card, childId: selectRandom(selectAllChildren).id };
  try {
    await services.entries.logCard(tap);
    journal.taps.push({ ...tap, result: 'saved' });
  } catch (error) {
    journal.taps.push({ ...tap, result: device.storage.isKilled() ? 'interrupted' : 'withdrawn' });
    throw error;
  }
}

function removeEntry(methodName) {
  return withRow(selectUnsettledEntries, ({ services, journal }, entry) => {
    journal.removedEntryIds.add(entry.id);
    return services.entries[methodName](entry.id);
  });
}

/** Like a person, it takes an attempt that follows a failure for a retry of the same redemption. */
async function redeemReward({ device, services, journal }, { childId, rewardId, requestId }) {
  // After a restart `device` has a new store, which is empty until it has loaded.
  const { deviceId, data } = services.store.getState();
  const failedKeys = journal.getFailedRedemptionKeys(device);
  const key = `${childId}:${rewardId}`;
  if (!failedKeys.has(key)) {
    failedKeys.add(key);
    journal.intendedRedemptions.push({ deviceId, childId, rewardId });
  }
  const reward = data.rewards[rewardId];
  const { entry } = await services.ledger.redeem({ childId, reward, requestId, pin: TEST_PIN });
  failedKeys.delete(key);
  journal.settledEntries.push(entry);
}

async function redeemWithRetry(context, reward) {
  const redemption = { childId: context.selectRandom(selectAllChildren).id, rewardId: reward.id };
  try {
    await redeemReward(context, redemption);
  } catch (error) {
    if (error.code !== 'offline') throw error;
    await redeemReward(context, redemption);
  }
}

/** Queued writes, which finish before the next step starts. */
export const QUEUED_ACTIONS = {
  tapCard: withRow(selectAllCards, tapCard),
  undoEntry: removeEntry('undoEntry'),
  deleteEntry: withParentMode(removeEntry('deleteEntry')),
  moveEntry: withParentMode(
    withRow(selectUnsettledEntries, ({ services, journal, selectRandom }, { id }) => {
      journal.movedEntryIds.add(id);
      return services.entries.moveEntry(id, selectRandom(selectAllChildren).id);
    })
  ),
  addCard: withParentMode(({ services, amount }) =>
    services.catalog.saveCard(buildCard({ points: amount }))
  ),
  editCard: withParentMode(
    withRow(selectAllCards, ({ services, amount }, { id }) =>
      services.catalog.saveCard({ id, points: amount })
    )
  ),
  deleteCard: withParentMode(
    withRow(selectAllCards, ({ services }, { id }) => services.catalog.deleteCard(id))
  ),
  reorderCards: withParentMode(
    withRow(selectAllCards, ({ services }, { id }) => services.catalog.reorderCards([id]))
  ),
  editReward: withParentMode(
    withRow(selectAllRewards, ({ services, amount }, { id }) =>
      services.catalog.saveReward({ id, cost: amount })
    )
  ),
  addChild: withParentMode(({ services }) => services.children.saveChild(buildChild())),
  toggleChildArchived: withParentMode(
    withRow(selectAllChildren, ({ services }, { id, archived }) =>
      services.children.saveChild({ id, archived: !archived })
    )
  ),
  setGoal: withRow(selectAllRewards, ({ services, selectRandom }, { id }) =>
    services.children.setGoal(selectRandom(selectAllChildren).id, id)
  ),
  requestReward: withRow(selectAllRewards, ({ services, selectRandom }, { id }) =>
    services.rewardRequests.createRequest({
      childId: selectRandom(selectAllChildren).id,
      rewardId: id,
    })
  ),
  cancelRequest: withRow(selectPendingRequests, ({ services }, { id }) =>
    services.rewardRequests.cancelRequest(id)
  ),
  declineRequest: withParentMode(
    withRow(selectPendingRequests, ({ services }, { id }) =>
      services.rewardRequests.declineRequest(id)
    )
  ),
  lock: ({ services }) => services.parentMode.lock(),
};

/** Requests to the server, which can overlap the following steps. */
export const LEDGER_ACTIONS = {
  settle: withParentMode(({ device }) => settleLog(device)),
  redeem: withRow(selectAllRewards, redeemWithRetry),
  approveRequest: withRow(selectPendingRequests, (context, { id, childId, rewardId }) =>
    redeemReward(context, { childId, rewardId, requestId: id })
  ),
  correctEntry: withParentMode(
    withRow(selectSettledEntries, ({ services }, { id }) =>
      services.ledger.correctEntry({ entryId: id, reason: 'Mistake' })
    )
  ),
};
