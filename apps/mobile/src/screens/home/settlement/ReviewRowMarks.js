import { View } from 'react-native';

import { radii, spacing } from '../../../../styles';
import { AppText } from '../../../components/common/AppText';
import { Icon } from '../../../components/common/Icon';
import { useLayout } from '../../../hooks/useLayout';
import { createStylesHook } from '../../../hooks/useTheme';

export function ReviewRowMarks({ flags, isExpandable, isExpanded }) {
  const styles = useStyles();
  const chevronSize = useLayout().hasLargeText ? 20 : 12;

  return (
    <View style={styles.row}>
      {flags.map(flag => (
        <View key={flag} style={[styles.mark, styles.flag]}>
          <AppText variant="caption" weight="medium" color="link" style={styles.label}>
            {flag}
          </AppText>
        </View>
      ))}
      {isExpandable && (
        <View style={styles.mark}>
          <AppText variant="caption" weight="bold" color="link" style={styles.label}>
            {isExpanded ? 'Hide' : 'Show all'}
          </AppText>
          <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={chevronSize} color="link" />
        </View>
      )}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  mark: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    marginTop: 2,
    paddingVertical: 2,
  },
  flag: {
    paddingHorizontal: spacing.sm,
    borderRadius: radii.field,
    backgroundColor: colors.primaryTint,
  },
  label: { flexShrink: 1 },
}));
