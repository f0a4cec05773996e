import { Pressable, View } from 'react-native';

import { radii, sizes, spacing } from '../../../styles';
import { createStylesHook } from '../../hooks/useTheme';
import { ItemGlyph } from '../ItemIcon';

/** Not a `PressableScale`: the library mounts about a hundred cells at once. */
export function IconCell({ option, isSelected, onSelect, style }) {
  const styles = useStyles();

  return (
    <Pressable
      role="radio"
      aria-label={option.label}
      aria-checked={isSelected}
      onPress={() => onSelect(option)}
      style={({ pressed }) => [styles.cell, style, pressed && styles.pressed]}
    >
      <View style={[styles.frame, isSelected && styles.selected]}>
        <ItemGlyph icon={option.icon} size={27} color="link" />
      </View>
    </Pressable>
  );
}

const useStyles = createStylesHook(colors => ({
  cell: { alignItems: 'center', paddingVertical: spacing.xs / 2 },
  pressed: { transform: [{ scale: 0.85 }] },
  frame: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.field,
  },
  selected: { borderWidth: 2, borderColor: colors.link, backgroundColor: colors.primaryTint },
}));
