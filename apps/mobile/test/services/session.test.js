import { createInitialState } from '../../src/store/createAppStore';
import { startTestDevice } from '../support/createTestDevice';
import { createTestFamily, getLogIds, TEST_PIN } from '../support/createTestFamily';

const hasNoFamily = state => state.status === 'no_family';
const isReady = state => state.status === 'ready';

function refuseCredentials(device) {
  const data = { code: 'invalid_credentials', message: 'Unknown device' };
  device.network.intercept('', () => ({ status: 401, data }));
  device.services.sync.retryNow();
  return device.waitForState(state => state.hasInvalidCredentials);
}

describe('start-up', () => {
  test('a fresh install has no family', async () => {
    const device = await startTestDevice();

    expect(device.getState().status).toBe('no_family');
  });

  test('a fresh install sends nothing', async () => {
    const device = await startTestDevice();

    expect(device.network.getRequests()).toEqual([]);
  });

  test('a cold start without a network shows the saved data', async () => {
    const { device } = await createTestFamily({ balance: 40, cards: [{}], rewards: [{}] });
    const { data } = device.getState();
    device.setOffline(true);

    await device.restart();

    expect(device.getState()).toMatchObject({ status: 'ready', data });
  });

  test('preferences survive a restart', async () => {
    const { device } = await createTestFamily();
    await device.services.preferences.update({ selectedChildId: 'mia' });

    await device.restart();

    expect(device.getState().preferences).toEqual({ selectedChildId: 'mia' });
  });

  test('credentials without files download the family again', async () => {
    const { device } = await createTestFamily({ balance: 40 });
    device.storage.files.clear();

    await device.restart();
    const { data } = await device.waitForState(isReady);

    expect(data.family.balance).toBe(40);
  });

  test('a damaged state file is downloaded again, and the queue is kept', async () => {
    const { device, logCard } = await createTestFamily({ cards: [{}] });
    device.setOffline(true);
    const entryId = await logCard();
    device.storage.files.set('state.json', '');

    await device.restart();
    device.setOffline(false);
    await device.waitForState(isReady);

    expect(getLogIds(device)).toEqual([entryId]);
  });

  test('an old queue from a phone backup is not applied twice', async () => {
    const { device, logCard } = await createTestFamily({ cards: [{}] });
    const entryId = await logCard();
    const queueBackup = device.storage.files.get('queue.json');
    await device.services.entries.deleteEntry(entryId);
    await device.syncNow();
    device.storage.files.set('queue.json', queueBackup);

    await device.restart();
    await device.syncNow();

    expect(getLogIds(device)).toEqual([]);
  });

  test('files without credentials are cleared', async () => {
    const { device } = await createTestFamily({ balance: 40 });
    device.storage.secureValues.clear();

    await device.restart();

    expect(device.storage.getStoredKeys()).toEqual([]);
  });

  test('a failed keychain read is reported', async () => {
    const { device } = await createTestFamily();
    device.storage.setKeychainLocked(true);

    await device.restart();

    expect(device.getState().status).toBe('load_failed');
  });

  test('a failed keychain read clears nothing', async () => {
    const { device } = await createTestFamily({ balance: 40 });
    const storedKeys = device.storage.getStoredKeys();
    device.storage.setKeychainLocked(true);

    await device.restart();

    expect(device.storage.getStoredKeys()).toEqual(storedKeys);
  });

  test('a failed start can be retried', async () => {
    const { device } = await createTestFamily();
    device.storage.setKeychainLocked(true);
    await device.restart();
    device.storage.setKeychainLocked(false);

    await device.services.session.start();

    expect(device.getState().status).toBe('ready');
  });
});

describe('a removed device', () => {
  async function createRemovableDevice() {
    const { device, joinDevice } = await createTestFamily({ balance: 40 });
    const tablet = await joinDevice();
    await tablet.services.parentMode.unlock(TEST_PIN);
    const { deviceId } = tablet.getState();
    return { tablet, removeTablet: () => device.services.devices.removeDevice(deviceId) };
  }

  async function createRemovedDevice() {
    const { tablet, removeTablet } = await createRemovableDevice();
    tablet.platformAdapters.reminders.cancel.mockClear();
    await removeTablet();
    await tablet.waitForState(hasNoFamily);
    return tablet;
  }

  test('returns to the initial state, with the reason', async () => {
    const tablet = await createRemovedDevice();

    expect(tablet.getState()).toEqual({
      ...createInitialState(),
      status: 'no_family',
      exitReason: 'device_removed',
    });
  });

  test('keeps no file and no secret', async () => {
    const tablet = await createRemovedDevice();

    expect(tablet.storage.getStoredKeys()).toEqual([]);
  });

  test('cancels its reminder', async () => {
    const tablet = await createRemovedDevice();

    expect(tablet.platformAdapters.reminders.cancel).toHaveBeenCalled();
  });

  test('can create a family of its own', async () => {
    const tablet = await createRemovedDevice();

    await tablet.services.session.createFamily({ name: 'Second home', pin: TEST_PIN });
    const state = await tablet.waitForState(isReady);

    expect(state).toMatchObject({ historyMonths: [], data: { family: { name: 'Second home' } } });
  });

  test.each([0, 1, 2, 3, 4])('finishes its wipe after a kill at step %i', async stepCount => {
    const { tablet, removeTablet } = await createRemovableDevice();
    tablet.storage.killAfterSteps(stepCount);
    await removeTablet();
    await Promise.allSettled([tablet.syncNow()]);
    await tablet.services.session.stop();

    await tablet.restart();
    await tablet.waitForState(hasNoFamily);

    expect(tablet.storage.getStoredKeys()).toEqual([]);
  });
});

describe('invalid credentials', () => {
  test('keep the data', async () => {
    const { device } = await createTestFamily({ balance: 40 });

    const state = await refuseCredentials(device);

    expect(state).toMatchObject({ status: 'ready', data: { family: { balance: 40 } } });
  });

  test('are forgotten when a retry succeeds', async () => {
    const { device } = await createTestFamily();
    await refuseCredentials(device);

    device.network.removeInterceptors();
    await device.syncNow();

    expect(device.getState().hasInvalidCredentials).toBe(false);
  });

  test('can be cleared by starting over', async () => {
    const { device } = await createTestFamily();
    await refuseCredentials(device);

    await device.services.session.startOver();

    expect(device.storage.getStoredKeys()).toEqual([]);
  });

  test('in reply to leaving mean that the device has left', async () => {
    const { device } = await createTestFamily();
    await refuseCredentials(device);

    await device.services.session.leaveFamily();

    expect(device.getState().status).toBe('no_family');
  });
});

describe('leaving', () => {
  test('sends the waiting changes first', async () => {
    const { server, device, joinDevice, logCard } = await createTestFamily({ cards: [{}] });
    await joinDevice();

    const [entryId] = await Promise.all([logCard(), device.services.session.leaveFamily()]);

    expect(server.getFamilyData().entries).toHaveProperty(entryId);
  });

  test('is refused on the last device, which keeps its data', async () => {
    const { device } = await createTestFamily();

    await expect(device.services.session.leaveFamily()).rejects.toThrow('last_device');

    expect(device.getState().status).toBe('ready');
  });

  test('is not reported as a removal when its reply is lost', async () => {
    const { device, joinDevice } = await createTestFamily();
    await joinDevice();
    device.network.dropNextReply('DELETE /devices');

    await Promise.allSettled([device.services.session.leaveFamily()]);
    const { exitReason } = await device.waitForState(hasNoFamily);

    expect(exitReason).toBeNull();
  });

  test('that never reached the server does not cause a later wipe', async () => {
    const { device } = await createTestFamily();
    device.setOffline(true);
    await Promise.allSettled([device.services.session.leaveFamily()]);
    device.setOffline(false);
    await device.syncNow();

    const { status } = await refuseCredentials(device);

    expect(status).toBe('ready');
  });

  test('by deleting the family never shows invalid credentials', async () => {
    const { device } = await createTestFamily({ name: 'Home' });
    const flagValues = new Set();
    device.services.store.subscribe(state => flagValues.add(state.hasInvalidCredentials));

    await device.services.session.deleteFamily({ familyName: 'Home' });

    expect([...flagValues]).toEqual([false]);
  });
});
