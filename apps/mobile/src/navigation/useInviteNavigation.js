import { useEffect, useRef } from 'react';

import { useServices } from '../hooks/useServices';

/**
 * Opens Join once for each `link`.
 *
 * @param {{url: string} | null} link From `useInviteLink`.
 * @param {import('@react-navigation/native').NavigationContainerRef<object>} navigationRef
 * @param {boolean} isNavigationReady A link waits until this is true.
 */
export function useInviteNavigation(link, navigationRef, isNavigationReady) {
  const { store } = useServices();
  const handledLink = useRef(null);

  useEffect(() => {
    if (!isNavigationReady || link === handledLink.current) return;
    handledLink.current = link;
    // Android repeats the launch URL whenever it restores the app from Recents.
    const { joinedInviteCode } = store.getState().preferences;
    if (!joinedInviteCode || !link.url.includes(joinedInviteCode)) {
      navigationRef.navigate('Join', { inviteText: link.url });
    }
  }, [isNavigationReady, link, navigationRef, store]);
}
