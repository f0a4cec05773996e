import { TextInput, View } from 'react-native';

import { fontFamilies, maxFontScales, radii, sizes, spacing, typography } from '../../../styles';
import { createStylesHook, useTheme } from '../../hooks/useTheme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

const MAX_QUERY_LENGTH = 100;

export function SearchField({ label, value, onChangeText, style, ...props }) {
  const styles = useStyles();
  const { colors } = useTheme();

  return (
    <View style={[styles.frame, style]}>
      <Icon name="search" size={18} color="textMuted" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChangeText}
        maxLength={MAX_QUERY_LENGTH}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        placeholderTextColor={colors.textMuted}
        selectionColor={colors.primary}
        maxFontSizeMultiplier={maxFontScales.body}
        style={styles.input}
        {...props}
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          label="Clear search"
          size={18}
          color="textMuted"
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    padding: 0,
    fontSize: typography.body.fontSize,
    fontFamily: fontFamilies.regular,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
