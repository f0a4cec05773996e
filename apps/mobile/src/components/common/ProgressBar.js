import clamp from 'lodash/clamp';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { durations, radii } from '../../../styles';
import { useTheme } from '../../hooks/useTheme';
import { PrimaryGradient } from './PrimaryGradient';

/** `progress` is clamped to 0–1. Without a `color` token the bar is the amber gradient. */
export function ProgressBar({ label, progress, color, trackColor = 'divider' }) {
  const { colors } = useTheme();
  const percent = Math.round(clamp(progress, 0, 1) * 100);
  const animatedStyle = useAnimatedStyle(() => ({
    width: withTiming(`${percent}%`, { duration: durations.slow }),
  }));

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, { backgroundColor: colors[trackColor] }]}
    >
      <Animated.View style={[styles.bar, { backgroundColor: colors[color] }, animatedStyle]}>
        {!color && <PrimaryGradient />}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 8, borderRadius: radii.pill, overflow: 'hidden' },
});
