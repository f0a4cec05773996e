import Svg, { Circle, Path } from 'react-native-svg';

import { jarColors } from '../../styles';

const STAR_PATH = 'M13 6.4l1.8 4.2 4.6.4-3.5 3 1 4.5-3.9-2.4-3.9 2.4 1-4.5-3.5-3 4.6-.4z';

export function Coin({ size }) {
  return (
    <Svg width={size} height={size} viewBox="0 0 26 26">
      <Circle
        cx={13}
        cy={13}
        r={12}
        fill={jarColors.coin}
        stroke={jarColors.coinEdge}
        strokeWidth={1.5}
      />
      <Path d={STAR_PATH} fill={jarColors.coinStar} />
    </Svg>
  );
}
