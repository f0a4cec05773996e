import { FlashList } from '@shopify/flash-list';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../../../styles';
import { searchIcons } from '../../utils/iconLibrary';
import { EmptyState } from '../common/EmptyState';
import { SectionLabel } from '../common/SectionLabel';
import { IconCell } from './IconCell';
import { useIconColumnCount } from './useIconColumnCount';

const isHeading = item => typeof item === 'string';

function getListItems(sections, query) {
  if (query.trim()) return searchIcons(sections, query);
  return sections.flatMap(({ title, options }) => [title, ...options]);
}

export function IconLibraryList({ sections, query, selectedIcon, onSelect }) {
  const columnCount = useIconColumnCount();
  const items = useMemo(() => getListItems(sections, query), [sections, query]);

  if (items.length === 0) {
    return (
      <EmptyState icon="search" title="Nothing found" message="Try one simple word, like “book”." />
    );
  }

  function renderItem({ item }) {
    if (isHeading(item)) return <SectionLabel style={styles.heading}>{item}</SectionLabel>;
    return <IconCell option={item} isSelected={item.icon === selectedIcon} onSelect={onSelect} />;
  }

  return (
    <FlashList
      // Each query starts at the top of its own results.
      key={query}
      data={items}
      renderItem={renderItem}
      numColumns={columnCount}
      keyExtractor={item => (isHeading(item) ? item : item.icon)}
      getItemType={item => typeof item}
      overrideItemLayout={(layout, item) => {
        layout.span = isHeading(item) ? columnCount : 1;
      }}
      keyboardShouldPersistTaps="handled"
    />
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: spacing.md, paddingHorizontal: spacing.sm },
});
