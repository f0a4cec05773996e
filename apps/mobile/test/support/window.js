import { Dimensions } from 'react-native';

export const PHONE_WINDOW = { width: 390, height: 844, scale: 3, fontScale: 1 };
export const LANDSCAPE_PHONE_WINDOW = { width: 844, height: 390 };
export const TABLET_WINDOW = { width: 1180, height: 820, scale: 2, fontScale: 1 };

/** @param {object} overrides Replaces fields of PHONE_WINDOW. */
export function setWindow(overrides) {
  const window = { ...PHONE_WINDOW, ...overrides };
  Dimensions.set({ window, screen: window });
}
