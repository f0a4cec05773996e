import { LinearGradient } from 'expo-linear-gradient';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../../../styles';
import { createStylesHook, useTheme } from '../../hooks/useTheme';

/** The actions of a `Screen`, under which its content fades out. `isSticky` follows the keyboard. */
export function ScreenFooter({ isSticky, onLayout, style, children }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();

  return (
    <KeyboardStickyView
      enabled={isSticky}
      offset={{ opened: bottom }}
      onLayout={onLayout}
      style={[styles.footer, { paddingBottom: bottom + spacing.base }, style]}
    >
      <LinearGradient colors={colors.backgroundFade} style={styles.fade} />
      {children}
    </KeyboardStickyView>
  );
}

const useStyles = createStylesHook(colors => ({
  footer: { gap: spacing.md, paddingTop: spacing.sm, backgroundColor: colors.backgroundEnd },
  fade: {
    position: 'absolute',
    top: -spacing.base,
    left: 0,
    right: 0,
    height: spacing.base,
    pointerEvents: 'none',
  },
}));
