import { randomUUID } from 'node:crypto';

import moment from 'moment';

import { buildEntryOp, findRow, getUtcOffsetMinutes } from './rows.js';

/**
 * `child` is a child's name (the first child when omitted); `card` and `reward` are titles.
 *
 * @param {object} family The creating device's API client, with `pinHash` and the seeded rows.
 */
export function createFamilyActions(family) {
  const getIds = ({ child, reward }) => ({
    childId: findRow(family.children, child).id,
    rewardId: findRow(family.rewards, reward).id,
  });

  const createLedgerFields = () => ({
    id: randomUUID(),
    utcOffsetMinutes: getUtcOffsetMinutes(new Date()),
  });

  async function logEntries(entries, device = family) {
    const ops = entries.map(entry => buildEntryOp(entry, family));
    await device.sendOps(ops);
    return ops.map(op => op.payload);
  }

  function settleEntries(unsettledEntries, date = new Date()) {
    return family.sendRequest('POST', '/settlements', {
      id: randomUUID(),
      day: moment(date).format('YYYY-MM-DD'),
      expectedNet: unsettledEntries.reduce((net, entry) => net + entry.points, 0),
      expectedEntryCount: unsettledEntries.length,
    });
  }

  async function settleLog() {
    const { entries } = await family.fetchState();
    return settleEntries(entries.filter(entry => entry.status === 'today'));
  }

  function redeemReward({ child, reward }) {
    return family.sendRequest('POST', '/redemptions', {
      ...createLedgerFields(),
      ...getIds({ child, reward }),
      expectedCost: findRow(family.rewards, reward).cost,
      pinHash: family.pinHash,
    });
  }

  function correctEntry({ entryId, reason }) {
    return family.sendRequest('POST', '/corrections', { ...createLedgerFields(), entryId, reason });
  }

  function setGoal({ child, reward }) {
    return family.sendOps([{ type: 'goal.set', payload: getIds({ child, reward }) }]);
  }

  function requestReward({ child, reward }, device = family) {
    const payload = { id: randomUUID(), ...getIds({ child, reward }) };
    return device.sendOps([{ type: 'request.create', payload }]);
  }

  return {
    logEntries,
    settleEntries,
    settleLog,
    redeemReward,
    correctEntry,
    setGoal,
    requestReward,
  };
}
