import { selectWaitingChangeCount } from '../../src/store/selectors/sync';
import { createTestFamily, getLogIds } from '../support/createTestFamily';

jest.useFakeTimers();

const createFamily = () => createTestFamily({ cards: [{}] });
const runPendingWork = () => jest.advanceTimersByTimeAsync(0);

async function countPollsDuring(device, durationMs) {
  await runPendingWork();
  const initialCount = device.network.getRequests('GET /changes').length;
  await jest.advanceTimersByTimeAsync(durationMs);
  return device.network.getRequests('GET /changes').length - initialCount;
}

test('a tap reaches another device without waiting for the next poll', async () => {
  const { joinDevice, logCard } = await createFamily();
  const tablet = await joinDevice();

  const entryId = await logCard();
  await runPendingWork();

  expect(getLogIds(tablet)).toEqual([entryId]);
});

test('an idle device polls every 3 seconds', async () => {
  const { device } = await createFamily();

  expect(await countPollsDuring(device, 30_000)).toBe(10);
});

test('an idle poll touches neither the store nor the disk', async () => {
  const { device } = await createFamily();
  await runPendingWork();
  const state = device.getState();
  device.storage.accessedFileNames.length = 0;

  await jest.advanceTimersByTimeAsync(30_000);

  expect(device.getState()).toBe(state);
  expect(device.storage.accessedFileNames).toEqual([]);
});

test('a device in the background does not poll', async () => {
  const { device } = await createFamily();

  device.platformAdapters.lifecycle.setForeground(false);

  expect(await countPollsDuring(device, 30_000)).toBe(0);
});

test('a device pulls as soon as it resumes', async () => {
  const { joinDevice, logCard } = await createFamily();
  const tablet = await joinDevice();
  tablet.platformAdapters.lifecycle.setForeground(false);
  const entryId = await logCard();
  await runPendingWork();

  tablet.platformAdapters.lifecycle.setForeground(true);
  await runPendingWork();

  expect(getLogIds(tablet)).toEqual([entryId]);
});

test('a network change ends the backoff', async () => {
  const { device, logCard } = await createFamily();
  device.setOffline(true);
  await logCard();
  await jest.advanceTimersByTimeAsync(120_000);

  device.setOffline(false);
  await runPendingWork();

  expect(device.getState()).toMatchObject({ isOffline: false, pendingOps: [] });
});

test('a device reconnects by itself within 15 seconds of a server outage', async () => {
  const { server, device, logCard } = await createFamily();
  server.setOffline(true);
  await logCard();
  await jest.advanceTimersByTimeAsync(120_000);

  server.setOffline(false);
  await jest.advanceTimersByTimeAsync(15_000);

  expect(device.getState()).toMatchObject({ isOffline: false, pendingOps: [] });
});

test('a device whose pushes fail stays offline although its polls succeed', async () => {
  const { device, logCard } = await createFamily();
  device.network.intercept('POST /ops', () => ({ status: 502, data: '' }));
  await logCard();
  await runPendingWork();
  const offlineValues = new Set([device.getState().isOffline]);
  device.services.store.subscribe(state => offlineValues.add(state.isOffline));

  await jest.advanceTimersByTimeAsync(30_000);

  expect([...offlineValues]).toEqual([true]);
});

test("another device's taps still show on a full disk", async () => {
  const { joinDevice, logCard } = await createFamily();
  const tablet = await joinDevice();
  tablet.storage.setDiskFull(true);

  const entryId = await logCard();
  await runPendingWork();

  expect(getLogIds(tablet)).toEqual([entryId]);
});

describe.each([200, 401, 403])('a captive portal that answers %i', status => {
  async function logCardBehindPortal() {
    const { device, logCard } = await createFamily();
    device.network.intercept('', () => ({ status, data: '<html>Hotel Wi-Fi</html>' }));
    await logCard();
    await jest.advanceTimersByTimeAsync(60_000);
    return device;
  }

  test('makes the device offline instead of wiping it', async () => {
    const device = await logCardBehindPortal();

    expect(device.getState()).toMatchObject({ status: 'ready', isOffline: true });
  });

  test('leaves a change waiting', async () => {
    const device = await logCardBehindPortal();

    expect(selectWaitingChangeCount(device.getState())).toBe(1);
  });
});

test.each([
  ['online', false],
  ['offline', true],
])('a session that stops while %s leaves no timer', async (_title, isOffline) => {
  const { device, logCard } = await createFamily();
  device.setOffline(isOffline);
  await logCard();
  await runPendingWork();

  await device.services.session.stop();

  expect(jest.getTimerCount()).toBe(0);
});
