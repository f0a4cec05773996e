import * as Haptics from 'expo-haptics';

import { SiblingShortcuts } from '../components/SiblingShortcuts';
import { selectCurrentDevice } from '../store/selectors/family';
import { useRequireParentMode } from './useRequireParentMode';
import { useServices } from './useServices';
import { useToast } from './useToast';
import { useUndoToast } from './useUndoToast';

function needsPin(state, card) {
  return card.kind === 'fee' && selectCurrentDevice(state)?.feesNeedPin && !state.isParentMode;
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
  const { showErrorToast } = useToast();
  const showUndoToast = useUndoToast();
  const requireParentMode = useRequireParentMode();

  function renderSiblingShortcuts(card, loggedChildIds) {
    return (
      <SiblingShortcuts
        card={card}
        loggedChildIds={loggedChildIds}
        onSelect={childId => logCard({ card, childId }, loggedChildIds)}
      />
    );
  }

  async function saveEntry(request, previousChildIds) {
    const entryId = request.entryId ?? platformAdapters.crypto.createUuid();
    const footer = renderSiblingShortcuts(request.card, [...previousChildIds, request.childId]);
    Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light);
    // The undo window starts at the tap, so the toast does not wait for the file write.
    showUndoToast({ ...request, entryId, footer });
    try {
      await entries.logCard({ ...request, entryId });
      return true;
    } catch (error) {
      showErrorToast(error);
      return false;
    }
  }

  async function logCard(request, previousChildIds = []) {
    if (!needsPin(store.getState(), request.card)) return saveEntry(request, previousChildIds);
    if (!(await requireParentMode('to log a fee'))) return false;
    const isLogged = await saveEntry(request, previousChildIds);
    // The device goes back to the children, who must not be able to log further fees.
    parentMode.lock();
    return isLogged;
  }

  return logCard;
}
