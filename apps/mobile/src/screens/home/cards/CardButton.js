import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { CardTile } from '../../../components/CardTile';
import { PressableScale } from '../../../components/common/PressableScale';
import { useAppStore } from '../../../hooks/useAppStore';
import { selectDailyCount } from '../../../store/selectors/dailyCounts';
import { hasReachedDailyLimit } from '../../../utils/cardLimits';
import { useIncreaseCount } from '../useIncreaseCount';
import { formatTileLabel } from './cardLabels';
import { DailyCountBadge } from './DailyCountBadge';
import { FloatingPoints } from './FloatingPoints';
import { useCardActions } from './useCardActions';

const ACCESSIBILITY_ACTIONS = [{ name: 'captureEvidence', label: 'Log with a photo or video' }];

/** Subscribes to its own count only, so a tap renders no other tile. */
export const CardButton = memo(function CardButton({ card, childId, day, isLarge }) {
  const dailyCount = useAppStore(state =>
    selectDailyCount(state, { cardId: card.id, childId, day })
  );
  const increaseCount = useIncreaseCount(dailyCount);
  const isAtLimit = hasReachedDailyLimit(card, dailyCount);
  const { logEntry, captureEvidence } = useCardActions({ card, childId, isAtLimit });

  return (
    <PressableScale
      aria-label={formatTileLabel(card, dailyCount)}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={captureEvidence}
      onPress={logEntry}
      onLongPress={captureEvidence}
      pressedScale={0.93}
      style={styles.button}
    >
      <CardTile card={card} isLarge={isLarge} isInactive={isAtLimit} style={styles.tile} />
      {dailyCount > 0 && (
        <DailyCountBadge card={card} dailyCount={dailyCount} isAtLimit={isAtLimit} />
      )}
      {increaseCount > 0 && <FloatingPoints key={increaseCount} card={card} />}
    </PressableScale>
  );
});

const styles = StyleSheet.create({
  button: { flex: 1 },
  tile: { flexGrow: 1 },
});
