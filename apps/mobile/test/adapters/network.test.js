import { DeviceEventEmitter } from 'react-native';

import { createNetworkAdapter } from '../../src/adapters/network';

jest.mock('@react-native-community/netinfo/lib/commonjs/internal/nativeModule', () => ({
  configure() {},
  addListener() {},
  removeListeners() {},
  getCurrentState: async () => ({ type: 'none', isConnected: false }),
}));

function emitWifiConnection() {
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', { type: 'wifi', isConnected: true });
}

test('reports a change of connection', () => {
  const listener = jest.fn();
  createNetworkAdapter().subscribe(listener);

  emitWifiConnection();

  expect(listener).toHaveBeenCalledTimes(1);
});

test('sends no reachability request when a connection appears', () => {
  globalThis.fetch = jest.fn();
  createNetworkAdapter().subscribe(() => {});

  emitWifiConnection();

  expect(globalThis.fetch).not.toHaveBeenCalled();
});

test('reports nothing after unsubscribing', () => {
  const listener = jest.fn();
  const unsubscribe = createNetworkAdapter().subscribe(listener);

  unsubscribe();
  emitWifiConnection();

  expect(listener).not.toHaveBeenCalled();
});
