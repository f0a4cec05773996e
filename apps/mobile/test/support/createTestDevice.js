import { createAppServices } from '../../src/services/createAppServices';
import { createMemoryAdapters } from './createMemoryAdapters';
import { createMemoryMediaAdapters } from './createMemoryMediaAdapters';
import { createMemoryStorage } from './createMemoryStorage';
import { createTestNetwork } from './createTestNetwork';
import { createFakeApi } from './fakeApi/createFakeApi';

const createdDevices = [];

/** Stops the sync loops and timers of every device. */
function stopTestDevices() {
  return Promise.all(createdDevices.splice(0).map(device => device.services.session.stop()));
}

afterEach(stopTestDevices);

function waitForState(store, predicate) {
  return new Promise(resolve => {
    function checkState(state) {
      if (predicate(state)) {
        unsubscribe();
        resolve(state);
      }
    }
    const unsubscribe = store.subscribe(checkState);
    checkState(store.getState());
  });
}

/**
 * The app's real services on memory adapters, not yet started.
 *
 * @param {object} [options]
 * @param {{now: () => number}} [options.clock]
 * @param {{apiUrl: string, httpAdapter: Function}} [options.server] Defaults to a new fake API.
 * @param {object} [options.adapters] Replaces whole memory adapters, by name.
 * @param {string} [options.label] The label with which the device joins a family.
 */
export function createTestDevice(options = {}) {
  const { clock, server = createFakeApi({ clock }), adapters, label } = options;
  const storage = createMemoryStorage();
  const storedMediaFiles = new Map();
  const network = createTestNetwork(server.httpAdapter);

  function createProcess() {
    const { assertRunning, ...storageAdapters } = storage.startProcess();
    const platformAdapters = {
      ...createMemoryAdapters(storageAdapters),
      ...createMemoryMediaAdapters({ storedFiles: storedMediaFiles, httpAdapter, assertRunning }),
      ...adapters,
    };
    if (label) platformAdapters.device.getDefaultLabel.mockReturnValue(label);
    async function httpAdapter(config) {
      assertRunning();
      return network.httpAdapter(config);
    }
    const { apiUrl } = server;
    const services = createAppServices({ platformAdapters, apiUrl, httpAdapter, clock });
    return { platformAdapters, httpAdapter, services };
  }

  const device = {
    ...createProcess(),
    server,
    storage,
    storedMediaFiles,
    network,
    getState: () => device.services.store.getState(),
    /** Resolves with the state once `predicate(state)` holds. */
    waitForState: predicate => waitForState(device.services.store, predicate),

    /** Like a phone's flight mode: the app is also told that the network changed. */
    setOffline(isOffline) {
      network.setOffline(isOffline);
      device.platformAdapters.network.emit();
    },

    /** Sends every waiting change, then fetches everyone else's. */
    async syncNow() {
      await device.services.sync.flush();
      await device.services.sync.refresh();
    },

    /** Kills the app and starts it on the same storage, with new `services`. */
    async restart() {
      const previousServices = device.services;
      Object.assign(device, createProcess());
      await previousServices.session.stop();
      await device.services.session.start();
    },
  };
  createdDevices.push(device);
  return device;
}

/** Like `createTestDevice`, and starts it: the state of a fresh install. */
export async function startTestDevice(options) {
  const device = createTestDevice(options);
  await device.services.session.start();
  return device;
}
