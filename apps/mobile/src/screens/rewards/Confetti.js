import { StyleSheet, View } from 'react-native';
import Animated, { Easing, useAnimatedStyle } from 'react-native-reanimated';

import { childColors, durations } from '../../../styles';
import { Coin } from '../../components/Coin';
import { useMountProgress } from '../../hooks/useMountProgress';

const PARTICLE_COUNT = 30;
const PARTICLE_DELAY_MS = 12;
const MIN_DISTANCE = 104;
const DISTANCE_RANGE = 50;
// Steps of the golden angle spread any number of particles evenly around a circle.
const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5));
const BURST_EASING = Easing.out(Easing.back(2));
const PAPER_COLORS = Object.values(childColors);

/** Coins and paper that burst from the centre of the parent. Under Reduce Motion they stand still. */
export function Confetti() {
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.container]}>
      {Array.from({ length: PARTICLE_COUNT }, (_, index) => (
        <Particle key={index} index={index} />
      ))}
    </View>
  );
}

function Particle({ index }) {
  const progress = useMountProgress(durations.medium + index * PARTICLE_DELAY_MS);
  const angle = index * GOLDEN_ANGLE;
  const distance = MIN_DISTANCE + (DISTANCE_RANGE * index) / PARTICLE_COUNT;
  const isCoin = index % 3 === 0;

  const animatedStyle = useAnimatedStyle(() => {
    const spread = BURST_EASING(progress.get());
    return {
      transform: [
        { translateX: Math.cos(angle) * distance * spread },
        { translateY: Math.sin(angle) * distance * spread },
        { rotate: `${index * progress.get()}rad` },
      ],
    };
  });

  const paperStyle = { backgroundColor: PAPER_COLORS[index % PAPER_COLORS.length] };
  return (
    <Animated.View style={[styles.particle, animatedStyle]}>
      {isCoin ? <Coin size={30} /> : <View style={[styles.paper, paperStyle]} />}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center' },
  particle: { position: 'absolute' },
  paper: { width: 9, height: 17, borderRadius: 3 },
});
