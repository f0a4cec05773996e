import { View } from 'react-native';

import { maxFontScales, opacities, radii, spacing } from '../../../styles';
import { useLayout } from '../../hooks/useLayout';
import { createStylesHook } from '../../hooks/useTheme';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { PressableScale } from '../common/PressableScale';

const DIGIT_ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
];

export function PinKeypad({ disabled, onDigit, onBackspace, onCancel }) {
  const styles = useStyles();
  const { isShort } = useLayout();
  const keyStyle = [styles.key, isShort && styles.shortKey];

  function renderDigitKey(digit) {
    return (
      <PressableScale
        key={digit}
        aria-label={digit}
        disabled={disabled}
        pressedScale={0.92}
        onPress={() => onDigit(digit)}
        style={[keyStyle, styles.digitKey, disabled && styles.disabled]}
      >
        <AppText variant="title" weight="medium">
          {digit}
        </AppText>
      </PressableScale>
    );
  }

  return (
    <View style={styles.keypad}>
      {DIGIT_ROWS.map(digits => (
        <View key={digits[0]} style={styles.row}>
          {digits.map(renderDigitKey)}
        </View>
      ))}
      <View style={styles.row}>
        <PressableScale onPress={onCancel} style={keyStyle}>
          <AppText weight="medium" color="link" maxFontSizeMultiplier={maxFontScales.control}>
            Cancel
          </AppText>
        </PressableScale>
        {renderDigitKey('0')}
        <PressableScale
          aria-label="Delete digit"
          disabled={disabled}
          onPress={onBackspace}
          style={[keyStyle, disabled && styles.disabled]}
        >
          <Icon name="backspace-outline" size={26} />
        </PressableScale>
      </View>
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  keypad: { gap: spacing.sm },
  row: { flexDirection: 'row', gap: spacing.sm },
  key: {
    flex: 1,
    minHeight: 58,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.card,
  },
  shortKey: { minHeight: 46 },
  digitKey: { backgroundColor: colors.surfaceMuted },
  disabled: { opacity: opacities.disabled },
}));
