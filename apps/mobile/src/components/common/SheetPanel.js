import { useRef } from 'react';
import { ScrollView, View } from 'react-native';
import { KeyboardAvoidingView, useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radii, sizes, spacing } from '../../../styles';
import { useLayout } from '../../hooks/useLayout';
import { createStylesHook } from '../../hooks/useTheme';

/** The surface of a `Sheet`, clear of the keyboard and the system bars. */
export function SheetPanel({ label, onClose, header, footer, isScrollable = true, children }) {
  const styles = useStyles();
  const { isTablet, isVeryShort } = useLayout();
  const insets = useSafeAreaInsets();
  const isKeyboardVisible = useKeyboardState(state => state.isVisible);
  const hasFooter = Boolean(footer) && !(isVeryShort && isKeyboardVisible);
  const bottomInset = insets.bottom + spacing.base;
  const insetStyle = isTablet
    ? { marginBottom: bottomInset }
    : { paddingBottom: bottomInset, paddingLeft: insets.left, paddingRight: insets.right };

  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the bottom inset.
      keyboardVerticalOffset={-insets.bottom}
      pointerEvents="box-none"
      style={[styles.frame, isTablet && styles.centered, { paddingTop: insets.top + spacing.sm }]}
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
          <ScrollingContent isKeyboardVisible={isKeyboardVisible}>{children}</ScrollingContent>
        ) : (
          children
        )}
        {hasFooter && <View style={styles.footer}>{footer}</View>}
      </View>
    </KeyboardAvoidingView>
  );
}

function ScrollingContent({ isKeyboardVisible, children }) {
  const styles = useStyles();
  const scrollViewRef = useRef(null);

  // iOS does not keep the focused field in view when the keyboard shrinks a scroll view.
  function revealTextField() {
    if (isKeyboardVisible) scrollViewRef.current?.scrollToEnd({ animated: false });
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      onLayout={revealTextField}
      onContentSizeChange={revealTextField}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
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
  content: { gap: spacing.base, paddingHorizontal: spacing.lg },
  footer: { gap: spacing.sm, paddingTop: spacing.base, paddingHorizontal: spacing.lg },
}));
