import { useEffect } from 'react';

import { useAppStore } from '../hooks/useAppStore';
import { useServices } from '../hooks/useServices';
import { ignoreAppError } from '../services/AppError';

/**
 * Reopens Evidence capture when the app was killed between opening the camera and logging.
 *
 * @param {import('@react-navigation/native').NavigationContainerRef<object>} navigationRef
 * @param {boolean} isNavigationReady
 */
export function useCaptureRecovery(navigationRef, isNavigationReady) {
  const { media } = useServices();
  const isInFamily = useAppStore(state => state.status === 'ready');

  useEffect(() => {
    if (!isNavigationReady || !isInFamily) return;

    media.recoverDraft().then(recoveredDraft => {
      if (!recoveredDraft) return;
      const { cardId, childId } = recoveredDraft;
      navigationRef.navigate('EvidenceCapture', { cardId, childId, recoveredDraft });
    }, ignoreAppError);
  }, [isInFamily, isNavigationReady, media, navigationRef]);
}
