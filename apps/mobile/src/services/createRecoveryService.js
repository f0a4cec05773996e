/**
 * The recovery code, which replaces a forgotten PIN or a lost device. Every call needs a
 * connection, and takes the code in its canonical form: 24 characters without separators.
 *
 * @param {object} dependencies The `api`, `platformAdapters`, `pinCache`, and the `sync`,
 *   `parentMode` and `session` services.
 */
export function createRecoveryService(dependencies) {
  const { api, platformAdapters, pinCache, sync, parentMode, session } = dependencies;

  return {
    /** Resolves with a new code, which replaces the previous one. */
    async createRecoveryCode(pin) {
      const { recoveryCode } = await parentMode.runWithPin(pin, ({ pinHash }) =>
        api.createRecoveryCode({ pinHash })
      );
      await sync.refreshIfPossible();
      return recoveryCode;
    },

    /** Sets the PIN, ends any lockout and starts parent mode. */
    async resetPin({ recoveryCode, pin }) {
      const hashedPin = await pinCache.hashNewPin(pin);
      await api.resetPin({ recoveryCode, ...hashedPin });
      await parentMode.activate(hashedPin);
      await sync.refreshIfPossible();
    },

    /** Sets the PIN and joins the family in parent mode; `status` then tracks the download. */
    async recoverFamily({ recoveryCode, pin }) {
      const hashedPin = await pinCache.hashNewPin(pin);
      const deviceLabel = platformAdapters.device.getDefaultLabel();
      const credentials = await api.recoverFamily({ recoveryCode, deviceLabel, ...hashedPin });
      await session.enterFamily(credentials, hashedPin);
    },
  };
}
