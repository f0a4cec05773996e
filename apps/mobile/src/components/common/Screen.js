import { useState } from 'react';
import { View } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  useKeyboardState,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../../../styles';
import { useColumnStyle } from '../../hooks/useColumnStyle';
import { useLayout } from '../../hooks/useLayout';
import { createStylesHook } from '../../hooks/useTheme';
import { ScreenBackground } from './ScreenBackground';
import { StackHeader } from './StackHeader';

// Leaves room for the focused field's error message.
const FIELD_CLEARANCE = 48;

/**
 * The frame of a stack screen: a header when `title` is given, a scrolling column, and a `footer`
 * that stays above the keyboard unless it would cover the focused field. With
 * `isScrollable={false}` the children fill the screen and bring their own list, gutters
 * (`useColumnStyle`) and, without a footer, bottom inset.
 */
export function Screen({ title, headerAction, footer, isScrollable = true, children }) {
  const styles = useStyles();
  const columnStyle = useColumnStyle();
  const { bottom } = useSafeAreaInsets();
  const isFooterSticky = !useLayout().isVeryShort;
  const isKeyboardVisible = useKeyboardState(state => state.isVisible);
  const [footerHeight, setFooterHeight] = useState(0);
  const bottomInsetStyle = { paddingBottom: bottom + spacing.base };

  return (
    <ScreenBackground>
      {title && <StackHeader title={title} action={headerAction} />}
      {isScrollable ? (
        <KeyboardAwareScrollView
          bottomOffset={FIELD_CLEARANCE + (isFooterSticky ? footerHeight : 0)}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, columnStyle, !footer && bottomInsetStyle]}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <View style={styles.body}>{children}</View>
      )}
      {footer && (
        <KeyboardStickyView
          enabled={isFooterSticky}
          offset={{ opened: bottom }}
          onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}
          style={[styles.footer, columnStyle, bottomInsetStyle, isKeyboardVisible && styles.raised]}
        >
          {footer}
        </KeyboardStickyView>
      )}
    </ScreenBackground>
  );
}

const useStyles = createStylesHook(colors => ({
  body: { flex: 1 },
  content: { flexGrow: 1, gap: spacing.base, paddingTop: spacing.sm, paddingBottom: spacing.base },
  footer: { gap: spacing.md, paddingTop: spacing.sm },
  raised: { backgroundColor: colors.backgroundGradient[1] },
}));
