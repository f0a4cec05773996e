import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../../../styles';
import { OverflowDivider } from '../../../components/common/OverflowDivider';
import { VirtualList } from '../../../components/common/VirtualList';

const MIN_ROW_HEIGHT = 58;
const BOTTOM_PADDING = spacing.xs;

/** A `VirtualList` that is as tall as its content, up to the height available in its sheet. */
export function SheetList({ data, ...listProps }) {
  const [contentHeight, setContentHeight] = useState(0);
  const [viewportHeight, setViewportHeight] = useState(Infinity);

  return (
    <View
      onLayout={event => setViewportHeight(event.nativeEvent.layout.height)}
      style={[styles.viewport, { height: contentHeight || data.length * MIN_ROW_HEIGHT }]}
    >
      <VirtualList
        data={data}
        alwaysBounceVertical={false}
        contentContainerStyle={styles.content}
        onContentSizeChange={(_, height) => setContentHeight(Math.ceil(height))}
        {...listProps}
      />
      <OverflowDivider
        contentHeight={contentHeight - BOTTOM_PADDING}
        viewportHeight={viewportHeight}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { flexShrink: 1 },
  content: { paddingHorizontal: spacing.lg, paddingBottom: BOTTOM_PADDING },
});
