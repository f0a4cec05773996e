import { ignoreAppError } from '../AppError';
import { createSessionLifecycle } from './createSessionLifecycle';

const NOT_A_MEMBER_CODES = ['device_removed', 'invalid_credentials'];

/**
 * This device's membership of a family: creating or joining one, leaving it, and being removed.
 *
 * @param {object} dependencies Those of `createSessionLifecycle`, and the `pinCache`.
 */
export function createSessionService(dependencies) {
  const { store, api, platformAdapters, pinCache, sync, parentMode } = dependencies;
  const { enterFamily, wipe, ...lifecycle } = createSessionLifecycle(dependencies);
  // Null, 'sending', or 'unacknowledged' from a lost reply until a pull shows whether it was applied.
  let leaveStatus = null;

  sync.addErrorListener(({ code }) => {
    if (leaveStatus && NOT_A_MEMBER_CODES.includes(code)) {
      wipe().catch(ignoreAppError);
    } else if (code === 'device_removed') {
      wipe('device_removed').catch(ignoreAppError);
    } else if (code === 'invalid_credentials') {
      store.setState({ hasInvalidCredentials: true });
    }
  });

  // A successful pull proves that the device is a member.
  sync.addChangesListener(() => {
    if (leaveStatus === 'unacknowledged') leaveStatus = null;
    if (store.getState().hasInvalidCredentials) store.setState({ hasInvalidCredentials: false });
  });

  async function endMembership(sendRequest) {
    leaveStatus = 'sending';
    try {
      await sync.flush();
      await parentMode.runAsParent(sendRequest);
    } catch (error) {
      if (!NOT_A_MEMBER_CODES.includes(error.code)) {
        leaveStatus = error.code === 'offline' ? 'unacknowledged' : null;
        throw error;
      }
    }
    await wipe();
    leaveStatus = null;
  }

  return {
    ...lifecycle,
    enterFamily,

    /** Resolves once the credentials are saved; `status` then tracks the download. */
    async createFamily({ name, pin }) {
      const hashedPin = await pinCache.hashNewPin(pin);
      const deviceLabel = platformAdapters.device.getDefaultLabel();
      await enterFamily(await api.createFamily({ name, deviceLabel, ...hashedPin }), hashedPin);
    },

    /** Resolves once the credentials are saved; `status` then tracks the download. */
    async joinFamily({ code }) {
      const deviceLabel = platformAdapters.device.getDefaultLabel();
      await enterFamily(await api.joinFamily(code, { deviceLabel }));
    },

    /** Sends the waiting changes first. Rejects with `last_device` on the only device. */
    leaveFamily: () => endMembership(() => api.removeDevice(store.getState().deviceId)),
    deleteFamily: ({ familyName }) => endMembership(() => api.deleteFamily({ familyName })),

    /** Wipes this device without telling the server. */
    startOver: () => wipe(),
    clearExitReason: () => store.setState({ exitReason: null }),
  };
}
