import { renderHook } from '@testing-library/react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { useHomeLayout } from '../../../src/screens/home/useHomeLayout';
import {
  LANDSCAPE_PHONE_WINDOW,
  PHONE_WINDOW,
  setWindow,
  TABLET_WINDOW,
} from '../../support/window';

function getHomeLayout(window, sideInset = 0) {
  const insets = { top: 0, bottom: 0, left: sideInset, right: sideInset };
  const wrapper = props => <SafeAreaInsetsContext value={insets} {...props} />;
  setWindow(window);
  return renderHook(useHomeLayout, { wrapper }).result.current;
}

test.each([
  ['a 320 dp phone', 2, { width: 320 }],
  ['a 320 dp phone at 200% text', 1, { width: 320, fontScale: 2 }],
  ['a 390 dp phone', 3, PHONE_WINDOW],
  ['a landscape tablet', 4, TABLET_WINDOW],
])('the card grid of %s has %i columns', (_, expectedCount, window) => {
  expect(getHomeLayout(window).columnCount).toBe(expectedCount);
});

test('a phone in landscape keeps the small tiles', () => {
  expect(getHomeLayout(LANDSCAPE_PHONE_WINDOW).hasLargeTiles).toBe(false);
});

test.each([
  [0, 4],
  [59, 3],
])('side insets of %i dp leave %i columns in a 932 dp window', (sideInset, expectedCount) => {
  expect(getHomeLayout({ width: 932, height: 430 }, sideInset).columnCount).toBe(expectedCount);
});

test('the balance panel excludes the side insets and the gutters', () => {
  expect(getHomeLayout({ width: 640, height: 360 }, 48).balancePanelWidth).toBe(512);
});
