import { View } from 'react-native';

import { spacing } from '../../../styles';
import { AppText } from '../../components/common/AppText';
import { Panel } from '../../components/common/Panel';
import { useLayout } from '../../hooks/useLayout';
import { createStylesHook } from '../../hooks/useTheme';
import { RewardIcon } from './RewardIcon';

/** The frame of a request or its answer. `accessory` sits beside the text when it fits. */
export function RequestPanel({ reward, message, accessory, children }) {
  const styles = useStyles();
  const { hasLargeText } = useLayout();

  return (
    <Panel style={styles.panel}>
      <View style={styles.row}>
        <RewardIcon reward={reward} />
        <View accessible style={styles.details}>
          <AppText variant="titleSmall">{reward.title}</AppText>
          <AppText variant="detail" color="textMuted">
            {message}
          </AppText>
        </View>
        {!hasLargeText && accessory}
      </View>
      {children}
      {hasLargeText && accessory}
    </Panel>
  );
}

const useStyles = createStylesHook(colors => ({
  panel: {
    flexGrow: 1,
    justifyContent: 'space-between',
    gap: spacing.md,
    padding: 14,
    borderWidth: 2,
    borderColor: colors.redemptionTint,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  details: { flex: 1 },
}));
