import { screen } from '@testing-library/react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { Sheet } from '../../src/components/common/Sheet';
import { spacing } from '../../styles';
import { renderSheet } from '../support/renderSheet';
import { PHONE_WINDOW, setWindow, TABLET_WINDOW } from '../support/window';

const SMALL_LANDSCAPE_WINDOW = { width: 640, height: 360 };

async function renderPanel(window, insets) {
  setWindow(window);
  await renderSheet(
    <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0, ...insets }}>
      <Sheet label="Savings goal" isVisible />
    </SafeAreaInsetsContext>
  );
  return screen.getByLabelText('Savings goal');
}

beforeEach(() => jest.useFakeTimers());

test('a bottom sheet stays clear of a cutout and a navigation bar at its sides', async () => {
  const panel = await renderPanel(SMALL_LANDSCAPE_WINDOW, { left: 32, right: 48 });

  expect(panel).toHaveStyle({ paddingLeft: 32, paddingRight: 48 });
});

test('a bottom sheet keeps its content above the home indicator', async () => {
  const panel = await renderPanel(PHONE_WINDOW, { bottom: 34 });

  expect(panel).toHaveStyle({ paddingBottom: 34 + spacing.base });
});

test('a centred dialog ends above the home indicator', async () => {
  const panel = await renderPanel(TABLET_WINDOW, { bottom: 20 });

  expect(panel).toHaveStyle({ marginBottom: 20 + spacing.xl });
});
