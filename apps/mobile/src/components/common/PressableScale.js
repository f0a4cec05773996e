import { Pressable } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { durations } from '../../../styles';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

/** A button that shrinks while it is pressed. */
export function PressableScale({ pressedScale = 0.96, style, ...props }) {
  const scale = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  function animateScale(value) {
    scale.set(withTiming(value, { duration: durations.fast }));
  }

  return (
    <AnimatedPressable
      role="button"
      onPressIn={() => animateScale(pressedScale)}
      onPressOut={() => animateScale(1)}
      style={[style, animatedStyle]}
      {...props}
    />
  );
}
