import { DeviceType } from 'expo-device';
import { Linking, Platform } from 'react-native';

import { createDeviceAdapter } from '../../src/adapters/device';

jest.mock('expo-device', () => ({ __esModule: true, ...jest.requireActual('expo-device') }));

const { PHONE, TABLET } = DeviceType;

const LABEL_CASES = Platform.select({
  ios: [
    { modelName: 'iPhone 15', deviceType: PHONE, expected: 'iPhone 15' },
    { modelName: 'iPad Air (5th generation)', deviceType: TABLET, expected: 'iPad Air' },
    { modelName: null, deviceType: TABLET, expected: 'iPad' },
  ],
  android: [
    { brand: 'samsung', modelName: 'SM-X210', deviceType: TABLET, expected: 'Samsung tablet' },
    { brand: 'google', modelName: 'Pixel 8', deviceType: PHONE, expected: 'Google phone' },
    { brand: null, modelName: null, deviceType: null, expected: 'Android phone' },
  ],
});

test.each(LABEL_CASES)('labels model $modelName as $expected', ({ expected, ...deviceFields }) => {
  Object.assign(jest.requireMock('expo-device'), deviceFields);

  expect(createDeviceAdapter().getDefaultLabel()).toBe(expected);
});

test("opens the app's page in the system settings", async () => {
  await createDeviceAdapter().openSystemSettings();

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

test('restarts the JavaScript runtime', async () => {
  globalThis.expo.reloadAppAsync = jest.fn();

  await createDeviceAdapter().restartApp();

  expect(globalThis.expo.reloadAppAsync).toHaveBeenCalledTimes(1);
});
