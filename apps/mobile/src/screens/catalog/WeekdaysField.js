import xor from 'lodash/xor';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../../../styles';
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
        <View key={weekday} style={hasTwoRows ? styles.wideDay : styles.day}>
          <Chip
            role="checkbox"
            label={formatWeekday(weekday, hasTwoRows ? 'ddd' : 'dd')}
            aria-label={formatWeekday(weekday, 'dddd')}
            isSelected={value.includes(weekday)}
            onPress={() => toggleWeekday(weekday)}
            style={styles.chip}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  oneRow: { flexDirection: 'row', justifyContent: 'space-between' },
  day: { width: '12.5%', minWidth: sizes.touchTarget },
  twoRows: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  // Under 25%, so that rounding cannot wrap the fourth day.
  wideDay: { width: '24.9%', padding: spacing.xs },
  chip: { paddingHorizontal: 0 },
});
