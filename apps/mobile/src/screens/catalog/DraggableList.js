import * as Haptics from 'expo-haptics';
import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';

import { durations, spacing } from '../../../styles';
import { SectionLabel } from '../../components/common/SectionLabel';
import { useColumnStyle } from '../../hooks/useColumnStyle';
import { SortableRow } from './SortableRow';

/** `onReorder` receives the items of the section in which a row was dropped. */
export function DraggableList({ sections, selectedId, onSelect, onReorder }) {
  const columnStyle = useColumnStyle();
  const scrollRef = useAnimatedRef();

  const renderItem = useCallback(
    ({ item }) => (
      <SortableRow hasHandle item={item} isSelected={item.id === selectedId} onSelect={onSelect} />
    ),
    [selectedId, onSelect]
  );

  function handleDragEnd({ data, fromIndex, toIndex }) {
    if (fromIndex !== toIndex) onReorder(data);
  }

  return (
    <Animated.ScrollView ref={scrollRef} contentContainerStyle={[styles.content, columnStyle]}>
      {sections.map(section => (
        <View key={section.title} role="radiogroup" aria-label={section.title}>
          <SectionLabel style={styles.heading}>{section.title}</SectionLabel>
          <Sortable.Grid
            data={section.items}
            renderItem={renderItem}
            rowGap={spacing.sm}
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
  content: { paddingBottom: spacing.base },
  heading: { paddingTop: spacing.base },
});
