import { useMemo } from 'react';

import { useAppStore } from './useAppStore';
import { useServices } from './useServices';

/**
 * @param {string} mediaId
 * @param {'content' | 'thumbnail'} variant
 * @returns {{uri: string, headers?: object}} The file on this device until it has been uploaded,
 *   and the server's from then on.
 */
export function useMediaSource(mediaId, variant) {
  const { api, platformAdapters } = useServices();
  const fileName = useAppStore(state => state.uploads[mediaId]?.fileNames[variant]);

  return useMemo(
    () =>
      fileName
        ? { uri: platformAdapters.mediaFiles.getUri(fileName) }
        : api.getMediaSource(mediaId, variant),
    [api, fileName, mediaId, platformAdapters, variant]
  );
}
