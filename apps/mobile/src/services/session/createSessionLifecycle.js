import { createInitialState } from '../../store/createAppStore';
import { createSerialRunner } from '../../utils/createSerialRunner';
import { ignoreAppError } from '../AppError';
import { createSecureValue } from '../storage/createSecureValue';

/**
 * Loads, stops and wipes everything that this device holds for its family. The steps run one at a
 * time. The credentials are written last and removed first, and files without credentials are
 * cleared at start-up, so a kill never leaves a device half in a family.
 *
 * @param {object} dependencies The `store`, `api`, `jsonFiles`, `platformAdapters`, and the `sync`,
 *   `parentMode` and `preferences` services.
 */
export function createSessionLifecycle(dependencies) {
  const { store, api, jsonFiles, platformAdapters, sync, parentMode, preferences } = dependencies;
  const savedCredentials = createSecureValue(platformAdapters.secureStorage, 'credentials');
  const runSerially = createSerialRunner();
  const stopListeners = [];
  const wipeListeners = [
    () => platformAdapters.reminders.cancel(),
    () => platformAdapters.sharing.removeSharedFiles(),
  ];

  store.subscribe(state => {
    if (state.isParentMode && state.preferences.canStartOver) {
      preferences.update({ canStartOver: false });
    }
  });

  /**
   * The iOS keychain outlives an uninstall, and leaving a family needs its PIN. So after a
   * reinstall, and until parent mode next starts, the device can start over without the PIN.
   */
  async function detectReinstall() {
    if (await jsonFiles.isEmpty()) await preferences.update({ canStartOver: true });
  }

  async function openFamily(credentials, hashedPin) {
    await Promise.all([parentMode.start(), preferences.load()]);
    if (hashedPin) await parentMode.activate(hashedPin);
    api.setCredentials(credentials);
    await sync.start(credentials.deviceId);
  }

  async function stop() {
    await Promise.all([sync.stop(), ...stopListeners.map(listener => listener())]);
    parentMode.stop();
  }

  /** Whatever fails here is tried again at the next start-up. */
  async function clearFamilyData() {
    // A request that is still in progress must not write a file afterwards.
    jsonFiles.setWritable(false);
    await Promise.allSettled(wipeListeners.map(async listener => listener()));
    await Promise.allSettled([parentMode.clear(), jsonFiles.removeAll()]);
  }

  async function start() {
    await sync.stop();
    try {
      const credentials = await savedCredentials.read();
      if (credentials) {
        await detectReinstall();
        await openFamily(credentials);
      } else {
        await clearFamilyData();
        store.setState({ status: 'no_family' });
      }
    } catch (error) {
      store.setState({ status: 'load_failed' });
      ignoreAppError(error);
    }
  }

  async function enterFamily(credentials, hashedPin) {
    await jsonFiles.removeAll();
    await savedCredentials.write(credentials);
    jsonFiles.setWritable(true);
    store.setState({ exitReason: null });
    await openFamily(credentials, hashedPin);
  }

  async function wipe(exitReason) {
    if (store.getState().status === 'no_family') return;
    await savedCredentials.remove();
    await sync.stop();
    api.setCredentials(null);
    await clearFamilyData();
    // One update, so that no screen sees a family without its data or its parent mode.
    store.setState({ ...createInitialState(), status: 'no_family', exitReason });
    parentMode.stop();
  }

  return {
    /** Call it again to retry after the status `load_failed`. */
    start: () => runSerially(start),
    stop: () => runSerially(stop),
    /** With `hashedPin`, the device starts in parent mode. */
    enterFamily: (credentials, hashedPin) => runSerially(() => enterFamily(credentials, hashedPin)),
    wipe: (exitReason = null) => runSerially(() => wipe(exitReason)),

    /** `listener` stops background work that runs outside sync. */
    addStopListener: listener => stopListeners.push(listener),

    /** `listener` removes family data kept outside the JSON files. */
    addWipeListener: listener => wipeListeners.push(listener),
  };
}
