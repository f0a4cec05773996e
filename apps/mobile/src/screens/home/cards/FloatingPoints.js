import { StyleSheet } from 'react-native';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';

import { entryKindColors, radii, spacing } from '../../../../styles';
import { AppText } from '../../../components/common/AppText';
import { useMountProgress } from '../../../hooks/useMountProgress';
import { useTheme } from '../../../hooks/useTheme';
import { formatSignedPoints, getSignedPoints } from '../../../utils/points';

const KEYFRAMES = [0, 0.3, 0.75, 1];

/** Plays once when mounted over a tile: the card's points rise and fade. */
export function FloatingPoints({ card }) {
  const { colors } = useTheme();
  const progress = useMountProgress();
  const backgroundColor = colors[entryKindColors[card.kind].color];

  const animatedStyle = useAnimatedStyle(() => ({
    opacity: interpolate(progress.get(), KEYFRAMES, [0, 1, 1, 0]),
    transform: [
      { translateY: interpolate(progress.get(), KEYFRAMES, [0, -22, -34, -40]) },
      { scale: interpolate(progress.get(), KEYFRAMES, [0.7, 1.1, 1, 1]) },
    ],
  }));

  return (
    <Animated.View aria-hidden style={[styles.bubble, { backgroundColor }, animatedStyle]}>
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
