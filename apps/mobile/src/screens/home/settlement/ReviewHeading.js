import { StyleSheet, View } from 'react-native';

import { maxFontScales, spacing } from '../../../../styles';
import { AppText } from '../../../components/common/AppText';
import { PointsText } from '../../../components/PointsText';
import { useLayout } from '../../../hooks/useLayout';
import { getChildName } from '../../../utils/children';
import { formatSignedPoints } from '../../../utils/points';
import { formatBalanceChange } from '../../../utils/settlementReview';
import { SavingsJar } from '../balance/SavingsJar';

const formatChildNet = ({ child, net }) => `${getChildName(child)} ${formatSignedPoints(net)}`;

export function ReviewHeading({ summary, hasChildHeadings }) {
  const { isNarrow, hasLargeText } = useLayout();
  const { net, childSummaries } = summary;
  const hasJar = !hasChildHeadings && !isNarrow && !hasLargeText;
  const netText = <PointsText points={net} variant="titleLarge" />;

  return (
    <View style={styles.row}>
      {hasJar && <SavingsJar child={childSummaries[0].child} unsettledNet={net} width={54} />}
      <View style={styles.labels}>
        <AppText role="heading" variant="title" maxFontSizeMultiplier={maxFontScales.compact}>
          {"Settle today's log?"}
        </AppText>
        <AppText color="textMuted" numberOfLines={2}>
          {hasChildHeadings
            ? childSummaries.map(formatChildNet).join(' · ')
            : formatBalanceChange(childSummaries[0])}
        </AppText>
        {hasLargeText && netText}
      </View>
      {!hasLargeText && netText}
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
