import { randomUUID } from 'node:crypto';

import { settleLog, TEST_PIN } from '../support/createTestFamily';
import { SERVERS } from './servers';

describe.each(SERVERS)('the ledger on %s', (_name, createFamily) => {
  const redeemReward = ({ device, child, rewards }, fields) =>
    device.services.ledger.redeem({
      childId: child.id,
      reward: rewards[0],
      pin: TEST_PIN,
      ...fields,
    });
  const correctEntry = (device, entryId) =>
    device.services.ledger.correctEntry({ entryId, reason: 'Mistake' });

  test("a settlement adds each child's net to that child's balance", async () => {
    const { device, children, cards, logCard } = await createFamily({
      children: [{}, {}],
      cards: [{ points: 15 }, { kind: 'fee', points: 5 }],
    });
    await logCard();
    await logCard(device, { card: cards[1], childId: children[1].id });

    await settleLog(device);

    const balances = children.map(({ id }) => device.getState().data.children[id].balance);
    expect(balances).toEqual([15, -5]);
  });

  test.each([
    [0, 'nothing_to_settle'],
    [1, 'already_settled'],
  ])('an empty log with %i expected entries answers %s', async (expectedEntryCount, code) => {
    const { device } = await createFamily();

    const settlement = device.services.ledger.settle({ expectedNet: 0, expectedEntryCount });

    await expect(settlement).rejects.toThrow(code);
  });

  test('a changed log is refused with its net and entry count', async () => {
    const { device, logCard } = await createFamily({ cards: [{ points: 15 }] });
    await logCard();

    const settlement = device.services.ledger.settle({ expectedNet: 5, expectedEntryCount: 1 });

    await expect(settlement).rejects.toMatchObject({
      code: 'log_changed',
      details: { net: 15, entryCount: 1 },
    });
  });

  test('a repeated settlement id returns the first settlement', async () => {
    const { device } = await createFamily({ balance: 10 });
    const [{ body }] = device.network.getRequests('POST /settlements');

    const { settlement } = await device.services.api.createSettlement(body);

    expect(settlement).toMatchObject({ id: body.id, sequence: 1, net: 10, balanceAfter: 10 });
  });

  test('a redemption is a settled entry with its own settlement', async () => {
    const family = await createFamily({ balance: 40, rewards: [{ cost: 30 }] });

    expect(await redeemReward(family)).toMatchObject({
      entry: { kind: 'redemption', points: -30, status: 'settled' },
      settlement: { sequence: 2, net: -30, entryCount: 1, balanceAfter: 10 },
    });
  });

  test('a repeated redemption id returns the first redemption', async () => {
    const family = await createFamily({ balance: 100, rewards: [{ cost: 30 }] });
    const firstOutcome = await redeemReward(family);
    const [{ body }] = family.device.network.getRequests('POST /redemptions');

    expect(await family.device.services.api.createRedemption(body)).toEqual(firstOutcome);
  });

  test('a redemption above the balance is refused with the missing points', async () => {
    const family = await createFamily({ balance: 10, rewards: [{ cost: 30 }] });

    await expect(redeemReward(family)).rejects.toMatchObject({
      code: 'insufficient_balance',
      details: { missingPoints: 20 },
    });
  });

  test('a redemption at an outdated cost is refused', async () => {
    const family = await createFamily({ balance: 40, rewards: [{ cost: 30 }] });
    const reward = { ...family.rewards[0], cost: 20 };

    await expect(redeemReward(family, { reward })).rejects.toThrow('reward_changed');
  });

  test('a redemption approves the pending request for its reward', async () => {
    const family = await createFamily({ balance: 40, rewards: [{}] });
    const requestId = await family.device.services.rewardRequests.createRequest({
      childId: family.child.id,
      rewardId: family.rewards[0].id,
    });

    await redeemReward(family, { requestId });

    expect(family.device.getState().data.rewardRequests[requestId].status).toBe('approved');
  });

  test('a correction refunds a redemption', async () => {
    const family = await createFamily({ balance: 40, rewards: [{ cost: 30 }] });
    const { entry } = await redeemReward(family);

    expect(await correctEntry(family.device, entry.id)).toMatchObject({
      entry: { kind: 'correction', points: 30, correctedEntryId: entry.id, note: 'Mistake' },
      settlement: { balanceAfter: 40 },
    });
  });

  test('an entry can be corrected only once', async () => {
    const { device } = await createFamily({ balance: 40 });
    const [entryId] = Object.keys(device.getState().data.entries);
    await correctEntry(device, entryId);

    await expect(correctEntry(device, entryId)).rejects.toThrow('already_corrected');
  });

  test('an unknown entry cannot be corrected', async () => {
    const { device } = await createFamily();

    await expect(correctEntry(device, randomUUID())).rejects.toThrow('entry_not_found');
  });
});
