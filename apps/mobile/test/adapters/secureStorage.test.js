import nativeSecureStore from 'expo-secure-store/build/ExpoSecureStore';

import { createSecureStorageAdapter } from '../../src/adapters/secureStorage';

const mockKeychain = new Map();

jest.mock('expo-secure-store/build/ExpoSecureStore', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlockThisDeviceOnly',
  getValueWithKeyAsync: async key => mockKeychain.get(key)?.value ?? null,
  setValueWithKeyAsync: async (value, key, options) => mockKeychain.set(key, { value, options }),
  deleteValueWithKeyAsync: async key => mockKeychain.delete(key),
}));

const secureStorage = createSecureStorageAdapter();

beforeEach(() => mockKeychain.clear());

test('reads a saved item', async () => {
  await secureStorage.setItem('credentials', 'secret');

  expect(await secureStorage.getItem('credentials')).toBe('secret');
});

test('reads a removed item as null', async () => {
  await secureStorage.setItem('credentials', 'secret');

  await secureStorage.removeItem('credentials');

  expect(await secureStorage.getItem('credentials')).toBeNull();
});

test('saves an item that a backup cannot move to another device', async () => {
  await secureStorage.setItem('credentials', 'secret');

  expect(mockKeychain.get('credentials').options).toEqual({
    keychainAccessible: 'afterFirstUnlockThisDeviceOnly',
  });
});

test('rejects a failed read instead of reporting a missing item', async () => {
  jest.spyOn(nativeSecureStore, 'getValueWithKeyAsync').mockRejectedValueOnce(new Error('Locked'));

  await expect(secureStorage.getItem('credentials')).rejects.toThrow('Locked');
});
