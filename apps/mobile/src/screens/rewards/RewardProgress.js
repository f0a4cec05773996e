import { StyleSheet, View } from 'react-native';

import { spacing } from '../../../styles';
import { AppText } from '../../components/common/AppText';
import { ProgressBar } from '../../components/common/ProgressBar';
import { formatMissingPoints } from '../../utils/points';
import { getRewardStatus } from '../../utils/rewards';
import { COVERED_MESSAGE } from './describeReward';

const SURFACE_COLORS = { text: 'textMuted', covered: 'deposit' };
const PRIMARY_COLORS = {
  text: 'onPrimary',
  covered: 'onPrimary',
  bar: 'onPrimary',
  track: 'primaryOverlay',
};

/** The progress toward an unaffordable reward. `isOnPrimary` is for the amber panel. */
export function RewardProgress({ reward, savings, isOnPrimary = false, align }) {
  const { missingPoints, isCoveredAfterSettlement } = getRewardStatus(reward, savings);
  const colors = isOnPrimary ? PRIMARY_COLORS : SURFACE_COLORS;

  return (
    <View style={styles.container}>
      <ProgressBar
        label={`Saved for ${reward.title}`}
        progress={savings.balance / reward.cost}
        color={colors.bar}
        trackColor={colors.track}
      />
      <View>
        <AppText variant="detail" color={colors.text} align={align}>
          {formatMissingPoints(missingPoints)}
        </AppText>
        {isCoveredAfterSettlement && (
          <AppText variant="detail" weight="bold" color={colors.covered} align={align}>
            {COVERED_MESSAGE}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xs, paddingTop: spacing.xs },
});
