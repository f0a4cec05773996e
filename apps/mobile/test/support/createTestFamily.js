import { MAX_CARD_POINTS } from '../../src/config/limits';
import { selectAllCards, selectAllRewards } from '../../src/store/selectors/catalog';
import { selectAllChildren } from '../../src/store/selectors/children';
import { selectUnsettledEntries } from '../../src/store/selectors/entries';
import { sumPoints } from '../../src/utils/points';
import { startTestDevice } from './createTestDevice';
import { buildCard, buildChild, buildReward } from './rowFactories';

export const TEST_PIN = '1234';

const isReady = state => state.status === 'ready';

/** Runs `action` in parent mode, and leaves `device` locked if it was locked. */
async function runInParentMode(device, action, pin) {
  if (device.getState().isParentMode) return action();
  await device.services.parentMode.unlock(pin);
  try {
    return await action();
  } finally {
    await device.services.parentMode.lock();
  }
}

/** The ids in the Today's Log of `device`, newest first. */
export function getLogIds(device) {
  return selectUnsettledEntries(device.getState()).map(entry => entry.id);
}

/** Confirms a settlement of the log that `device` shows. */
export function settleLog(device) {
  const entries = selectUnsettledEntries(device.getState());
  return device.services.ledger.settle({
    expectedNet: sumPoints(entries),
    expectedEntryCount: entries.length,
  });
}

async function addOpeningEntries(device, childId, balance) {
  for (let remaining = Math.abs(balance); remaining > 0; remaining -= MAX_CARD_POINTS) {
    await device.services.entries.addEntry({
      childId,
      kind: balance < 0 ? 'fee' : 'deposit',
      title: 'Opening balance',
      icon: '⭐',
      points: Math.min(remaining, MAX_CARD_POINTS),
    });
  }
}

async function addChildren(device, children, firstChildBalance) {
  const [firstChild] = selectAllChildren(device.getState());
  const [firstChildFields, ...otherChildren] = children;
  const rows = [
    { ...firstChild, balance: firstChildBalance, ...firstChildFields, id: firstChild.id },
    ...otherChildren.map(buildChild),
  ];
  for (const child of rows) {
    await device.services.children.saveChild(child);
    await addOpeningEntries(device, child.id, child.balance);
  }
}

/**
 * Creates a family through the app's services. Its first `device` is synced and in parent mode.
 * Rows are partial; see rowFactories.js for the defaults.
 *
 * @param {object} [options] Also those of `createTestDevice`.
 * @param {object[]} [options.children] The first renames the family's own first child. Each can
 *   have a `balance`.
 * @param {object[]} [options.cards]
 * @param {object[]} [options.rewards]
 * @param {number} [options.balance] The first child's, settled as entries titled "Opening balance".
 * @returns {Promise<object>} `{server, device, child, children, cards, rewards, joinDevice,
 *   logCard}`.
 */
export async function createTestFamily(options = {}) {
  const { name = 'Home', pin = TEST_PIN, children = [], cards = [], rewards = [] } = options;
  const device = await startTestDevice(options);
  await device.services.session.createFamily({ name, pin });
  await device.waitForState(isReady);

  await addChildren(device, children, options.balance ?? 0);
  await Promise.all(cards.map(card => device.services.catalog.saveCard(buildCard(card))));
  await Promise.all(rewards.map(reward => device.services.catalog.saveReward(buildReward(reward))));
  await device.syncNow();
  if (selectUnsettledEntries(device.getState()).length > 0) await settleLog(device);

  /** Resolves with a further device, synced and locked. Takes `createTestDevice`'s options. */
  async function joinDevice(deviceOptions) {
    const { server } = device;
    const { code } = await runInParentMode(device, device.services.invites.getOrCreateInvite, pin);
    const newDevice = await startTestDevice({
      server,
      clock: options.clock,
      label: 'Test tablet',
      ...deviceOptions,
    });
    await newDevice.services.session.joinFamily({ code });
    await newDevice.waitForState(isReady);
    await device.syncNow();
    return newDevice;
  }

  const state = device.getState();
  const [firstChild] = selectAllChildren(state);
  const [firstCard] = selectAllCards(state);

  /** Taps a card, by default the first one for the first child. Resolves with the entry's id. */
  function logCard(tappingDevice = device, fields = {}) {
    return tappingDevice.services.entries.logCard({
      card: firstCard,
      childId: firstChild.id,
      ...fields,
    });
  }

  return {
    server: device.server,
    device,
    child: firstChild,
    children: selectAllChildren(state),
    cards: selectAllCards(state),
    rewards: selectAllRewards(state),
    joinDevice,
    logCard,
  };
}
