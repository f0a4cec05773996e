import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { maxFontScales, sizes, spacing } from '../../../styles';
import { AppText } from '../../components/common/AppText';
import { Icon } from '../../components/common/Icon';
import { IconButton } from '../../components/common/IconButton';
import { PressableScale } from '../../components/common/PressableScale';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAppStore } from '../../hooks/useAppStore';
import { useToday } from '../../hooks/useClock';
import { selectUnsettledDays } from '../../store/selectors/statement';
import { getMonthOfDay } from '../../utils/dates';
import { addMonths, formatMonth } from '../../utils/months';
import { MonthPickerSheet } from './MonthPickerSheet';

/** An entry logged further east can be in a month that has not started on this device. */
function useMonthRange() {
  const today = useToday();
  const historyMonths = useAppStore(state => state.historyMonths);
  const unsettledDays = Object.keys(useAppStore(selectUnsettledDays));
  const months = [...historyMonths, ...[today, ...unsettledDays].map(getMonthOfDay)].sort();
  return { firstMonth: months[0], lastMonth: months.at(-1) };
}

export function MonthStepper({ month, onChange }) {
  const { firstMonth, lastMonth } = useMonthRange();
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const title = formatMonth(month);
  useAnnouncement(title);

  function selectMonth(selectedMonth) {
    setIsPickerVisible(false);
    onChange(selectedMonth);
  }

  return (
    <View style={styles.row}>
      <IconButton
        icon="chevron-back"
        label="Previous month"
        disabled={month <= firstMonth}
        onPress={() => onChange(addMonths(month, -1))}
      />
      <PressableScale
        aria-label={title}
        accessibilityHint="Choose another month"
        onPress={() => setIsPickerVisible(true)}
        style={styles.titleButton}
      >
        <AppText
          variant="titleSmall"
          align="center"
          maxFontSizeMultiplier={maxFontScales.compact}
          style={styles.title}
        >
          {title}
        </AppText>
        <Icon name="caret-down" size={12} color="textMuted" />
      </PressableScale>
      <IconButton
        icon="chevron-forward"
        label="Next month"
        disabled={month >= lastMonth}
        onPress={() => onChange(addMonths(month, 1))}
      />
      <MonthPickerSheet
        isVisible={isPickerVisible}
        selectedMonth={month}
        firstMonth={firstMonth}
        lastMonth={lastMonth}
        onSelect={selectMonth}
        onClose={() => setIsPickerVisible(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  titleButton: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
  title: { flexShrink: 1 },
});
