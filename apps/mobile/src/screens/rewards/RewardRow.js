import { View } from 'react-native';

import { radii, spacing } from '../../../styles';
import { AppText } from '../../components/common/AppText';
import { PressableScale } from '../../components/common/PressableScale';
import { useLayout } from '../../hooks/useLayout';
import { createStylesHook } from '../../hooks/useTheme';
import { formatCount } from '../../utils/points';
import { getRewardStatus } from '../../utils/rewards';
import { describeReward } from './describeReward';
import { RedeemTag } from './RedeemTag';
import { RewardIcon } from './RewardIcon';
import { RewardProgress } from './RewardProgress';

export function RewardRow({ reward, savings, onPress }) {
  const styles = useStyles();
  const status = getRewardStatus(reward, savings);

  return (
    <PressableScale
      aria-label={describeReward(reward, status)}
      accessibilityHint={status.isAffordable ? undefined : 'Offers to make this your goal'}
      pressedScale={0.98}
      onPress={onPress}
      style={[styles.row, status.isAffordable && styles.highlighted]}
    >
      {status.isAffordable ? (
        <AffordableContent reward={reward} />
      ) : (
        <UnaffordableContent reward={reward} savings={savings} />
      )}
    </PressableScale>
  );
}

function AffordableContent({ reward }) {
  const styles = useStyles();
  const { hasLargeText } = useLayout();

  return (
    <>
      <RewardIcon reward={reward} />
      <View style={styles.details}>
        <AppText variant="titleSmall">{reward.title}</AppText>
        <AppText variant="detail" color="textMuted">
          {formatCount(reward.cost, 'point')}
        </AppText>
      </View>
      <RedeemTag style={hasLargeText && styles.fullWidthTag} />
    </>
  );
}

function UnaffordableContent({ reward, savings }) {
  const styles = useStyles();

  return (
    <>
      <RewardIcon reward={reward} isDimmed />
      <View style={styles.details}>
        <View style={styles.titleRow}>
          <AppText variant="titleSmall" color="textMuted" style={styles.title}>
            {reward.title}
          </AppText>
          <AppText variant="detail" color="textMuted">
            {formatCount(reward.cost, 'point')}
          </AppText>
        </View>
        <RewardProgress reward={reward} savings={savings} />
      </View>
    </>
  );
}

const useStyles = createStylesHook(colors => ({
  row: {
    flexGrow: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    gap: spacing.md,
    padding: 14,
    borderWidth: 2,
    borderColor: colors.surfaceDimmed,
    borderRadius: radii.card,
    backgroundColor: colors.surfaceDimmed,
  },
  highlighted: {
    borderColor: colors.primary,
    backgroundColor: colors.surface,
    boxShadow: `0 2px 8px ${colors.shadow}`,
  },
  details: { flex: 1 },
  fullWidthTag: { width: '100%' },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  title: { maxWidth: '100%' },
}));
