import { reloadAppAsync } from 'expo';
import * as Device from 'expo-device';
import * as Linking from 'expo-linking';
import { Platform } from 'react-native';

// `Device.deviceName` is not used: it often holds the owner's name, which the family did not enter.
function getDefaultLabel() {
  const isTablet = Device.deviceType === Device.DeviceType.TABLET;
  if (Platform.OS === 'ios') {
    // Drops a suffix such as " (6th generation)".
    const modelName = Device.modelName?.replace(/ \(.*$/, '');
    return modelName || (isTablet ? 'iPad' : 'iPhone');
  }
  // Android model names are often part numbers such as "SM-X210", so the brand is used instead.
  const brand = Device.brand || 'Android';
  return `${brand[0].toUpperCase()}${brand.slice(1)} ${isTablet ? 'tablet' : 'phone'}`;
}

/** @returns {object} The device's default label, its system settings and an app restart. */
export function createDeviceAdapter() {
  return {
    getDefaultLabel,
    openSystemSettings: () => Linking.openSettings(),
    restartApp: () => reloadAppAsync(),
  };
}
