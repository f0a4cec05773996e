import { createSerialRunner } from '../../utils/createSerialRunner';
import { AppError, ignoreAppError } from '../AppError';
import { createCountdown } from './createCountdown';
import { createLockout } from './createLockout';

const PARENT_MODE_DURATION_MS = 5 * 60_000;
const WRONG_PIN_CODES = ['pin_incorrect', 'pin_locked'];
const UNAVAILABLE_CODES = ['offline', 'internal_error', 'service_unavailable'];

/**
 * Parent mode on this device. It lasts five minutes from the PIN, or until the app is closed.
 *
 * @param {object} dependencies The `store`, `api`, `platformAdapters`, `clock`, `pinCache` and
 *   `sync` service.
 */
export function createParentModeService({ store, api, platformAdapters, clock, pinCache, sync }) {
  const runSerially = createSerialRunner();
  const lockout = createLockout({ store, platformAdapters, clock });
  const countdown = createCountdown({ clock, onEnd: lock });
  // The session can end while a PIN is being verified. The outcome is then not recorded.
  let isStarted = false;
  let pulledPinSalt = null;

  // Only a pull can outdate the cached hash: the saved state may predate this device's PIN change.
  sync.addChangesListener(changes => {
    const { pinSalt } = changes.family ?? store.getState().data.family;
    if (pinSalt !== pulledPinSalt && pinCache.applyPinSalt(pinSalt)) deactivate();
    pulledPinSalt = pinSalt;
  });

  async function cachePin(hashedPin) {
    if (isStarted) await pinCache.save(hashedPin);
  }

  /** Starts parent mode with a PIN that has already been verified. */
  async function activate(hashedPin) {
    await Promise.all([cachePin(hashedPin), lockout.clear()]);
    if (isStarted) {
      countdown.start(PARENT_MODE_DURATION_MS);
      store.setState({ isParentMode: true });
    }
  }

  function deactivate() {
    countdown.stop();
    store.setState({ isParentMode: false });
  }

  /** Locks synchronously. When the server cannot be told, its own timer ends parent mode there. */
  async function lock() {
    deactivate();
    await api.endParentMode().catch(ignoreAppError);
  }

  /** Calls `sendRequest(hashedPin)`, which verifies `pin`, under the lockout. */
  function runWithPin(pin, sendRequest) {
    return runSerially(async () => {
      lockout.assertUnlocked();
      try {
        const result = await sendRequest(await pinCache.hashPin(pin));
        await lockout.clear();
        return result;
      } catch (error) {
        const isWrongPin = WRONG_PIN_CODES.includes(error.code);
        throw isWrongPin && isStarted ? await lockout.recordFailure(error.details) : error;
      }
    });
  }

  async function verifyPinHash(pinHash) {
    const cachedPinHash = pinCache.getPinHash();
    // A device that knows it is offline does not make the parent wait for a timeout.
    if (!cachedPinHash || !store.getState().isOffline) {
      try {
        await api.startParentMode({ pinHash });
        return;
      } catch (error) {
        if (!cachedPinHash || !UNAVAILABLE_CODES.includes(error.code)) throw error;
      }
    }
    if (pinHash !== cachedPinHash) throw new AppError('pin_incorrect');
  }

  /** Rejects with `pin_incorrect`, `pin_locked`, or `offline` when no hash is cached. */
  function unlock(pin) {
    return runWithPin(pin, async hashedPin => {
      await verifyPinHash(hashedPin.pinHash);
      await activate(hashedPin);
    });
  }

  async function startParentModeOnServer() {
    try {
      await api.startParentMode({ pinHash: pinCache.getPinHash() });
    } catch (error) {
      if (error.code !== 'pin_incorrect') throw error;
      deactivate();
      await pinCache.clear();
      throw new AppError('parent_mode_required');
    }
  }

  function assertParentMode() {
    if (countdown.getRemainingMs() === 0) {
      deactivate();
      throw new AppError('parent_mode_required');
    }
  }

  /** Calls `sendRequest`, which needs parent mode on the server. */
  async function runAsParent(sendRequest) {
    assertParentMode();
    try {
      return await sendRequest();
    } catch (error) {
      if (error.code !== 'parent_mode_required') throw error;
    }
    // The server has not seen the PIN when it was entered offline.
    assertParentMode();
    await startParentModeOnServer();
    return sendRequest();
  }

  async function changePin({ currentPin, pin }) {
    const newPin = await pinCache.hashNewPin(pin);
    await runWithPin(currentPin, ({ pinHash }) =>
      runAsParent(() => api.changePin({ currentPinHash: pinHash, ...newPin }))
    );
    await cachePin(newPin);
    await sync.refreshIfPossible();
  }

  return {
    unlock,
    lock,
    changePin,
    getRemainingMs: countdown.getRemainingMs,
    getLockoutRemainingMs: lockout.getRemainingMs,

    activate,
    runWithPin,
    runAsParent,
    async clear() {
      isStarted = false;
      await Promise.all([pinCache.clear(), lockout.clear()]);
    },
    async start() {
      await Promise.all([pinCache.load(), lockout.load()]);
      isStarted = true;
    },
    stop() {
      isStarted = false;
      deactivate();
      lockout.stop();
    },
  };
}
