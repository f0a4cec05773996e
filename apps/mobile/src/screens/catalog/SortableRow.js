import { memo } from 'react';
import { Pressable, View } from 'react-native';
import Sortable from 'react-native-sortables';

import { radii, sizes, spacing } from '../../../styles';
import { AppText } from '../../components/common/AppText';
import { Icon } from '../../components/common/Icon';
import { ItemIcon } from '../../components/ItemIcon';
import { useLayout } from '../../hooks/useLayout';
import { createStylesHook } from '../../hooks/useTheme';
import { getItemKind } from '../../utils/catalogItems';

export const SortableRow = memo(function SortableRow({ item, hasHandle, isSelected, onSelect }) {
  const styles = useStyles();
  const { hasLargeText } = useLayout();

  return (
    <View style={[styles.row, isSelected && styles.selected]}>
      <Pressable
        role="radio"
        aria-label={item.title}
        aria-checked={isSelected}
        accessibilityHint="Then use the move buttons at the end of the screen"
        onPress={() => onSelect(item.id)}
        style={({ pressed }) => [styles.main, pressed && styles.pressed]}
      >
        <ItemIcon icon={item.icon} kind={getItemKind(item)} size={36} />
        <AppText
          weight={isSelected ? 'bold' : 'medium'}
          numberOfLines={hasLargeText ? 2 : 1}
          style={styles.title}
        >
          {item.title}
        </AppText>
      </Pressable>
      {hasHandle && (
        <Sortable.Handle>
          <View testID={`drag-handle-${item.id}`} style={styles.handle}>
            <Icon name="reorder-three" size={26} color="textMuted" />
          </View>
        </Sortable.Handle>
      )}
    </View>
  );
});

const useStyles = createStylesHook(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 2,
    borderColor: colors.surface,
    borderRadius: radii.button,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.link, backgroundColor: colors.primaryTint },
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.sm,
  },
  pressed: { opacity: 0.6 },
  title: { flex: 1, minWidth: 0 },
  handle: {
    width: sizes.control,
    height: sizes.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
