import { useRef, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '../../../styles';
import { OverflowDivider } from './OverflowDivider';

/** The scrolling part of a sheet. */
export function SheetScrollView({ isKeyboardVisible, children }) {
  const scrollViewRef = useRef(null);
  const [viewportHeight, setViewportHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);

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
      <OverflowDivider contentHeight={contentHeight} viewportHeight={viewportHeight} />
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.base, paddingHorizontal: spacing.lg },
});
