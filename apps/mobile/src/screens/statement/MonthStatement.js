import { memo, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { spacing } from '../../../styles';
import { ChildSwitcher } from '../../components/ChildSwitcher';
import { VirtualList } from '../../components/common/VirtualList';
import { useAppStore } from '../../hooks/useAppStore';
import { useToday } from '../../hooks/useClock';
import { useLayout } from '../../hooks/useLayout';
import { selectUnsettledDays } from '../../store/selectors/statement';
import { getMonthOfDay } from '../../utils/dates';
import { getDefaultDay } from '../../utils/statement';
import { createMarkedDates } from './createMarkedDates';
import { DayHeader } from './DayHeader';
import { EmptyDay } from './EmptyDay';
import { MonthCalendar } from './MonthCalendar';
import { MonthTotals } from './MonthTotals';
import { StatementRow } from './StatementRow';
import { UnreadableMonth } from './UnreadableMonth';
import { useMonthStatement } from './useMonthStatement';

/** The calendar and the chosen day's entries: one list on a phone, two panes on a tablet. */
export const MonthStatement = memo(function MonthStatement({ month, onChangeMonth }) {
  const { isTablet, isNarrow, gutter } = useLayout();
  const today = useToday();
  const { totals, days: settledDays, isLoaded, isError, retryLoad } = useMonthStatement(month);
  const unsettledDays = useAppStore(selectUnsettledDays);
  const [chosenDay, setChosenDay] = useState(null);

  if (isError) {
    return <UnreadableMonth month={month} onChangeMonth={onChangeMonth} onRetry={retryLoad} />;
  }

  const selectedDay =
    chosenDay && getMonthOfDay(chosenDay) === month
      ? chosenDay
      : getDefaultDay({ month, settledDays: Object.keys(settledDays), today });
  const entries = settledDays[selectedDay]?.entries ?? [];
  const gutterStyle = { marginHorizontal: gutter };
  const overviewGutterStyle = isTablet ? { marginLeft: gutter } : gutterStyle;

  const overview = (
    <View style={styles.overview}>
      <ChildSwitcher style={overviewGutterStyle} />
      <MonthTotals totals={isLoaded ? totals : null} style={overviewGutterStyle} />
      <MonthCalendar
        month={month}
        markedDates={createMarkedDates({ month, today, selectedDay, settledDays, unsettledDays })}
        onChangeMonth={onChangeMonth}
        onSelectDay={setChosenDay}
        // Seven 44 dp touch targets need the whole width of a 320 dp window.
        style={!isNarrow && overviewGutterStyle}
      />
    </View>
  );

  const header = (
    <>
      {!isTablet && overview}
      <View style={gutterStyle}>
        <DayHeader
          day={selectedDay}
          today={today}
          settled={settledDays[selectedDay]}
          unsettled={unsettledDays[selectedDay]}
        />
      </View>
    </>
  );

  const renderEntry = ({ item, index }) => (
    <View style={gutterStyle}>
      <StatementRow entry={item} isFirst={index === 0} isLast={index === entries.length - 1} />
    </View>
  );

  return (
    <View style={styles.panes}>
      {isTablet && (
        <View style={styles.calendarPane}>
          <ScrollView contentContainerStyle={styles.content}>{overview}</ScrollView>
        </View>
      )}
      <View style={styles.listPane}>
        <VirtualList
          data={entries}
          keyExtractor={entry => entry.id}
          renderItem={renderEntry}
          ListHeaderComponent={header}
          ListEmptyComponent={
            <View style={gutterStyle}>
              <EmptyDay isLoaded={isLoaded} />
            </View>
          }
          contentContainerStyle={styles.content}
        />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  calendarPane: { flex: 10 },
  listPane: { flex: 9 },
  content: { paddingTop: spacing.xs, paddingBottom: spacing.xl },
  overview: { gap: spacing.md, paddingBottom: spacing.base },
});
