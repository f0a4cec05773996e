import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '../../../styles';
import { AppText } from '../../components/common/AppText';
import { IconBadge } from '../../components/common/IconBadge';
import { PressableScale } from '../../components/common/PressableScale';
import { ItemGlyph } from '../../components/ItemIcon';
import { Jar } from '../../components/Jar';
import { useLayout } from '../../hooks/useLayout';
import { useTheme } from '../../hooks/useTheme';
import { formatCount } from '../../utils/points';
import { getRewardStatus } from '../../utils/rewards';
import { describeReward } from './describeReward';
import { RedeemTag } from './RedeemTag';
import { RewardProgress } from './RewardProgress';

export function GoalPanel({ reward, savings, onPress }) {
  const { colors } = useTheme();
  const { hasLargeText } = useLayout();
  const status = getRewardStatus(reward, savings);

  return (
    <PressableScale
      aria-label={`Goal: ${describeReward(reward, status)}`}
      pressedScale={0.98}
      onPress={onPress}
    >
      <LinearGradient
        colors={colors.balanceGradient}
        start={[0, 0]}
        end={[1, 1]}
        style={styles.panel}
      >
        <View style={styles.details}>
          <View style={styles.heading}>
            <IconBadge size={48} tint="primaryOverlay">
              <ItemGlyph icon={reward.icon} size={28} color="onPrimary" />
            </IconBadge>
            <View style={styles.titles}>
              <AppText variant="titleSmall" color="onPrimary">
                {reward.title}
              </AppText>
              <AppText variant="detail" color="onPrimary">
                {formatCount(reward.cost, 'point')}
              </AppText>
            </View>
          </View>
          {status.isAffordable ? (
            <RedeemTag isOnPrimary style={styles.redeemTag} />
          ) : (
            <RewardProgress reward={reward} savings={savings} isOnPrimary />
          )}
        </View>
        {!hasLargeText && (
          <Jar
            width={72}
            fillRatio={savings.balance / reward.cost}
            pendingFillRatio={(savings.balance + savings.unsettledNet) / reward.cost}
          />
        )}
      </LinearGradient>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    padding: spacing.lg,
    borderRadius: radii.panel,
  },
  details: { flex: 1, gap: spacing.sm },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  redeemTag: { maxWidth: 360 },
  titles: { flex: 1 },
});
