import { useState } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { maxFontScales, sizes, spacing } from '../../../styles';
import { AppText } from '../../components/common/AppText';
import { Icon } from '../../components/common/Icon';
import { IconButton } from '../../components/common/IconButton';
import { PressableScale } from '../../components/common/PressableScale';
import { addMonths, formatMonth } from '../../utils/months';
import { MonthPickerSheet } from './MonthPickerSheet';
import { useMonthRange } from './useMonthRange';

export function MonthStepper({ month, onChange }) {
  const { firstMonth, lastMonth } = useMonthRange();
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const title = formatMonth(month);

  function selectMonth(selectedMonth) {
    setIsPickerVisible(false);
    onChange(selectedMonth);
    AccessibilityInfo.announceForAccessibility(formatMonth(selectedMonth));
  }

  return (
    <View style={styles.row}>
      <IconButton
        icon="chevron-back"
        label="Previous month"
        disabled={month <= firstMonth}
        onPress={() => selectMonth(addMonths(month, -1))}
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
        onPress={() => selectMonth(addMonths(month, 1))}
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
