import { usePreventRemove } from '@react-navigation/native';
import * as Haptics from 'expo-haptics';
import { useRef, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { maxFontScales } from '../../../styles';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { Screen } from '../../components/common/Screen';
import { useAppStore } from '../../hooks/useAppStore';
import { useColumnStyle } from '../../hooks/useColumnStyle';
import { useServices } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';
import { groupItemsByKind, moveItem } from '../../utils/catalogItems';
import { DraggableList } from './DraggableList';
import { MoveButtons } from './MoveButtons';
import { SelectableList } from './SelectableList';

// A sortable grid mounts every row with its own gesture, which is too slow for a longer list.
const MAX_DRAGGABLE_ITEM_COUNT = 60;

/** Reorders `items` within their kind, and saves each move. */
export function CatalogSorter({ type, items, onDone }) {
  const columnStyle = useColumnStyle();
  const { reorderItems } = type.getActions(useServices());
  const { showErrorToast } = useToast();
  const isMotionReduced = useReducedMotion();
  const listRef = useRef(null);
  const [selectedId, setSelectedId] = useState(null);
  const isParentMode = useAppStore(state => state.isParentMode);
  // Back navigation returns to the list, unless the lock screen covers both.
  usePreventRemove(isParentMode, onDone);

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
    // The row that is at `toIndex` before the move marks the destination.
    listRef.current.scrollToItem({
      item: sectionItems[toIndex],
      viewPosition: 0.5,
      animated: !isMotionReduced,
    });
    saveOrder(moveItem(sectionItems, selectedIndex, toIndex));
    AccessibilityInfo.announceForAccessibility(`Position ${toIndex + 1} of ${sectionItems.length}`);
  }

  const isDraggable = items.length <= MAX_DRAGGABLE_ITEM_COUNT;
  const listProps = { ref: listRef, sections, selectedId, onSelect: setSelectedId };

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
      <AppText
        variant="detail"
        color="textMuted"
        align="center"
        maxFontSizeMultiplier={maxFontScales.compact}
        style={columnStyle}
      >
        {isDraggable ? 'Drag a handle, or tap' : 'Tap'} a {type.noun} to move it.
      </AppText>
      {isDraggable ? (
        <DraggableList {...listProps} onReorder={saveOrder} />
      ) : (
        <SelectableList {...listProps} />
      )}
    </Screen>
  );
}
