import xor from 'lodash/xor';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../../styles';
import { Chip } from '../../components/common/Chip';
import { useLocaleSettings } from '../../hooks/useLocaleSettings';
import { formatWeekday, getOrderedWeekdays } from '../../utils/weekdays';

export function WeekdaysField({ control }) {
  const { firstWeekdayIndex } = useLocaleSettings();
  const {
    field: { value, onChange },
  } = useController({ control, name: 'weekdays' });

  // The last day stays selected, because a card stores an empty list as "every day".
  function toggleWeekday(weekday) {
    const weekdays = xor(value, [weekday]);
    if (weekdays.length > 0) onChange(weekdays);
  }

  return (
    <View role="group" aria-label="Days" style={styles.row}>
      {getOrderedWeekdays(firstWeekdayIndex).map(weekday => (
        <Chip
          key={weekday}
          role="checkbox"
          label={formatWeekday(weekday, 'dd')}
          aria-label={formatWeekday(weekday, 'dddd')}
          isSelected={value.includes(weekday)}
          onPress={() => toggleWeekday(weekday)}
          hitSlop={spacing.xs}
          style={styles.day}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.xs },
  day: { flex: 1, minWidth: 0, paddingHorizontal: 0 },
});
