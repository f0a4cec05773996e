import { useEffect, useRef, useState } from 'react';

import { isInviteUrl } from '../utils/inviteText';
import { useServices } from './useServices';

/**
 * Call it above the loading state, or a link opened during the splash screen is missed.
 *
 * @returns {{url: string} | null} The invite link that launched the app, or the latest one opened
 *   since. Opening the same URL again returns a new object.
 */
export function useInviteLink() {
  const { platformAdapters } = useServices();
  const [link, setLink] = useState(null);

  useEffect(() => {
    function handleUrl(url) {
      if (isInviteUrl(url)) {
        setLink({ url });
      }
    }

    platformAdapters.links.getInitialUrl().then(handleUrl);
    return platformAdapters.links.subscribe(handleUrl);
  }, [platformAdapters]);

  return link;
}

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
    if (!isNavigationReady || link === handledLink.current) {
      return;
    }
    handledLink.current = link;
    // Android repeats the launch URL whenever it restores the app from Recents.
    const { joinedInviteCode } = store.getState().preferences;
    if (!joinedInviteCode || !link.url.includes(joinedInviteCode)) {
      navigationRef.navigate('Join', { inviteText: link.url });
    }
  }, [isNavigationReady, link, navigationRef, store]);
}
