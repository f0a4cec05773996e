import * as SecureStore from 'expo-secure-store';

// THIS_DEVICE_ONLY keeps a restored backup from giving two devices the same credentials.
// AFTER_FIRST_UNLOCK lets a write that was in progress finish after the screen locks.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/**
 * Keys match /^[\w.-]+$/. `getItem` resolves to null for a missing key and rejects on a failed read.
 *
 * @returns {object} Strings in the iOS Keychain or under an Android Keystore key.
 */
export function createSecureStorageAdapter() {
  return {
    getItem: key => SecureStore.getItemAsync(key, OPTIONS),
    setItem: (key, value) => SecureStore.setItemAsync(key, value, OPTIONS),
    removeItem: key => SecureStore.deleteItemAsync(key, OPTIONS),
  };
}
