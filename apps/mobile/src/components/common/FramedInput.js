import { useState } from 'react';
import { Platform, StyleSheet, TextInput } from 'react-native';

import { fontFamilies, maxFontScales, sizes, spacing, typography } from '../../../styles';
import { useTheme } from '../../hooks/useTheme';
import { FieldFrame } from './FieldFrame';

/** A `TextInput` between `leading` and `trailing`, in a frame that shows focus and errors. */
export function FramedInput({ leading, trailing, isInvalid, onBlur, frameStyle, style, ...props }) {
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);

  function handleBlur(event) {
    setIsFocused(false);
    onBlur?.(event);
  }

  return (
    <FieldFrame isFocused={isFocused} isInvalid={isInvalid} style={[styles.frame, frameStyle]}>
      {leading}
      <TextInput
        onFocus={() => setIsFocused(true)}
        onBlur={handleBlur}
        placeholderTextColor={colors.textMuted}
        // iOS derives the cursor and a translucent highlight from it; Android draws it opaque.
        selectionColor={Platform.select({ ios: colors.link, default: colors.primaryEdge })}
        cursorColor={colors.link}
        selectionHandleColor={colors.link}
        maxFontSizeMultiplier={maxFontScales.body}
        style={[styles.input, { color: colors.text }, style]}
        {...props}
      />
      {trailing}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.control,
    paddingVertical: spacing.md,
    fontSize: typography.body.fontSize,
    fontFamily: fontFamilies.regular,
    // The frame draws the focus indicator.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
