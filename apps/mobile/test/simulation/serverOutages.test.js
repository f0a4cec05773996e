import { createTestFamily, getLogIds } from '../support/createTestFamily';
import { startInterruptibleApi } from './interruptibleApi';

const TAP_COUNT = 30;
const OUTAGE_TAP_INDEX = 10;

let server;

beforeAll(async () => {
  server = await startInterruptibleApi();
});

afterAll(() => server.stop());

async function restartApi() {
  await server.kill();
  await server.start();
}

/** Taps on each device in turn, and starts the outage during a push. Resolves with the entry ids. */
async function logThroughOutage(devices, logCard, runOutage) {
  const entryIds = [];
  let outage;
  for (let index = 0; index < TAP_COUNT; index += 1) {
    const device = devices[index % devices.length];
    entryIds.push(await logCard(device));
    if (index === OUTAGE_TAP_INDEX) outage = runOutage();
    await device.waitForState(state => state.isOffline || state.pendingOps.length === 0);
  }
  await outage;
  return entryIds;
}

function waitForRecovery(device) {
  return device.waitForState(
    state =>
      !state.isOffline && state.pendingOps.length === 0 && getLogIds(device).length >= TAP_COUNT
  );
}

test.each([
  ['the API is killed and restarted', restartApi],
  ['the database drops its connections', () => server.dropDatabaseConnections()],
])('devices exchange every tap by themselves when %s', async (_title, runOutage) => {
  const { device, joinDevice, logCard } = await createTestFamily({ server, cards: [{}] });
  const devices = [device, await joinDevice()];

  const entryIds = await logThroughOutage(devices, logCard, runOutage);
  await Promise.all(devices.map(waitForRecovery));

  const expectedIds = entryIds.sort();
  expect(devices.map(member => getLogIds(member).sort())).toEqual([expectedIds, expectedIds]);
});
