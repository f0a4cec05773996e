/**
 * @param {string} deviceName
 * @param {string} key
 * @returns {string} The localStorage key that holds the item.
 */
export function getStorageKey(deviceName, key) {
  return `kudojar/${deviceName}/${key}`;
}

/** @param {string} deviceName */
export function createSecureStorageAdapter(deviceName) {
  return {
    getItem: async key => localStorage.getItem(getStorageKey(deviceName, key)),
    setItem: async (key, value) => localStorage.setItem(getStorageKey(deviceName, key), value),
    removeItem: async key => localStorage.removeItem(getStorageKey(deviceName, key)),
  };
}
