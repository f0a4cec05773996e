import { createHash, randomBytes, randomUUID } from 'node:crypto';

import { PERMISSION_GRANTED } from './permissions';

function createEmitter() {
  const listeners = new Set();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emit: value => [...listeners].forEach(listener => listener(value)),
  };
}

function createLifecycleAdapter() {
  const { subscribe, emit } = createEmitter();
  let isForeground = true;
  return {
    subscribe,
    isForeground: () => isForeground,
    setForeground(value) {
      isForeground = value;
      emit(value);
    },
  };
}

/**
 * `platformAdapters` for tests. A test raises events with `lifecycle.setForeground`, `network.emit`
 * and `links.emit`. Whatever would leave the app is a Jest mock.
 *
 * @param {{files: object, secureStorage: object}} storageAdapters From `createMemoryStorage`.
 */
export function createMemoryAdapters({ files, secureStorage }) {
  return {
    files,
    secureStorage,
    crypto: {
      createUuid: () => randomUUID(),
      createRandomHex: byteCount => randomBytes(byteCount).toString('hex'),
      hashSha256: async text => createHash('sha256').update(text).digest('hex'),
    },
    lifecycle: createLifecycleAdapter(),
    network: createEmitter(),
    links: { ...createEmitter(), getInitialUrl: jest.fn(async () => null) },
    device: {
      getDefaultLabel: jest.fn(() => 'Test phone'),
      openSystemSettings: jest.fn(async () => {}),
      restartApp: jest.fn(async () => {}),
    },
    sharing: {
      shareText: jest.fn(async () => {}),
      shareFile: jest.fn(async () => {}),
      removeSharedFiles: jest.fn(async () => {}),
    },
    qrScanner: {
      requestPermission: jest.fn(async () => PERMISSION_GRANTED),
      ScannerView: jest.fn(() => null),
    },
    reminders: {
      hasPermission: jest.fn(async () => true),
      requestPermission: jest.fn(async () => PERMISSION_GRANTED),
      scheduleDaily: jest.fn(async () => {}),
      cancel: jest.fn(async () => {}),
    },
  };
}
