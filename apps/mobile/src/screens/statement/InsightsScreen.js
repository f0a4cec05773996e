import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radii, spacing } from '../../../styles';
import { ChildSwitcher } from '../../components/ChildSwitcher';
import { LoadingState } from '../../components/common/LoadingState';
import { Panel } from '../../components/common/Panel';
import { Screen } from '../../components/common/Screen';
import { useToday } from '../../hooks/useClock';
import { useLayout } from '../../hooks/useLayout';
import { HistoryError } from './HistoryError';
import { InsightSections } from './InsightSections';
import { MonthStepper } from './MonthStepper';
import { useInsights } from './useInsights';

export function InsightsScreen({ route }) {
  const { isTablet, gutter } = useLayout();
  const { bottom } = useSafeAreaInsets();
  const today = useToday();
  const [month, setMonth] = useState(route.params.month);
  const { data: insights, isPending, isError, refetch } = useInsights({ month, today });
  const paddingStyle = { paddingHorizontal: gutter, paddingBottom: bottom + spacing.base };

  return (
    <Screen title="Insights" isScrollable={false}>
      <ScrollView contentContainerStyle={[styles.content, paddingStyle]}>
        <View style={isTablet ? [styles.filterRow, { gap: gutter }] : styles.filterStack}>
          <ChildSwitcher style={isTablet && styles.filter} />
          <View style={isTablet && styles.filter}>
            <Panel style={styles.stepper}>
              <MonthStepper month={month} onChange={setMonth} />
            </Panel>
          </View>
        </View>
        {isPending && <LoadingState message="Adding it all up…" />}
        {isError && <HistoryError onRetry={refetch} />}
        {insights && <InsightSections insights={insights} today={today} />}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.base, paddingTop: spacing.sm },
  filterRow: { flexDirection: 'row', alignItems: 'center' },
  filterStack: { gap: spacing.md },
  filter: { flex: 1 },
  stepper: { padding: spacing.xs, borderRadius: radii.panel },
});
