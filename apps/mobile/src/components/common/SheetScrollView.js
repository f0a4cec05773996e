import { useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';

import { spacing } from '../../../styles';
import { createStylesHook } from '../../hooks/useTheme';

// The two heights are rounded to pixels separately.
const OVERFLOW_TOLERANCE = 1;

/** The scrolling part of a sheet. A divider below it shows that there is more than fits. */
export function SheetScrollView({ isKeyboardVisible, children }) {
  const styles = useStyles();
  const scrollViewRef = useRef(null);
  const [viewportHeight, setViewportHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  const isOverflowing = contentHeight > viewportHeight + OVERFLOW_TOLERANCE;

  // iOS does not keep the focused field in view when the keyboard shrinks a scroll view.
  function revealTextField() {
    if (isKeyboardVisible) scrollViewRef.current?.scrollToEnd({ animated: false });
  }

  function handleLayout(event) {
    setViewportHeight(event.nativeEvent.layout.height);
    revealTextField();
  }

  function handleContentSizeChange(width, height) {
    setContentHeight(height);
    revealTextField();
  }

  return (
    <>
      <ScrollView
        ref={scrollViewRef}
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        onLayout={handleLayout}
        onContentSizeChange={handleContentSizeChange}
        contentContainerStyle={styles.content}
      >
        {children}
      </ScrollView>
      {isOverflowing && <View testID="sheet-overflow-divider" style={styles.divider} />}
    </>
  );
}

const useStyles = createStylesHook(colors => ({
  content: { gap: spacing.base, paddingHorizontal: spacing.lg },
  divider: { height: 1, marginTop: -1, backgroundColor: colors.controlBorder },
}));
