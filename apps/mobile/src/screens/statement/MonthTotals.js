import { View } from 'react-native';

import { maxFontScales, spacing } from '../../../styles';
import { AppText } from '../../components/common/AppText';
import { Panel } from '../../components/common/Panel';
import { PointsText } from '../../components/PointsText';
import { useLayout } from '../../hooks/useLayout';
import { createStylesHook } from '../../hooks/useTheme';
import { formatSignedPoints } from '../../utils/points';
import { KindDot } from './KindDot';

const LONG_TOTAL_MIN_POINTS = 1000;
// The window widths, at 100% text, from which four totals fit in one row.
const ROW_MIN_WIDTH = 320;
const LONG_ROW_MIN_WIDTH = 390;

function useHasTwoRows(totals) {
  const { width, fontScale, hasLargeText } = useLayout();
  const hasLongTotal = Object.values(totals ?? {}).some(
    points => Math.abs(points) >= LONG_TOTAL_MIN_POINTS
  );
  return hasLargeText || width / fontScale < (hasLongTotal ? LONG_ROW_MIN_WIDTH : ROW_MIN_WIDTH);
}

/** Also the legend of the calendar's dots. `totals` is null until the month has loaded. */
export function MonthTotals({ totals, style }) {
  const styles = useStyles();
  const cellStyle = useHasTwoRows(totals) && styles.halfWidth;

  return (
    <Panel style={[styles.panel, style]}>
      <View style={styles.totals}>
        <Total label="Deposits" kind="deposit" points={totals?.deposit} style={cellStyle} />
        <Total label="Fees" kind="fee" points={totals?.fee} style={cellStyle} />
        <Total label="Redeemed" kind="redemption" points={totals?.redemption} style={cellStyle} />
        <Total label="Net" color="text" points={totals?.net} style={cellStyle} />
      </View>
      {Boolean(totals?.correction) && (
        <Total
          label="Corrections, included in the net"
          kind="correction"
          points={totals.correction}
          variant="detail"
          style={styles.corrections}
        />
      )}
    </Panel>
  );
}

function Total({ label, kind, points, style, ...textProps }) {
  const styles = useStyles();
  const variant = useLayout().isNarrow ? 'titleSmall' : 'title';
  const isKnown = points !== undefined;

  return (
    <View
      accessible
      role="group"
      aria-label={isKnown ? `${label}, ${formatSignedPoints(points)}` : label}
      style={style}
    >
      <View style={styles.legend}>
        {kind && <KindDot kind={kind} />}
        <AppText
          variant="caption"
          color="textMuted"
          maxFontSizeMultiplier={maxFontScales.control}
          style={styles.label}
        >
          {label}
        </AppText>
      </View>
      {isKnown ? (
        <PointsText points={points} kind={kind} variant={variant} {...textProps} />
      ) : (
        <AppText variant={variant} color="textMuted">
          …
        </AppText>
      )}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  panel: { gap: spacing.sm, paddingVertical: spacing.md },
  totals: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  halfWidth: { minWidth: '45%' },
  legend: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: 6 },
  label: { flexShrink: 1 },
  corrections: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingTop: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
}));
