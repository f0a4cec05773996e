import * as Haptics from 'expo-haptics';
import { StyleSheet, View } from 'react-native';
import { Calendar } from 'react-native-calendars';

import { maxFontScales, spacing } from '../../../styles';
import { AppText } from '../../components/common/AppText';
import { Panel } from '../../components/common/Panel';
import { useLocaleSettings } from '../../hooks/useLocaleSettings';
import { formatWeekday, getOrderedWeekdays } from '../../utils/weekdays';
import { CalendarDay } from './CalendarDay';
import { MonthStepper } from './MonthStepper';
import { UnsettledMark } from './UnsettledMark';

// The library reads its theme only on mount, so the theme holds no light or dark colour.
const CALENDAR_THEME = { calendarBackground: 'transparent', weekVerticalMargin: 2 };

export function MonthCalendar({ month, markedDates, onChangeMonth, onSelectDay, style }) {
  const { firstWeekdayIndex } = useLocaleSettings();
  const hasUnsettledDay = Object.values(markedDates).some(marking => marking.isUnsettled);

  function selectDay({ dateString }) {
    Haptics.selectionAsync();
    onSelectDay(dateString);
  }

  return (
    <Panel style={[styles.panel, style]}>
      <MonthStepper month={month} onChange={onChangeMonth} />
      <Calendar
        // `current` is read only on mount.
        key={month}
        current={`${month}-01`}
        firstDay={firstWeekdayIndex}
        markedDates={markedDates}
        hideExtraDays
        disableMonthChange
        customHeader={WeekdayRow}
        dayComponent={CalendarDay}
        onDayPress={selectDay}
        theme={CALENDAR_THEME}
        style={styles.calendar}
      />
      {hasUnsettledDay && (
        <View style={styles.legend}>
          <UnsettledMark />
          <AppText
            variant="caption"
            color="textMuted"
            maxFontSizeMultiplier={maxFontScales.control}
          >
            Not settled yet
          </AppText>
        </View>
      )}
    </Panel>
  );
}

function WeekdayRow({ firstDay }) {
  return (
    <View aria-hidden style={styles.weekdays}>
      {getOrderedWeekdays(firstDay).map(weekday => (
        <AppText
          key={weekday}
          variant="caption"
          color="textMuted"
          align="center"
          maxFontSizeMultiplier={maxFontScales.compact}
          style={styles.weekday}
        >
          {formatWeekday(weekday, 'dd')[0]}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { paddingTop: spacing.xs, paddingBottom: spacing.sm, paddingHorizontal: 6 },
  calendar: { paddingLeft: 0, paddingRight: 0 },
  weekdays: { flexDirection: 'row', paddingBottom: 6 },
  weekday: { flex: 1 },
  legend: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.xs,
  },
});
