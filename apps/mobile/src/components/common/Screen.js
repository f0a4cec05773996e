import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from '../../../styles';
import { useColumnStyle } from '../../hooks/useColumnStyle';
import { useLayout } from '../../hooks/useLayout';
import { ScreenBackground } from './ScreenBackground';
import { ScreenFooter } from './ScreenFooter';
import { StackHeader } from './StackHeader';

// Leaves room for the focused field's error message.
const FIELD_CLEARANCE = 48;
// Centres the column and its side pane together.
const SIDE_PANE_OFFSET = (sizes.sidePaneWidth + sizes.tabletGutter) / 2;

/**
 * The frame of a stack screen: a header when `title` is given, a scrolling column, and a `footer`
 * that stays above the keyboard unless it would cover the focused field. `aside` is the first item
 * of the scrolling column, or a fixed pane beside it in a wide window.
 *
 * With `isScrollable={false}` the children fill the screen and bring their own list, gutters
 * (`useColumnStyle`) and, without a footer, bottom inset.
 */
export function Screen({ title, headerAction, aside, footer, isScrollable = true, children }) {
  const { isWide, isVeryShort } = useLayout();
  const { paddingHorizontal: margin } = useColumnStyle();
  const { bottom } = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const isFooterSticky = !isVeryShort;
  const hasSidePane = isWide && Boolean(aside);
  const columnOffset = hasSidePane ? SIDE_PANE_OFFSET : 0;
  const columnStyle = { paddingLeft: margin + columnOffset, paddingRight: margin - columnOffset };
  const bottomInsetStyle = { paddingBottom: bottom + spacing.base };

  return (
    <ScreenBackground>
      {title && <StackHeader title={title} action={headerAction} />}
      <View style={styles.body}>
        {hasSidePane && (
          <View style={[styles.sidePane, { left: margin - columnOffset }, bottomInsetStyle]}>
            {aside}
          </View>
        )}
        {isScrollable ? (
          <KeyboardAwareScrollView
            bottomOffset={FIELD_CLEARANCE + (isFooterSticky ? footerHeight : 0)}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, columnStyle, !footer && bottomInsetStyle]}
          >
            {!hasSidePane && aside}
            {children}
          </KeyboardAwareScrollView>
        ) : (
          <View style={styles.body}>{children}</View>
        )}
        {footer && (
          <ScreenFooter
            isSticky={isFooterSticky}
            onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}
            style={columnStyle}
          >
            {footer}
          </ScreenFooter>
        )}
      </View>
    </ScreenBackground>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  sidePane: {
    position: 'absolute',
    zIndex: 1,
    top: spacing.sm,
    bottom: 0,
    width: sizes.sidePaneWidth,
    pointerEvents: 'box-none',
  },
  content: { flexGrow: 1, gap: spacing.base, paddingTop: spacing.sm, paddingBottom: spacing.base },
});
