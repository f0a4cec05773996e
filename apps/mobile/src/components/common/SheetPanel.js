import { View } from 'react-native';
import { KeyboardAvoidingView, useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radii, sizes, spacing } from '../../../styles';
import { useLayout } from '../../hooks/useLayout';
import { createStylesHook } from '../../hooks/useTheme';
import { SheetScrollView } from './SheetScrollView';

/** The surface of a `Sheet`, clear of the keyboard and the system bars. */
export function SheetPanel({ label, onClose, header, footer, isScrollable = true, children }) {
  const styles = useStyles();
  const { isTablet, isVeryShort } = useLayout();
  const insets = useSafeAreaInsets();
  const isKeyboardVisible = useKeyboardState(state => state.isVisible);
  const hasFooter = Boolean(footer) && !(isVeryShort && isKeyboardVisible);
  const margin = isTablet && !isVeryShort ? spacing.xl : spacing.sm;
  const insetStyle = isTablet
    ? { marginBottom: insets.bottom + margin }
    : {
        paddingBottom: insets.bottom + spacing.base,
        paddingLeft: insets.left,
        paddingRight: insets.right,
      };

  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the bottom inset.
      keyboardVerticalOffset={-insets.bottom}
      pointerEvents="box-none"
      style={[styles.frame, isTablet && styles.centered, { paddingTop: insets.top + margin }]}
    >
      <View
        role="group"
        aria-label={label}
        accessibilityViewIsModal
        onAccessibilityEscape={onClose}
        style={[styles.sheet, isTablet && styles.dialog, insetStyle]}
      >
        {!isTablet && <View style={styles.handle} />}
        {header && <View style={styles.header}>{header}</View>}
        {isScrollable ? (
          <SheetScrollView isKeyboardVisible={isKeyboardVisible}>{children}</SheetScrollView>
        ) : (
          children
        )}
        {hasFooter && <View style={styles.footer}>{footer}</View>}
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createStylesHook(colors => ({
  frame: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  centered: { justifyContent: 'center' },
  sheet: {
    flexShrink: 1,
    width: '100%',
    borderTopLeftRadius: radii.panel,
    borderTopRightRadius: radii.panel,
    backgroundColor: colors.surface,
  },
  dialog: {
    maxWidth: sizes.sheetMaxWidth,
    paddingTop: spacing.xl,
    paddingBottom: spacing.lg,
    borderRadius: radii.panel,
  },
  handle: {
    width: 40,
    height: 4,
    alignSelf: 'center',
    marginTop: spacing.md,
    marginBottom: spacing.base,
    borderRadius: radii.pill,
    backgroundColor: colors.divider,
  },
  header: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  footer: { gap: spacing.sm, paddingTop: spacing.base, paddingHorizontal: spacing.lg },
}));
