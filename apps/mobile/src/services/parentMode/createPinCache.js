import { ignoreAppError } from '../AppError';
import { createSecureValue } from '../storage/createSecureValue';

const PIN_SALT_BYTE_COUNT = 16;

/** @typedef {{pinSalt: string, pinHash: string}} HashedPin */

/**
 * Hashes PINs, and keeps the hash of the current one once this device has unlocked with it.
 *
 * @param {object} dependencies The `store` and `platformAdapters`.
 */
export function createPinCache({ store, platformAdapters }) {
  const { crypto, secureStorage } = platformAdapters;
  const savedPin = createSecureValue(secureStorage, 'pin');
  let cachedPin = null;
  // A new PIN that was sent to the server and may have been set, even if no reply arrived.
  let pendingPin = null;

  async function hashWithSalt(pin, pinSalt) {
    return { pinSalt, pinHash: await crypto.hashSha256(pinSalt + pin) };
  }

  /** A failed write costs only the offline unlock after a restart. */
  async function cachePin(hashedPin) {
    cachedPin = hashedPin;
    await savedPin.write(hashedPin).catch(ignoreAppError);
  }

  async function clear() {
    cachedPin = null;
    pendingPin = null;
    await savedPin.remove().catch(ignoreAppError);
  }

  return {
    clear,
    getPinHash: () => cachedPin?.pinHash,

    /** @param {HashedPin} hashedPin A PIN that the server has accepted. */
    save(hashedPin) {
      pendingPin = null;
      return cachePin(hashedPin);
    },

    async load() {
      cachedPin = await savedPin.read();
    },

    /** @returns {Promise<HashedPin>} `pin` hashed with the family's current salt. */
    hashPin(pin) {
      // Just after this device has changed the PIN, the cache is ahead of the store.
      return hashWithSalt(pin, cachedPin?.pinSalt ?? store.getState().data.family.pinSalt);
    },

    /**
     * @returns {Promise<HashedPin>} `pin` hashed with a new salt. Repeating the same `pin` gives
     *   the same result, by which the server recognizes a retry after a lost reply.
     */
    async hashNewPin(pin) {
      const repeatedPin = pendingPin && (await hashWithSalt(pin, pendingPin.pinSalt));
      if (!repeatedPin || repeatedPin.pinHash !== pendingPin.pinHash) {
        pendingPin = await hashWithSalt(pin, crypto.createRandomHex(PIN_SALT_BYTE_COUNT));
      }
      return pendingPin;
    },

    /**
     * @param {string} pinSalt The family's salt, from a pull.
     * @returns {boolean} True when the cached hash was dropped, because another device changed
     *   the PIN.
     */
    applyPinSalt(pinSalt) {
      if (pinSalt === cachedPin?.pinSalt) return false;
      if (pinSalt === pendingPin?.pinSalt) {
        cachePin(pendingPin);
        return false;
      }
      const wasCached = cachedPin !== null;
      if (wasCached) clear();
      return wasCached;
    },
  };
}
