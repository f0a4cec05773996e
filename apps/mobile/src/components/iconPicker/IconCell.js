import { View } from 'react-native';

import { radii, sizes, spacing } from '../../../styles';
import { createStylesHook } from '../../hooks/useTheme';
import { PressableScale } from '../common/PressableScale';
import { ItemGlyph } from '../ItemIcon';

export function IconCell({ option, isSelected, onSelect, style }) {
  const styles = useStyles();

  return (
    <PressableScale
      role="radio"
      aria-label={option.label}
      aria-checked={isSelected}
      pressedScale={0.85}
      onPress={() => onSelect(option)}
      style={[styles.cell, style]}
    >
      <View style={[styles.frame, isSelected && styles.selected]}>
        <ItemGlyph icon={option.icon} size={27} color="link" />
      </View>
    </PressableScale>
  );
}

const useStyles = createStylesHook(colors => ({
  cell: { alignItems: 'center', paddingVertical: spacing.xs / 2 },
  frame: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.field,
  },
  selected: { borderWidth: 2, borderColor: colors.link, backgroundColor: colors.primaryTint },
}));
