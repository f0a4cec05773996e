import { Text } from 'react-native';

import { fontFamilies, maxFontScales, typography } from '../../../styles';
import { useTheme } from '../../hooks/useTheme';

/** `variant`, `weight` and `color` are token names. */
export function AppText({ variant = 'body', color = 'text', weight, align, style, ...props }) {
  const { colors } = useTheme();

  return (
    <Text
      maxFontSizeMultiplier={maxFontScales[variant]}
      style={[
        typography[variant],
        { color: colors[color], textAlign: align },
        weight && { fontFamily: fontFamilies[weight] },
        style,
      ]}
      {...props}
    />
  );
}
