import { usePreventRemove } from '@react-navigation/native';
import * as Haptics from 'expo-haptics';
import { useCallback, useState } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';

import { durations, spacing } from '../../../styles';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { Screen } from '../../components/common/Screen';
import { SectionLabel } from '../../components/common/SectionLabel';
import { useColumnStyle } from '../../hooks/useColumnStyle';
import { useServices } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';
import { groupItemsByKind, moveItem } from '../../utils/catalogItems';
import { MoveButtons } from './MoveButtons';
import { SortableRow } from './SortableRow';

/**
 * Reorders `items` within their kind and saves each move. It is a mode apart from the list because
 * a sortable grid cannot be virtualized.
 */
export function CatalogSorter({ type, items, onDone }) {
  const columnStyle = useColumnStyle();
  const scrollRef = useAnimatedRef();
  const { reorderItems } = type.getActions(useServices());
  const { showErrorToast } = useToast();
  const [selectedId, setSelectedId] = useState(null);
  // Every kind of back navigation returns to the list.
  usePreventRemove(true, onDone);

  const sections = groupItemsByKind(items);
  const isSelectedItem = item => item.id === selectedId;
  const sectionItems = sections.find(section => section.items.some(isSelectedItem))?.items ?? [];
  const selectedIndex = sectionItems.findIndex(isSelectedItem);

  function saveOrder(movedItems) {
    const orderedItems = sections.flatMap(section =>
      section.items.some(item => item.id === movedItems[0].id) ? movedItems : section.items
    );
    reorderItems(orderedItems.map(item => item.id)).catch(showErrorToast);
  }

  function moveSelectedItem(toIndex) {
    Haptics.selectionAsync();
    saveOrder(moveItem(sectionItems, selectedIndex, toIndex));
    AccessibilityInfo.announceForAccessibility(`Position ${toIndex + 1} of ${sectionItems.length}`);
  }

  function handleDragEnd({ data, fromIndex, toIndex }) {
    if (fromIndex !== toIndex) saveOrder(data);
  }

  const renderItem = useCallback(
    ({ item }) => (
      <SortableRow item={item} isSelected={item.id === selectedId} onSelect={setSelectedId} />
    ),
    [selectedId]
  );

  const footer = (
    <>
      <MoveButtons
        index={selectedIndex}
        itemCount={sectionItems.length}
        onMove={moveSelectedItem}
      />
      <Button label="Done" onPress={onDone} />
    </>
  );

  return (
    <Screen title={`Reorder ${type.noun}s`} footer={footer} isScrollable={false}>
      <Animated.ScrollView ref={scrollRef} contentContainerStyle={[styles.content, columnStyle]}>
        <AppText variant="detail" color="textMuted" align="center">
          Drag a handle, or tap a {type.noun} and use the buttons.
        </AppText>
        {sections.map(section => (
          <View key={section.title} role="radiogroup" aria-label={section.title}>
            <SectionLabel>{section.title}</SectionLabel>
            <Sortable.Grid
              data={section.items}
              renderItem={renderItem}
              rowGap={spacing.sm}
              customHandle
              scrollableRef={scrollRef}
              overDrag="vertical"
              dragActivationDelay={0}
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
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.base, paddingBottom: spacing.base },
});
