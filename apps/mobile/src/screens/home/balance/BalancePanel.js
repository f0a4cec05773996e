import { LinearGradient } from 'expo-linear-gradient';
import { View } from 'react-native';

import { radii, spacing } from '../../../../styles';
import { AppText } from '../../../components/common/AppText';
import { PressableScale } from '../../../components/common/PressableScale';
import { ProgressBar } from '../../../components/common/ProgressBar';
import { ItemGlyph } from '../../../components/ItemIcon';
import { useAnimatedNumber } from '../../../hooks/useAnimatedNumber';
import { useAppStore } from '../../../hooks/useAppStore';
import { useLayout } from '../../../hooks/useLayout';
import { createStylesHook, useTheme } from '../../../hooks/useTheme';
import { selectHasSiblings } from '../../../store/selectors/children';
import { selectUnsettledNet } from '../../../store/selectors/entries';
import { formatCount, formatNumber, formatSignedPoints } from '../../../utils/points';
import { describeSavings } from '../../../utils/savings';
import { getChildName } from '../../../utils/text';
import { SavingsJar } from './SavingsJar';
import { useChildRewards } from './useChildRewards';

// A balance of six digits or more needs a smaller type size to fit beside the jar.
const LONG_BALANCE = 100_000;

export function BalancePanel({ child, onSettle }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { isNarrow, hasLargeText } = useLayout();
  const hasSiblings = useAppStore(selectHasSiblings);
  const unsettledNet = useAppStore(state => selectUnsettledNet(state, child.id));
  const title = hasSiblings ? `${getChildName(child)}'s jar` : 'Balance';
  const jarWidth = isNarrow || hasLargeText ? 64 : 82;

  return (
    <View style={styles.shadow}>
      <LinearGradient
        colors={colors.balanceGradient}
        start={[0, 0]}
        end={[1, 1]}
        style={styles.panel}
      >
        <View style={styles.details}>
          <AppText aria-hidden variant="detail" weight="medium" color="onPrimary" numberOfLines={1}>
            {title}
          </AppText>
          <View style={styles.amountRow}>
            <BalanceAmount title={title} balance={child.balance} />
            {unsettledNet !== 0 && (
              <PressableScale onPress={onSettle} hitSlop={spacing.sm} style={styles.chip}>
                <AppText variant="detail" weight="medium" color="onPrimary">
                  {formatSignedPoints(unsettledNet)} to settle
                </AppText>
              </PressableScale>
            )}
          </View>
          <SavingsProgress child={child} />
        </View>
        <SavingsJar child={child} width={jarWidth} unsettledNet={unsettledNet} />
      </LinearGradient>
    </View>
  );
}

function BalanceAmount({ title, balance }) {
  const displayedBalance = useAnimatedNumber(balance);

  return (
    <AppText
      aria-label={`${title}: ${formatCount(balance, 'point')}`}
      variant={Math.abs(balance) < LONG_BALANCE ? 'balance' : 'display'}
      color="onPrimary"
    >
      {formatNumber(displayedBalance)}
    </AppText>
  );
}

function SavingsProgress({ child }) {
  const styles = useStyles();
  const { message, target } = describeSavings(child, useChildRewards(child.id));

  return (
    <View style={styles.progress}>
      {target && (
        <ProgressBar
          label={`Saved for ${target.title}`}
          progress={child.balance / target.cost}
          color="onPrimary"
          trackColor="primaryOverlay"
        />
      )}
      <View style={styles.messageRow}>
        {target && <ItemGlyph icon={target.icon} size={15} color="onPrimary" />}
        <AppText variant="detail" weight="medium" color="onPrimary" style={styles.message}>
          {message}
        </AppText>
      </View>
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  shadow: { borderRadius: radii.panel, boxShadow: `0 8px 16px ${colors.shadow}` },
  panel: {
    minHeight: 152,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.base,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.base,
    borderRadius: radii.panel,
  },
  details: { flex: 1 },
  amountRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  chip: {
    marginVertical: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: 5,
    borderRadius: radii.pill,
    backgroundColor: colors.primaryOverlay,
  },
  progress: { gap: spacing.sm, paddingTop: spacing.xs },
  messageRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  message: { flex: 1 },
}));
