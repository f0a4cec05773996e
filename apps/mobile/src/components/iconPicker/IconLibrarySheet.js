import { useQuery } from '@tanstack/react-query';
import { useDeferredValue, useRef, useState } from 'react';
import { View } from 'react-native';

import { maxFontScales, spacing } from '../../../styles';
import { createStylesHook } from '../../hooks/useTheme';
import { BUILT_IN_SECTIONS, loadEmojiSections } from '../../utils/iconLibrary';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { IconButton } from '../common/IconButton';
import { LoadingState } from '../common/LoadingState';
import { SearchField } from '../common/SearchField';
import { Sheet } from '../common/Sheet';
import { IconLibraryList } from './IconLibraryList';
import { IconSetTabs } from './IconSetTabs';

const TITLE = 'Choose an icon';

export function IconLibrarySheet({
  isVisible,
  shouldFocusSearch,
  iconSet,
  onIconSetChange,
  onClose,
  ...listProps
}) {
  const styles = useStyles();
  const searchRef = useRef(null);
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);

  const header = (
    <>
      <View style={styles.titleRow}>
        <AppText
          role="heading"
          variant="title"
          maxFontSizeMultiplier={maxFontScales.compact}
          style={styles.title}
        >
          {TITLE}
        </AppText>
        <IconButton icon="close" label="Close" onPress={onClose} />
      </View>
      <IconSetTabs iconSet={iconSet} onChange={onIconSetChange}>
        <SearchField
          ref={searchRef}
          label="Search"
          value={query}
          onChangeText={setQuery}
          style={styles.search}
        />
      </IconSetTabs>
    </>
  );

  return (
    <Sheet
      label={TITLE}
      isVisible={isVisible}
      isScrollable={false}
      header={header}
      onClose={onClose}
      onShown={() => shouldFocusSearch && searchRef.current.focus()}
      onHidden={() => setQuery('')}
    >
      <View style={styles.body}>
        {iconSet === 'emoji' ? (
          <EmojiList query={deferredQuery} {...listProps} />
        ) : (
          <IconLibraryList sections={BUILT_IN_SECTIONS} query={deferredQuery} {...listProps} />
        )}
      </View>
    </Sheet>
  );
}

function EmojiList(props) {
  const { data, isError, refetch } = useQuery({ queryKey: ['emoji'], queryFn: loadEmojiSections });
  if (data) return <IconLibraryList sections={data} {...props} />;
  if (!isError) return <LoadingState message="Loading emoji…" />;

  return (
    <EmptyState isOnSurface icon="alert-circle" title="Couldn't load the emoji">
      <Button label="Try again" variant="secondary" onPress={refetch} />
    </EmptyState>
  );
}

const useStyles = createStylesHook(colors => ({
  titleRow: { flexDirection: 'row', alignItems: 'center', paddingBottom: spacing.sm },
  title: { flex: 1 },
  search: { backgroundColor: colors.surfaceMuted },
  body: { height: 440, flexShrink: 1, paddingHorizontal: spacing.md },
}));
