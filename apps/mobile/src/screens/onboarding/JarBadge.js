import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, RadialGradient, Stop } from 'react-native-svg';

import { Jar } from '../../components/Jar';
import { useTheme } from '../../hooks/useTheme';

const JAR_WIDTH_RATIO = 0.46;

/** The jar on an amber disc whose diameter is `size`. */
export function JarBadge({ size = 160, fillRatio = 1 }) {
  const gradientId = useId();
  const [centerColor, edgeColor] = useTheme().colors.balanceGradient;

  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Defs>
          <RadialGradient id={gradientId}>
            <Stop offset={0.3} stopColor={centerColor} />
            <Stop offset={1} stopColor={edgeColor} />
          </RadialGradient>
        </Defs>
        <Circle cx={50} cy={50} r={50} fill={`url(#${gradientId})`} />
      </Svg>
      <View style={[StyleSheet.absoluteFill, styles.centered]}>
        <Jar width={size * JAR_WIDTH_RATIO} fillRatio={fillRatio} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  centered: { alignItems: 'center', justifyContent: 'center' },
});
