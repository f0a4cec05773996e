import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { maxFontScales, sizes, spacing } from '../../../styles';
import { CatalogItemRow } from '../../components/CatalogItemRow';
import { EmptyState } from '../../components/common/EmptyState';
import { Icon } from '../../components/common/Icon';
import { ListCell } from '../../components/common/ListCell';
import { SearchField } from '../../components/common/SearchField';
import { SectionLabel } from '../../components/common/SectionLabel';
import { VirtualList } from '../../components/common/VirtualList';
import { RestoreButton } from '../../components/RestoreButton';
import { useAppStore } from '../../hooks/useAppStore';
import { useColumnStyle } from '../../hooks/useColumnStyle';
import { useServices } from '../../hooks/useServices';
import { selectAllChildren } from '../../store/selectors/children';
import {
  filterItemsByTitle,
  formatItemRestrictions,
  groupItemsByKind,
} from '../../utils/catalogItems';

const MIN_SEARCHABLE_ITEM_COUNT = 15;

function createListRows(items) {
  const sections = [
    ...groupItemsByKind(items.filter(item => !item.archived)),
    { title: 'Archived', items: items.filter(item => item.archived) },
  ];

  return sections.flatMap(section =>
    section.items.map((item, index) => ({
      item,
      heading: index === 0 ? section.title : null,
      isLast: index === section.items.length - 1,
    }))
  );
}

/** The virtualized list of `items`, by kind and with archived ones last. */
export function CatalogRows({ type, items }) {
  const columnStyle = useColumnStyle();
  const listRef = useRef(null);
  const [query, setQuery] = useState('');
  const isSearchable = items.length >= MIN_SEARCHABLE_ITEM_COUNT || query !== '';

  function handleQueryChange(text) {
    setQuery(text);
    listRef.current.scrollToTop({ animated: false });
  }

  return (
    <>
      {isSearchable && (
        <View style={[styles.search, columnStyle]}>
          <SearchField
            label={`Search ${type.noun}s`}
            value={query}
            onChangeText={handleQueryChange}
            maxFontSizeMultiplier={maxFontScales.control}
          />
        </View>
      )}
      <VirtualList
        ref={listRef}
        data={createListRows(filterItemsByTitle(items, query))}
        keyExtractor={row => row.item.id}
        renderItem={({ item: row }) => <CatalogRow type={type} {...row} />}
        ListEmptyComponent={
          <View style={styles.empty}>
            <EmptyState icon="search" title="Nothing found" message="Try another word." />
          </View>
        }
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={{ ...columnStyle, paddingBottom: sizes.toastClearance }}
      />
    </>
  );
}

function CatalogRow({ type, item, heading, isLast }) {
  const navigation = useNavigation();
  const { saveItem } = type.getActions(useServices());
  const children = useAppStore(selectAllChildren);

  const archivedProps = {
    trailing: false,
    accessory: (
      <RestoreButton
        name={item.title}
        icon={item.icon}
        onRestore={() => saveItem({ id: item.id, archived: false })}
      />
    ),
  };

  return (
    <>
      {heading && <SectionLabel style={styles.heading}>{heading}</SectionLabel>}
      <ListCell isFirst={heading !== null} isLast={isLast}>
        <CatalogItemRow
          item={item}
          subtitle={formatItemRestrictions(item, children)}
          indicator={<Icon name="chevron-forward" size={18} color="textMuted" />}
          onPress={() => type.openEditor(navigation, item.id)}
          {...(item.archived && archivedProps)}
        />
      </ListCell>
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingVertical: spacing.xs },
  empty: { paddingTop: spacing.xl },
  heading: { paddingTop: spacing.base },
});
