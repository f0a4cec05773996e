import { StyleSheet, View } from 'react-native';

import { IconCell } from './IconCell';
import { useIconColumnCount } from './useIconColumnCount';

/** A few rows of icons. `trailing` takes the cell after the last option. */
export function IconGrid({ label, options, selectedIcon, onSelect, trailing }) {
  // Rounded down, because widths that sum to just over 100% would wrap the last column.
  const cellStyle = { width: `${Math.floor(1000 / useIconColumnCount()) / 10}%` };

  return (
    <View role="radiogroup" aria-label={label} style={styles.grid}>
      {options.map(option => (
        <IconCell
          key={option.icon}
          option={option}
          isSelected={option.icon === selectedIcon}
          onSelect={onSelect}
          style={cellStyle}
        />
      ))}
      {trailing && <View style={[styles.trailingCell, cellStyle]}>{trailing}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  trailingCell: { alignItems: 'center', justifyContent: 'center' },
});
