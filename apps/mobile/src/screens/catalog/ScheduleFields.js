import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../../styles';
import { IconBadge } from '../../components/common/IconBadge';
import { ListGroup } from '../../components/common/ListGroup';
import { SectionLabel } from '../../components/common/SectionLabel';
import { SwitchRow } from '../../components/common/SwitchRow';
import { PointsField } from '../../components/PointsField';
import { MAX_DAILY_LIMIT } from '../../config/limits';
import { WeekdaysField } from './WeekdaysField';

const DAILY_LIMIT_PRESETS = [1, 2, 3];

/** A card's daily limit and weekdays. Each is a single switch until it is turned on. */
export function ScheduleFields({ control }) {
  return (
    <View>
      <SectionLabel>Optional</SectionLabel>
      <View style={styles.fields}>
        <OptionalField control={control} name="hasDailyLimit" icon="repeat" title="Daily limit">
          <PointsField
            control={control}
            name="dailyLimit"
            label="Times a day"
            maximum={MAX_DAILY_LIMIT}
            presets={DAILY_LIMIT_PRESETS}
          />
        </OptionalField>
        <OptionalField control={control} name="hasWeekdays" icon="calendar" title="Only some days">
          <WeekdaysField control={control} />
        </OptionalField>
      </View>
    </View>
  );
}

function OptionalField({ control, name, icon, title, children }) {
  const {
    field: { value, onChange },
  } = useController({ control, name });

  return (
    <>
      <ListGroup>
        <SwitchRow
          title={title}
          leading={<IconBadge name={icon} />}
          value={value}
          onValueChange={onChange}
        />
      </ListGroup>
      {value && <View style={styles.details}>{children}</View>}
    </>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.sm },
  details: { paddingTop: spacing.xs, paddingBottom: spacing.sm },
});
