import * as Haptics from 'expo-haptics';

import { SiblingShortcuts } from '../components/SiblingShortcuts';
import { UNDO_WINDOW_MS } from '../config/limits';
import { selectHasSiblings } from '../store/selectors/children';
import { selectCurrentDevice } from '../store/selectors/family';
import { formatSignedPoints, getSignedPoints } from '../utils/points';
import { getChildName } from '../utils/text';
import { useRequireParentMode } from './useRequireParentMode';
import { useServices } from './useServices';
import { useToast } from './useToast';

function needsPin(state, card) {
  return card.kind === 'fee' && selectCurrentDevice(state)?.feesNeedPin && !state.isParentMode;
}

function getToastMessage(state, { card, childId }) {
  const message = `${card.title} ${formatSignedPoints(getSignedPoints(card))}`;
  return selectHasSiblings(state)
    ? `${message} for ${getChildName(state.data.children[childId])}`
    : message;
}

/**
 * The hook subscribes to no state, so a tap never renders its other callers again.
 *
 * @returns {(request: {card: object, childId: string, entryId?: string, mediaId?: string}) =>
 *   Promise<boolean>} Logs a card and shows the Undo toast. Resolves to false, and never rejects,
 *   when the PIN prompt is cancelled or the entry cannot be saved.
 */
export function useLogCard() {
  const { store, entries, parentMode, platformAdapters } = useServices();
  const { showToast, showErrorToast } = useToast();
  const requireParentMode = useRequireParentMode();

  function showUndoToast({ card, childId, entryId }, previousChildIds) {
    const loggedChildIds = [...previousChildIds, childId];

    showToast({
      icon: card.icon,
      message: getToastMessage(store.getState(), { card, childId }),
      durationMs: UNDO_WINDOW_MS,
      action: { label: 'Undo', onPress: () => entries.undoEntry(entryId).catch(showErrorToast) },
      footer: (
        <SiblingShortcuts
          card={card}
          loggedChildIds={loggedChildIds}
          onSelect={siblingId => logCard({ card, childId: siblingId }, loggedChildIds)}
        />
      ),
    });
  }

  async function saveEntry(request, previousChildIds) {
    const entryId = request.entryId ?? platformAdapters.crypto.createUuid();
    Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light);
    // The undo window starts at the tap, so the toast does not wait for the file write.
    showUndoToast({ ...request, entryId }, previousChildIds);
    try {
      await entries.logCard({ ...request, entryId });
      return true;
    } catch (error) {
      showErrorToast(error);
      return false;
    }
  }

  async function logCard(request, previousChildIds = []) {
    if (!needsPin(store.getState(), request.card)) {
      return saveEntry(request, previousChildIds);
    }
    if (!(await requireParentMode('to log a fee'))) {
      return false;
    }
    const isLogged = await saveEntry(request, previousChildIds);
    // The device goes back to the children, who must not be able to log further fees.
    parentMode.lock();
    return isLogged;
  }

  return logCard;
}
