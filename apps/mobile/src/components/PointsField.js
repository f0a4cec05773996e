import * as Haptics from 'expo-haptics';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { TextInput, View } from 'react-native';

import { maxFontScales, radii, sizes, spacing, typography } from '../../styles';
import { MAX_CARD_POINTS } from '../config/limits';
import { useLayout } from '../hooks/useLayout';
import { createStylesHook, useTheme } from '../hooks/useTheme';
import { formatNumber } from '../utils/points';
import { createNumberRules, parseWholeNumber } from '../utils/validation';
import { Chip } from './common/Chip';
import { FieldError } from './common/FieldError';
import { IconButton } from './common/IconButton';
import { SectionLabel } from './common/SectionLabel';

const DEFAULT_PRESETS = [5, 10, 15];
// Fits five digits between the two buttons; below this width the presets wrap to their own row.
const STEPPER_MIN_WIDTH = 152;

/**
 * A react-hook-form field for a whole number from 1 to `maximum`. Its value is the typed text:
 * read it with `parseWholeNumber`.
 */
export function PointsField({
  control,
  name = 'points',
  label = 'Points',
  maximum = MAX_CARD_POINTS,
  presets = DEFAULT_PRESETS,
}) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { hasLargeText } = useLayout();
  const [isFocused, setIsFocused] = useState(false);
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name, rules: createNumberRules(maximum) });
  const number = parseWholeNumber(value) ?? 0;

  function selectNumber(nextNumber) {
    Haptics.selectionAsync();
    onChange(String(Math.min(maximum, nextNumber)));
  }

  return (
    <View>
      <SectionLabel aria-hidden>{label}</SectionLabel>
      <View style={styles.row}>
        <View
          style={[
            styles.stepper,
            hasLargeText && styles.fullWidth,
            isFocused && styles.focused,
            error && styles.invalid,
          ]}
        >
          <IconButton
            icon="remove"
            label={`Decrease ${label.toLowerCase()}`}
            disabled={number <= 1}
            onPress={() => selectNumber(number - 1)}
          />
          <TextInput
            ref={ref}
            aria-label={label}
            value={value}
            onChangeText={onChange}
            onFocus={() => setIsFocused(true)}
            onBlur={() => setIsFocused(false)}
            inputMode="numeric"
            returnKeyType="done"
            selectTextOnFocus
            selectionColor={colors.primary}
            maxFontSizeMultiplier={maxFontScales.titleSmall}
            style={styles.input}
          />
          <IconButton
            icon="add"
            label={`Increase ${label.toLowerCase()}`}
            disabled={number >= maximum}
            onPress={() => selectNumber(number + 1)}
          />
        </View>
        <View role="radiogroup" style={styles.presets}>
          {presets.map(preset => (
            <Chip
              key={preset}
              role="radio"
              label={formatNumber(preset)}
              isSelected={preset === number}
              onPress={() => selectNumber(preset)}
              style={styles.preset}
            />
          ))}
        </View>
      </View>
      <FieldError message={error?.message} />
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  stepper: {
    flexGrow: 3,
    flexBasis: STEPPER_MIN_WIDTH,
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1.5,
    borderColor: colors.divider,
    borderRadius: radii.field,
    backgroundColor: colors.surface,
  },
  fullWidth: { flexBasis: '100%' },
  focused: { borderColor: colors.link },
  invalid: { borderColor: colors.fee },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.control,
    padding: 0,
    textAlign: 'center',
    fontSize: typography.titleSmall.fontSize,
    fontFamily: typography.titleSmall.fontFamily,
    color: colors.text,
    // The stepper's border is the focus indicator.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  presets: { flexGrow: 1, flexDirection: 'row', gap: spacing.sm },
  preset: { flexGrow: 1, minWidth: sizes.control, paddingHorizontal: spacing.sm },
}));
