import { act, fireEvent, render, screen } from '@testing-library/react-native';
import {
  configureReanimatedLogger,
  ReanimatedLogLevel,
  ReducedMotionConfig,
  ReduceMotion,
} from 'react-native-reanimated';

import { getAnimatedValues, queryAllDecorations, recordAnimation } from '../../support/animations';
import { settleLog } from '../../support/createTestFamily';
import { queryCardTile, renderHome } from '../../support/home';
import { WEDNESDAY_EVENING } from '../../support/time';

// Reanimated reads the system setting once, on import. `ReducedMotionConfig` overrides it for
// animations, but not for this hook.
jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  useReducedMotion: () => true,
}));

let device;

beforeEach(async () => {
  jest.useFakeTimers({ now: WEDNESDAY_EVENING });
  // `ReducedMotionConfig` logs a warning whenever it mounts.
  configureReanimatedLogger({ level: ReanimatedLogLevel.error });
  render(<ReducedMotionConfig mode={ReduceMotion.Always} />);
  ({ device } = await renderHome());
  fireEvent.press(queryCardTile('Tidy room'));
});

describe('under Reduce Motion, a tap', () => {
  test('shows no floating points', async () => {
    const opacities = await recordAnimation(queryAllDecorations('floating-points')[0], 'opacity');

    expect(Math.max(...opacities)).toBe(0);
  });

  test('adds its log row in position', () => {
    expect(getAnimatedValues(screen.getByTestId('slide-in')).translateY).toBe(0);
  });
});

describe('under Reduce Motion, a settlement', () => {
  beforeEach(() => act(() => settleLog(device)));

  test('shows the new balance without counting', () => {
    expect(screen.getByLabelText('Balance: 10 points')).toHaveTextContent('10');
  });

  test('shows no coin falling toward the jar', async () => {
    const opacities = await recordAnimation(queryAllDecorations('falling-coin')[0], 'opacity');

    expect(Math.max(...opacities)).toBe(0);
  });

  test('adds a coin to the jar without moving it', async () => {
    const offsets = await recordAnimation(queryAllDecorations('jar-coin')[0], 'translateY');

    expect(new Set(offsets)).toEqual(new Set([0]));
  });
});
