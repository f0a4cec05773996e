import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import { radii, spacing } from '../../../styles';
import { PIN_LENGTH } from '../../config/limits';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { createStylesHook } from '../../hooks/useTheme';

const SHAKE_OFFSETS = [-10, 10, -6, 6, 0];
const SHAKE_STEP_MS = 50;

/** With `hasError` the dots turn red and, unless Reduce Motion is on, shake once. */
export function PinDots({ digitCount, hasError }) {
  const styles = useStyles();
  const offset = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  const label = `${digitCount} of ${PIN_LENGTH} digits entered`;
  // The count returns to 0 with every error, whose own announcement must not be interrupted.
  useAnnouncement(digitCount > 0 ? label : null);

  useEffect(() => {
    if (!hasError) return;
    const steps = SHAKE_OFFSETS.map(value => withTiming(value, { duration: SHAKE_STEP_MS }));
    offset.set(withSequence(...steps));
  }, [hasError, offset]);

  return (
    <Animated.View accessible role="img" aria-label={label} style={[styles.row, animatedStyle]}>
      {Array.from({ length: PIN_LENGTH }, (_, index) => (
        <View
          key={index}
          style={[styles.dot, index < digitCount && styles.filled, hasError && styles.invalid]}
        />
      ))}
    </Animated.View>
  );
}

const useStyles = createStylesHook(colors => ({
  row: { flexDirection: 'row', justifyContent: 'center', gap: spacing.base },
  dot: {
    width: 16,
    height: 16,
    borderWidth: 2,
    borderColor: colors.text,
    borderRadius: radii.pill,
  },
  filled: { backgroundColor: colors.text },
  invalid: { borderColor: colors.fee },
}));
