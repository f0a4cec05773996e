import { useDeferredValue, useRef, useState } from 'react';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { maxFontScales, spacing } from '../../../styles';
import { useLayout } from '../../hooks/useLayout';
import { createStylesHook } from '../../hooks/useTheme';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';
import { SearchField } from '../common/SearchField';
import { Sheet } from '../common/Sheet';
import { IconLibrary } from './IconLibrary';
import { IconSetTabs } from './IconSetTabs';

const TITLE = 'Choose an icon';

export function IconLibrarySheet({
  isVisible,
  shouldFocusSearch,
  iconSet,
  onIconSetChange,
  selectedIcon,
  onSelect,
  onClose,
}) {
  const styles = useStyles();
  const searchRef = useRef(null);
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  const { isVeryShort } = useLayout();
  const isKeyboardVisible = useKeyboardState(state => state.isVisible);
  // On a landscape phone the search results need the title's height.
  const hasTitle = !(isVeryShort && isKeyboardVisible);

  const header = (
    <>
      {hasTitle && (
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
      )}
      <IconSetTabs iconSet={iconSet} onChange={onIconSetChange}>
        <SearchField
          ref={searchRef}
          label="Search"
          value={query}
          onChangeText={setQuery}
          maxFontSizeMultiplier={maxFontScales.control}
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
      onShown={() => shouldFocusSearch && searchRef.current?.focus()}
      onHidden={() => setQuery('')}
    >
      <View style={styles.body}>
        <IconLibrary
          iconSet={iconSet}
          query={deferredQuery}
          selectedIcon={selectedIcon}
          onSelect={onSelect}
        />
      </View>
    </Sheet>
  );
}

const useStyles = createStylesHook(colors => ({
  titleRow: { flexDirection: 'row', alignItems: 'center', paddingBottom: spacing.sm },
  title: { flex: 1 },
  search: { backgroundColor: colors.surfaceMuted },
  // The height cuts the last row of emoji in half, which shows that the grid scrolls.
  body: { height: 464, flexShrink: 1, paddingHorizontal: spacing.md },
}));
