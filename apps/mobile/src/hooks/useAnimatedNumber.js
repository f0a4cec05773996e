import { useEffect, useState } from 'react';
import {
  useAnimatedReaction,
  useReducedMotion,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { durations } from '../../styles';

/**
 * The count starts after a short delay, as the jar's first coin lands.
 *
 * @param {number} value
 * @param {number} [initialValue] Where the first count starts.
 * @returns {number} A whole number that counts toward `value`; `value` itself under Reduce Motion.
 */
export function useAnimatedNumber(value, initialValue = value) {
  const isMotionReduced = useReducedMotion();
  const animatedValue = useSharedValue(initialValue);
  const [displayedValue, setDisplayedValue] = useState(initialValue);

  useEffect(() => {
    animatedValue.set(withDelay(durations.medium, withTiming(value, { duration: durations.slow })));
  }, [animatedValue, value]);

  useAnimatedReaction(
    () => Math.round(animatedValue.get()),
    (current, previous) => {
      if (!isMotionReduced && previous !== null && current !== previous) {
        scheduleOnRN(setDisplayedValue, current);
      }
    }
  );

  return isMotionReduced ? value : displayedValue;
}
