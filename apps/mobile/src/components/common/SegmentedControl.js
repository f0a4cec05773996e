import * as Haptics from 'expo-haptics';
import { View } from 'react-native';

import { radii, sizes, spacing } from '../../../styles';
import { useControlFontScale } from '../../hooks/useControlFontScale';
import { createStylesHook, useTheme } from '../../hooks/useTheme';
import { AppText } from './AppText';
import { PressableScale } from './PressableScale';

/** Each option is `{value, label}`, with optional `color` and `tint` token names. */
export function SegmentedControl({ label, options, value, onChange }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const maxFontScale = useControlFontScale();

  function selectValue(selectedValue) {
    Haptics.selectionAsync();
    onChange(selectedValue);
  }

  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map(({ color = 'link', tint = 'primaryTint', ...option }) => {
        const isSelected = option.value === value;
        return (
          <PressableScale
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => selectValue(option.value)}
            style={[styles.segment, isSelected && { backgroundColor: colors[tint] }]}
          >
            <AppText
              weight={isSelected ? 'bold' : 'medium'}
              color={isSelected ? color : 'textMuted'}
              align="center"
              maxFontSizeMultiplier={maxFontScale}
            >
              {option.label}
            </AppText>
          </PressableScale>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  track: {
    flexDirection: 'row',
    padding: spacing.xs,
    borderRadius: radii.button,
    backgroundColor: colors.surface,
  },
  segment: {
    flex: 1,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.field,
  },
}));
