import { createTestFamily, TEST_PIN } from '../support/createTestFamily';

const MINUTE_MS = 60_000;

jest.useFakeTimers();

/** Resolves with the error of the last try. */
async function enterWrongPins(device, attemptCount) {
  let lastError;
  for (let index = 0; index < attemptCount; index += 1) {
    lastError = await device.services.parentMode.unlock('0000').catch(error => error);
  }
  return lastError;
}

async function createLockedDevice({ isOffline }) {
  const { device } = await createTestFamily();
  await device.services.parentMode.lock();
  device.setOffline(isOffline);
  return device;
}

describe.each([
  ['online', { isOffline: false }],
  ['offline', { isOffline: true }],
])('%s', (_title, connection) => {
  test('a wrong PIN reports the attempts left', async () => {
    const device = await createLockedDevice(connection);

    const error = await enterWrongPins(device, 2);

    expect(error).toMatchObject({ code: 'pin_incorrect', details: { attemptsLeft: 3 } });
  });

  test('four wrong tries, a restart and one more lock for 60 seconds', async () => {
    const device = await createLockedDevice(connection);
    await enterWrongPins(device, 4);
    await device.restart();

    const error = await enterWrongPins(device, 1);

    expect(error).toMatchObject({ code: 'pin_locked', details: { retryAfterSeconds: 60 } });
  });

  test('the right PIN is refused during the lock', async () => {
    const device = await createLockedDevice(connection);

    await enterWrongPins(device, 5);

    await expect(device.services.parentMode.unlock(TEST_PIN)).rejects.toThrow('pin_locked');
  });

  test('the countdown continues after a restart', async () => {
    const device = await createLockedDevice(connection);
    await enterWrongPins(device, 5);
    await jest.advanceTimersByTimeAsync(20_000);

    await device.restart();

    expect(device.getState().isPinLocked).toBe(true);
    expect(device.services.parentMode.getLockoutRemainingMs()).toBe(40_000);
  });

  test('the right PIN works after 60 seconds', async () => {
    const device = await createLockedDevice(connection);
    await enterWrongPins(device, 5);

    await jest.advanceTimersByTimeAsync(MINUTE_MS);
    await device.services.parentMode.unlock(TEST_PIN);

    expect(device.getState()).toMatchObject({ isParentMode: true, isPinLocked: false });
  });

  test('the right PIN resets the count', async () => {
    const device = await createLockedDevice(connection);
    await enterWrongPins(device, 4);
    await device.services.parentMode.unlock(TEST_PIN);

    const error = await enterWrongPins(device, 1);

    expect(error.details).toEqual({ attemptsLeft: 4 });
  });

  test('the twentieth wrong try in a row locks for 15 minutes', async () => {
    const device = await createLockedDevice(connection);
    for (let round = 0; round < 3; round += 1) {
      await enterWrongPins(device, 5);
      await jest.advanceTimersByTimeAsync(MINUTE_MS);
    }

    const error = await enterWrongPins(device, 5);

    expect(error.details).toEqual({ retryAfterSeconds: 900 });
  });
});

test('online and offline tries share one count', async () => {
  const device = await createLockedDevice({ isOffline: true });
  await enterWrongPins(device, 3);
  device.setOffline(false);
  await device.syncNow();

  const error = await enterWrongPins(device, 2);

  expect(error.code).toBe('pin_locked');
});

test('a clock that is set back does not lengthen the lock', async () => {
  const device = await createLockedDevice({ isOffline: true });
  await enterWrongPins(device, 5);

  jest.setSystemTime(Date.now() - 24 * 60 * MINUTE_MS);
  await device.restart();

  expect(device.services.parentMode.getLockoutRemainingMs()).toBe(MINUTE_MS);
});

test("a lock delays a parent's waiting edit without discarding it", async () => {
  const { server, device, cards } = await createTestFamily({ cards: [{}] });
  device.network.intercept('POST /ops', () => ({ status: 502, data: '' }));
  await device.services.catalog.saveCard({ ...cards[0], title: 'Edited' });
  await device.services.parentMode.lock();
  const tryWrongPinHash = () => device.services.api.startParentMode({ pinHash: 'wrong' });
  await Promise.allSettled(Array.from({ length: 5 }, tryWrongPinHash));

  device.network.removeInterceptors();
  await jest.advanceTimersByTimeAsync(MINUTE_MS + 15_000);

  expect(server.getFamilyData().cards[cards[0].id].title).toBe('Edited');
});
