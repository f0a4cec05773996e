import { StyleSheet, View } from 'react-native';

import { spacing } from '../../../styles';
import { SectionLabel } from '../../components/common/SectionLabel';
import { VirtualList } from '../../components/common/VirtualList';
import { useColumnStyle } from '../../hooks/useColumnStyle';
import { SortableRow } from './SortableRow';

export function SelectableList({ ref, sections, selectedId, onSelect }) {
  const columnStyle = useColumnStyle();

  function renderItem({ item }) {
    const heading = sections.find(section => section.items[0] === item)?.title;
    return (
      <View style={styles.row}>
        {heading && <SectionLabel style={styles.heading}>{heading}</SectionLabel>}
        <SortableRow item={item} isSelected={item.id === selectedId} onSelect={onSelect} />
      </View>
    );
  }

  return (
    <VirtualList
      ref={ref}
      data={sections.flatMap(section => section.items)}
      keyExtractor={item => item.id}
      renderItem={renderItem}
      contentContainerStyle={{ ...columnStyle, paddingBottom: spacing.base }}
    />
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: spacing.base },
  row: { paddingBottom: spacing.sm },
});
