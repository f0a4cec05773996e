import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../../../styles';
import { EmptyState } from '../../components/common/EmptyState';
import { useLayout } from '../../hooks/useLayout';
import { getMonthOfDay } from '../../utils/dates';
import { FrequencyList } from './FrequencyList';
import { StreakList } from './StreakList';
import { WeeklyChart } from './WeeklyChart';

/** `insights` comes from `useInsights`. Two columns show where the window and text size allow. */
export function InsightSections({ insights, today }) {
  const { width, fontScale, gutter } = useLayout();
  const { month, weeks, streaks, deposits, fees } = insights;
  const period = { month, isCurrentMonth: month === getMonthOfDay(today) };
  const hasPoints = weeks.some(week => week.deposit !== 0 || week.fee !== 0);

  if (!hasPoints && streaks.length === 0) {
    return (
      <EmptyState
        icon="stats-chart"
        title="Nothing to show yet"
        message="Settle a few days, and weekly points, favourite habits and streaks will appear here."
      />
    );
  }

  const hasTwoColumns = width >= sizes.tabletMinWidth * Math.max(1, fontScale);
  const columnStyle = [styles.stack, hasTwoColumns && styles.column];

  return (
    <View style={hasTwoColumns ? [styles.row, { gap: gutter }] : styles.stack}>
      <View style={columnStyle}>
        <WeeklyChart weeks={weeks} isCurrentMonth={period.isCurrentMonth} />
        <StreakList streaks={streaks} />
      </View>
      <View style={columnStyle}>
        <FrequencyList kind="deposit" sources={deposits} {...period} />
        <FrequencyList kind="fee" sources={fees} {...period} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  stack: { gap: spacing.base },
  column: { flex: 1 },
});
