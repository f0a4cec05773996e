import { UNDO_WINDOW_MS } from '../config/limits';
import { selectHasSiblings } from '../store/selectors/children';
import { getChildName } from '../utils/children';
import { formatSignedPoints, getSignedPoints } from '../utils/points';
import { useServices } from './useServices';
import { useToast } from './useToast';

function getToastMessage(state, card, childId) {
  const message = `${card.title} ${formatSignedPoints(getSignedPoints(card))}`;
  return selectHasSiblings(state)
    ? `${message} for ${getChildName(state.data.children[childId])}`
    : message;
}

/**
 * @returns {(options: {card: object, childId: string, entryId: string,
 *   footer?: import('react').ReactNode}) => void} Confirms a new entry and offers to undo it.
 *   `card` needs `title`, `kind`, `points` and `icon`.
 */
export function useUndoToast() {
  const { store, entries } = useServices();
  const { showToast, showErrorToast } = useToast();

  return function showUndoToast({ card, childId, entryId, footer }) {
    showToast({
      icon: card.icon,
      message: getToastMessage(store.getState(), card, childId),
      durationMs: UNDO_WINDOW_MS,
      action: { label: 'Undo', onPress: () => entries.undoEntry(entryId).catch(showErrorToast) },
      footer,
    });
  };
}
