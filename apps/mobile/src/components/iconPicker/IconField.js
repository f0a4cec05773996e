import * as Haptics from 'expo-haptics';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';

import { radii, spacing } from '../../../styles';
import { createStylesHook } from '../../hooks/useTheme';
import { BUILT_IN_SECTIONS } from '../../utils/iconLibrary';
import { parseIconKey } from '../../utils/icons';
import { Chip } from '../common/Chip';
import { IconButton } from '../common/IconButton';
import { Panel } from '../common/Panel';
import { SectionLabel } from '../common/SectionLabel';
import { IconGrid } from './IconGrid';
import { IconLibrarySheet } from './IconLibrarySheet';
import { IconSetTabs } from './IconSetTabs';
import { useIconColumnCount } from './useIconColumnCount';

const ROW_COUNT = 3;
const BUILT_IN_OPTIONS = BUILT_IN_SECTIONS.flatMap(section => section.options);

const getIconSet = icon => (parseIconKey(icon) ? 'builtIn' : 'emoji');

/** `pinnedOption` goes first when it belongs to `iconSet` but is not among the suggestions. */
function getGridOptions({ iconSet, suggestedEmoji, pinnedOption, optionCount }) {
  const options = (iconSet === 'emoji' ? suggestedEmoji : BUILT_IN_OPTIONS).slice(0, optionCount);
  const isSuggested = options.some(option => option.icon === pinnedOption.icon);
  if (isSuggested || getIconSet(pinnedOption.icon) !== iconSet) return options;
  return [pinnedOption, ...options.slice(0, -1)];
}

/** The react-hook-form field `icon`: a grid of suggestions, with the whole library in a sheet. */
export function IconField({ control, suggestedEmoji }) {
  const styles = useStyles();
  const columnCount = useIconColumnCount();
  const {
    field: { value, onChange },
  } = useController({ control, name: 'icon' });
  const [iconSet, setIconSet] = useState(getIconSet(value));
  const [pinnedOption, setPinnedOption] = useState({ icon: value, label: 'current icon' });
  // 'search', 'browse', or null while the sheet is closed.
  const [libraryMode, setLibraryMode] = useState(null);

  // The last cell opens the library.
  const optionCount = columnCount * ROW_COUNT - 1;
  const options = getGridOptions({ iconSet, suggestedEmoji, pinnedOption, optionCount });

  function selectOption(option) {
    Haptics.selectionAsync();
    onChange(option.icon);
  }

  function selectLibraryOption(option) {
    selectOption(option);
    setPinnedOption(option);
    setLibraryMode(null);
  }

  return (
    <View>
      <SectionLabel>Icon</SectionLabel>
      <Panel style={styles.panel}>
        <IconSetTabs iconSet={iconSet} onChange={setIconSet}>
          <Chip
            icon="search"
            label="Search"
            aria-label="Search icons"
            onPress={() => setLibraryMode('search')}
            style={styles.search}
          />
        </IconSetTabs>
        <IconGrid
          label="Suggested icons"
          options={options}
          selectedIcon={value}
          onSelect={selectOption}
          trailing={
            <IconButton
              icon="ellipsis-horizontal"
              label="More icons"
              onPress={() => setLibraryMode('browse')}
              style={styles.moreButton}
            />
          }
        />
      </Panel>
      <IconLibrarySheet
        isVisible={libraryMode !== null}
        shouldFocusSearch={libraryMode === 'search'}
        iconSet={iconSet}
        onIconSetChange={setIconSet}
        selectedIcon={value}
        onSelect={selectLibraryOption}
        onClose={() => setLibraryMode(null)}
      />
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  panel: { gap: spacing.sm, padding: spacing.sm },
  search: { justifyContent: 'flex-start', backgroundColor: colors.surfaceMuted },
  moreButton: { borderRadius: radii.field, backgroundColor: colors.surfaceMuted },
}));
