import { StyleSheet, View } from 'react-native';

import { spacing } from '../../../styles';
import { Chip } from '../common/Chip';

const ICON_SETS = [
  { value: 'emoji', label: 'Emoji' },
  { value: 'builtIn', label: 'Icons' },
];

/** Switches between emoji and built-in icons. `children` fill the rest of the row. */
export function IconSetTabs({ iconSet, onChange, children }) {
  return (
    <View style={styles.row}>
      <View role="radiogroup" aria-label="Icon set" style={styles.tabs}>
        {ICON_SETS.map(({ value, label }) => (
          <Chip
            key={value}
            role="radio"
            label={label}
            isSelected={value === iconSet}
            onPress={() => onChange(value)}
            style={styles.tab}
          />
        ))}
      </View>
      <View style={styles.accessory}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tabs: { flexDirection: 'row' },
  tab: { paddingHorizontal: spacing.md },
  accessory: { flexGrow: 1, flexBasis: 128 },
});
