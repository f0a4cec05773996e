import xor from 'lodash/xor';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../../styles';
import { Chip } from '../../components/common/Chip';
import { useLayout } from '../../hooks/useLayout';
import { useLocaleSettings } from '../../hooks/useLocaleSettings';
import { formatWeekday, getOrderedWeekdays } from '../../utils/weekdays';

export function WeekdaysField({ control }) {
  const { firstWeekdayIndex } = useLocaleSettings();
  const { isNarrow, hasLargeText } = useLayout();
  // Seven touch targets do not fit across a narrow window.
  const hasTwoRows = isNarrow || hasLargeText;
  const {
    field: { value, onChange },
  } = useController({ control, name: 'weekdays' });

  // The last day stays selected, because a card stores an empty list as "every day".
  function toggleWeekday(weekday) {
    const weekdays = xor(value, [weekday]);
    if (weekdays.length > 0) onChange(weekdays);
  }

  return (
    <View role="group" aria-label="Days" style={hasTwoRows ? styles.twoRows : styles.oneRow}>
      {getOrderedWeekdays(firstWeekdayIndex).map(weekday => (
        <Chip
          key={weekday}
          role="checkbox"
          label={formatWeekday(weekday, hasTwoRows ? 'ddd' : 'dd')}
          aria-label={formatWeekday(weekday, 'dddd')}
          isSelected={value.includes(weekday)}
          onPress={() => toggleWeekday(weekday)}
          style={hasTwoRows ? styles.wideDay : styles.day}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  oneRow: { flexDirection: 'row', justifyContent: 'space-between' },
  day: { width: '13.5%', paddingHorizontal: 0 },
  twoRows: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  wideDay: { width: '23.9%', paddingHorizontal: 0 },
});
