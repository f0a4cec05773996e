import { configure } from '@testing-library/react-native';
import { setUpTests } from 'react-native-reanimated';

import { PHONE_WINDOW, setWindow } from '../support/window';

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest')
);

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default
);

// FlashList renders no row until it has measured itself. Its own jestSetup.js replaces the same
// functions, but in 2.0.2 it also replaces FlashList with an export that does not exist.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 100, height: 44 }),
}));

const LIBRARY_WARNINGS = [
  // react-native-modal triggers it in every file that renders a sheet.
  'InteractionManager has been deprecated',
  // The test renderer gives a scroll view no native tag.
  '[Reanimated] animatedRef is not initialized in useScrollOffset',
];
const printWarning = console.warn;
console.warn = (message, ...details) => {
  if (!LIBRARY_WARNINGS.some(prefix => String(message).startsWith(prefix))) {
    printWarning(message, ...details);
  }
};

setUpTests();
setWindow(PHONE_WINDOW);

// `findBy*` and `waitFor` return as soon as they can; the limit allows for a loaded machine.
configure({ asyncUtilTimeout: 20_000 });
