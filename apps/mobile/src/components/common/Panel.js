import { View } from 'react-native';

import { radii, spacing } from '../../../styles';
import { createStylesHook } from '../../hooks/useTheme';

/** The white rounded surface. "Card" is reserved for deposit and fee cards. */
export function Panel({ isPadded = true, style, ...props }) {
  const styles = useStyles();
  return <View style={[styles.panel, isPadded && styles.padded, style]} {...props} />;
}

const useStyles = createStylesHook(colors => ({
  panel: {
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    boxShadow: `0 2px 8px ${colors.shadow}`,
  },
  padded: { padding: spacing.base },
}));
