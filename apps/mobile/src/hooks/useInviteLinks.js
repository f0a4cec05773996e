import { useEffect, useRef, useState } from 'react';

import { isInviteUrl } from '../utils/inviteText';
import { useServices } from './useServices';

/**
 * Opens Join for the invite link that launched the app, and for any opened while it runs.
 *
 * @param {import('@react-navigation/native').NavigationContainerRef<object>} navigationRef
 * @param {boolean} isNavigationReady A link waits until this is true.
 */
export function useInviteLinks(navigationRef, isNavigationReady) {
  const { platformAdapters, store } = useServices();
  // An object, so that the same URL opened twice counts as two links.
  const [link, setLink] = useState(null);
  const handledLink = useRef(null);

  useEffect(() => {
    function handleUrl(url) {
      if (isInviteUrl(url)) {
        setLink({ url });
      }
    }

    platformAdapters.links.getInitialUrl().then(url => {
      // Android repeats the launch URL whenever it restores the app from Recents.
      const { joinedInviteCode } = store.getState().preferences;
      if (!joinedInviteCode || !url?.includes(joinedInviteCode)) {
        handleUrl(url);
      }
    });
    return platformAdapters.links.subscribe(handleUrl);
  }, [platformAdapters, store]);

  useEffect(() => {
    if (isNavigationReady && link !== handledLink.current) {
      handledLink.current = link;
      navigationRef.navigate('Join', { inviteText: link.url });
    }
  }, [isNavigationReady, link, navigationRef]);
}
