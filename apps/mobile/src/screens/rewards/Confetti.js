import { StyleSheet, View } from 'react-native';
import Animated, { Easing, useAnimatedStyle, useReducedMotion } from 'react-native-reanimated';

import { childColors, durations } from '../../../styles';
import { Coin } from '../../components/Coin';
import { useMountProgress } from '../../hooks/useMountProgress';

const PARTICLE_COUNT = 34;
const COIN_COUNT = 8;
const PARTICLE_DELAY_MS = 10;
const MIN_DISTANCE = 108;
const DISTANCE_RANGE = 44;
// Steps of the golden angle spread any number of particles evenly around a circle.
const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5));
const BURST_EASING = Easing.out(Easing.back(2));
const PAPER_COLORS = Object.values(childColors);

/** Coins and paper that burst from the parent's centre. Under Reduce Motion they stand still. */
export function Confetti({ scale }) {
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.container]}>
      {Array.from({ length: PARTICLE_COUNT }, (_, index) => (
        <Particle key={index} index={index} scale={scale} />
      ))}
    </View>
  );
}

function Particle({ index, scale }) {
  const isMotionReduced = useReducedMotion();
  const mountProgress = useMountProgress(durations.medium + index * PARTICLE_DELAY_MS);
  const angle = index * GOLDEN_ANGLE;
  const distance = (MIN_DISTANCE + (DISTANCE_RANGE * index) / PARTICLE_COUNT) * scale;
  const isCoin = index < COIN_COUNT;

  const animatedStyle = useAnimatedStyle(() => {
    const progress = isMotionReduced ? 1 : mountProgress.get();
    const spread = BURST_EASING(progress);
    return {
      transform: [
        { translateX: Math.cos(angle) * distance * spread },
        { translateY: Math.sin(angle) * distance * spread },
        { rotate: `${index * progress}rad` },
      ],
    };
  });

  const paperStyle = {
    width: 9 * scale,
    height: 17 * scale,
    backgroundColor: PAPER_COLORS[index % PAPER_COLORS.length],
  };
  return (
    <Animated.View testID="confetti-particle" style={[styles.particle, animatedStyle]}>
      {isCoin ? <Coin size={30 * scale} /> : <View style={[styles.paper, paperStyle]} />}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center' },
  particle: { position: 'absolute' },
  paper: { borderRadius: 3 },
});
