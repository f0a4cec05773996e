import { StyleSheet, View } from 'react-native';

import { maxFontScales, spacing } from '../../../../styles';
import { ChildAvatar } from '../../../components/ChildAvatar';
import { AppText } from '../../../components/common/AppText';
import { PointsText } from '../../../components/PointsText';
import { getChildName } from '../../../utils/children';
import { formatSignedPoints } from '../../../utils/points';
import { formatBalanceChange } from '../../../utils/settlementReview';

export function ChildHeading({ child, net, isFirst }) {
  const name = getChildName(child);
  const balanceChange = formatBalanceChange({ child, net });

  return (
    <View
      accessible
      role="heading"
      aria-label={`${name}, ${formatSignedPoints(net)}, ${balanceChange}`}
      style={[styles.row, !isFirst && styles.belowRows]}
    >
      <ChildAvatar child={child} />
      <View style={styles.fill}>
        <View style={styles.nameRow}>
          <AppText
            weight="bold"
            numberOfLines={1}
            maxFontSizeMultiplier={maxFontScales.control}
            style={styles.fill}
          >
            {name}
          </AppText>
          <PointsText points={net} maxFontSizeMultiplier={maxFontScales.control} />
        </View>
        <AppText variant="detail" color="textMuted" maxFontSizeMultiplier={maxFontScales.compact}>
          {balanceChange}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingBottom: spacing.sm },
  belowRows: { paddingTop: spacing.lg },
  nameRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  fill: { flex: 1 },
});
