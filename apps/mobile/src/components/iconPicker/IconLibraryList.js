import { FlashList } from '@shopify/flash-list';
import { useMemo, useRef } from 'react';
import { ScrollView } from 'react-native';

import { spacing } from '../../../styles';
import { createStylesHook } from '../../hooks/useTheme';
import { searchIcons } from '../../utils/iconLibrary';
import { Chip } from '../common/Chip';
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
  const styles = useStyles();
  const listRef = useRef(null);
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
    <>
      <FlashList
        ref={listRef}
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
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.shortcuts}
      >
        {items.filter(isHeading).map(title => (
          <Chip
            key={title}
            label={title}
            aria-label={`Go to ${title}`}
            onPress={() => listRef.current.scrollToItem({ item: title })}
            style={styles.shortcut}
          />
        ))}
      </ScrollView>
    </>
  );
}

const useStyles = createStylesHook(colors => ({
  heading: { paddingTop: spacing.md, paddingHorizontal: spacing.sm },
  shortcuts: { flexGrow: 0, flexShrink: 0 },
  shortcut: {
    marginTop: spacing.sm,
    marginHorizontal: spacing.xs,
    backgroundColor: colors.surfaceMuted,
  },
}));
