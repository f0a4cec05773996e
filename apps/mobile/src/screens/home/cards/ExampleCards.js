import { StyleSheet, View } from 'react-native';

import { spacing } from '../../../../styles';
import { CardTile } from '../../../components/CardTile';
import { useLayout } from '../../../hooks/useLayout';

const EXAMPLE_CARDS = [
  { title: 'Brush teeth', kind: 'deposit', points: 5, icon: '🪥', rotate: '-8deg', offsetY: 8 },
  { title: 'Tidy room', kind: 'deposit', points: 10, icon: '🧸', rotate: '0deg', offsetY: 0 },
  { title: 'Shouting', kind: 'fee', points: 5, icon: '📢', rotate: '8deg', offsetY: 8 },
];

/** An illustration: three tiles in a fan. */
export function ExampleCards() {
  const { isNarrow } = useLayout();

  return (
    <View aria-hidden style={[styles.row, isNarrow && styles.narrowRow]}>
      {EXAMPLE_CARDS.map(({ rotate, offsetY, ...card }) => (
        <CardTile
          key={card.title}
          card={card}
          style={[styles.tile, { transform: [{ translateY: offsetY }, { rotate }] }]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    justifyContent: 'center',
    paddingBottom: spacing.base,
  },
  narrowRow: { marginVertical: -spacing.base, transform: [{ scale: 0.78 }] },
  tile: { width: 100, marginHorizontal: 2 },
});
