import Svg, { Circle } from 'react-native-svg';

import { useTheme } from '../hooks/useTheme';

const CENTER = 12;
const RADIUS = 10;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const RING = { cx: CENTER, cy: CENTER, r: RADIUS, fill: 'none', strokeWidth: 3 };

/** A decorative ring for use over a picture. `progress` runs from 0 to 1. */
export function ProgressRing({ progress, size }) {
  const { colors } = useTheme();

  return (
    <Svg width={size} height={size} viewBox="0 0 24 24">
      <Circle {...RING} stroke={colors.onMedia} strokeOpacity={0.4} />
      <Circle
        {...RING}
        stroke={colors.onMedia}
        strokeLinecap="round"
        strokeDasharray={[progress * CIRCUMFERENCE, CIRCUMFERENCE]}
        transform={`rotate(-90 ${CENTER} ${CENTER})`}
      />
    </Svg>
  );
}
