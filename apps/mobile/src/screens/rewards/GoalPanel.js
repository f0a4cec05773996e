import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '../../../styles';
import { AppText } from '../../components/common/AppText';
import { PressableScale } from '../../components/common/PressableScale';
import { ItemIcon } from '../../components/ItemIcon';
import { Jar } from '../../components/Jar';
import { useLayout } from '../../hooks/useLayout';
import { useTheme } from '../../hooks/useTheme';
import { formatCount } from '../../utils/points';
import { getRewardStatus } from '../../utils/rewards';
import { describeReward } from './describeReward';
import { RedeemTag } from './RedeemTag';
import { RewardProgress } from './RewardProgress';

const ICON_PALETTE = { color: 'onPrimary', tint: 'primaryOverlay' };

function getPanelSizes({ isTablet, isNarrow }) {
  if (isTablet) return { icon: 64, jar: 96, padding: spacing.xl, titleVariant: 'titleLarge' };
  if (isNarrow) return { icon: 44, jar: 56, padding: spacing.base, titleVariant: 'titleSmall' };
  return { icon: 48, jar: 72, padding: spacing.lg, titleVariant: 'titleSmall' };
}

export function GoalPanel({ reward, savings, onPress }) {
  const { colors } = useTheme();
  const layout = useLayout();
  const panelSizes = getPanelSizes(layout);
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
        style={[styles.panel, { gap: panelSizes.padding, padding: panelSizes.padding }]}
      >
        <View style={styles.details}>
          <View style={styles.heading}>
            <ItemIcon icon={reward.icon} size={panelSizes.icon} palette={ICON_PALETTE} />
            <View style={styles.titles}>
              <AppText variant={panelSizes.titleVariant} color="onPrimary">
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
        {!layout.hasLargeText && (
          <Jar
            width={panelSizes.jar}
            fillRatio={savings.balance / reward.cost}
            pendingFillRatio={(savings.balance + savings.unsettledNet) / reward.cost}
          />
        )}
      </LinearGradient>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  panel: { flexDirection: 'row', alignItems: 'center', borderRadius: radii.panel },
  details: { flex: 1, gap: spacing.sm },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  redeemTag: { maxWidth: 320, marginTop: spacing.xs },
  titles: { flex: 1 },
});
