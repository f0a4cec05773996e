import * as Haptics from 'expo-haptics';
import sumBy from 'lodash/sumBy';
import { useCallback, useImperativeHandle, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';

import { durations, spacing } from '../../../styles';
import { SectionLabel } from '../../components/common/SectionLabel';
import { useColumnStyle } from '../../hooks/useColumnStyle';
import { SortableRow } from './SortableRow';

/**
 * `onReorder` receives the items of the section in which a row was dropped. `ref` exposes
 * `scrollToItem`, with the parameters of FlashList's.
 */
export function DraggableList({ ref, sections, selectedId, onSelect, onReorder }) {
  const columnStyle = useColumnStyle();
  const scrollRef = useAnimatedRef();
  const viewportHeightRef = useRef(0);
  // By section title and item id. The grid animates row positions, so offsets come from heights.
  const heightsRef = useRef(new Map());

  const saveHeight = useCallback((key, event) => {
    heightsRef.current.set(key, event.nativeEvent.layout.height);
  }, []);

  function saveViewportHeight(event) {
    viewportHeightRef.current = event.nativeEvent.layout.height;
  }

  function scrollToItem({ item, viewPosition, animated }) {
    const getHeight = key => heightsRef.current.get(key) ?? 0;
    const keys = sections.flatMap(({ title, items }) => [title, ...items.map(({ id }) => id)]);
    const rowOffset = sumBy(keys.slice(0, keys.indexOf(item.id)), getHeight);
    const topMargin = (viewportHeightRef.current - getHeight(item.id)) * viewPosition;
    scrollRef.current.scrollTo({ y: Math.max(0, rowOffset - topMargin), animated });
  }

  useImperativeHandle(ref, () => ({ scrollToItem }));

  const renderItem = useCallback(
    ({ item }) => (
      <View onLayout={event => saveHeight(item.id, event)} style={styles.row}>
        <SortableRow
          hasHandle
          item={item}
          isSelected={item.id === selectedId}
          onSelect={onSelect}
        />
      </View>
    ),
    [selectedId, onSelect, saveHeight]
  );

  function handleDragEnd({ data, fromIndex, toIndex }) {
    if (fromIndex !== toIndex) onReorder(data);
  }

  return (
    <Animated.ScrollView
      ref={scrollRef}
      onLayout={saveViewportHeight}
      contentContainerStyle={[styles.content, columnStyle]}
    >
      {sections.map(section => (
        <View key={section.title} role="radiogroup" aria-label={section.title}>
          <View onLayout={event => saveHeight(section.title, event)} style={styles.heading}>
            <SectionLabel>{section.title}</SectionLabel>
          </View>
          <Sortable.Grid
            data={section.items}
            renderItem={renderItem}
            customHandle
            scrollableRef={scrollRef}
            overDrag="vertical"
            dragActivationDelay={0}
            // Activation takes two frames, in which a quick drag exceeds the default offset of 5 dp.
            dragActivationFailOffset={Infinity}
            enableActiveItemSnap={false}
            activeItemScale={1.03}
            inactiveItemOpacity={1}
            activationAnimationDuration={durations.fast}
            dropAnimationDuration={durations.medium}
            itemEntering={null}
            itemExiting={null}
            onDragStart={() => Haptics.selectionAsync()}
            onOrderChange={() => Haptics.selectionAsync()}
            onDragEnd={handleDragEnd}
          />
        </View>
      ))}
    </Animated.ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { paddingVertical: spacing.sm },
  heading: { paddingTop: spacing.sm },
  row: { paddingBottom: spacing.sm },
});
