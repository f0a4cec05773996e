import { useState } from 'react';
import { ScrollView } from 'react-native';

import { spacing } from '../../../styles';
import { createStylesHook } from '../../hooks/useTheme';
import { Chip } from '../common/Chip';
import { VirtualIconGrid } from './VirtualIconGrid';

/** Shows one of `sections` at a time, below a row of tabs. */
export function EmojiCategories({ sections, ...gridProps }) {
  const styles = useStyles();
  const [selectedSection, setSelectedSection] = useState(sections[0]);

  return (
    <>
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
            onPress={() => setSelectedSection(section)}
            style={styles.tab}
          />
        ))}
      </ScrollView>
      <VirtualIconGrid
        // The key resets the scroll position.
        key={selectedSection.title}
        options={selectedSection.options}
        {...gridProps}
      />
    </>
  );
}

const useStyles = createStylesHook(colors => ({
  tabs: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.md },
  tabRow: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  tab: { paddingHorizontal: spacing.md, backgroundColor: colors.surfaceMuted },
}));
