import { useState } from 'react';
import { View } from 'react-native';

import { spacing } from '../../../../styles';
import { VirtualList } from '../../../components/common/VirtualList';
import { createStylesHook } from '../../../hooks/useTheme';

const MIN_ROW_HEIGHT = 58;
const BOTTOM_PADDING = spacing.xs;

/**
 * A `VirtualList` that is as tall as its content, up to the height available in its sheet. A
 * divider below it shows that there is more than fits.
 */
export function SheetList({ data, ...listProps }) {
  const styles = useStyles();
  const [contentHeight, setContentHeight] = useState(0);
  const [viewportHeight, setViewportHeight] = useState(Infinity);
  const isOverflowing = contentHeight - BOTTOM_PADDING > viewportHeight;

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
      {isOverflowing && <View style={styles.divider} />}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  viewport: { flexShrink: 1 },
  content: { paddingHorizontal: spacing.lg, paddingBottom: BOTTOM_PADDING },
  divider: { height: 1, marginTop: -1, backgroundColor: colors.controlBorder },
}));
