import { LinearGradient } from 'expo-linear-gradient';
import { View } from 'react-native';

import { maxFontScales, radii, sizes, spacing } from '../../../../styles';
import { AppText } from '../../../components/common/AppText';
import { PressableScale } from '../../../components/common/PressableScale';
import { useAnimatedNumber } from '../../../hooks/useAnimatedNumber';
import { useAppStore } from '../../../hooks/useAppStore';
import { useLayout } from '../../../hooks/useLayout';
import { createStylesHook, useTheme } from '../../../hooks/useTheme';
import { selectHasSiblings } from '../../../store/selectors/children';
import { selectUnsettledNet } from '../../../store/selectors/entries';
import { getChildName } from '../../../utils/children';
import { formatCount, formatNumber, formatSignedPoints } from '../../../utils/points';
import { useHomeLayout } from '../useHomeLayout';
import { SavingsJar } from './SavingsJar';
import { SavingsProgress } from './SavingsProgress';

const JAR_WIDTH = 78;
const COMPACT_JAR_WIDTH = 64;
const DIGIT_WIDTH = 30;
const CHIP_WIDTH = 120;

/**
 * The layout does not depend on whether the chip is shown: a panel that grew on the first tap
 * would move another card under the finger.
 */
function usePanelLayout(balance) {
  const { fontScale } = useLayout();
  const contentWidth = useHomeLayout().balancePanelWidth - 2 * spacing.lg - spacing.md;
  const digitWidth = DIGIT_WIDTH * Math.min(fontScale, maxFontScales.balance);
  const balanceWidth = formatNumber(balance).length * digitWidth;

  return {
    isCompact: balanceWidth + CHIP_WIDTH * fontScale + JAR_WIDTH > contentWidth,
    balanceVariant: balanceWidth + COMPACT_JAR_WIDTH > contentWidth ? 'display' : 'balance',
  };
}

export function BalancePanel({ child, onSettle }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { isCompact, balanceVariant } = usePanelLayout(child.balance);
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
          <SavingsJar
            child={child}
            width={isCompact ? COMPACT_JAR_WIDTH : JAR_WIDTH}
            unsettledNet={unsettledNet}
          />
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

function UnsettledChip({ net, onPress }) {
  const styles = useStyles();

  return (
    <PressableScale onPress={onPress} style={styles.chipTarget}>
      <View style={styles.chip}>
        <AppText
          variant="detail"
          weight="medium"
          color="onPrimary"
          numberOfLines={1}
          maxFontSizeMultiplier={maxFontScales.compact}
        >
          {formatSignedPoints(net)} to settle
        </AppText>
      </View>
    </PressableScale>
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
  chipTarget: { flexShrink: 1, minHeight: sizes.touchTarget, justifyContent: 'center' },
  chip: {
    paddingHorizontal: spacing.md,
    paddingVertical: 5,
    borderRadius: radii.pill,
    backgroundColor: colors.primaryOverlay,
  },
}));
