import { useState } from 'react';
import { TextInput, View } from 'react-native';

import { fontFamilies, maxFontScales, radii, sizes, spacing, typography } from '../../../styles';
import { createStylesHook, useTheme } from '../../hooks/useTheme';
import { getTextLength } from '../../utils/text';
import { AppText } from './AppText';
import { FieldError } from './FieldError';
import { SectionLabel } from './SectionLabel';

/** `characterLimit` shows a counter and never cuts pasted text; validation reports the excess. */
export function TextField({ label, value, errorMessage, characterLimit, onBlur, style, ...props }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);

  function handleBlur(event) {
    setIsFocused(false);
    onBlur?.(event);
  }

  return (
    <View>
      <SectionLabel aria-hidden>{label}</SectionLabel>
      <View style={[styles.frame, isFocused && styles.focused, errorMessage && styles.invalid]}>
        <TextInput
          aria-label={label}
          value={value}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          placeholderTextColor={colors.textMuted}
          selectionColor={colors.primary}
          maxFontSizeMultiplier={maxFontScales.body}
          style={[styles.input, style]}
          {...props}
        />
        {characterLimit && <CharacterCounter text={value} limit={characterLimit} />}
      </View>
      <FieldError message={errorMessage} />
    </View>
  );
}

function CharacterCounter({ text, limit }) {
  const length = getTextLength(text);

  return (
    <AppText aria-hidden variant="caption" color={length > limit ? 'fee' : 'textMuted'}>
      {length}/{limit}
    </AppText>
  );
}

const useStyles = createStylesHook(colors => ({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderWidth: 1.5,
    borderColor: colors.divider,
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
