import { createTestClock } from '../support/createTestClock';
import { createTestFamily, getLogIds, settleLog, TEST_PIN } from '../support/createTestFamily';

const getBalance = device => device.getState().data.family.balance;

/** The server handles the next request to `route`, and the device goes offline before the reply. */
function disconnectAfterRequest(device, route) {
  device.platformAdapters.lifecycle.setForeground(false);
  device.network.interceptOnce(route, async forwardRequest => {
    const response = await forwardRequest();
    device.setOffline(true);
    return response;
  });
}

describe('a settlement', () => {
  const createFamily = () => createTestFamily({ cards: [{ points: 15 }] });

  test('includes a tap that has not been saved yet', async () => {
    const { device, logCard } = await createFamily();

    await Promise.all([logCard(), settleLog(device)]);

    expect(getBalance(device)).toBe(15);
  });

  test('needs a connection', async () => {
    const { device, logCard } = await createFamily();
    device.setOffline(true);
    await logCard();

    await expect(settleLog(device)).rejects.toThrow('offline');
  });

  test('that is confirmed three times on each of two devices happens once', async () => {
    const { server, device, joinDevice, logCard } = await createFamily();
    await logCard();
    const tablet = await joinDevice();
    await tablet.services.parentMode.unlock(TEST_PIN);

    const results = await Promise.allSettled(
      [device, device, device, tablet, tablet, tablet].map(settleLog)
    );

    const errorCodes = results.map(result => result.reason?.code).filter(Boolean);
    expect(errorCodes).toEqual(Array(3).fill('already_settled'));
    expect(Object.keys(server.getFamilyData().settlements)).toHaveLength(1);
  });

  test('of an outdated log is refused once the device shows the current log', async () => {
    const { device, joinDevice, logCard } = await createFamily();
    const tablet = await joinDevice();
    await logCard();
    device.platformAdapters.lifecycle.setForeground(false);
    await logCard(tablet);
    await tablet.syncNow();

    await expect(settleLog(device)).rejects.toThrow('log_changed');

    expect(getLogIds(device)).toHaveLength(2);
  });

  test('whose reply is lost succeeds', async () => {
    const { device, logCard } = await createFamily();
    await logCard();
    device.network.dropNextReply('POST /settlements');

    await expect(settleLog(device)).resolves.toMatchObject({ settlement: { net: 15 } });
  });

  test('is not taken for the retry of an earlier one with the same net', async () => {
    const { device, logCard } = await createFamily();
    await logCard();
    disconnectAfterRequest(device, 'POST /settlements');
    await Promise.allSettled([settleLog(device)]);
    device.setOffline(false);
    await device.syncNow();

    await logCard();
    await settleLog(device);

    expect(getBalance(device)).toBe(30);
  });
});

describe('a redemption', () => {
  async function createFamily() {
    const clock = createTestClock();
    const family = await createTestFamily({ clock, balance: 100, rewards: [{ cost: 30 }] });
    const tablet = await family.joinDevice();
    const redeemReward = (pin = TEST_PIN) =>
      tablet.services.ledger.redeem({ childId: family.child.id, reward: family.rewards[0], pin });
    return { ...family, clock, tablet, redeemReward };
  }

  /** The user is told "Needs connection", although the server has applied the redemption. */
  async function redeemAndDisconnect() {
    const family = await createFamily();
    disconnectAfterRequest(family.tablet, 'POST /redemptions');
    await expect(family.redeemReward()).rejects.toThrow('offline');
    return family;
  }

  test('takes the cost each time that it is made', async () => {
    const { tablet, redeemReward } = await createFamily();

    await redeemReward();
    await redeemReward();

    expect(getBalance(tablet)).toBe(40);
  });

  test('does not start parent mode', async () => {
    const { tablet, redeemReward } = await createFamily();

    await redeemReward();

    expect(tablet.getState().isParentMode).toBe(false);
  });

  test('does not store the PIN hash', async () => {
    const { tablet, redeemReward } = await createFamily();

    await redeemReward();

    expect([...tablet.storage.secureValues.keys()]).toEqual(['credentials']);
  });

  test('with a wrong PIN counts toward the lockout', async () => {
    const { tablet, redeemReward } = await createFamily();
    await Promise.allSettled([redeemReward('0000')]);

    const unlock = tablet.services.parentMode.unlock('0000');

    await expect(unlock).rejects.toMatchObject({ details: { attemptsLeft: 3 } });
  });

  test('of a repriced reward is refused once the device shows the new cost', async () => {
    const { device, tablet, rewards, redeemReward } = await createFamily();
    tablet.platformAdapters.lifecycle.setForeground(false);
    await device.services.catalog.saveReward({ ...rewards[0], cost: 50 });
    await device.syncNow();

    await expect(redeemReward()).rejects.toThrow('reward_changed');

    expect(tablet.getState().data.rewards[rewards[0].id].cost).toBe(50);
  });

  test('whose reply is lost succeeds, once', async () => {
    const { tablet, redeemReward } = await createFamily();
    tablet.network.dropNextReply('POST /redemptions');

    await redeemReward();

    expect(getBalance(tablet)).toBe(70);
  });

  test('is not sent when its id cannot be saved', async () => {
    const { tablet, redeemReward } = await createFamily();
    tablet.storage.setDiskFull(true);

    await expect(redeemReward()).rejects.toThrow('storage_failed');

    expect(tablet.network.getRequests('POST /redemptions')).toEqual([]);
  });

  test.each([
    ['reconnecting', () => {}],
    ['a restart', ({ tablet }) => tablet.restart()],
    ['a wrong PIN', ({ redeemReward }) => Promise.allSettled([redeemReward('0000')])],
    ['a pull has just shown it', ({ tablet }) => tablet.syncNow()],
  ])('that seemed to fail is charged once when retried after %s', async (_title, runStep) => {
    const family = await redeemAndDisconnect();
    family.tablet.setOffline(false);
    await runStep(family);

    await family.redeemReward();

    expect(getBalance(family.tablet)).toBe(70);
  });

  test('is a new one when the earlier outcome has been on screen for minutes', async () => {
    const { clock, tablet, redeemReward } = await redeemAndDisconnect();
    tablet.setOffline(false);
    await tablet.syncNow();
    clock.advanceBy(3 * 60_000);

    await redeemReward();

    expect(getBalance(tablet)).toBe(40);
  });
});

describe('a correction', () => {
  async function createFamily() {
    const { device } = await createTestFamily({ balance: 40 });
    const [entryId] = Object.keys(device.getState().data.entries);
    const correctEntry = () => device.services.ledger.correctEntry({ entryId, reason: 'Mistake' });
    return { device, entryId, correctEntry };
  }

  test('is linked to the entry that it reverses', async () => {
    const { device, entryId, correctEntry } = await createFamily();

    await correctEntry();

    const { entries, correctionIds } = device.getState().data;
    expect(entries[correctionIds[entryId]]).toMatchObject({ points: -40, note: 'Mistake' });
  });

  test('that seemed to fail succeeds when retried', async () => {
    const { device, correctEntry } = await createFamily();
    disconnectAfterRequest(device, 'POST /corrections');
    await Promise.allSettled([correctEntry()]);
    device.setOffline(false);

    await correctEntry();

    expect(getBalance(device)).toBe(0);
  });
});
