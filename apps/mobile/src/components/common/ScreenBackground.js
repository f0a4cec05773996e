import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '../../hooks/useTheme';

/** Pads the top and sides to the safe area. The bottom is left to the content or the tab bar. */
export function ScreenBackground({ children }) {
  const { colors } = useTheme();
  const { top, left, right } = useSafeAreaInsets();

  return (
    <LinearGradient
      colors={colors.backgroundGradient}
      locations={[0, 0.6]}
      style={[styles.background, { paddingTop: top, paddingLeft: left, paddingRight: right }]}
    >
      {children}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  background: { flex: 1 },
});
