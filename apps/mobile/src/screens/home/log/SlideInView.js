import { useEffect } from 'react';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { durations } from '../../../../styles';
import { useServices } from '../../../hooks/useServices';

const NEW_ENTRY_MAX_AGE_MS = 2000;
const START_OFFSET_Y = -56;

/**
 * Slides its children down into position when it mounts just after `loggedAt`. An older entry
 * mounts by scrolling into view, and does not move.
 */
export function SlideInView({ loggedAt, children }) {
  const { clock } = useServices();
  const isMotionReduced = useReducedMotion();
  // An offset that is set in an effect reaches the UI thread after the first frame is drawn.
  const offsetY = useSharedValue(() => {
    const isNew = Math.abs(clock.now() - Date.parse(loggedAt)) < NEW_ENTRY_MAX_AGE_MS;
    return isNew && !isMotionReduced ? START_OFFSET_Y : 0;
  });
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offsetY.get() }] }));

  useEffect(() => {
    offsetY.set(withTiming(0, { duration: durations.medium }));
  }, [offsetY]);

  return (
    <Animated.View testID="slide-in" style={animatedStyle}>
      {children}
    </Animated.View>
  );
}
