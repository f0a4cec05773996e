import { screen } from '@testing-library/react-native';
import { getAnimatedStyle } from 'react-native-reanimated';

import { advanceTime } from './time';

const FRAME_INTERVAL_MS = 50;
const RECORDING_DURATION_MS = 700;

/** The current animated style of `element`, with each transform as a property of its own. */
export function getAnimatedValues(element) {
  const { transform = [], ...style } = getAnimatedStyle(element);
  return Object.assign(style, ...transform);
}

/** Decorative elements are hidden from screen readers, so they have no role to query. */
export function queryAllDecorations(testId) {
  return screen.queryAllByTestId(testId, { includeHiddenElements: true });
}

/**
 * Advances the fake timers beyond the longest animation.
 *
 * @template T
 * @param {() => T} readFrame
 * @returns {Promise<T[]>} The result of `readFrame` after each step.
 */
export async function recordFrames(readFrame) {
  const frames = [];
  while (frames.length < RECORDING_DURATION_MS / FRAME_INTERVAL_MS) {
    await advanceTime(FRAME_INTERVAL_MS);
    frames.push(readFrame());
  }
  return frames;
}

/** Resolves with the successive values of one animated `propertyName` of `element`. */
export function recordAnimation(element, propertyName) {
  return recordFrames(() => getAnimatedValues(element)[propertyName]);
}
