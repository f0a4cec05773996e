import { View } from 'react-native';

import { radii } from '../../../styles';
import { Icon } from '../../components/common/Icon';
import { createStylesHook } from '../../hooks/useTheme';

export const UNSETTLED_ICON = 'time';

const MARK_SIZE = 14;

/** The calendar's sign for a day with unsettled entries. */
export function UnsettledMark({ style }) {
  const styles = useStyles();

  return (
    <View style={[styles.mark, style]}>
      <Icon name={UNSETTLED_ICON} size={MARK_SIZE} color="link" />
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  mark: {
    width: MARK_SIZE,
    height: MARK_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
}));
