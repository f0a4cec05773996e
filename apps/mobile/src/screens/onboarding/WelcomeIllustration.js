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

const STICKER_SIZE = { width: 84, height: 44 };
// The illustration's size at which stickers are not scaled.
const BASE_SIZE = 260;

/** `position` is the sticker's centre. */
const STICKERS = [
  { icon: '⏰', points: 15, rotate: '-8deg', position: { top: '17%', left: '9%' } },
  { icon: '📚', points: 10, rotate: '7deg', position: { top: '30%', left: '92%' } },
  { icon: '🪥', points: 5, rotate: '5deg', position: { top: '82%', left: '11%' } },
];

export function WelcomeIllustration({ size }) {
  return (
    <View aria-hidden>
      <JarBadge size={size} />
      {STICKERS.map((sticker, index) => (
        <Sticker
          key={sticker.icon}
          scale={size / BASE_SIZE}
          delayMs={(index + 1) * durations.fast}
          {...sticker}
        />
      ))}
    </View>
  );
}

function Sticker({ icon, points, rotate, position, scale, delayMs }) {
  const progress = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ rotate }, { scale: scale * progress.get() }],
  }));

  useEffect(() => {
    const easing = Easing.out(Easing.back());
    progress.set(withDelay(delayMs, withTiming(1, { duration: durations.slow, easing })));
  }, [delayMs, progress]);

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
  sticker: {
    position: 'absolute',
    marginLeft: -STICKER_SIZE.width / 2,
    marginTop: -STICKER_SIZE.height / 2,
  },
  content: {
    ...STICKER_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
});
