import { useState } from 'react';
import { useController } from 'react-hook-form';
import { Platform, StyleSheet, TextInput, View } from 'react-native';

import { radii, sizes, spacing } from '../../../styles';
import { PIN_LENGTH } from '../../config/limits';
import { createStylesHook } from '../../hooks/useTheme';
import { FieldError } from '../common/FieldError';
import { FieldFrame } from '../common/FieldFrame';
import { SectionLabel } from '../common/SectionLabel';

// The plain iOS number pad types the locale's digits, which the PIN keypad cannot enter.
const KEYBOARD_TYPE = Platform.select({ ios: 'ascii-capable-number-pad', default: 'number-pad' });

// A digit typed after a complete PIN starts a new one. `selectTextOnFocus` cannot do this: on iOS
// it applies to the `focus` command, and not reliably to a tap.
function getNextPin(currentPin, text) {
  const digits = text.replace(/\D/g, '');
  const startsNewPin = digits.length > PIN_LENGTH && currentPin === digits.slice(0, PIN_LENGTH);
  return (startsNewPin ? digits.slice(PIN_LENGTH) : digits).slice(0, PIN_LENGTH);
}

/**
 * One box per digit, bound to the react-hook-form field `name`. `validate` runs on a complete PIN,
 * and `onComplete` after its last digit is typed.
 */
export function PinField({ control, name, label, validate, onComplete }) {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name, rules: { validate: validatePin } });
  const focusedIndex = isFocused ? Math.min(value.length, PIN_LENGTH - 1) : null;

  function validatePin(pin, values) {
    return pin.length === PIN_LENGTH ? validate?.(pin, values) : `Enter ${PIN_LENGTH} digits.`;
  }

  function handleChangeText(text) {
    const pin = getNextPin(value, text);
    onChange(pin);
    if (pin.length === PIN_LENGTH) onComplete?.();
  }

  return (
    <View>
      <SectionLabel aria-hidden>{label}</SectionLabel>
      <View style={styles.row}>
        {Array.from({ length: PIN_LENGTH }, (_, index) => (
          <FieldFrame
            key={index}
            isFocused={index === focusedIndex}
            isInvalid={Boolean(error) && index !== focusedIndex}
            style={styles.box}
          >
            {isFocused && index === value.length ? (
              <View style={styles.caret} />
            ) : (
              <View style={[styles.dot, index < value.length && styles.filled]} />
            )}
          </FieldFrame>
        ))}
        <TextInput
          ref={ref}
          aria-label={label}
          value={value}
          onChangeText={handleChangeText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          keyboardType={KEYBOARD_TYPE}
          secureTextEntry
          caretHidden
          contextMenuHidden
          autoComplete="off"
          // Keeps iOS from offering a generated password for a pair of secure fields.
          textContentType="oneTimeCode"
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
      <FieldError message={error?.message} />
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  row: { flexDirection: 'row', gap: spacing.sm },
  box: { flex: 1, height: sizes.control, alignItems: 'center', justifyContent: 'center' },
  caret: { width: 2, height: 22, backgroundColor: colors.link },
  dot: { width: 14, height: 14, borderRadius: radii.pill, backgroundColor: colors.divider },
  filled: { backgroundColor: colors.text },
  input: {
    // iOS sends no touches to a view with an opacity of 0.01 or less.
    opacity: 0.02,
    // The text takes almost no width, so a tap on any box puts the insertion point after it.
    fontSize: 1,
    color: colors.surface,
  },
}));
