import { useMemo } from 'react';

import { selectEntryMedia } from '../store/selectors/entries';
import { getEvidenceStatus } from '../utils/evidence';
import { useAppStore } from './useAppStore';
import { useServices } from './useServices';

/**
 * @param {{mediaId: string}} entry
 * @returns {{status: ReturnType<typeof getEvidenceStatus>, type: 'photo' | 'video' | null,
 *   progress: number | null, errorCode: string | null}} `type` is null until the server knows it.
 */
export function useEvidence(entry) {
  const upload = useAppStore(state => state.uploads[entry.mediaId]);
  const media = useAppStore(state => selectEntryMedia(state, entry));

  return {
    status: getEvidenceStatus(upload, media),
    type: upload?.type ?? media?.type ?? null,
    progress: upload?.progress ?? null,
    errorCode: upload?.errorCode ?? null,
  };
}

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
