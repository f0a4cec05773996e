import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { radii, spacing } from '../../../styles';
import { ChildSwitcher } from '../../components/ChildSwitcher';
import { EmptyState } from '../../components/common/EmptyState';
import { LoadingState } from '../../components/common/LoadingState';
import { Panel } from '../../components/common/Panel';
import { Screen } from '../../components/common/Screen';
import { useToday } from '../../hooks/useClock';
import { getMonthOfDay } from '../../utils/dates';
import { FrequencyList } from './FrequencyList';
import { HistoryError } from './HistoryError';
import { MonthStepper } from './MonthStepper';
import { StreakList } from './StreakList';
import { useInsights } from './useInsights';
import { WeeklyChart } from './WeeklyChart';

export function InsightsScreen({ route }) {
  const today = useToday();
  const [month, setMonth] = useState(route.params?.month ?? getMonthOfDay(today));
  const { data: insights, isPending, isError, refetch } = useInsights({ month, today });

  return (
    <Screen title="Insights">
      <ChildSwitcher />
      <Panel style={styles.stepper}>
        <MonthStepper month={month} onChange={setMonth} />
      </Panel>
      {isPending && <LoadingState message="Adding it all up…" />}
      {isError && <HistoryError onRetry={refetch} />}
      {insights && <InsightSections {...insights} today={today} />}
    </Screen>
  );
}

function InsightSections({ month, today, weeks, streaks, deposits, fees }) {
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

  return (
    <>
      <WeeklyChart weeks={weeks} isCurrentMonth={period.isCurrentMonth} />
      <StreakList streaks={streaks} />
      <FrequencyList kind="deposit" sources={deposits} {...period} />
      <FrequencyList kind="fee" sources={fees} {...period} />
    </>
  );
}

const styles = StyleSheet.create({
  stepper: { padding: spacing.xs, borderRadius: radii.panel },
});
