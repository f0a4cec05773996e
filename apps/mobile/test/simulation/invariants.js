import countBy from 'lodash/countBy';
import keyBy from 'lodash/keyBy';

import { selectUnsettledEntries } from '../../src/store/selectors/entries';
import { sumPoints } from '../../src/utils/points';

const ENTRY_CONFLICTS = ['entry_settled', 'entry_not_found'];
const REQUEST_CONFLICTS = ['request_resolved', 'request_not_found'];

// The refusals that another device's earlier change can cause. Any other one is a defect.
const ALLOWED_REJECTION_CODES = {
  'entry.undo': [...ENTRY_CONFLICTS, 'undo_expired'],
  'entry.delete': ENTRY_CONFLICTS,
  'entry.move': ENTRY_CONFLICTS,
  'card.save': ['card_deleted'],
  'card.delete': ['card_in_use'],
  'child.save': ['last_child'],
  'request.create': ['request_exists'],
  'request.cancel': REQUEST_CONFLICTS,
  'request.decline': REQUEST_CONFLICTS,
};

const indexById = rows => keyBy(rows, 'id');
const filterByStatus = (rows, status) => rows.filter(row => row.status === status);

async function readHistory(device) {
  const months = await Promise.all(
    device.getState().historyMonths.map(device.services.history.readMonth)
  );
  return {
    entries: Object.assign({}, ...months.map(month => month.entries)),
    settlements: Object.assign({}, ...months.map(month => month.settlements)),
  };
}

async function expectDeviceToEqualServer(device, server) {
  const state = device.getState();
  const requests = Object.values(state.data.rewardRequests);
  const corrections = server.entries.filter(entry => entry.kind === 'correction');

  expect(state.pendingOps).toEqual([]);
  expect(state.data.family).toEqual(server.family);
  for (const tableName of ['children', 'devices', 'cards', 'rewards']) {
    expect(state.data[tableName]).toEqual(indexById(server[tableName]));
  }
  expect(server.rewardRequests).toEqual(expect.arrayContaining(requests));
  expect(requests).toEqual(
    expect.arrayContaining(filterByStatus(server.rewardRequests, 'pending'))
  );
  expect(state.data.correctionIds).toEqual(
    Object.fromEntries(corrections.map(({ correctedEntryId, id }) => [correctedEntryId, id]))
  );
  expect(indexById(selectUnsettledEntries(state))).toEqual(
    indexById(filterByStatus(server.entries, 'today'))
  );
  expect(await readHistory(device)).toEqual({
    entries: indexById(filterByStatus(server.entries, 'settled')),
    settlements: indexById(server.settlements),
  });
}

function expectOnlyExplainedRejections(rejections) {
  // A tap is refused only when its points come from an edit that was itself refused.
  const usesRejectedPoints = ({ sourceId, points }) =>
    rejections.some(
      ({ op }) => op.payload.id === sourceId && op.payload.points === Math.abs(points)
    );
  const isExplained = ({ op, code }) =>
    code === 'points_mismatch'
      ? usesRejectedPoints(op.payload)
      : ALLOWED_REJECTION_CODES[op.type]?.includes(code);

  expect(rejections.filter(rejection => !isExplained(rejection))).toEqual([]);
}

function expectEachTapOnce(server, journal, rejections) {
  const entries = indexById(
    server.entries.filter(entry => entry.sourceId && entry.kind !== 'redemption')
  );
  const rejectedIds = rejections
    .filter(({ op }) => op.type === 'entry.log')
    .map(({ op }) => op.payload.id);
  const savedTaps = journal.taps.filter(tap => tap.result === 'saved');
  const possibleTaps = journal.taps.filter(tap => tap.result !== 'withdrawn');

  for (const { entryId } of savedTaps) {
    expect({ entryId, exists: entryId in entries }).toEqual({
      entryId,
      exists: !rejectedIds.includes(entryId),
    });
  }
  for (const entry of Object.values(entries)) {
    const tap = possibleTaps.find(({ entryId }) => entryId === entry.id);
    expect(Math.abs(entry.points)).toBe(tap?.card.points);
    expect(entry.childId === tap.childId || journal.movedEntryIds.has(entry.id)).toBe(true);
    expect(entry.status !== 'deleted' || journal.removedEntryIds.has(entry.id)).toBe(true);
  }
}

function expectSettledEntriesUnchanged(server, journal) {
  const entries = indexById(server.entries);
  expect(journal.settledEntries.map(({ id }) => entries[id])).toEqual(journal.settledEntries);
}

function expectBalancesToBeSums(server) {
  const settledEntries = filterByStatus(server.entries, 'settled');
  expect(server.family.balance).toBe(sumPoints(settledEntries));
  for (const { id, balance } of server.children) {
    expect(balance).toBe(sumPoints(settledEntries.filter(entry => entry.childId === id)));
  }
}

function expectNoOverdraft(server) {
  const settlements = indexById(server.settlements);
  const settledEntries = filterByStatus(server.entries, 'settled');
  const getSequence = entry => settlements[entry.settlementId].sequence;

  for (const redemption of settledEntries.filter(entry => entry.kind === 'redemption')) {
    const entriesThroughRedemption = settledEntries.filter(
      entry => entry.childId === redemption.childId && getSequence(entry) <= getSequence(redemption)
    );
    expect(sumPoints(entriesThroughRedemption)).toBeGreaterThanOrEqual(0);
  }
}

function expectNoDoubledRedemption(server, journal) {
  const intendedCounts = countBy(
    journal.intendedRedemptions,
    ({ deviceId, childId, rewardId }) => `${deviceId}:${childId}:${rewardId}`
  );
  const actualCounts = countBy(
    server.entries.filter(entry => entry.kind === 'redemption'),
    ({ deviceId, childId, sourceId }) => `${deviceId}:${childId}:${sourceId}`
  );

  for (const [key, count] of Object.entries(actualCounts)) {
    expect(count).toBeLessThanOrEqual(intendedCounts[key] ?? 0);
  }
}

/** Checks the result of `runScenario`. */
export async function expectInvariants({ devices, journal }) {
  const server = await devices[0].services.api.getChanges({});
  const rejections = devices.flatMap(device => device.getState().rejectedOps);

  expect(server.hasMore).toBe(false);
  expect([...journal.responseStatuses].filter(status => status === 400 || status >= 500)).toEqual(
    []
  );
  expectEachTapOnce(server, journal, rejections);
  expectOnlyExplainedRejections(rejections);
  expectSettledEntriesUnchanged(server, journal);
  expectBalancesToBeSums(server);
  expectNoOverdraft(server);
  expectNoDoubledRedemption(server, journal);

  for (const device of devices) {
    await expectDeviceToEqualServer(device, server);
    // The same must hold for what is on disk.
    device.setOffline(true);
    await device.restart();
    await expectDeviceToEqualServer(device, server);
  }
}
