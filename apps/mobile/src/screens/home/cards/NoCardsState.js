import { StyleSheet, View } from 'react-native';

import { spacing } from '../../../../styles';
import { CardTile } from '../../../components/CardTile';
import { Button } from '../../../components/common/Button';
import { EmptyState } from '../../../components/common/EmptyState';
import { Panel } from '../../../components/common/Panel';
import { useLayout } from '../../../hooks/useLayout';
import { useOpenParentScreen } from '../../../hooks/useOpenParentScreen';

const EXAMPLE_CARDS = [
  { title: 'Brush teeth', kind: 'deposit', points: 5, icon: '🪥', rotate: '-8deg', offsetY: 8 },
  { title: 'Tidy room', kind: 'deposit', points: 10, icon: '🧸', rotate: '0deg', offsetY: 0 },
  { title: 'Shouting', kind: 'fee', points: 5, icon: '📢', rotate: '8deg', offsetY: 8 },
];

export function NoCardsState() {
  const { hasLargeText } = useLayout();
  const openParentScreen = useOpenParentScreen();

  return (
    <EmptyGridPanel>
      <EmptyState
        isOnSurface
        icon="albums"
        illustration={hasLargeText ? undefined : <ExampleCards />}
        title="No cards yet — add some in Settings."
      >
        <Button
          label="Choose starter cards"
          onPress={() => openParentScreen('StarterPack', 'to add cards')}
        />
        <Button
          label="Make my own card"
          variant="secondary"
          onPress={() => openParentScreen('CardEditor', 'to add a card')}
        />
      </EmptyState>
    </EmptyGridPanel>
  );
}

export function NoCardsTodayState() {
  const openParentScreen = useOpenParentScreen();

  return (
    <EmptyGridPanel>
      <EmptyState
        isOnSurface
        icon="sunny"
        title="A day off"
        message="Every card is set for other days."
      >
        <Button
          label="Add points"
          variant="secondary"
          onPress={() => openParentScreen('AddPoints', 'to add points')}
        />
      </EmptyState>
    </EmptyGridPanel>
  );
}

function EmptyGridPanel({ children }) {
  const { isTablet } = useLayout();
  return <Panel style={isTablet ? styles.tabletPanel : styles.panel}>{children}</Panel>;
}

function ExampleCards() {
  const { isNarrow } = useLayout();

  return (
    <View aria-hidden style={[styles.examples, isNarrow && styles.narrowExamples]}>
      {EXAMPLE_CARDS.map(({ rotate, offsetY, ...card }) => (
        <CardTile
          key={card.title}
          card={card}
          style={[styles.example, { transform: [{ translateY: offsetY }, { rotate }] }]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { marginTop: spacing.base },
  tabletPanel: { marginTop: spacing.xs, minHeight: 440 },
  examples: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    justifyContent: 'center',
    paddingBottom: spacing.base,
  },
  narrowExamples: { marginVertical: -spacing.base, transform: [{ scale: 0.78 }] },
  example: { width: 100, marginHorizontal: 2 },
});
