import { StyleSheet } from 'react-native';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';

import { entryKindColors, radii, spacing } from '../../../../styles';
import { AppText } from '../../../components/common/AppText';
import { useMountProgress } from '../../../hooks/useMountProgress';
import { useTheme } from '../../../hooks/useTheme';
import { formatSignedPoints, getSignedPoints } from '../../../utils/points';

const KEYFRAME_OFFSETS = [0, 0.3, 0.75, 1];
const OPACITY_KEYFRAMES = [0, 1, 1, 0];
const TRANSFORM_KEYFRAMES = {
  deposit: { translateY: [0, -22, -34, -40], scale: [0.7, 1.1, 1, 1] },
  fee: { translateY: [0, 0, 0, 0], scale: [1, 1, 1, 1] },
};

/** Plays once when mounted over a tile: a deposit's points float up, and a fee's only fade. */
export function FloatingPoints({ card }) {
  const { colors } = useTheme();
  const progress = useMountProgress();
  const backgroundColor = colors[entryKindColors[card.kind].color];
  const { translateY, scale } = TRANSFORM_KEYFRAMES[card.kind];

  const animatedStyle = useAnimatedStyle(() => ({
    opacity: interpolate(progress.get(), KEYFRAME_OFFSETS, OPACITY_KEYFRAMES),
    transform: [
      { translateY: interpolate(progress.get(), KEYFRAME_OFFSETS, translateY) },
      { scale: interpolate(progress.get(), KEYFRAME_OFFSETS, scale) },
    ],
  }));

  return (
    <Animated.View
      testID="floating-points"
      aria-hidden
      style={[styles.bubble, { backgroundColor }, animatedStyle]}
    >
      <AppText variant="title" weight="black" color="surface" allowFontScaling={false}>
        {formatSignedPoints(getSignedPoints(card))}
      </AppText>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  bubble: {
    position: 'absolute',
    top: spacing.xl,
    alignSelf: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: 2,
    borderRadius: radii.pill,
    pointerEvents: 'none',
  },
});
