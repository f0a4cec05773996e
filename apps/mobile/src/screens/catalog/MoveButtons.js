import { StyleSheet, View } from 'react-native';

import { spacing } from '../../../styles';
import { Button } from '../../components/common/Button';
import { useLayout } from '../../hooks/useLayout';

/** The alternative to dragging. `index` is the selected item's, or -1 without a selection. */
export function MoveButtons({ index, itemCount, onMove }) {
  const { isNarrow, hasLargeText } = useLayout();
  const hasIcons = !isNarrow && !hasLargeText;
  const moves = [
    { label: 'Top', description: 'Move to top', toIndex: 0 },
    { label: 'Up', description: 'Move up', icon: 'arrow-up', toIndex: index - 1 },
    { label: 'Down', description: 'Move down', icon: 'arrow-down', toIndex: index + 1 },
    { label: 'End', description: 'Move to end', toIndex: itemCount - 1 },
  ];
  const canMoveTo = toIndex =>
    index >= 0 && toIndex !== index && toIndex >= 0 && toIndex < itemCount;

  return (
    <View style={styles.row}>
      {moves.map(({ label, description, icon, toIndex }) => (
        <Button
          key={label}
          label={label}
          aria-label={description}
          icon={hasIcons ? icon : undefined}
          variant="secondary"
          isCompact
          disabled={!canMoveTo(toIndex)}
          onPress={() => onMove(toIndex)}
          style={styles.button}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  button: { flex: 1, paddingHorizontal: 0 },
});
