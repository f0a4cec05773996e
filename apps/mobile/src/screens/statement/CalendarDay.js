import { Pressable, View } from 'react-native';

import { maxFontScales, radii } from '../../../styles';
import { AppText } from '../../components/common/AppText';
import { useLayout } from '../../hooks/useLayout';
import { createStylesHook } from '../../hooks/useTheme';
import { CalendarDayNet } from './CalendarDayNet';
import { KindDot } from './KindDot';
import { UnsettledMark } from './UnsettledMark';

/** The `dayComponent` of react-native-calendars; `marking` comes from `createMarkedDates`. */
export function CalendarDay({ date, marking, onPress }) {
  const styles = useStyles();
  const { isTablet } = useLayout();
  const { label, kinds, net, isUnsettled, isSelected, isToday, isFuture } = marking;
  const dayColor = isFuture ? 'textMuted' : 'text';

  return (
    <Pressable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      disabled={isFuture}
      onPress={() => onPress(date)}
      style={({ pressed }) => [
        styles.day,
        isFuture && styles.futureDay,
        isTablet && styles.tabletDay,
        (pressed || isToday) && styles.highlighted,
        isSelected && styles.selected,
      ]}
    >
      <AppText
        variant={isTablet ? 'body' : 'detail'}
        weight={isToday || isSelected ? 'bold' : 'medium'}
        color={isToday ? 'link' : dayColor}
        maxFontSizeMultiplier={maxFontScales.compact}
      >
        {date.day}
      </AppText>
      <View style={styles.dots}>
        {kinds.map(kind => (
          <KindDot key={kind} kind={kind} />
        ))}
      </View>
      {kinds.length > 0 && <CalendarDayNet net={net} />}
      {isUnsettled && <UnsettledMark style={styles.unsettledMark} />}
    </Pressable>
  );
}

const useStyles = createStylesHook(colors => ({
  day: {
    alignSelf: 'stretch',
    minHeight: 50,
    alignItems: 'center',
    paddingTop: 1,
    borderWidth: 2,
    borderColor: colors.surface,
    borderRadius: radii.field,
    backgroundColor: colors.surface,
  },
  // Shorter future weeks leave more of the day's entries on screen.
  futureDay: { minHeight: 28 },
  tabletDay: { minHeight: 62, gap: 3, paddingTop: 4 },
  highlighted: { borderColor: colors.surfaceMuted, backgroundColor: colors.surfaceMuted },
  selected: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
  dots: { height: 8, flexDirection: 'row', alignItems: 'center', gap: 2 },
  unsettledMark: { position: 'absolute', top: -5, right: -2 },
}));
