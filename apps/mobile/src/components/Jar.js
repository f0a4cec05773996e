import { memo, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Path, Rect } from 'react-native-svg';

import { durations, jarColors } from '../../styles';
import { Coin } from './Coin';

const VIEW_BOX = { width: 100, height: 136 };
const GLASS_PATH =
  'M25 18v10C12 33 3.5 43 3.5 56v55c0 13 9 22 22 22h49c13 0 22-9 22-22V56c0-13-8.5-23-21.5-28V18z';
const COIN_SIZE = 26;
const DROP_START_Y = 30;
const DROP_DELAY_PER_COIN_MS = 30;
const PENDING_OPACITY = 0.4;

/** Coin centres in view-box units, in the order that the jar fills. */
const COIN_SLOTS = [
  { x: 50, y: 116, rotation: 8 },
  { x: 25.5, y: 114, rotation: -6 },
  { x: 74.5, y: 114, rotation: 16 },
  { x: 36.5, y: 95, rotation: -20 },
  { x: 62, y: 96, rotation: -10 },
  { x: 21, y: 80, rotation: 44 },
  { x: 79, y: 81, rotation: -6 },
  { x: 49, y: 77, rotation: 0 },
  { x: 66.5, y: 61, rotation: 14 },
  { x: 32, y: 60, rotation: 0 },
];

/** Any progress shows a coin, and only a reached target shows all of them. */
function getCoinCount(fillRatio) {
  if (fillRatio <= 0) return 0;
  return Math.max(1, Math.floor(Math.min(1, fillRatio) * COIN_SLOTS.length));
}

/** Even a small gain shows a translucent coin, unless the balance would still not be positive. */
function getPendingCoinCount(fillRatio, pendingFillRatio) {
  const hasGain = pendingFillRatio > Math.max(0, fillRatio);
  return hasGain ? Math.max(getCoinCount(fillRatio) + 1, getCoinCount(pendingFillRatio)) : 0;
}

/**
 * `fillRatio` (0–1) is drawn as solid coins, which drop in when it grows. `pendingFillRatio` is
 * the fill after settlement; the difference is drawn as translucent coins. Coins above
 * `initialFillRatio` drop in when the jar mounts.
 */
export function Jar({
  width,
  fillRatio,
  pendingFillRatio = fillRatio,
  initialFillRatio = fillRatio,
}) {
  const scale = width / VIEW_BOX.width;
  const height = VIEW_BOX.height * scale;
  const settledCount = getCoinCount(fillRatio);
  const pendingCount = getPendingCoinCount(fillRatio, pendingFillRatio);
  const initialCount = getCoinCount(initialFillRatio);

  return (
    <View aria-hidden style={{ width, height }}>
      <Svg width={width} height={height} viewBox={`0 0 ${VIEW_BOX.width} ${VIEW_BOX.height}`}>
        <Path d={GLASS_PATH} fill={jarColors.glass} stroke={jarColors.outline} strokeWidth={3} />
        <Path
          d="M13.5 58c0-9 4.5-16 12.5-20"
          fill="none"
          stroke={jarColors.highlight}
          strokeWidth={4}
          strokeLinecap="round"
        />
        <Rect x={18} y={2} width={64} height={18} rx={6} fill={jarColors.outline} />
        <Rect x={35.5} y={7} width={29} height={4.5} rx={2.25} fill={jarColors.slot} />
      </Svg>
      {COIN_SLOTS.map((_, index) => (
        <JarCoin
          key={index}
          index={index}
          scale={scale}
          isSettled={index < settledCount}
          isPending={index < pendingCount}
          isInitiallySettled={index < initialCount}
        />
      ))}
    </View>
  );
}

const JarCoin = memo(function JarCoin({ index, scale, isSettled, isPending, isInitiallySettled }) {
  const { x, y, rotation } = COIN_SLOTS[index];
  const dropProgress = useSharedValue(isInitiallySettled ? 1 : 0);
  const dropDistance = (y - DROP_START_Y) * scale;
  const unsettledOpacity = isPending ? PENDING_OPACITY : 0;

  useEffect(() => {
    const drop = withTiming(1, { duration: durations.slow, easing: Easing.bounce });
    dropProgress.set(isSettled ? withDelay(index * DROP_DELAY_PER_COIN_MS, drop) : 0);
  }, [dropProgress, index, isSettled]);

  const animatedStyle = useAnimatedStyle(() => {
    const progress = dropProgress.get();
    const hasDropStarted = progress > 0;
    return {
      opacity: hasDropStarted ? 1 : unsettledOpacity,
      transform: [
        { translateY: hasDropStarted ? (progress - 1) * dropDistance : 0 },
        { rotate: `${rotation}deg` },
      ],
    };
  });

  const position = { left: (x - COIN_SIZE / 2) * scale, top: (y - COIN_SIZE / 2) * scale };
  return (
    <Animated.View testID="jar-coin" style={[styles.coin, position, animatedStyle]}>
      <Coin size={COIN_SIZE * scale} />
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  coin: { position: 'absolute' },
});
