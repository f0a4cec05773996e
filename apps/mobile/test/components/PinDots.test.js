import { render, screen } from '@testing-library/react-native';
import { getAnimatedStyle, ReducedMotionConfig, ReduceMotion } from 'react-native-reanimated';

import { PinDots } from '../../src/components/parentMode/PinDots';
import { advanceTime } from '../support/time';

const FRAME_DURATION_MS = 16;
const FRAME_COUNT = 25;

beforeEach(() => {
  jest.useFakeTimers();
  // `ReducedMotionConfig` warns that it overrides the system setting.
  jest.spyOn(console, 'warn').mockImplementation(() => {});
});

/** Resolves with the horizontal offset of the dots in each frame after an error. */
async function recordErrorOffsets(reduceMotionMode) {
  render(
    <>
      <ReducedMotionConfig mode={reduceMotionMode} />
      <PinDots digitCount={0} hasError />
    </>
  );
  const offsets = [];
  for (let frameIndex = 0; frameIndex < FRAME_COUNT; frameIndex += 1) {
    await advanceTime(FRAME_DURATION_MS);
    offsets.push(getAnimatedStyle(screen.getByRole('img')).transform[0].translateX);
  }
  return offsets;
}

test('an error shakes the dots to both sides', async () => {
  const offsets = await recordErrorOffsets(ReduceMotion.Never);

  expect(Math.min(...offsets)).toBeLessThan(0);
  expect(Math.max(...offsets)).toBeGreaterThan(0);
});

test('an error does not move the dots under Reduce Motion', async () => {
  const offsets = await recordErrorOffsets(ReduceMotion.Always);

  expect(new Set(offsets)).toEqual(new Set([0]));
});
