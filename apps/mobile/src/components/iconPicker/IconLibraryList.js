import { useMemo, useState } from 'react';
import { ScrollView } from 'react-native';

import { spacing } from '../../../styles';
import { createStylesHook } from '../../hooks/useTheme';
import { searchIcons } from '../../utils/iconLibrary';
import { Chip } from '../common/Chip';
import { EmptyState } from '../common/EmptyState';
import { VirtualList } from '../common/VirtualList';
import { IconCell } from './IconCell';
import { useIconColumnCount } from './useIconColumnCount';

/** Shows the matches for `query` from all `sections`, or one section at a time without a query. */
export function IconLibraryList({ sections, query, selectedIcon, onSelect }) {
  const columnCount = useIconColumnCount();
  const [section, setSection] = useState(sections[0]);
  const matches = useMemo(
    () => (query.trim() ? searchIcons(sections, query) : null),
    [sections, query]
  );

  if (matches?.length === 0) {
    return (
      <EmptyState
        isOnSurface
        icon="search"
        title="Nothing found"
        message="Try one simple word, like “book”."
      />
    );
  }

  return (
    <>
      {!matches && (
        <SectionTabs sections={sections} selectedSection={section} onSelect={setSection} />
      )}
      <VirtualList
        // Each query and section starts at its own first row.
        key={`${section.title}:${query}`}
        data={matches ?? section.options}
        numColumns={columnCount}
        keyExtractor={option => option.icon}
        renderItem={({ item }) => (
          <IconCell option={item} isSelected={item.icon === selectedIcon} onSelect={onSelect} />
        )}
        keyboardShouldPersistTaps="handled"
      />
    </>
  );
}

function SectionTabs({ sections, selectedSection, onSelect }) {
  const styles = useStyles();

  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label="Category"
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.tabs}
      contentContainerStyle={styles.tabRow}
    >
      {sections.map(section => (
        <Chip
          key={section.title}
          role="radio"
          label={section.title}
          isSelected={section === selectedSection}
          onPress={() => onSelect(section)}
          style={styles.tab}
        />
      ))}
    </ScrollView>
  );
}

const useStyles = createStylesHook(colors => ({
  tabs: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.md },
  tabRow: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  tab: { paddingHorizontal: spacing.md, backgroundColor: colors.surfaceMuted },
}));
