import { StyleSheet, View } from 'react-native';

import { maxFontScales, spacing } from '../../../../styles';
import { AppText } from '../../../components/common/AppText';
import { PointsText } from '../../../components/PointsText';
import { useLayout } from '../../../hooks/useLayout';
import { getChildName } from '../../../utils/children';
import { formatCount, formatSignedPoints } from '../../../utils/points';
import { formatBalanceChange } from '../../../utils/settlementReview';
import { SavingsJar } from '../balance/SavingsJar';
import { preventWrapping } from '../preventWrapping';

function formatChildNet({ child, net }) {
  return preventWrapping(`${getChildName(child)} ${formatSignedPoints(net)}`);
}

function formatSubtitle({ entryCount, childSummaries }, hasChildHeadings) {
  if (!hasChildHeadings) return formatBalanceChange(childSummaries[0]);
  if (childSummaries.length === 1) return formatCount(entryCount, 'entry', 'entries');
  return childSummaries.map(formatChildNet).join(' · ');
}

/** Large text omits the net, which the Settle button also shows. */
export function ReviewHeading({ summary, hasChildHeadings }) {
  const { isNarrow, hasLargeText } = useLayout();
  const { net, childSummaries } = summary;
  const hasJar = !hasChildHeadings && !isNarrow && !hasLargeText;

  return (
    <View style={styles.row}>
      {hasJar && <SavingsJar child={childSummaries[0].child} unsettledNet={net} width={54} />}
      <View style={styles.labels}>
        <AppText role="heading" variant="title" maxFontSizeMultiplier={maxFontScales.control}>
          {"Settle today's log?"}
        </AppText>
        <AppText color="textMuted" numberOfLines={2} maxFontSizeMultiplier={maxFontScales.control}>
          {formatSubtitle(summary, hasChildHeadings)}
        </AppText>
      </View>
      {!hasLargeText && <PointsText points={net} variant={isNarrow ? 'title' : 'titleLarge'} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.base,
    paddingBottom: spacing.base,
  },
  labels: { flex: 1 },
});
