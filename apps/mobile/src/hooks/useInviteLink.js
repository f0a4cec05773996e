import { useEffect, useState } from 'react';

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
      if (isInviteUrl(url)) setLink({ url });
    }

    platformAdapters.links.getInitialUrl().then(handleUrl);
    return platformAdapters.links.subscribe(handleUrl);
  }, [platformAdapters]);

  return link;
}
