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
import { createStylesHook } from '../../hooks/useTheme';
import { ScreenBackground } from './ScreenBackground';
import { StackHeader } from './StackHeader';

// Leaves room for the focused field's error message.
const FIELD_CLEARANCE = 48;

/**
 * The frame of a stack screen: a header when `title` is given, a scrolling column, and a `footer`
 * that stays above the keyboard. With `isScrollable={false}` the children fill the screen and
 * bring their own list, gutters (`useColumnStyle`) and, without a footer, bottom inset.
 */
export function Screen({ title, headerAction, onBack, footer, isScrollable = true, children }) {
  const styles = useStyles();
  const columnStyle = useColumnStyle();
  const { bottom } = useSafeAreaInsets();
  const isKeyboardVisible = useKeyboardState(state => state.isVisible);
  const [footerHeight, setFooterHeight] = useState(0);
  const bottomInsetStyle = { paddingBottom: bottom + spacing.base };

  return (
    <ScreenBackground>
      {title && <StackHeader title={title} action={headerAction} onBack={onBack} />}
      {isScrollable ? (
        <KeyboardAwareScrollView
          bottomOffset={footerHeight + FIELD_CLEARANCE}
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
