import { setImmediate as yieldToEventLoop } from 'node:timers/promises';

import * as fc from 'fast-check';

import { ignoreAppError } from '../../src/services/AppError';
import { connectToRealApi } from '../support/connectToRealApi';
import { createTestFamily } from '../support/createTestFamily';
import { FAULTS, clearFaults } from './faults';
import { LEDGER_ACTIONS, QUEUED_ACTIONS } from './userActions';

const ACTIONS = { ...QUEUED_ACTIONS, ...LEDGER_ACTIONS, ...FAULTS, clearFaults };
// Every other action has the weight 1.
const ACTION_WEIGHTS = {
  tapCard: 18,
  clearFaults: 8,
  settle: 5,
  undoEntry: 4,
  dropReply: 4,
  killDuringWrite: 4,
  redeem: 3,
  requestReward: 3,
  approveRequest: 2,
  correctEntry: 2,
  goOffline: 2,
};

const stepArbitrary = fc.record({
  actionName: fc.oneof(
    ...Object.keys(ACTIONS).map(name => ({
      arbitrary: fc.constant(name),
      weight: ACTION_WEIGHTS[name] ?? 1,
    }))
  ),
  deviceIndex: fc.nat(59),
  rowIndexes: fc.tuple(fc.nat(59), fc.nat(59)),
  amount: fc.integer({ min: 1, max: 42 }),
  waitsForSync: fc.boolean(),
});

export const scenarioArbitrary = fc.record({
  deviceCount: fc.integer({ min: 3, max: 5 }),
  steps: fc.array(stepArbitrary, { minLength: 30, maxLength: 70, size: 'max' }),
});

/** What the simulated users did and were told, for the invariants to check. */
function createJournal() {
  const failedRedemptionKeys = new Map();
  return {
    taps: [],
    removedEntryIds: new Set(),
    movedEntryIds: new Set(),
    intendedRedemptions: [],
    settledEntries: [],
    delayedRequests: [],
    writeRequests: [],
    responseStatuses: new Set(),
    isFinished: false,
    getFailedRedemptionKeys(device) {
      failedRedemptionKeys.set(device, failedRedemptionKeys.get(device) ?? new Set());
      return failedRedemptionKeys.get(device);
    },
  };
}

function createOffsetClock() {
  const clock = { offsetMs: 0, now: () => Date.now() + clock.offsetMs };
  return clock;
}

/** The real server, with every settled entry that it sends recorded in `journal`. */
function createObservedServer(journal) {
  const { apiUrl, httpAdapter } = connectToRealApi();
  async function observeResponse(config) {
    const request = httpAdapter(config);
    if (config.method !== 'get') journal.writeRequests.push(request);
    const response = await request;
    const { entries = [] } = JSON.parse(response.data || '{}');
    journal.settledEntries.push(...entries.filter(entry => entry.status === 'settled'));
    journal.responseStatuses.add(response.status);
    return response;
  }
  return { apiUrl, httpAdapter: observeResponse };
}

async function createDevices(deviceCount, journal) {
  const family = await createTestFamily({
    server: createObservedServer(journal),
    clock: createOffsetClock(),
    children: [{ balance: 60 }, { balance: 25 }],
    cards: [{ points: 15 }, { points: 3 }, { kind: 'fee', points: 10 }],
    rewards: [{ cost: 10 }, { cost: 30 }],
  });
  const devices = [family.device];
  while (devices.length < deviceCount) {
    devices.push(await family.joinDevice({ clock: createOffsetClock() }));
  }
  return devices;
}

function runAction({ actionName, rowIndexes, amount }, device, journal) {
  const unusedIndexes = [...rowIndexes];
  function selectRandom(selector) {
    const rows = selector(device.getState());
    return rows[unusedIndexes.shift() % rows.length];
  }
  const context = { device, services: device.services, journal, amount, selectRandom };
  return Promise.resolve(ACTIONS[actionName](context)).catch(ignoreAppError);
}

async function runSteps(steps, devices, journal) {
  const actions = [];
  for (const step of steps) {
    const device = devices[step.deviceIndex % devices.length];
    if (device.storage.isKilled()) await device.restart();
    actions.push(runAction(step, device, journal));
    if (step.waitsForSync || !(step.actionName in LEDGER_ACTIONS)) await actions.at(-1);
    if (step.waitsForSync) await device.syncNow().catch(ignoreAppError);
    await yieldToEventLoop();
  }
  await Promise.all(actions);
}

/** The device has to empty its queue by itself. */
async function endFaultsAndDrainQueue(device) {
  device.network.removeInterceptors();
  if (device.storage.isKilled()) await device.restart();
  device.storage.killAfterSteps(Infinity);
  clearFaults({ device });
  await device.waitForState(state => state.pendingOps.length === 0);
}

/** Runs `scenario` until every device has sent and received everything. */
export async function runScenario({ deviceCount, steps }) {
  const journal = createJournal();
  const devices = await createDevices(deviceCount, journal);

  await runSteps(steps, devices, journal);

  journal.isFinished = true;
  await Promise.all(devices.map(endFaultsAndDrainQueue));
  await Promise.allSettled(journal.delayedRequests.map(forwardRequest => forwardRequest()));
  // The server may still be handling a request whose device disconnected.
  await Promise.allSettled(journal.writeRequests);
  await Promise.all(devices.map(device => device.syncNow()));
  return { devices, journal };
}
