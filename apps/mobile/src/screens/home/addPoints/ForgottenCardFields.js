import moment from 'moment';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../../../styles';
import { CatalogItemRow } from '../../../components/CatalogItemRow';
import { Chip } from '../../../components/common/Chip';
import { ChipGroup } from '../../../components/common/ChipGroup';
import { ListGroup } from '../../../components/common/ListGroup';
import { SelectionMark } from '../../../components/common/SelectionMark';
import { addDays } from '../../../utils/dates';

const SELECTABLE_DAY_COUNT = 7;

export function ForgottenCardFields({ control, cards, selectedCardId, today }) {
  return (
    <>
      <DayField control={control} today={today} />
      <CardField control={control} cards={cards} selectedCardId={selectedCardId} />
    </>
  );
}

function DayField({ control, today }) {
  const {
    field: { value, onChange },
  } = useController({ control, name: 'day' });
  const days = Array.from({ length: SELECTABLE_DAY_COUNT }, (_, index) =>
    addDays(today, -1 - index)
  );

  return (
    <ChipGroup label="Day">
      {days.map((day, index) => (
        <Chip
          key={day}
          role="radio"
          label={index === 0 ? 'Yesterday' : moment.utc(day).format('ddd D')}
          isSelected={day === value}
          onPress={() => onChange(day)}
          style={styles.day}
        />
      ))}
    </ChipGroup>
  );
}

function CardField({ control, cards, selectedCardId }) {
  const {
    field: { onChange },
  } = useController({ control, name: 'cardId' });

  return (
    <View role="radiogroup" aria-label="Card">
      <ListGroup title="Card">
        {cards.map(card => (
          <CatalogItemRow
            key={card.id}
            item={card}
            role="radio"
            aria-checked={card.id === selectedCardId}
            indicator={<SelectionMark isSelected={card.id === selectedCardId} />}
            onPress={() => onChange(card.id)}
          />
        ))}
      </ListGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  day: { flexGrow: 1, paddingHorizontal: spacing.md },
});
