import { randomUUID } from 'node:crypto';

import { getEntryDay } from '../../../src/utils/dates';
import { getMissingPoints, sumPoints } from '../../../src/utils/points';
import { isRewardAvailable } from '../../../src/utils/rewards';
import { buildEntry } from '../rowFactories';
import { assertAllowed } from './apiError';
import { commitChanges } from './familyRecord';
import { verifyPin } from './pinRoutes';

function settleEntries({ record, member, timestamp }, entries, { id, day }) {
  const { family, children, settlements } = record.data;
  const net = sumPoints(entries);
  const settlement = {
    id,
    sequence: Object.keys(settlements).length + 1,
    settledAt: timestamp,
    day,
    net,
    entryCount: entries.length,
    balanceAfter: family.balance + net,
    deviceId: member.deviceId,
  };
  commitChanges(record, {
    family: { balance: settlement.balanceAfter },
    settlements: [settlement],
    entries: entries.map(entry => ({ ...entry, status: 'settled', settlementId: id })),
    children: Object.values(children).map(child => ({
      ...child,
      balance: child.balance + sumPoints(entries.filter(entry => entry.childId === child.id)),
    })),
  });
}

function addSettledEntry(request, fields) {
  const { body, member, timestamp } = request;
  const entry = buildEntry({
    id: body.id,
    loggedAt: timestamp,
    receivedAt: timestamp,
    utcOffsetMinutes: body.utcOffsetMinutes,
    deviceId: member.deviceId,
    ...fields,
  });
  settleEntries(request, [entry], { id: randomUUID(), day: getEntryDay(entry) });
}

function getSettledEntry({ entries, settlements }, entryId) {
  const entry = entries[entryId];
  return { entry, settlement: settlements[entry.settlementId] };
}

function createSettlement(request) {
  const { record, body, timestamp } = request;
  if (!record.data.settlements[body.id]) {
    const entries = Object.values(record.data.entries).filter(entry => entry.status === 'today');
    const log = { net: sumPoints(entries), entryCount: entries.length };
    const isExpectedLog =
      log.net === body.expectedNet && log.entryCount === body.expectedEntryCount;
    assertAllowed(log.entryCount > 0 || body.expectedEntryCount > 0, 422, 'nothing_to_settle');
    assertAllowed(log.entryCount > 0, 409, 'already_settled');
    assertAllowed(isExpectedLog, 409, 'log_changed', log);
    settleEntries(request, entries, body);
    commitChanges(record, { family: { lastSettledAt: timestamp } });
  }
  return { settlement: record.data.settlements[body.id] };
}

function checkRedemption({ children, rewards, rewardRequests }, body) {
  const reward = rewards[body.rewardId];
  const isUnchanged = reward.cost === body.expectedCost && isRewardAvailable(reward, body.childId);
  const isRequestPending = rewardRequests[body.requestId]?.status === 'pending';
  const missingPoints = getMissingPoints(reward, children[body.childId].balance);
  assertAllowed(!body.requestId || isRequestPending, 409, 'request_resolved');
  assertAllowed(isUnchanged, 409, 'reward_changed');
  assertAllowed(missingPoints === 0, 422, 'insufficient_balance', { missingPoints });
}

function redeemReward(request) {
  const { record, body, timestamp } = request;
  const { childId, rewardId } = body;
  const reward = record.data.rewards[rewardId];
  const child = record.data.children[childId];
  commitChanges(record, {
    rewards: [{ ...reward, isUsed: true }],
    children: child.goalRewardId === rewardId ? [{ ...child, goalRewardId: null }] : [],
    rewardRequests: Object.values(record.data.rewardRequests)
      .filter(
        row => row.status === 'pending' && row.childId === childId && row.rewardId === rewardId
      )
      .map(row => ({ ...row, status: 'approved', resolvedAt: timestamp })),
  });
  addSettledEntry(request, {
    childId,
    kind: 'redemption',
    sourceId: rewardId,
    titleSnapshot: reward.title,
    iconSnapshot: reward.icon,
    points: -reward.cost,
  });
}

function createRedemption(request) {
  const { record, body } = request;
  verifyPin(request, body.pinHash);
  if (!record.data.entries[body.id]) {
    checkRedemption(record.data, body);
    redeemReward(request);
  }
  return getSettledEntry(record.data, body.id);
}

function createCorrection(request) {
  const { record, body } = request;
  const { entries } = record.data;
  if (!entries[body.id]) {
    assertAllowed(entries[body.entryId], 404, 'entry_not_found');
    const { status, kind, childId, titleSnapshot, iconSnapshot, points } = entries[body.entryId];
    const isCorrected = Object.values(entries).some(row => row.correctedEntryId === body.entryId);
    assertAllowed(status === 'settled', 409, 'entry_not_settled');
    assertAllowed(kind !== 'correction', 409, 'entry_not_correctable');
    assertAllowed(!isCorrected, 409, 'already_corrected');
    addSettledEntry(request, {
      childId,
      kind: 'correction',
      sourceId: null,
      titleSnapshot,
      iconSnapshot,
      points: -points,
      note: body.reason,
      correctedEntryId: body.entryId,
    });
  }
  return getSettledEntry(record.data, body.id);
}

export const ledgerRoutes = {
  'POST /settlements': { access: 'parent', handle: createSettlement },
  'POST /redemptions': { access: 'device', handle: createRedemption },
  'POST /corrections': { access: 'parent', handle: createCorrection },
};
