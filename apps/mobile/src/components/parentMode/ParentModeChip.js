import { useAppStore } from '../../hooks/useAppStore';
import { useRemainingSeconds } from '../../hooks/useClock';
import { useLayout } from '../../hooks/useLayout';
import { useRequireParentMode } from '../../hooks/useRequireParentMode';
import { useServices } from '../../hooks/useServices';
import { formatMinutesAndSeconds } from '../../utils/durations';
import { Chip } from '../common/Chip';

/**
 * Unlocks parent mode, or shows its time left and locks it. It drops the word "Parent" when the
 * title needs the room, or beside another chip (`hasAdjacentChip`).
 */
export function ParentModeChip({ hasAdjacentChip = false }) {
  const { isNarrow, hasLargeText } = useLayout();
  const isCompact = hasAdjacentChip || isNarrow || hasLargeText;
  const isParentMode = useAppStore(state => state.isParentMode);
  const requireParentMode = useRequireParentMode();
  if (isParentMode) return <UnlockedChip isCompact={isCompact} />;

  return (
    <Chip
      icon="lock-closed"
      label={isCompact ? undefined : 'Parent'}
      aria-label="Unlock parent mode"
      onPress={() => requireParentMode('to unlock parent mode')}
    />
  );
}

function UnlockedChip({ isCompact }) {
  const { parentMode } = useServices();
  const timeLeft = formatMinutesAndSeconds(useRemainingSeconds(() => parentMode.getRemainingMs()));

  return (
    <Chip
      isSelected
      icon="lock-open"
      label={isCompact ? timeLeft : `Parent · ${timeLeft}`}
      aria-label="Lock parent mode"
      accessibilityHint={`${timeLeft} left`}
      onPress={() => parentMode.lock()}
    />
  );
}
