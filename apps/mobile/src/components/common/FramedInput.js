import { useState } from 'react';
import { TextInput, View } from 'react-native';

import { fontFamilies, maxFontScales, radii, sizes, spacing, typography } from '../../../styles';
import { createStylesHook, useTheme } from '../../hooks/useTheme';

/** A `TextInput` between `leading` and `trailing`, in a frame that shows focus and errors. */
export function FramedInput({ leading, trailing, isInvalid, onBlur, frameStyle, style, ...props }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);

  function handleBlur(event) {
    setIsFocused(false);
    onBlur?.(event);
  }

  return (
    <View
      style={[styles.frame, frameStyle, isFocused && styles.focused, isInvalid && styles.invalid]}
    >
      {leading}
      <TextInput
        onFocus={() => setIsFocused(true)}
        onBlur={handleBlur}
        placeholderTextColor={colors.textMuted}
        selectionColor={colors.primary}
        maxFontSizeMultiplier={maxFontScales.body}
        style={[styles.input, style]}
        {...props}
      />
      {trailing}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderWidth: 1.5,
    borderColor: colors.controlBorder,
    borderRadius: radii.field,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.link },
  invalid: { borderColor: colors.fee },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.control,
    paddingVertical: spacing.md,
    fontSize: typography.body.fontSize,
    fontFamily: fontFamilies.regular,
    color: colors.text,
    // The frame draws the focus indicator.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
