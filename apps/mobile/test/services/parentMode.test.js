import { createTestClock } from '../support/createTestClock';
import { createTestFamily, settleLog, TEST_PIN } from '../support/createTestFamily';

const MINUTE_MS = 60_000;
const NEW_PIN = '5678';

jest.useFakeTimers();

const changePin = device =>
  device.services.parentMode.changePin({ currentPin: TEST_PIN, pin: NEW_PIN });

describe('duration', () => {
  test.each([
    [5 * MINUTE_MS - 1, true],
    [5 * MINUTE_MS, false],
  ])('after %i ms, isParentMode is %s', async (elapsedMs, isParentMode) => {
    const { device } = await createTestFamily();

    await jest.advanceTimersByTimeAsync(elapsedMs);

    expect(device.getState().isParentMode).toBe(isParentMode);
  });

  test('setting the clock back does not extend it', async () => {
    const { device } = await createTestFamily();

    jest.setSystemTime(Date.now() - 60 * MINUTE_MS);
    await jest.advanceTimersByTimeAsync(5 * MINUTE_MS);

    expect(device.getState().isParentMode).toBe(false);
  });

  test('time during which the device slept counts', async () => {
    const clock = createTestClock();
    const { device } = await createTestFamily({ clock });

    clock.advanceBy(4 * MINUTE_MS);

    expect(device.services.parentMode.getRemainingMs()).toBe(MINUTE_MS);
  });

  test('a restart ends it', async () => {
    const { device } = await createTestFamily();

    await device.restart();

    expect(device.getState().isParentMode).toBe(false);
  });

  test('an unlock that finishes after the session has stopped does not start it', async () => {
    const { device } = await createTestFamily();
    device.network.interceptOnce('POST /parent-mode', async forwardRequest => {
      await device.services.session.stop();
      return forwardRequest();
    });

    await device.services.parentMode.unlock(TEST_PIN);

    expect(device.getState().isParentMode).toBe(false);
  });

  test('locking also ends it on the server', async () => {
    const { device } = await createTestFamily();

    await device.services.parentMode.lock();

    await expect(device.services.api.createInvite()).rejects.toThrow('parent_mode_required');
  });

  test('a settlement confirmed after six minutes needs the PIN again', async () => {
    const { device, logCard } = await createTestFamily({ cards: [{}] });
    await logCard();

    await jest.advanceTimersByTimeAsync(6 * MINUTE_MS);

    await expect(settleLog(device)).rejects.toThrow('parent_mode_required');
  });
});

describe('a locked device that has the PIN hash', () => {
  test('refuses a parent edit', async () => {
    const { device, cards } = await createTestFamily({ cards: [{}] });
    await device.services.parentMode.lock();

    const deletion = device.services.catalog.deleteCard(cards[0].id);

    await expect(deletion).rejects.toThrow('parent_mode_required');
  });

  test('refuses a fee when fees need the PIN', async () => {
    const { device, logCard } = await createTestFamily({ cards: [{ kind: 'fee' }] });
    const { deviceId } = device.getState();
    await device.services.devices.configureDevice(deviceId, { childId: null, feesNeedPin: true });
    await device.services.parentMode.lock();

    await expect(logCard()).rejects.toThrow('parent_mode_required');
  });

  test('does not send the hash with a tap', async () => {
    const { device, logCard } = await createTestFamily({ cards: [{}] });
    await device.services.parentMode.lock();

    await logCard();
    await device.syncNow();

    expect(device.network.getRequests('POST /ops').at(-1).body).not.toHaveProperty('pinHash');
  });
});

describe('offline', () => {
  async function unlockOffline() {
    const family = await createTestFamily({ cards: [{}] });
    await family.device.services.parentMode.lock();
    family.device.setOffline(true);
    await family.device.restart();
    await family.device.services.parentMode.unlock(TEST_PIN);
    return family;
  }

  test('a device that has unlocked before can unlock', async () => {
    const { device } = await unlockOffline();

    expect(device.getState().isParentMode).toBe(true);
  });

  test('a device that has never unlocked needs a connection', async () => {
    const { joinDevice } = await createTestFamily();
    const tablet = await joinDevice();
    tablet.setOffline(true);

    await expect(tablet.services.parentMode.unlock(TEST_PIN)).rejects.toThrow('offline');
  });

  test('an edit is applied although parent mode ended before it was sent', async () => {
    const { server, device, cards } = await unlockOffline();
    await device.services.catalog.saveCard({ ...cards[0], title: 'Edited' });
    await jest.advanceTimersByTimeAsync(6 * MINUTE_MS);

    device.setOffline(false);
    await device.syncNow();

    expect(server.getFamilyData().cards[cards[0].id].title).toBe('Edited');
  });

  test('an unlock also holds for a settlement after reconnecting', async () => {
    const { device, logCard } = await unlockOffline();
    await logCard();

    device.setOffline(false);

    await expect(settleLog(device)).resolves.toMatchObject({ settlement: { entryCount: 1 } });
  });
});

describe('changing the PIN', () => {
  async function createUnlockedDevices() {
    const family = await createTestFamily({ cards: [{}] });
    const tablet = await family.joinDevice();
    await tablet.services.parentMode.unlock(TEST_PIN);
    return { ...family, tablet };
  }

  test('needs the current PIN', async () => {
    const { device } = await createTestFamily();

    const change = device.services.parentMode.changePin({ currentPin: '0000', pin: NEW_PIN });

    await expect(change).rejects.toThrow('pin_incorrect');
  });

  test('ends parent mode on the other devices only', async () => {
    const { device, tablet } = await createUnlockedDevices();

    await changePin(device);
    await tablet.syncNow();

    expect(device.getState().isParentMode).toBe(true);
    expect(tablet.getState().isParentMode).toBe(false);
  });

  test('stops the old PIN from unlocking another device offline', async () => {
    const { device, tablet } = await createUnlockedDevices();

    await changePin(device);
    await tablet.syncNow();
    tablet.setOffline(true);

    await expect(tablet.services.parentMode.unlock(TEST_PIN)).rejects.toThrow('offline');
  });

  test('rejects the edits that another device made offline under the old PIN', async () => {
    const { device, tablet, cards } = await createUnlockedDevices();
    tablet.setOffline(true);
    await tablet.services.catalog.saveCard({ ...cards[0], title: 'Edited' });

    await changePin(device);
    tablet.setOffline(false);
    await tablet.syncNow();

    expect(tablet.getState().rejectedOps).toMatchObject([{ code: 'pin_changed' }]);
  });

  test('is named as the reason also when the new PIN is pulled before the edit is sent', async () => {
    const { device, tablet, cards } = await createUnlockedDevices();
    tablet.network.intercept('POST /ops', () => ({ status: 502, data: '' }));
    await tablet.services.catalog.saveCard({ ...cards[0], title: 'Edited' });
    await changePin(device);
    await tablet.services.sync.refresh();

    tablet.network.removeInterceptors();
    await tablet.syncNow();

    expect(tablet.getState().rejectedOps).toMatchObject([{ code: 'pin_changed' }]);
  });

  test('keeps a waiting edit valid when the app restarts before the next pull', async () => {
    const { server, device, cards } = await createTestFamily({ cards: [{}] });
    device.platformAdapters.lifecycle.setForeground(false);
    device.network.failNextRequest('GET /changes');
    await changePin(device);
    device.setOffline(true);
    await device.services.catalog.saveCard({ ...cards[0], title: 'Edited' });

    await device.restart();
    await jest.advanceTimersByTimeAsync(6 * MINUTE_MS);
    device.setOffline(false);
    await device.syncNow();

    expect(server.getFamilyData().cards[cards[0].id].title).toBe('Edited');
  });

  test('lets the new PIN unlock a device that restarted with the old hash', async () => {
    const { device, tablet } = await createUnlockedDevices();
    tablet.storage.setKeychainLocked(true);
    await changePin(device);
    await tablet.syncNow();
    tablet.storage.setKeychainLocked(false);
    await tablet.restart();
    await tablet.syncNow();

    await tablet.services.parentMode.unlock(NEW_PIN);

    expect(tablet.getState().isParentMode).toBe(true);
  });

  test('can be repeated after a lost reply', async () => {
    const { device } = await createTestFamily();
    device.network.dropNextReply('PUT /pin');
    await Promise.allSettled([changePin(device)]);
    await device.syncNow();

    await expect(changePin(device)).resolves.toBeUndefined();
  });
});
