import { useLayoutEffect } from 'react';
import { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { durations, spacing } from '../../../../styles';
import { useServices } from '../../../hooks/useServices';

const NEW_ENTRY_MAX_AGE_MS = 2000;

/**
 * Rows are recycled, so a mount animation would miss new entries and play while scrolling.
 *
 * @param {{id: string, loggedAt: string}} entry
 * @returns {object} An animated style that slides the row in if `entry` has just been logged.
 */
export function useSlideInStyle({ id, loggedAt }) {
  const { clock } = useServices();
  const progress = useSharedValue(1);

  useLayoutEffect(() => {
    if (Math.abs(clock.now() - Date.parse(loggedAt)) < NEW_ENTRY_MAX_AGE_MS) {
      progress.set(0);
      progress.set(withTiming(1, { duration: durations.medium }));
    }
  }, [clock, id, loggedAt, progress]);

  return useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (progress.get() - 1) * spacing.xxl }],
  }));
}
