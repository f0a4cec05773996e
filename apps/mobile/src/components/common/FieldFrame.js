import { View } from 'react-native';

import { radii } from '../../../styles';
import { createStylesHook } from '../../hooks/useTheme';

/** The bordered surface of an input. `isInvalid` takes precedence over `isFocused`. */
export function FieldFrame({ isFocused, isInvalid, style, children }) {
  const styles = useStyles();

  return (
    <View style={[styles.frame, style, isFocused && styles.focused, isInvalid && styles.invalid]}>
      {children}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  frame: {
    borderWidth: 1.5,
    borderColor: colors.controlBorder,
    borderRadius: radii.field,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.link },
  invalid: { borderColor: colors.fee },
}));
