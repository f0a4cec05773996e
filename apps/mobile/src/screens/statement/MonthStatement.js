import { memo, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { spacing } from '../../../styles';
import { ChildSwitcher } from '../../components/ChildSwitcher';
import { IconBadge } from '../../components/common/IconBadge';
import { ListGroup } from '../../components/common/ListGroup';
import { ListRow } from '../../components/common/ListRow';
import { LoadingState } from '../../components/common/LoadingState';
import { Panel } from '../../components/common/Panel';
import { VirtualList } from '../../components/common/VirtualList';
import { useAppStore } from '../../hooks/useAppStore';
import { useToday } from '../../hooks/useClock';
import { useLayout } from '../../hooks/useLayout';
import { selectUnsettledDays } from '../../store/selectors/statement';
import { getMonthOfDay } from '../../utils/dates';
import { getDefaultDay } from '../../utils/statement';
import { createMarkedDates } from './createMarkedDates';
import { DayHeader } from './DayHeader';
import { HistoryError } from './HistoryError';
import { MonthCalendar } from './MonthCalendar';
import { MonthTotals } from './MonthTotals';
import { StatementRow } from './StatementRow';
import { useMonthStatement } from './useMonthStatement';

/** The calendar and the chosen day's entries: one list on a phone, two panes on a tablet. */
export const MonthStatement = memo(function MonthStatement({ month, onChangeMonth }) {
  const { isTablet, gutter } = useLayout();
  const today = useToday();
  const { totals, days: settledDays, ...loadState } = useMonthStatement(month);
  const unsettledDays = useAppStore(selectUnsettledDays);
  const [chosenDay, setChosenDay] = useState(null);

  const selectedDay =
    chosenDay && getMonthOfDay(chosenDay) === month
      ? chosenDay
      : getDefaultDay({ month, settledDays: Object.keys(settledDays), today });
  const entries = settledDays[selectedDay]?.entries ?? [];

  const overview = (
    <View style={styles.overview}>
      <ChildSwitcher />
      <MonthTotals totals={loadState.isLoaded ? totals : null} />
      <MonthCalendar
        month={month}
        markedDates={createMarkedDates({ month, today, selectedDay, settledDays, unsettledDays })}
        onChangeMonth={onChangeMonth}
        onSelectDay={setChosenDay}
      />
    </View>
  );

  return (
    <View style={styles.panes}>
      {isTablet && (
        <View style={styles.calendarPane}>
          <ScrollView contentContainerStyle={[styles.content, { paddingLeft: gutter }]}>
            {overview}
          </ScrollView>
        </View>
      )}
      <View style={styles.listPane}>
        <VirtualList
          data={entries}
          keyExtractor={entry => entry.id}
          renderItem={({ item, index }) => (
            <StatementRow
              entry={item}
              isFirst={index === 0}
              isLast={index === entries.length - 1}
            />
          )}
          ListHeaderComponent={
            <>
              {!isTablet && overview}
              <DayHeader
                day={selectedDay}
                today={today}
                settled={settledDays[selectedDay]}
                unsettled={unsettledDays[selectedDay]}
              />
            </>
          }
          ListEmptyComponent={<EmptyDay {...loadState} />}
          contentContainerStyle={[styles.content, { paddingHorizontal: gutter }]}
        />
      </View>
    </View>
  );
});

function EmptyDay({ isLoaded, isError, retryLoad }) {
  if (isLoaded) {
    return (
      <ListGroup>
        <ListRow
          leading={<IconBadge name="calendar-clear" size={42} />}
          title="Nothing settled on this day."
        />
      </ListGroup>
    );
  }
  return (
    <Panel>
      {isError ? (
        <HistoryError isOnSurface onRetry={retryLoad} />
      ) : (
        <LoadingState message="Opening the month…" />
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  calendarPane: { flex: 10 },
  listPane: { flex: 9 },
  content: { paddingTop: spacing.xs, paddingBottom: spacing.xl },
  overview: { gap: spacing.md, paddingBottom: spacing.base },
});
