import { fireEvent, render, renderHook, screen } from '@testing-library/react-native';
import uniq from 'lodash/uniq';
import { Animated } from 'react-native';
import {
  getAnimatedStyle,
  ReducedMotionConfig,
  ReduceMotion,
  useReducedMotion,
} from 'react-native-reanimated';

import { PressableScale } from '../../src/components/common/PressableScale';
import { Sheet } from '../../src/components/common/Sheet';
import { Toast } from '../../src/components/common/Toast';
import { useStackScreenOptions } from '../../src/navigation/useStackScreenOptions';
import { durations } from '../../styles';
import { finishSheetAnimations, renderSheet } from '../support/renderSheet';
import { advanceTime } from '../support/time';

// Reanimated reads the system setting once, when it loads.
jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  useReducedMotion: jest.fn(),
}));

const PRESSED_SCALE = 0.9;
const MID_ANIMATION_MS = durations.fast / 2;

/** Applies the mocked setting to Reanimated's animations. */
function MotionConfig({ children }) {
  return (
    <>
      <ReducedMotionConfig mode={useReducedMotion() ? ReduceMotion.Always : ReduceMotion.Never} />
      {children}
    </>
  );
}

function renderWithMotionConfig(element) {
  // ReducedMotionConfig warns that it overrides the system setting.
  const warnSpy = jest.spyOn(console, 'warn').mockImplementation(() => {});
  render(element, { wrapper: MotionConfig });
  warnSpy.mockRestore();
}

const getTransform = element => getAnimatedStyle(element).transform[0];

async function measureScaleAfterPressIn() {
  renderWithMotionConfig(<PressableScale pressedScale={PRESSED_SCALE} />);
  fireEvent(screen.getByRole('button'), 'pressIn');
  await advanceTime(MID_ANIMATION_MS);
  return getTransform(screen.getByRole('button')).scale;
}

async function measureOffsetOfNewToast() {
  renderWithMotionConfig(<Toast message="Saved" durationMs={4000} onDismiss={jest.fn()} />);
  await advanceTime(MID_ANIMATION_MS);
  const toast = screen.root.find(node => node.type === 'View' && node.props.role === 'status');
  return getTransform(toast).translateY;
}

/** Returns the distinct durations of the animations that open and close a sheet and its backdrop. */
async function recordSheetDurations() {
  const timingSpy = jest.spyOn(Animated, 'timing').mockClear();
  await renderSheet(<Sheet label="Savings goal" isVisible />);
  screen.rerender(<Sheet label="Savings goal" isVisible={false} />);
  await finishSheetAnimations();
  return uniq(timingSpy.mock.calls.map(([, config]) => config.duration));
}

const getStackAnimation = () => renderHook(useStackScreenOptions).result.current.animation;

beforeEach(() => jest.useFakeTimers());

describe('with Reduce Motion off', () => {
  beforeEach(() => {
    useReducedMotion.mockReturnValue(false);
  });

  test('a pressed button shrinks gradually', async () => {
    const scale = await measureScaleAfterPressIn();

    expect(scale).toBeGreaterThan(PRESSED_SCALE);
    expect(scale).toBeLessThan(1);
  });

  test('a toast slides up', async () => {
    expect(await measureOffsetOfNewToast()).toBeGreaterThan(0);
  });

  test('a sheet slides in and out', async () => {
    expect(await recordSheetDurations()).toEqual([durations.medium]);
  });

  test("screens use the platform's transition", () => {
    expect(getStackAnimation()).toBe('default');
  });
});

describe('with Reduce Motion on', () => {
  beforeEach(() => {
    useReducedMotion.mockReturnValue(true);
  });

  test('a pressed button takes its pressed size at once', async () => {
    expect(await measureScaleAfterPressIn()).toBe(PRESSED_SCALE);
  });

  test('a toast appears in its final position', async () => {
    expect(await measureOffsetOfNewToast()).toBe(0);
  });

  test('a sheet opens and closes in 1 ms', async () => {
    expect(await recordSheetDurations()).toEqual([1]);
  });

  test('screens cross-fade', () => {
    expect(getStackAnimation()).toBe('fade');
  });
});
