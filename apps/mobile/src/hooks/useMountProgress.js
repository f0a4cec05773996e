import { useEffect } from 'react';
import { Easing, useSharedValue, withDelay, withTiming } from 'react-native-reanimated';

import { durations } from '../../styles';

/**
 * @param {number} [delayMs]
 * @returns {import('react-native-reanimated').SharedValue<number>} Runs linearly from 0 to 1 after
 *   the component mounts, and jumps to 1 under Reduce Motion.
 */
export function useMountProgress(delayMs = 0) {
  const progress = useSharedValue(0);

  useEffect(() => {
    const animation = withTiming(1, { duration: durations.slow, easing: Easing.linear });
    progress.set(withDelay(delayMs, animation));
  }, [delayMs, progress]);

  return progress;
}
