import { StyleSheet, View } from 'react-native';

import { PrimaryGradient } from '../../components/common/PrimaryGradient';
import { Jar } from '../../components/Jar';

const JAR_WIDTH_RATIO = 0.46;

/** The jar on an amber disc whose diameter is `size`. */
export function JarBadge({ size, fillRatio = 1 }) {
  return (
    <View style={[styles.badge, { width: size, height: size }]}>
      <PrimaryGradient borderRadius={size / 2} />
      <Jar width={size * JAR_WIDTH_RATIO} fillRatio={fillRatio} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'center', justifyContent: 'center' },
});
