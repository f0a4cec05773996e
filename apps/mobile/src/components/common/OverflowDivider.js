import { View } from 'react-native';

import { createStylesHook } from '../../hooks/useTheme';

// The two heights are rounded to pixels separately.
const OVERFLOW_TOLERANCE = 1;

/** A line below a scrolling view, shown when its content is taller than its viewport. */
export function OverflowDivider({ contentHeight, viewportHeight }) {
  const styles = useStyles();
  if (contentHeight <= viewportHeight + OVERFLOW_TOLERANCE) return null;

  return <View testID="sheet-overflow-divider" style={styles.divider} />;
}

const useStyles = createStylesHook(colors => ({
  divider: { height: 1, marginTop: -1, backgroundColor: colors.controlBorder },
}));
