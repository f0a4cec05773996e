import { StyleSheet, View } from 'react-native';

import { spacing } from '../../../../styles';
import { CardButton } from './CardButton';

export function CardRow({ cards, columnCount, childId, day, isLarge }) {
  return (
    <View style={styles.row}>
      {cards.map(card => (
        <CardButton
          key={`${card.id}:${childId}`}
          card={card}
          childId={childId}
          day={day}
          isLarge={isLarge}
        />
      ))}
      {Array.from({ length: columnCount - cards.length }, (_, index) => (
        <View key={index} style={styles.emptyColumn} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // The gap between rows is above each row, so that the count badges stay inside their list cell.
  row: { flexDirection: 'row', gap: spacing.sm, paddingTop: spacing.sm },
  emptyColumn: { flex: 1 },
});
