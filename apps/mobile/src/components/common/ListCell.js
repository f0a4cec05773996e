import { View } from 'react-native';

import { radii, spacing } from '../../../styles';
import { createStylesHook } from '../../hooks/useTheme';

/** One row's slice of a rounded surface, so that rows of a virtualized list look like one panel. */
export function ListCell({ isFirst, isLast, children }) {
  const styles = useStyles();

  return (
    <View style={[styles.cell, isFirst && styles.first, isLast && styles.last]}>
      {children}
      {!isFirst && <View style={styles.divider} />}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  cell: { overflow: 'hidden', backgroundColor: colors.surface },
  first: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  last: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
  // It adds no height: a virtualized list can miss a 1 dp difference between rows and cover it.
  divider: {
    position: 'absolute',
    top: 0,
    left: spacing.base,
    right: spacing.base,
    height: 1,
    backgroundColor: colors.divider,
  },
}));
