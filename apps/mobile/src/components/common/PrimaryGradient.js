import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';

import { useTheme } from '../../hooks/useTheme';

/** Fills its parent with the amber gradient. */
export function PrimaryGradient({ borderRadius }) {
  const { colors } = useTheme();

  return (
    <LinearGradient
      colors={colors.primaryGradient}
      start={[0, 0]}
      end={[1, 1]}
      style={[StyleSheet.absoluteFill, { borderRadius }]}
    />
  );
}
