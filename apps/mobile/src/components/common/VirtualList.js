import { FlashList } from '@shopify/flash-list';
import { createContext, useContext, useLayoutEffect, useRef } from 'react';
import { View } from 'react-native';

// By default FlashList scrolls a newly inserted first row out of view.
const SCROLL_ANCHORING = { disabled: true };

const ItemCountRefContext = createContext(null);

/**
 * A `FlashList` whose `data` can shrink at any time. Layout events are asynchronous, and FlashList
 * throws "index out of bounds" for one that arrives after its row was removed.
 */
export function VirtualList({ data, ...props }) {
  const itemCountRef = useRef(data.length);

  useLayoutEffect(() => {
    itemCountRef.current = data.length;
  }, [data.length]);

  return (
    <ItemCountRefContext value={itemCountRef}>
      <FlashList
        data={data}
        CellRendererComponent={Cell}
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        {...props}
      />
    </ItemCountRefContext>
  );
}

function Cell({ index, onLayout, ...props }) {
  const itemCountRef = useContext(ItemCountRefContext);

  function handleLayout(event) {
    if (index < itemCountRef.current) onLayout(event);
  }

  return <View onLayout={handleLayout} {...props} />;
}
