import { useNavigation } from '@react-navigation/native';
import * as Haptics from 'expo-haptics';
import { useRef } from 'react';

import { REPEAT_TAP_WINDOW_MS } from '../../../config/gestures';
import { useLogCard } from '../../../hooks/useLogCard';
import { useServices } from '../../../hooks/useServices';
import { useToast } from '../../../hooks/useToast';

/** Completes the title of a card that has reached its daily limit, by `Card.kind`. */
export const LIMIT_LABELS = { deposit: 'done for today', fee: "at today's limit" };

/**
 * @param {{card: object, childId: string, isAtLimit: boolean}} options
 * @returns {{logEntry: () => void, captureEvidence: () => void}} A tile's tap and long-press.
 */
export function useCardActions({ card, childId, isAtLimit }) {
  const navigation = useNavigation();
  const { clock, preferences } = useServices();
  const { showToast } = useToast();
  const logCard = useLogCard();
  const lastLoggedAt = useRef(0);

  function showLimitToast() {
    showToast({ icon: card.icon, message: `${card.title} is ${LIMIT_LABELS[card.kind]}` });
  }

  function logEntry() {
    // The absolute value keeps the card working after the clock is set back.
    if (Math.abs(clock.now() - lastLoggedAt.current) < REPEAT_TAP_WINDOW_MS) {
      return;
    }
    if (isAtLimit) {
      showLimitToast();
      return;
    }
    lastLoggedAt.current = clock.now();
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
