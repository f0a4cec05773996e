import { StyleSheet } from 'react-native';

import { spacing } from '../../../../styles';
import { Button } from '../../../components/common/Button';
import { EmptyState } from '../../../components/common/EmptyState';
import { Panel } from '../../../components/common/Panel';
import { useLayout } from '../../../hooks/useLayout';
import { useOpenParentScreen } from '../../../hooks/useOpenParentScreen';
import { ExampleCards } from './ExampleCards';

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

const styles = StyleSheet.create({
  panel: { marginTop: spacing.base },
  tabletPanel: { marginTop: spacing.xs, minHeight: 440 },
});
