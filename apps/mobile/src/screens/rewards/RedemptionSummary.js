import { StyleSheet, View } from 'react-native';

import { maxFontScales, spacing } from '../../../styles';
import { AppText } from '../../components/common/AppText';
import { InlineMessage } from '../../components/common/InlineMessage';
import { ItemIcon } from '../../components/ItemIcon';
import { PointsText } from '../../components/PointsText';
import { useAppStore } from '../../hooks/useAppStore';
import { useLayout } from '../../hooks/useLayout';
import { selectHasSiblings } from '../../store/selectors/children';
import { selectUnsettledFees } from '../../store/selectors/statement';
import { getChildName } from '../../utils/children';
import {
  formatCount,
  formatNumber,
  formatSignedPoints,
  getMissingPoints,
} from '../../utils/points';

/** What a parent approves: the cost, the balance afterwards and any unsettled fees. */
export function RedemptionSummary({ child, reward, hasPinHeading }) {
  const { isShort, hasLargeText } = useLayout();
  const hasSiblings = useAppStore(selectHasSiblings);
  const unsettledFees = useAppStore(state => selectUnsettledFees(state, child.id));
  const balanceName = hasSiblings ? `${getChildName(child)}'s balance` : 'Balance';
  const isAffordable = getMissingPoints(reward, child.balance) === 0;
  const balance = formatNumber(child.balance);
  const balanceAfter = formatNumber(child.balance - reward.cost);
  const balanceLabel = isAffordable
    ? `${balanceName} afterwards: ${balanceAfter}`
    : `${balanceName}: ${balance}`;
  const cost = formatCount(reward.cost, 'point');
  const variant = isShort ? 'titleSmall' : 'title';

  return (
    <View style={{ gap: isShort ? spacing.sm : spacing.md }}>
      <View
        accessible
        role="group"
        aria-label={`Redeem ${reward.title} for ${cost}. ${balanceLabel}`}
        style={styles.row}
      >
        {!hasLargeText && (
          <ItemIcon icon={reward.icon} kind="redemption" size={isShort ? 44 : 56} />
        )}
        <View style={styles.details}>
          <View style={styles.row}>
            <AppText
              variant={variant}
              numberOfLines={2}
              maxFontSizeMultiplier={maxFontScales.compact}
              style={styles.details}
            >
              {reward.title}
            </AppText>
            <PointsText
              points={-reward.cost}
              kind="redemption"
              variant={variant}
              maxFontSizeMultiplier={maxFontScales.compact}
            />
          </View>
          <AppText
            variant={isShort ? 'detail' : 'body'}
            color="textMuted"
            maxFontSizeMultiplier={maxFontScales.compact}
          >
            {balanceName} {isAffordable ? `${balance} → ${balanceAfter}` : balance}
          </AppText>
        </View>
      </View>
      {unsettledFees < 0 && (
        <InlineMessage
          icon="time"
          message={`${formatSignedPoints(unsettledFees)} in fees still to settle`}
        />
      )}
      {hasPinHeading && (
        <AppText
          role="heading"
          weight="medium"
          align="center"
          maxFontSizeMultiplier={maxFontScales.compact}
        >
          Enter parent PIN to redeem
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  details: { flex: 1, minWidth: 0 },
});
