import { StatusBar } from 'expo-status-bar';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from '../../styles';
import { createStylesHook } from '../hooks/useTheme';

/** A dark, edge-to-edge screen. `header` and `footer` float over it, inside the safe area. */
export function MediaScreen({ header, footer, children }) {
  const styles = useStyles();
  const { top, right, bottom, left } = useSafeAreaInsets();

  return (
    <View style={styles.screen}>
      <StatusBar style="light" />
      {children}
      <View style={[styles.controls, { top, right, bottom, left }]}>
        <View style={styles.header}>{header}</View>
        {footer}
      </View>
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: colors.mediaBackground },
  controls: {
    position: 'absolute',
    justifyContent: 'space-between',
    padding: spacing.base,
    pointerEvents: 'box-none',
  },
  header: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
    pointerEvents: 'box-none',
  },
}));
