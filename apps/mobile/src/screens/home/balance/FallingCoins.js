import { StyleSheet, View } from 'react-native';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';

import { durations } from '../../../../styles';
import { Coin } from '../../../components/Coin';
import { useMountProgress } from '../../../hooks/useMountProgress';

// Lengths are fractions of the jar's width.
const COIN_SIZE = 0.26;
const LID_SLOT_Y = 0.1;
const FALL_DISTANCE = 0.34;
const START_OFFSETS_X = [-0.22, 0.2, 0];

/** Plays once when mounted over a `Jar`: coins fall into the slot of its lid. */
export function FallingCoins({ jarWidth }) {
  const frame = { top: (LID_SLOT_Y - FALL_DISTANCE) * jarWidth, height: FALL_DISTANCE * jarWidth };

  return (
    <View aria-hidden style={[styles.frame, frame]}>
      {START_OFFSETS_X.map((_, index) => (
        <FallingCoin key={index} index={index} jarWidth={jarWidth} />
      ))}
    </View>
  );
}

function FallingCoin({ index, jarWidth }) {
  const progress = useMountProgress(index * durations.fast);
  const startX = START_OFFSETS_X[index] * jarWidth;

  const animatedStyle = useAnimatedStyle(() => ({
    opacity: interpolate(progress.get(), [0, 0.2, 0.95, 1], [0, 1, 1, 0]),
    transform: [
      { translateX: startX * (1 - progress.get()) ** 2 },
      { translateY: FALL_DISTANCE * jarWidth * progress.get() ** 2 },
    ],
  }));

  return (
    <Animated.View testID="falling-coin" style={[styles.coin, animatedStyle]}>
      <Coin size={COIN_SIZE * jarWidth} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  // The frame ends at the slot, so that a coin disappears into it.
  frame: { position: 'absolute', left: 0, right: 0, alignItems: 'center', overflow: 'hidden' },
  coin: { position: 'absolute', top: 0 },
});
