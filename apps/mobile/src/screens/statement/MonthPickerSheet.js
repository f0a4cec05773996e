import chunk from 'lodash/chunk';
import rangeRight from 'lodash/rangeRight';
import { View } from 'react-native';

import { spacing } from '../../../styles';
import { Button } from '../../components/common/Button';
import { Chip } from '../../components/common/Chip';
import { SectionLabel } from '../../components/common/SectionLabel';
import { Sheet } from '../../components/common/Sheet';
import { SheetHeading } from '../../components/common/SheetHeading';
import { createStylesHook } from '../../hooks/useTheme';
import { formatMonth, listMonths } from '../../utils/months';

const TITLE = 'Choose a month';
const COLUMN_COUNT = 4;

const getYear = month => Number(formatMonth(month, 'YYYY'));

export function MonthPickerSheet({ isVisible, onClose, ...gridProps }) {
  return (
    <Sheet
      label={TITLE}
      isVisible={isVisible}
      onClose={onClose}
      header={<SheetHeading title={TITLE} />}
      footer={<Button label="Cancel" variant="text" onPress={onClose} />}
    >
      <MonthGrid {...gridProps} />
    </Sheet>
  );
}

function MonthGrid({ selectedMonth, firstMonth, lastMonth, onSelect }) {
  const styles = useStyles();
  const years = rangeRight(getYear(firstMonth), getYear(lastMonth) + 1);
  const isInRange = month => month >= firstMonth && month <= lastMonth;

  // Whole rows keep each month in the same column in every year.
  const listVisibleMonths = year =>
    chunk(listMonths(`${year}-01`, `${year}-12`), COLUMN_COUNT)
      .filter(row => row.some(isInRange))
      .flat();

  const renderMonth = month => (
    <View key={month} style={styles.cell}>
      <Chip
        role="radio"
        label={formatMonth(month, 'MMM')}
        aria-label={formatMonth(month)}
        isSelected={month === selectedMonth}
        disabled={!isInRange(month)}
        onPress={() => onSelect(month)}
        style={styles.chip}
      />
    </View>
  );

  return years.map(year => (
    <View key={year}>
      <SectionLabel>{year}</SectionLabel>
      <View style={styles.grid}>{listVisibleMonths(year).map(renderMonth)}</View>
    </View>
  ));
}

const useStyles = createStylesHook(colors => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { width: `${100 / COLUMN_COUNT}%`, padding: spacing.xs },
  chip: { paddingHorizontal: spacing.xs, backgroundColor: colors.surfaceMuted },
}));
