import * as Haptics from 'expo-haptics';
import { useController } from 'react-hook-form';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { maxFontScales, sizes, spacing, typography } from '../../styles';
import { MAX_CARD_POINTS } from '../config/limits';
import { useLayout } from '../hooks/useLayout';
import { formatNumber } from '../utils/points';
import {
  createNumberRules,
  parsePoints,
  parseWholeNumber,
  POINTS_RULES,
} from '../utils/validation';
import { Chip } from './common/Chip';
import { FieldError } from './common/FieldError';
import { FramedInput } from './common/FramedInput';
import { IconButton } from './common/IconButton';
import { SectionLabel } from './common/SectionLabel';

const DEFAULT_PRESETS = [5, 10, 15];
const DIGIT_WIDTH = 12;

/**
 * A react-hook-form field for a whole number from 1 to `maximum`. Its value is the typed text:
 * read it with `parseWholeNumber`. With `isSigned`, a minus is valid when the form's `kind` is
 * 'fee': read it with `parsePoints`.
 */
export function PointsField({
  control,
  name = 'points',
  label = 'Points',
  maximum = MAX_CARD_POINTS,
  presets = DEFAULT_PRESETS,
  isSigned = false,
}) {
  const { hasLargeText } = useLayout();
  const rules = isSigned ? POINTS_RULES : createNumberRules(maximum);
  const parseNumber = isSigned ? parsePoints : parseWholeNumber;
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name, rules });
  const number = parseNumber(value) ?? 0;
  // The presets wrap to a row of their own rather than make the stepper narrower than this.
  const minStepperWidth = 2 * sizes.touchTarget + String(maximum).length * DIGIT_WIDTH + spacing.xs;
  // Without a basis, Yoga measures a row of growing children at the full width, and it always wraps.
  const minPresetsWidth = presets.length * sizes.touchTarget + (presets.length - 1) * spacing.sm;

  function selectNumber(nextNumber) {
    Haptics.selectionAsync();
    onChange(String(nextNumber));
  }

  function stepNumber(step) {
    const nextNumber = Math.min(maximum, number + step);
    selectNumber(nextNumber);
    // A screen reader's focus stays on the button, which does not show the value.
    AccessibilityInfo.announceForAccessibility(formatNumber(nextNumber));
  }

  return (
    <View>
      <SectionLabel aria-hidden>{label}</SectionLabel>
      <View style={styles.row}>
        <FramedInput
          ref={ref}
          aria-label={label}
          value={value}
          onChangeText={onChange}
          isInvalid={Boolean(error)}
          inputMode="numeric"
          returnKeyType="done"
          selectTextOnFocus
          maxFontSizeMultiplier={maxFontScales.titleSmall}
          leading={
            <IconButton
              icon="remove"
              label={`Decrease ${label.toLowerCase()}`}
              disabled={number <= 1}
              onPress={() => stepNumber(-1)}
            />
          }
          trailing={
            <IconButton
              icon="add"
              label={`Increase ${label.toLowerCase()}`}
              disabled={number >= maximum}
              onPress={() => stepNumber(1)}
            />
          }
          frameStyle={[styles.stepper, { flexBasis: hasLargeText ? '100%' : minStepperWidth }]}
          style={styles.input}
        />
        <View
          role="radiogroup"
          aria-label="Suggested amounts"
          style={[styles.presets, { flexBasis: minPresetsWidth }]}
        >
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

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  stepper: { flexGrow: 2, gap: 0, paddingHorizontal: 0 },
  input: {
    paddingHorizontal: 0,
    textAlign: 'center',
    fontSize: typography.titleSmall.fontSize,
    fontFamily: typography.titleSmall.fontFamily,
  },
  presets: { flexGrow: 1, flexDirection: 'row', gap: spacing.sm },
  preset: { flex: 1, paddingHorizontal: spacing.xs },
});
