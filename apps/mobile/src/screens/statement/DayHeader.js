import { StyleSheet, View } from 'react-native';

import { maxFontScales, sizes, spacing } from '../../../styles';
import { AppText } from '../../components/common/AppText';
import { InlineMessage } from '../../components/common/InlineMessage';
import { PointsText } from '../../components/PointsText';
import { useLayout } from '../../hooks/useLayout';
import { formatDay } from '../../utils/dates';
import { formatCount, formatSignedPoints } from '../../utils/points';
import { UNSETTLED_ICON } from './UnsettledMark';

function describeUnsettled({ entries, net }) {
  const entryCount = formatCount(entries.length, 'entry', 'entries');
  return `${entryCount} (${formatSignedPoints(net)}) still to settle on Home`;
}

/** `settled` and `unsettled` are the summaries of `day`; either can be missing. */
export function DayHeader({ day, today, settled, unsettled }) {
  const { isTablet } = useLayout();

  return (
    <View style={styles.container}>
      <View style={[styles.row, isTablet && styles.tabletRow]}>
        <AppText
          role="heading"
          variant="titleSmall"
          maxFontSizeMultiplier={maxFontScales.control}
          style={styles.title}
        >
          {formatDay(day, today)}
        </AppText>
        {settled && (
          <PointsText points={settled.net} maxFontSizeMultiplier={maxFontScales.control} />
        )}
      </View>
      {unsettled && <InlineMessage icon={UNSETTLED_ICON} message={describeUnsettled(unsettled)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm, paddingBottom: spacing.md },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.xs,
  },
  tabletRow: { minHeight: sizes.control },
  title: { flex: 1 },
});
