import { LinearGradient } from 'expo-linear-gradient';
import { View } from 'react-native';

import { maxFontScales, radii, sizes, spacing } from '../../../../styles';
import { AppText } from '../../../components/common/AppText';
import { useAnimatedNumber } from '../../../hooks/useAnimatedNumber';
import { useAppStore } from '../../../hooks/useAppStore';
import { createStylesHook, useTheme } from '../../../hooks/useTheme';
import { selectHasSiblings } from '../../../store/selectors/children';
import { selectUnsettledNet } from '../../../store/selectors/entries';
import { getChildName } from '../../../utils/children';
import { formatCount, formatNumber } from '../../../utils/points';
import { SavingsJar } from './SavingsJar';
import { SavingsProgress } from './SavingsProgress';
import { UnsettledChip } from './UnsettledChip';
import { useBalancePanelLayout } from './useBalancePanelLayout';

export function BalancePanel({ child, onSettle }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { isCompact, jarWidth, balanceVariant } = useBalancePanelLayout(child.balance);
  const hasSiblings = useAppStore(selectHasSiblings);
  const unsettledNet = useAppStore(state => selectUnsettledNet(state, child.id));
  const title = hasSiblings ? `${getChildName(child)}'s jar` : 'Balance';
  const chip = unsettledNet !== 0 && <UnsettledChip net={unsettledNet} onPress={onSettle} />;

  return (
    <View style={styles.shadow}>
      <LinearGradient
        colors={colors.balanceGradient}
        start={[0, 0]}
        end={[1, 1]}
        style={styles.panel}
      >
        {isCompact && (
          <PanelTitle title={title} style={styles.compactTitleRow}>
            {chip}
          </PanelTitle>
        )}
        <View style={styles.body}>
          <View style={styles.fill}>
            {!isCompact && <PanelTitle title={title} />}
            <View style={styles.row}>
              <BalanceAmount title={title} balance={child.balance} variant={balanceVariant} />
              {!isCompact && chip}
            </View>
            <SavingsProgress child={child} />
          </View>
          <SavingsJar child={child} width={jarWidth} unsettledNet={unsettledNet} />
        </View>
      </LinearGradient>
    </View>
  );
}

function PanelTitle({ title, style, children }) {
  const styles = useStyles();

  return (
    <View style={[styles.row, style]}>
      <AppText
        aria-hidden
        variant="detail"
        weight="medium"
        color="onPrimary"
        numberOfLines={1}
        maxFontSizeMultiplier={maxFontScales.compact}
        style={styles.fill}
      >
        {title}
      </AppText>
      {children}
    </View>
  );
}

function BalanceAmount({ title, balance, variant }) {
  const displayedBalance = useAnimatedNumber(balance);

  return (
    <AppText
      aria-label={`${title}: ${formatCount(balance, 'point')}`}
      variant={variant}
      color="onPrimary"
    >
      {formatNumber(displayedBalance)}
    </AppText>
  );
}

const useStyles = createStylesHook(colors => ({
  shadow: { borderRadius: radii.panel, boxShadow: `0 8px 16px ${colors.shadow}` },
  panel: {
    minHeight: 152,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.base,
    borderRadius: radii.panel,
  },
  body: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  compactTitleRow: { minHeight: sizes.touchTarget, marginTop: -spacing.sm },
  fill: { flex: 1 },
}));
