import { randomUUID } from 'node:crypto';

import { selectAllCards, selectAllRewards } from '../../src/store/selectors/catalog';
import { selectAllChildren } from '../../src/store/selectors/children';
import { selectUnsettledEntries } from '../../src/store/selectors/entries';
import { createTestClock } from '../support/createTestClock';
import { settleLog } from '../support/createTestFamily';
import { buildCard, buildChild, buildOp, buildReward } from '../support/rowFactories';
import { SERVERS } from './servers';

// The server sets these from its own clock, or numbers them in its own way.
const SERVER_FIELD_NAMES = ['receivedAt', 'updatedAt', 'requestedAt', 'resolvedAt', 'sortOrder'];

function getVisibleRows(state) {
  const rows = {
    children: selectAllChildren(state),
    cards: selectAllCards(state),
    rewards: selectAllRewards(state),
    entries: selectUnsettledEntries(state),
    devices: state.data.devices,
    rewardRequests: state.data.rewardRequests,
  };
  const omitServerField = (name, value) => (SERVER_FIELD_NAMES.includes(name) ? undefined : value);
  return JSON.parse(JSON.stringify(rows, omitServerField));
}

describe.each(SERVERS)('POST /ops on %s', (_name, createFamily) => {
  /** A family with one row of each kind, and the first device's services. */
  async function createContext() {
    const family = await createFamily({ children: [{}, {}], cards: [{}, {}], rewards: [{}, {}] });
    const { device, child } = family;
    const request = { childId: child.id, rewardId: family.rewards[0].id };
    const context = {
      ...device.services,
      ...request,
      device,
      deviceId: device.getState().deviceId,
      siblingId: family.children[1].id,
      usedCardId: family.cards[0].id,
      unusedCardId: family.cards[1].id,
      otherRewardId: family.rewards[1].id,
      entryId: await family.logCard(),
      requestId: await device.services.rewardRequests.createRequest(request),
    };
    await device.syncNow();
    return context;
  }

  async function pushOp(device, type, payload, pinHash) {
    const { results } = await device.services.api.pushOps({
      ops: [buildOp(type, payload)],
      pinHash,
    });
    return results[0];
  }

  test.each([
    [
      'entry.log',
      ({ entries, childId, unusedCardId: id }) =>
        entries.logCard({ childId, card: buildCard({ id }) }),
    ],
    [
      'entry.add',
      ({ entries, childId }) => entries.addEntry({ ...buildCard(), childId, note: 'Hi' }),
    ],
    ['entry.delete', ({ entries, entryId }) => entries.deleteEntry(entryId)],
    ['entry.annotate', ({ entries, entryId }) => entries.annotateEntry(entryId, 'Unprompted')],
    ['entry.move', ({ entries, entryId, siblingId }) => entries.moveEntry(entryId, siblingId)],
    ['card.save', ({ catalog }) => catalog.saveCard(buildCard({ dailyLimit: 2, weekdays: [1] }))],
    ['card.delete', ({ catalog, unusedCardId }) => catalog.deleteCard(unusedCardId)],
    ['card.reorder', ({ catalog, unusedCardId }) => catalog.reorderCards([unusedCardId])],
    [
      'reward.save',
      ({ catalog, childId }) => catalog.saveReward(buildReward({ childIds: [childId] })),
    ],
    ['reward.delete', ({ catalog, rewardId }) => catalog.deleteReward(rewardId)],
    ['reward.reorder', ({ catalog, otherRewardId }) => catalog.reorderRewards([otherRewardId])],
    ['child.save', ({ children }) => children.saveChild(buildChild({ name: 'Mia' }))],
    ['goal.set', ({ children, childId, rewardId }) => children.setGoal(childId, rewardId)],
    ['device.rename', ({ devices, deviceId }) => devices.renameDevice(deviceId, 'Kitchen')],
    [
      'device.configure',
      ({ devices, deviceId, childId }) =>
        devices.configureDevice(deviceId, { childId, feesNeedPin: true }),
    ],
    [
      'request.create',
      ({ rewardRequests, siblingId, rewardId }) =>
        rewardRequests.createRequest({ childId: siblingId, rewardId }),
    ],
    ['request.cancel', ({ rewardRequests, requestId }) => rewardRequests.cancelRequest(requestId)],
    [
      'request.decline',
      ({ rewardRequests, requestId }) => rewardRequests.declineRequest(requestId),
    ],
  ])('%s has the effect that the app showed offline', async (_type, enqueueOp) => {
    const context = await createContext();
    context.device.setOffline(true);
    await enqueueOp(context);
    const expectedRows = getVisibleRows(context.device.getState());

    context.device.setOffline(false);
    await context.device.syncNow();

    expect(getVisibleRows(context.device.getState())).toEqual(expectedRows);
  });

  test.each([
    ['entry_not_found', 'entry.undo', () => ({ id: randomUUID() })],
    ['card_in_use', 'card.delete', ({ usedCardId }) => ({ id: usedCardId })],
    ['media_not_found', 'media.fail', () => ({ id: randomUUID() })],
    ['request_not_found', 'request.cancel', () => ({ id: randomUUID() })],
    [
      'request_exists',
      'request.create',
      ({ childId, rewardId }) => ({ id: randomUUID(), childId, rewardId }),
    ],
  ])('answers %s to such a %s', async (code, type, getPayload) => {
    const context = await createContext();

    const result = await pushOp(context.device, type, getPayload(context));

    expect(result).toMatchObject({ status: 'rejected', code });
  });

  test('a repeated opId gets its first result', async () => {
    const { device, child, rewards } = await createFamily({ rewards: [{}] });
    const payload = { id: randomUUID(), childId: child.id, rewardId: rewards[0].id };
    const op = buildOp('request.create', payload);
    await device.services.api.pushOps({ ops: [op] });

    const { results } = await device.services.api.pushOps({ ops: [op] });

    expect(results).toEqual([{ opId: op.opId, status: 'applied' }]);
  });

  test('a settled entry cannot be deleted', async () => {
    const { device, entryId } = await createContext();
    await settleLog(device);

    const result = await pushOp(device, 'entry.delete', { id: entryId });

    expect(result.code).toBe('entry_settled');
  });

  test.each([
    [5000, []],
    [5001, ['undo_expired']],
  ])('an Undo made %i ms after the tap has the rejections %j', async (elapsedMs, expectedCodes) => {
    const clock = createTestClock(Date.now() - 60_000);
    const { device, logCard } = await createFamily({ clock, cards: [{}] });
    const entryId = await logCard();
    clock.advanceBy(elapsedMs);

    await device.services.entries.undoEntry(entryId);
    await device.syncNow();

    expect(device.getState().rejectedOps.map(({ code }) => code)).toEqual(expectedCodes);
  });

  test('a deleted card cannot be edited', async () => {
    const { device, cards } = await createFamily({ cards: [{}] });
    await pushOp(device, 'card.delete', { id: cards[0].id });

    const result = await pushOp(device, 'card.save', cards[0]);

    expect(result.code).toBe('card_deleted');
  });

  test('the last active child cannot be archived', async () => {
    const { device, child } = await createFamily();

    const result = await pushOp(device, 'child.save', { ...child, archived: true });

    expect(result.code).toBe('last_child');
  });

  test.each([
    ['parent_mode_required', 'no', undefined],
    ['pin_changed', 'a wrong', '0'.repeat(64)],
  ])('answers %s to a locked device with %s pinHash', async (code, _description, pinHash) => {
    const { device, cards } = await createFamily({ cards: [{}] });
    await device.services.parentMode.lock();

    const result = await pushOp(device, 'card.delete', { id: cards[0].id }, pinHash);

    expect(result.code).toBe(code);
  });
});
