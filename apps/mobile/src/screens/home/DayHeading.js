import { StyleSheet } from 'react-native';

import { spacing } from '../../../styles';
import { SectionLabel } from '../../components/common/SectionLabel';
import { formatRelativeDay } from '../../utils/dates';

export function DayHeading({ day, today, isFirst }) {
  return (
    <SectionLabel style={!isFirst && styles.belowRows}>
      {formatRelativeDay(day, today)}
    </SectionLabel>
  );
}

const styles = StyleSheet.create({
  belowRows: { paddingTop: spacing.base },
});
