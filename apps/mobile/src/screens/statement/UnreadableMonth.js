import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '../../../styles';
import { ChildSwitcher } from '../../components/ChildSwitcher';
import { Panel } from '../../components/common/Panel';
import { useColumnStyle } from '../../hooks/useColumnStyle';
import { HistoryError } from './HistoryError';
import { MonthStepper } from './MonthStepper';

/** Replaces the totals, calendar and entries of a `month` that failed to load. */
export function UnreadableMonth({ month, onChangeMonth, onRetry }) {
  const columnStyle = useColumnStyle();

  return (
    <ScrollView contentContainerStyle={[styles.content, columnStyle]}>
      <ChildSwitcher />
      <Panel style={styles.panel}>
        <MonthStepper month={month} onChange={onChangeMonth} />
        <HistoryError isOnSurface onRetry={onRetry} />
      </Panel>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingTop: spacing.xs, paddingBottom: spacing.xl },
  panel: { paddingVertical: spacing.xs },
});
