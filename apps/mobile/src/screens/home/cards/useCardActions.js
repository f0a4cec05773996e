import { useNavigation } from '@react-navigation/native';
import * as Haptics from 'expo-haptics';

import { REPEAT_TAP_WINDOW_MS } from '../../../config/gestures';
import { UNDO_WINDOW_MS } from '../../../config/limits';
import { useCooldown } from '../../../hooks/useCooldown';
import { useLogCard } from '../../../hooks/useLogCard';
import { useServices } from '../../../hooks/useServices';
import { useToast } from '../../../hooks/useToast';
import { formatLimitMessage } from './cardLabels';

/**
 * @param {{card: object, childId: string, isAtLimit: boolean}} options
 * @returns {{logEntry: (event: object) => void, captureEvidence: () => void}} A tile's tap and
 *   long-press.
 */
export function useCardActions({ card, childId, isAtLimit }) {
  const navigation = useNavigation();
  const { preferences } = useServices();
  const { showToast } = useToast();
  const logCard = useLogCard();
  const repeatTapWindow = useCooldown(REPEAT_TAP_WINDOW_MS);
  const undoWindow = useCooldown(UNDO_WINDOW_MS);

  function showLimitToast() {
    // It would replace the Undo toast of the tap that reached the limit.
    if (undoWindow.isActive()) return;
    showToast({ icon: card.icon, message: formatLimitMessage(card) });
  }

  function logEntry(event) {
    if (repeatTapWindow.isActive(event)) return;
    if (isAtLimit) {
      showLimitToast();
      return;
    }
    repeatTapWindow.start(event);
    undoWindow.start();
    logCard({ card, childId });
  }

  function captureEvidence() {
    if (isAtLimit) {
      showLimitToast();
      return;
    }
    Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium);
    preferences.update({ isEvidenceHintDismissed: true });
    navigation.navigate('EvidenceCapture', { cardId: card.id, childId });
  }

  return { logEntry, captureEvidence };
}
