import { useState } from 'react';

import { useServices } from '../../../hooks/useServices';
import { shouldSuggestRecoveryCode } from '../../../utils/recoverySuggestion';

/** @returns {{isSuggested: boolean, suggestIfDue: () => void}} */
export function useRecoverySuggestion() {
  const { store, clock, preferences } = useServices();
  const [isSuggested, setIsSuggested] = useState(false);

  function suggestIfDue() {
    const state = store.getState();
    const now = clock.now();
    const isDue = shouldSuggestRecoveryCode({
      hasRecoveryCode: state.data.family.hasRecoveryCode,
      lastSuggestedAt: state.preferences.recoveryCodeSuggestedAt,
      now,
    });
    if (isDue) {
      setIsSuggested(true);
      preferences.update({ recoveryCodeSuggestedAt: now });
    }
  }

  return { isSuggested, suggestIfDue };
}
