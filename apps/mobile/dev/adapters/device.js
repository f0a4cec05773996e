/** @param {string} deviceName */
export function createDeviceAdapter(deviceName) {
  return {
    getDefaultLabel: () => deviceName,
    openSystemSettings: async () => window.alert('A phone opens its settings for Kudojar here.'),
    restartApp: async () => window.location.reload(),
  };
}
