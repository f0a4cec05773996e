import * as Haptics from 'expo-haptics';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../../styles';
import { AppText } from '../../components/common/AppText';
import { Chip } from '../../components/common/Chip';
import { IconButton } from '../../components/common/IconButton';
import { Panel } from '../../components/common/Panel';
import { SectionLabel } from '../../components/common/SectionLabel';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useLocaleSettings } from '../../hooks/useLocaleSettings';
import { addMinutes, formatTimeOfDay } from '../../utils/reminderTime';

const STEP_MINUTES = 15;
const PRESET_TIMES = [18, 19, 20].map(hour => ({ hour, minute: 0 }));

export function ReminderTimePicker({ time, onChange }) {
  const { timeFormat } = useLocaleSettings();
  const timeText = formatTimeOfDay(time, timeFormat);
  useAnnouncement(`Every day at ${timeText}`);

  function selectTime(nextTime) {
    Haptics.selectionAsync();
    onChange(nextTime);
  }

  return (
    <View>
      <SectionLabel>Every day at</SectionLabel>
      <Panel style={styles.stepper}>
        <IconButton
          icon="remove"
          label={`${STEP_MINUTES} minutes earlier`}
          onPress={() => selectTime(addMinutes(time, -STEP_MINUTES))}
        />
        <AppText variant="titleLarge" align="center" style={styles.time}>
          {timeText}
        </AppText>
        <IconButton
          icon="add"
          label={`${STEP_MINUTES} minutes later`}
          onPress={() => selectTime(addMinutes(time, STEP_MINUTES))}
        />
      </Panel>
      <View role="radiogroup" aria-label="Suggested times" style={styles.presets}>
        {PRESET_TIMES.map(preset => {
          const label = formatTimeOfDay(preset, timeFormat);
          return (
            <Chip
              key={label}
              role="radio"
              label={label}
              isSelected={label === timeText}
              onPress={() => selectTime(preset)}
              style={styles.preset}
            />
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', padding: spacing.md },
  time: { flex: 1 },
  presets: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, paddingTop: spacing.sm },
  preset: { flexGrow: 1, paddingHorizontal: spacing.sm },
});
