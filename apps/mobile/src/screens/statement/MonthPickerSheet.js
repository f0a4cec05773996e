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
  const months = listMonths(firstMonth, lastMonth);
  const years = [...new Set(months.map(month => formatMonth(month, 'YYYY')))].reverse();

  const renderMonth = month => (
    <View key={month} style={styles.cell}>
      <Chip
        role="radio"
        label={formatMonth(month, 'MMM')}
        aria-label={formatMonth(month)}
        isSelected={month === selectedMonth}
        onPress={() => onSelect(month)}
        style={styles.chip}
      />
    </View>
  );

  return years.map(year => (
    <View key={year}>
      <SectionLabel>{year}</SectionLabel>
      <View style={styles.grid}>
        {months.filter(month => month.startsWith(year)).map(renderMonth)}
      </View>
    </View>
  ));
}

const useStyles = createStylesHook(colors => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { width: '25%', padding: spacing.xs },
  chip: { paddingHorizontal: spacing.xs, backgroundColor: colors.surfaceMuted },
}));
