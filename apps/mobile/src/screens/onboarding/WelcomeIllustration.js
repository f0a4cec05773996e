import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';

import { durations, spacing } from '../../../styles';
import { Panel } from '../../components/common/Panel';
import { ItemGlyph } from '../../components/ItemIcon';
import { PointsText } from '../../components/PointsText';
import { JarBadge } from './JarBadge';

const STICKERS = [
  { icon: '⏰', points: 15, rotate: '-8deg', position: { top: '9%', left: '-7%' } },
  { icon: '📚', points: 10, rotate: '7deg', position: { top: '22%', left: '76%' } },
  { icon: '🪥', points: 5, rotate: '5deg', position: { top: '73%', left: '-3%' } },
];

export function WelcomeIllustration({ size }) {
  return (
    <View aria-hidden>
      <JarBadge size={size} />
      {STICKERS.map((sticker, index) => (
        <Sticker key={sticker.icon} delayMs={(index + 1) * durations.fast} {...sticker} />
      ))}
    </View>
  );
}

function Sticker({ icon, points, rotate, position, delayMs }) {
  const scale = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ rotate }, { scale: scale.get() }],
  }));

  useEffect(() => {
    const easing = Easing.out(Easing.back());
    scale.set(withDelay(delayMs, withTiming(1, { duration: durations.slow, easing })));
  }, [delayMs, scale]);

  return (
    <Animated.View style={[styles.sticker, position, animatedStyle]}>
      <Panel isPadded={false} style={styles.content}>
        <ItemGlyph icon={icon} size={20} />
        <PointsText points={points} allowFontScaling={false} />
      </Panel>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  sticker: { position: 'absolute', width: 84 },
  content: {
    height: 44,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
});
